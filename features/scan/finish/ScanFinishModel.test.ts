import { waitFor } from '@testing-library/react-native'

import { countBackgroundRenders } from '../../../dev/jest/backgroundRenders'
import { captureArtwork, createAppliedScan, storeSignature } from '../../../dev/jest/scanFixtures'
import { DEFAULT_PLACEMENT } from '../composition/signatureLayout'
import { ScanFinishModel } from './ScanFinishModel'

const WAIT_OPTIONS = { timeout: 50_000 }

let closeScreen = () => {}

async function createModel() {
	const fixture = await createAppliedScan()
	const { services, stores, showNotice } = fixture
	const model = new ScanFinishModel(
		services,
		stores,
		content => captureArtwork(fixture, content),
		showNotice
	)
	const openScreen = () => (closeScreen = model.attachScreen())
	const waitForStatus = (status: string) =>
		waitFor(() => expect(model.previews.getSnapshot().status).toBe(status), WAIT_OPTIONS)
	return { ...fixture, model, openScreen, waitForStatus }
}

afterEach(() => closeScreen())

test('turning the signature on without one opens the pad', async () => {
	const { model } = await createModel()

	model.setSignatureEnabled(true)

	expect(model.getSnapshot().isSignaturePadOpen).toBe(true)
})

test('a signature from the pad is placed on the artwork', async () => {
	const fixture = await createModel()
	fixture.model.setSignatureEnabled(true)
	storeSignature(fixture)

	fixture.model.closeSignaturePad()

	expect(fixture.getScan().signaturePlacement).toEqual(DEFAULT_PLACEMENT)
})

test('closing the pad without a signature leaves the scan unsigned', async () => {
	const { model, getScan } = await createModel()
	model.setSignatureEnabled(true)

	model.closeSignaturePad()

	expect(getScan().signaturePlacement).toBeNull()
})

test('a scan whose signature was removed opens unsigned', async () => {
	const fixture = await createModel()
	storeSignature(fixture)
	fixture.model.setSignatureEnabled(true)
	fixture.stores.signature.deleteRecord()

	fixture.openScreen()

	expect(fixture.getScan().signaturePlacement).toBeNull()
})

test('an edit makes a saved scan unsaved', async () => {
	const { model, getScan } = await createModel()
	await model.exporter.saveToPhotos()

	model.setOptions({ frameId: 'oak' })

	expect(getScan().outputUri).toBeNull()
})

test('selecting the current frame keeps a saved scan saved', async () => {
	const { model, getScan } = await createModel()
	await model.exporter.saveToPhotos()

	model.setOptions({ frameId: null })

	expect(getScan().outputUri).not.toBeNull()
})

test('the scan cannot change during its export', async () => {
	const { model } = await createModel()
	const saving = model.exporter.saveToPhotos()

	expect(model.setOptions({ frameId: 'oak' })).toBe(false)

	await saving
})

test('closing the screen deletes a shared picture', async () => {
	const { model, services, openScreen } = await createModel()
	const expectedFiles = services.fileStorage.listStoredFiles()
	openScreen()
	await model.exporter.shareScan()

	closeScreen()

	expect(services.fileStorage.listStoredFiles()).toEqual(expectedFiles)
})

test('the selection is rendered before the thumbnails', async () => {
	const { model, openScreen, waitForStatus } = await createModel()
	model.setOptions({ evenLight: true })

	openScreen()
	await waitForStatus('ready')

	const { evenLightUris, frameThumbnailUris } = model.previews.getSnapshot()
	expect(evenLightUris).not.toBeNull()
	expect(frameThumbnailUris).not.toHaveProperty('salon')
})

test('a failed preview can be rendered again', async () => {
	const { model, services, openScreen, waitForStatus } = await createModel()
	model.setOptions({ evenLight: true })
	jest.spyOn(services.fileStorage, 'readBytes').mockRejectedValueOnce(new Error('Read failed'))
	openScreen()
	await waitForStatus('failed')

	model.refreshPreviews()
	await waitForStatus('ready')

	expect(model.previews.getSnapshot().evenLightUris).not.toBeNull()
})

test('no preview is rendered in the background', async () => {
	const fixture = await createModel()
	const { model, services, openScreen, waitForStatus } = fixture
	storeSignature(fixture)
	model.setOptions({ frameId: 'floater', evenLight: true, signaturePlacement: DEFAULT_PLACEMENT })

	const renderCount = await countBackgroundRenders(services, () => {
		openScreen()
		return waitForStatus('ready')
	})

	expect(renderCount).toBe(0)
})
