import { shareAsync } from 'expo-sharing'

import { addMockFile, Paths, resetMockDisk } from '../../../dev/jest/native/expoFileSystem.mock'
import { PLATFORMS, setPlatform } from '../../../dev/jest/native/platform'
import { deviceShareSheet } from './deviceShareSheet'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

describe.each(PLATFORMS)('on %s', platform => {
	beforeEach(() => {
		setPlatform(platform)
		resetMockDisk()
	})

	test('the sheet receives the absolute URI of the stored file', async () => {
		const uri = addMockFile(Paths.document, 'captures/a.jpg', Uint8Array.of(1))

		await deviceShareSheet.shareFile('captures/a.jpg')

		expect(shareAsync).toHaveBeenLastCalledWith(uri)
	})

	test('a missing file rejects with fileMissing', async () => {
		await expect(deviceShareSheet.shareFile('a.jpg')).rejects.toMatchObject({ code: 'fileMissing' })
	})
})
