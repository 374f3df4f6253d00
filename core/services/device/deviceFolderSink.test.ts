import {
	addMockFile,
	Directory,
	File,
	mockDisk,
	Paths,
	resetMockDisk
} from '../../../dev/jest/native/expoFileSystem.mock'
import { createCodedError, PLATFORMS, setPlatform } from '../../../dev/jest/native/platform'
import { createDeviceFolderSink } from './deviceFolderSink'

const BYTES = Uint8Array.of(1, 2, 3, 4)
const ANDROID_STORAGE = 'content://com.android.externalstorage.documents/tree'
const DIRECTORY_URIS = {
	ios: 'file:///private/var/mobile/Library/LiveFiles/USB/My%20Art/',
	android: `${ANDROID_STORAGE}/1A2B-3C4D%3APictures%2FMy%20Art/`
}
const CANCELLATION_CODES = { ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' }

describe.each(PLATFORMS)('on %s', platform => {
	const directoryUri = DIRECTORY_URIS[platform]
	let sink

	beforeEach(() => {
		setPlatform(platform)
		resetMockDisk()
		mockDisk.directories.add(directoryUri)
		addMockFile(Paths.document, 'captures/a.mp4', BYTES)
		Directory.pickDirectoryAsync.mockResolvedValue(new Directory(directoryUri))
		sink = createDeviceFolderSink()
	})

	test('a picked directory has a readable name', async () => {
		expect(await sink.pickDirectory()).toEqual({ uri: directoryUri, displayName: 'My Art' })
	})

	test('cancelling the picker resolves null', async () => {
		Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(CANCELLATION_CODES[platform]))

		expect(await sink.pickDirectory()).toBeNull()
	})

	test('a picked directory is accessible', async () => {
		await sink.pickDirectory()

		expect(sink.hasAccess(directoryUri)).toBe(true)
	})

	test('access survives a relaunch only on Android', async () => {
		await sink.pickDirectory()

		expect(createDeviceFolderSink().hasAccess(directoryUri)).toBe(platform === 'android')
	})

	test('a write replaces the partial file of an earlier attempt', async () => {
		const targetUri = addMockFile(directoryUri, 'a.mp4', BYTES.slice(0, 1))

		await sink.write('captures/a.mp4', directoryUri)

		expect(new File(targetUri).bytesSync()).toEqual(BYTES)
	})

	test('a disconnected drive rejects with destinationUnavailable', async () => {
		mockDisk.directories.delete(directoryUri)

		await expect(sink.write('captures/a.mp4', directoryUri)).rejects.toMatchObject({
			code: 'destinationUnavailable'
		})
	})

	test('a full drive rejects with storageFull', async () => {
		mockDisk.freeByteCount = 0

		await expect(sink.write('captures/a.mp4', directoryUri)).rejects.toMatchObject({
			code: 'storageFull'
		})
	})

	test('a missing source rejects with fileMissing', async () => {
		await expect(sink.write('captures/b.mp4', directoryUri)).rejects.toMatchObject({
			code: 'fileMissing'
		})
	})
})

test.each([
	['Device storage', `${ANDROID_STORAGE}/primary%3A/`],
	['External drive', `${ANDROID_STORAGE}/1A2B-3C4D%3A/`],
	['Chosen folder', 'content://com.example.cloud/tree/acc%3D1%3Bdoc%3D42/']
])('an Android directory with no name in its URI is called "%s"', async (displayName, uri) => {
	setPlatform('android')
	Directory.pickDirectoryAsync.mockResolvedValue(new Directory(uri))

	expect(await createDeviceFolderSink().pickDirectory()).toEqual({ uri, displayName })
})
