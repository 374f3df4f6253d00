import {
	addMockFile,
	mockDisk,
	Paths,
	resetMockDisk
} from '../../../dev/jest/native/expoFileSystem.mock'
import { Image } from '../../../dev/jest/native/expoImage.mock'
import { PLATFORMS, setPlatform } from '../../../dev/jest/native/platform'
import { deviceFileStorage as storage } from './deviceFileStorage'

jest.mock('expo-image', () => jest.requireActual('../../../dev/jest/native/expoImage.mock'))

const BYTES = Uint8Array.of(1, 2, 3, 4)

describe.each(PLATFORMS)('on %s', platform => {
	beforeEach(() => {
		jest.useFakeTimers()
		jest.clearAllMocks()
		setPlatform(platform)
		resetMockDisk()
	})

	test('a file written to a new directory reads back', async () => {
		storage.writeBytes('references/a.jpg', BYTES)

		expect(await storage.readBytes(storage.getUri('references/a.jpg'))).toEqual(BYTES)
	})

	test('a write to a full disk throws storageFull and leaves no file', () => {
		mockDisk.freeByteCount = 2

		expect(() => storage.writeBytes('a.jpg', BYTES)).toThrow(
			expect.objectContaining({ code: 'storageFull' })
		)
		expect(storage.hasFile('a.jpg')).toBe(false)
	})

	test('listFiles returns the relative paths of direct child files', () => {
		storage.writeBytes('captures/a.jpg', BYTES)
		storage.writeBytes('captures/nested/b.jpg', BYTES)

		expect(storage.listFiles('captures')).toEqual(['captures/a.jpg'])
	})

	test('listFiles returns nothing for a missing directory', () => {
		expect(storage.listFiles('captures')).toEqual([])
	})

	test('moveTemporaryFile moves the file into a new directory', () => {
		const uri = addMockFile(Paths.cache, 'Camera/a.mov', BYTES)

		storage.moveTemporaryFile(uri, 'captures/a.mov')

		expect([...mockDisk.files.keys()]).toEqual([storage.getUri('captures/a.mov')])
	})

	test('reading a missing file rejects with fileMissing', async () => {
		await expect(storage.readBytes(storage.getUri('a.jpg'))).rejects.toMatchObject({
			code: 'fileMissing'
		})
	})

	test('a missing file has 0 bytes', () => {
		expect(storage.getByteCount(storage.getUri('a.jpg'))).toBe(0)
	})

	test('deleting a missing file does not throw', () => {
		expect(() => storage.deleteFile('a.jpg')).not.toThrow()
	})

	test('readByteRange returns the range and closes its handle', () => {
		const uri = addMockFile(Paths.cache, 'a.jpg', BYTES)

		expect(storage.readByteRange(uri, 1, 2)).toEqual(Uint8Array.of(2, 3))
		expect(mockDisk.openHandleCount).toBe(0)
	})

	test('deleteTemporaryFile deletes a view snapshot outside the main cache directory', () => {
		const directories = {
			ios: 'file:///private/var/mobile/Containers/Data/Application/0A1B/tmp/ReactNative',
			android: 'file:///storage/emulated/0/Android/data/app.underdraw/cache'
		}
		const uri = addMockFile(directories[platform], 'snapshot.jpg', BYTES)

		storage.deleteTemporaryFile(uri)

		expect(mockDisk.files.size).toBe(0)
	})

	test('deleteTemporaryFile keeps a stored file', () => {
		storage.writeBytes('cache/a.jpg', BYTES)

		storage.deleteTemporaryFile(storage.getUri('cache/a.jpg'))

		expect(storage.hasFile('cache/a.jpg')).toBe(true)
	})

	test('deleteStaleTemporaryFiles deletes only old output of the Expo modules', () => {
		addMockFile(Paths.cache, 'Camera/old.mov', BYTES)
		const fontUri = addMockFile(Paths.cache, 'ExponentAsset-font.ttf', BYTES)
		jest.advanceTimersByTime(60 * 60 * 1000)
		const pendingPickUri = addMockFile(Paths.cache, 'ImagePicker/new.jpg', BYTES)

		storage.deleteStaleTemporaryFiles()

		expect([...mockDisk.files.keys()]).toEqual([fontUri, pendingPickUri])
	})

	test('deleteStaleTemporaryFiles clears the cached copies of decoded images', () => {
		storage.deleteStaleTemporaryFiles()

		expect(Image.clearDiskCache).toHaveBeenCalled()
	})
})
