import { createMMKV } from 'react-native-mmkv'

import type { KeyValueStorage } from '../keyValueStorage'

export function createDeviceKeyValueStorage(): KeyValueStorage {
	// By default MMKV discards every record after one checksum error.
	return createMMKV({ id: 'underdraw', recoveryStrategy: 'recover-on-error' })
}
