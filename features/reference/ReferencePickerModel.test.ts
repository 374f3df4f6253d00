import { openStores } from '../../core/store/stores'
import { createFakeServices } from '../../dev/createFakeServices'
import { createSkiaMediaBackend } from '../../dev/skiaMediaBackend'
import { BUILTIN_REFERENCES } from './builtinReferences'
import { listRecentReferences, ReferencePickerModel } from './ReferencePickerModel'

function createFixture(settings) {
	const services = createFakeServices(settings)
	const { references } = openStores(services)
	const callbacks = { showNotice: jest.fn(), onChosen: jest.fn() }
	return {
		services,
		...callbacks,
		model: new ReferencePickerModel({ services, references, ...callbacks }),
		listRecents: () => listRecentReferences(references.getSnapshot().references.values()),
		createPhotoFile: () => createSkiaMediaBackend(services.settings).chooseFile()
	}
}

test.each(['gallery', 'file', 'camera'])(
	'a picture from the %s source becomes a reference',
	async source => {
		const { model, onChosen } = createFixture({ photoLongEdge: 160 })

		await model.pickReference(source)

		expect(onChosen).toHaveBeenCalledWith(expect.objectContaining({ source }))
	}
)

test('cancelling the picker is not an error', async () => {
	const { model, showNotice } = createFixture({ pickerCancels: true })

	await model.pickReference('gallery')

	expect(showNotice).not.toHaveBeenCalled()
})

test('a double tap imports once', async () => {
	const { model, listRecents } = createFixture()

	await Promise.all([model.pickReference('gallery'), model.pickReference('gallery')])

	expect(listRecents()).toHaveLength(1)
})

test.each([
	['Étude 50% <b>/../猫.final.JPG', 'Étude 50% <b>/../猫.final'],
	['IMG_0042.HEIC', expect.stringMatching(/^Drawing, /)]
])('the file name %s gives the expected reference name', async (fileName, expectedName) => {
	const { model, services, listRecents, createPhotoFile } = createFixture()
	services.imagePicker.nextFile = { ...(await createPhotoFile()), fileName }

	await model.pickReference('file')

	expect(listRecents()[0].name).toEqual(expectedName)
})

test('a failed record write leaves no file', async () => {
	const { model, services } = createFixture()
	services.keyValueStorage.failWrites = true

	await model.pickReference('gallery')

	expect([...services.disk.files.keys()]).toEqual([])
})

test('a failed record write names the full storage', async () => {
	const { model, services, showNotice } = createFixture()
	services.keyValueStorage.failWrites = true

	await model.pickReference('gallery')

	expect(showNotice.mock.calls[0][0].detail).toContain('storage is full')
})

test('a denied camera offers the system settings', async () => {
	const { model, showNotice } = createFixture({ cameraPermission: 'blocked' })

	await model.pickReference('camera')

	expect(showNotice.mock.calls[0][0].action.label).toBe('Open settings')
})

test('a built-in reference chosen twice is stored once', async () => {
	const { model, services } = createFixture()

	await model.chooseBuiltin(BUILTIN_REFERENCES[0])
	await model.chooseBuiltin(BUILTIN_REFERENCES[0])

	expect(services.fileStorage.listStoredFiles()).toHaveLength(2)
})

test('a pick that Android interrupted appears in the recents', async () => {
	const { model, services, listRecents, createPhotoFile } = createFixture()
	services.imagePicker.pendingFile = await createPhotoFile()

	await model.recoverPendingImage()

	expect(listRecents()).toHaveLength(1)
})
