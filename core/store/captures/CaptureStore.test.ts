import { createFakeServices } from '../../../dev/createFakeServices'
import { openStores } from '../stores'
import { getCopyTimeoutMs } from './CopyQueue'
import { PHOTOS_DESTINATION } from './destination'

const JPEG_BYTES = Uint8Array.of(1, 2, 3)
const TIMEOUT_MS = getCopyTimeoutMs(JPEG_BYTES.length)
const DRIVE = { type: 'folder', folderUri: 'content://drive', folderName: 'Drive' }

beforeEach(() => jest.useFakeTimers())

function openWithPhotos(fakeSettings) {
	const services = createFakeServices(fakeSettings)
	return { services, ...openStores(services) }
}

function openWithDrive(fakeSettings) {
	const app = openWithPhotos(fakeSettings)
	app.settings.updateSettings({ captureDestination: DRIVE })
	return app
}

/** Takes one photo while the drive is in `driveState`, and waits until it has failed. */
async function openWithFailedPhoto(driveState) {
	const app = openWithDrive({ driveState })
	app.captures.addPhoto(JPEG_BYTES)
	await jest.advanceTimersByTimeAsync(TIMEOUT_MS)
	return { ...app, id: app.captures.getSnapshot().captures[0].id }
}

describe('a new photo', () => {
	test('is stored and recorded before addPhoto returns', () => {
		const { services, captures } = openWithPhotos()

		captures.addPhoto(JPEG_BYTES)

		const [{ id, localUri }] = captures.getSnapshot().captures
		expect(services.fileStorage.readStoredFile(localUri)).toEqual(JPEG_BYTES)
		expect(services.keyValueStorage.getAllKeys()).toEqual([`capture/${id}`])
	})

	test('goes to Photos by default', async () => {
		const { services, captures } = openWithPhotos()

		await captures.addPhoto(JPEG_BYTES)

		expect(services.photoLibrary.listSavedFiles()).toMatchObject([{ bytes: JPEG_BYTES }])
	})

	test('leaves no file and no record once it is saved', async () => {
		const { services, captures } = openWithPhotos()

		await captures.addPhoto(JPEG_BYTES)

		expect(services.fileStorage.listStoredFiles()).toEqual([])
		expect(services.keyValueStorage.getAllKeys()).toEqual([])
	})

	test('that is saved in time is not reported as a late save', async () => {
		const { captures } = openWithPhotos()
		const listener = jest.fn()
		captures.addLateSaveListener(listener)

		await captures.addPhoto(JPEG_BYTES)

		expect(listener).not.toHaveBeenCalled()
	})

	test('throws synchronously on a full disk', () => {
		const { captures } = openWithPhotos({ freeByteCount: 0 })

		expect(() => captures.addPhoto(JPEG_BYTES)).toThrow('freeByteCount=0')
	})

	test('stays in the queue, uncopied, if only its record cannot be written', async () => {
		const { services, captures } = openWithPhotos()
		services.keyValueStorage.failWrites = true

		await captures.addPhoto(JPEG_BYTES)

		expect(captures.getSnapshot().captures).toMatchObject([{ error: 'recordNotWritten' }])
		expect(services.photoLibrary.listSavedFiles()).toEqual([])
	})

	test('falls back to Photos when directory access has expired', async () => {
		const { captures } = openWithDrive({ directoryAccessExpires: true })

		const outcome = await captures.addPhoto(JPEG_BYTES)

		expect(outcome).toMatchObject({ destination: 'photos', error: null, isFallback: true })
	})

	test('does not repeat a photo library prompt that was refused', async () => {
		const { services, captures } = openWithPhotos({
			photoLibraryPermission: 'undetermined',
			photoLibraryPromptAnswer: 'denied'
		})

		await captures.addPhoto(JPEG_BYTES)
		await captures.addPhoto(JPEG_BYTES)

		expect(services.permissions.shownPrompts).toEqual(['photoLibrary'])
	})
})

