import { SettingsStore } from '../../core/store/SettingsStore'
import { createFakeServices, restartFakeServices } from '../../dev/createFakeServices'
import { SettingsModel } from './SettingsModel'

function openSettings(services = createFakeServices()) {
	const notices = []
	const store = new SettingsStore(services.keyValueStorage)
	const model = new SettingsModel(store, services.folderSink, notice => notices.push(notice))
	return { services, model, notices }
}

async function openWithExpiredAccess() {
	const { services, model } = openSettings(createFakeServices({ directoryAccessExpires: true }))
	await model.pickDirectory()
	return openSettings(restartFakeServices(services))
}

test('the first choice of Folder opens the picker', async () => {
	const { model } = openSettings()

	await model.selectDestinationType('folder')

	expect(model.getSnapshot().captureDestination).toMatchObject({
		type: 'folder',
		folderName: 'USB drive'
	})
})

test('a cancelled picker leaves Photos selected', async () => {
	const { model } = openSettings(createFakeServices({ pickerCancels: true }))

	await model.selectDestinationType('folder')

	expect(model.getSnapshot().captureDestination.type).toBe('photos')
})

test('a return to Folder reuses the last directory', async () => {
	const { services, model } = openSettings()
	await model.selectDestinationType('folder')
	await model.selectDestinationType('photos')
	services.settings.updateSettings({ directoryName: 'Other' })

	await model.selectDestinationType('folder')

	expect(model.getSnapshot().captureDestination.folderName).toBe('USB drive')
})

test('a double tap opens one picker', async () => {
	const { services, model } = openSettings()
	const pickDirectory = jest.spyOn(services.folderSink, 'pickDirectory')

	await Promise.all([model.pickDirectory(), model.pickDirectory()])

	expect(pickDirectory).toHaveBeenCalledTimes(1)
})

test('a picker failure is reported', async () => {
	const { services, model, notices } = openSettings()
	jest.spyOn(services.folderSink, 'pickDirectory').mockRejectedValue(new Error('No activity'))

	await model.pickDirectory()

	expect(notices).toMatchObject([{ title: 'Couldn’t open that folder' }])
})

test('directory access that ended at a relaunch is shown as expired', async () => {
	const { model } = await openWithExpiredAccess()

	expect(model.getSnapshot().isAccessExpired).toBe(true)
})

test('picking the same directory again renews its access', async () => {
	const { model } = await openWithExpiredAccess()

	await model.pickDirectory()

	expect(model.getSnapshot().isAccessExpired).toBe(false)
})

test('a choice that cannot be stored is reported and not applied', () => {
	const { model, notices } = openSettings(createFakeServices({ freeByteCount: 0 }))

	model.selectAppearance('dark')

	expect(notices).toMatchObject([{ kind: 'error' }])
	expect(model.getSnapshot().appearance).toBe('system')
})
