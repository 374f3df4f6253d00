import { createMMKV } from 'react-native-mmkv'

import { createDeviceKeyValueStorage } from './deviceKeyValueStorage'

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }))

test('the storage opens the file of earlier versions in recovery mode', () => {
	createDeviceKeyValueStorage()

	expect(createMMKV).toHaveBeenCalledWith({ id: 'underdraw', recoveryStrategy: 'recover-on-error' })
})
