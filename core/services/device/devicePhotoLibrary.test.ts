import { Asset } from 'expo-media-library'

import { createFakeServices } from '../../../dev/createFakeServices'
import { addMockFile, Paths, resetMockDisk } from '../../../dev/jest/native/expoFileSystem.mock'
import { createStorageFullError, PLATFORMS, setPlatform } from '../../../dev/jest/native/platform'
import { createDevicePhotoLibrary } from './devicePhotoLibrary'

// The module's older save functions throw, so the mock has none.
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }))

function createLibrary(settings) {
	return createDevicePhotoLibrary(createFakeServices(settings).permissions)
}

describe.each(PLATFORMS)('on %s', platform => {
	let uri

	beforeEach(() => {
		Asset.create.mockReset()
		setPlatform(platform)
		resetMockDisk()
		uri = addMockFile(Paths.document, 'a.jpg', Uint8Array.of(1))
	})

	test('a file is added without an album', async () => {
		await createLibrary().saveFile('a.jpg')

		expect(Asset.create.mock.calls).toEqual([[uri]])
	})

	test('an undetermined permission rejects with permissionDenied instead of prompting', async () => {
		const library = createLibrary({ photoLibraryPermission: 'undetermined' })

		await expect(library.saveFile('a.jpg')).rejects.toMatchObject({ code: 'permissionDenied' })
	})

	test('a missing file rejects with fileMissing', async () => {
		await expect(createLibrary().saveFile('b.jpg')).rejects.toMatchObject({ code: 'fileMissing' })
	})

	test('a full disk rejects with storageFull', async () => {
		Asset.create.mockRejectedValue(createStorageFullError())

		await expect(createLibrary().saveFile('a.jpg')).rejects.toMatchObject({ code: 'storageFull' })
	})
})
