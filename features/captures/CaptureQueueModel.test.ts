import { openStores } from '../../core/store/stores'
import { createFakeServices } from '../../dev/createFakeServices'
import { CaptureQueueModel } from './CaptureQueueModel'

const DRIVE = { type: 'folder', folderUri: 'content://drive', folderName: 'Drive' }

beforeEach(() => jest.useFakeTimers())

/** Opens a queue with two photos that failed on a disconnected drive. */
async function openQueue() {
	const services = createFakeServices({ driveState: 'disconnected' })
	const stores = openStores(services)
	stores.settings.updateSettings({ captureDestination: DRIVE })
	await stores.permissions.refreshStatuses()
	await stores.captures.addPhoto(Uint8Array.of(1))
	await stores.captures.addPhoto(Uint8Array.of(2))
	const notices = []
	const model = new CaptureQueueModel(services, stores, notice => notices.push(notice))
	model.watchCaptures()
	return { services, model, notices, captures: model.getSnapshot().retryableCaptures }
}

test('Retry all saves the oldest capture first', async () => {
	const { services, model, captures } = await openQueue()
	services.settings.updateSettings({ driveState: 'connected' })

	await model.retryCaptures(captures)

	expect(services.folderSink.listSavedFiles().map(file => file.bytes[0])).toEqual([1, 2])
})

test('a double tap on Retry all gives one notice', async () => {
	const { services, model, notices, captures } = await openQueue()
	services.settings.updateSettings({ driveState: 'connected' })

	await Promise.all([model.retryCaptures(captures), model.retryCaptures(captures)])

	expect(notices).toEqual([{ kind: 'success', title: '2 captures saved to Drive' }])
})

test('the store changes of one frame update the snapshot once', async () => {
	const { model, captures } = await openQueue()
	const listener = jest.fn()
	model.subscribe(listener)

	await model.retryCaptures(captures)
	jest.advanceTimersToNextTimer()

	expect(listener).toHaveBeenCalledTimes(1)
})

test('a retry that fails again gives the cause', async () => {
	const { model, notices, captures } = await openQueue()

	await model.retryCaptures(captures)

	expect(notices).toMatchObject([{ kind: 'error', detail: 'The folder can’t be reached.' }])
})

test('a retried capture moves to the section of active copies', async () => {
	const { services, model, captures } = await openQueue()
	services.settings.updateSettings({ driveState: 'stalled' })

	model.retryCaptures([captures[0]])
	jest.advanceTimersToNextTimer()

	const itemIds = model.getSnapshot().items.map(item => item.id)
	expect(itemIds).toEqual(['active', captures[0].id, 'failed', captures[1].id])
})

test('a capture without its file is left out of Retry all', async () => {
	const { services, model, captures } = await openQueue()
	services.fileStorage.deleteFile(captures[0].localUri)

	await model.retryCaptures(captures)
	jest.advanceTimersToNextTimer()

	expect(model.getSnapshot().retryableCaptures).toMatchObject([{ id: captures[1].id }])
})

test('Retry asks for a destination when directory access has expired', async () => {
	const { services, model, captures } = await openQueue()
	services.settings.updateSettings({ directoryAccessExpires: true })

	await model.retryCaptures(captures)

	expect(model.getSnapshot().sheet).toEqual({ kind: 'destination', captures })
})

test('captures can be saved to a newly picked directory', async () => {
	const { services, model, notices, captures } = await openQueue()
	services.settings.updateSettings({ driveState: 'connected', directoryName: 'Cloud' })
	model.openSheet({ kind: 'destination', captures })

	await model.saveToPickedDirectory(captures)

	expect(notices).toMatchObject([{ title: '2 captures saved to Cloud' }])
})

test('a cancelled picker leaves the captures unchanged', async () => {
	const { services, model, captures } = await openQueue()
	services.settings.updateSettings({ pickerCancels: true })
	model.openSheet({ kind: 'destination', captures })

	await model.saveToPickedDirectory(captures)
	jest.advanceTimersToNextTimer()

	expect(model.getSnapshot().retryableCaptures).toEqual(captures)
})

test('the notice of a blocked photo library opens system settings', async () => {
	const { services, model, notices, captures } = await openQueue()
	services.settings.updateSettings({ photoLibraryPermission: 'blocked' })
	await model.saveToPhotos(captures)

	notices[0].action.onPress()

	expect(services.permissions.systemSettingsOpenCount).toBe(1)
})

test('Save to Photos does not wait for a permission request that a copy blocks', async () => {
	const { services, model, captures } = await openQueue()
	services.settings.updateSettings({ driveState: 'stalled' })
	model.retryCaptures([captures[0]])
	await jest.advanceTimersByTimeAsync(0)
	jest.spyOn(services.permissions, 'requestAccess').mockReturnValue(new Promise(() => {}))

	model.saveToPhotos([captures[1]])
	await jest.advanceTimersByTimeAsync(0)

	expect(services.photoLibrary.listSavedFiles()).toHaveLength(1)
})

test('a double tap on Export opens one share sheet', async () => {
	const { services, model, captures } = await openQueue()

	await Promise.all([model.exportCapture(captures[0]), model.exportCapture(captures[0])])

	expect(services.shareSheet.listSharedFiles()).toHaveLength(1)
})

test('a failed export is reported', async () => {
	const { services, model, notices, captures } = await openQueue()
	services.fileStorage.deleteFile(captures[0].localUri)

	await model.exportCapture(captures[0])

	expect(notices).toMatchObject([{ title: 'Couldn’t export this capture' }])
})