describe('a failed capture', () => {
	test.each([
		['disconnected', 'destinationUnavailable'],
		['full', 'storageFull'],
		['stalled', 'timeout']
	])('on a %s drive has the error %s', async (driveState, error) => {
		const { captures, id } = await openWithFailedPhoto(driveState)

		expect(captures.findCapture(id)).toMatchObject({ status: 'failed', error })
	})

	test('keeps its destination when the setting changes', async () => {
		const { services, captures, settings, id } = await openWithFailedPhoto('disconnected')
		settings.updateSettings({ captureDestination: { ...DRIVE, type: 'photos' } })
		services.settings.updateSettings({ driveState: 'connected' })

		await captures.retryCapture(id)

		expect(services.folderSink.listSavedFiles(DRIVE.folderUri)).toHaveLength(1)
	})

	test('is copied once when it is retried twice in the same tick', async () => {
		const { services, captures, id } = await openWithFailedPhoto('disconnected')

		await Promise.all([
			captures.retryCapture(id, PHOTOS_DESTINATION),
			captures.retryCapture(id, PHOTOS_DESTINATION)
		])

		expect(services.photoLibrary.listSavedFiles()).toHaveLength(1)
	})

	test('can be moved to the drive while the phone is full', async () => {
		const { services, captures, id } = await openWithFailedPhoto('disconnected')
		services.settings.updateSettings({ driveState: 'connected', freeByteCount: 0 })

		await captures.retryCapture(id)

		expect(services.folderSink.listSavedFiles()).toHaveLength(1)
	})

	test('is deleted with its file, thumbnail and record', async () => {
		const { services, captures, id } = await openWithFailedPhoto('disconnected')
		captures.setThumbnail(id, services.fileStorage.createTemporaryFile(JPEG_BYTES))

		captures.deleteCapture(id)

		expect(services.fileStorage.listStoredFiles()).toEqual([])
		expect(services.keyValueStorage.getAllKeys()).not.toContain(`capture/${id}`)
	})
})

describe('a copy that timed out', () => {
	test('blocks Retry', async () => {
		const { captures, id } = await openWithFailedPhoto('stalled')

		expect(await captures.retryCapture(id, PHOTOS_DESTINATION)).toBeNull()
	})

	test('blocks Delete', async () => {
		const { services, captures, id } = await openWithFailedPhoto('stalled')

		captures.deleteCapture(id)

		expect(services.fileStorage.listStoredFiles()).toHaveLength(1)
	})

	test('counts as saved if it succeeds late', async () => {
		const { services, captures } = await openWithFailedPhoto('stalled')

		services.settings.updateSettings({ driveState: 'connected' })
		await jest.advanceTimersByTimeAsync(0)

		expect(captures.getSnapshot().captures).toEqual([])
	})

	test('is reported if it succeeds late', async () => {
		const { services, captures, id } = await openWithFailedPhoto('stalled')
		const listener = jest.fn()
		captures.addLateSaveListener(listener)

		services.settings.updateSettings({ driveState: 'connected' })
		await jest.advanceTimersByTimeAsync(0)

		expect(listener.mock.calls).toMatchObject([[{ id }]])
	})

	test('has the real cause if it fails late', async () => {
		const { services, captures, id } = await openWithFailedPhoto('stalled')

		services.settings.updateSettings({ driveState: 'full' })
		await jest.advanceTimersByTimeAsync(0)

		expect(captures.findCapture(id).error).toBe('storageFull')
	})

	test('can be retried once it fails', async () => {
		const { services, captures, id } = await openWithFailedPhoto('stalled')

		services.settings.updateSettings({ driveState: 'disconnected' })
		await jest.advanceTimersByTimeAsync(0)

		expect(await captures.retryCapture(id, PHOTOS_DESTINATION)).toMatchObject({ error: null })
	})

	test('fails later captures for its destination without a second copy', async () => {
		const { services, captures } = await openWithFailedPhoto('stalled')
		const write = jest.spyOn(services.folderSink, 'write')

		const outcome = await captures.addPhoto(JPEG_BYTES)

		expect(outcome.error).toBe('timeout')
		expect(write).not.toHaveBeenCalled()
	})

	test('does not delay another destination', async () => {
		const { captures, settings } = await openWithFailedPhoto('stalled')
		settings.updateSettings({ captureDestination: { ...DRIVE, type: 'photos' } })

		expect(await captures.addPhoto(JPEG_BYTES)).toMatchObject({ error: null })
	})
})

test('a large file is still saving after the timeout of a small one', async () => {
	const { captures } = openWithDrive({ driveState: 'stalled' })

	captures.addPhoto(new Uint8Array(4e6))
	await jest.advanceTimersByTimeAsync(TIMEOUT_MS)

	expect(captures.getSnapshot().captures).toMatchObject([{ status: 'saving' }])
})
