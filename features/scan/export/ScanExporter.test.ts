import { commonText } from '../../../core/i18n/commonText'
import { scanText } from '../../../core/i18n/scanText'
import type { FakeSettings } from '../../../dev/FakeSettingsStore'
import {
	captureArtwork,
	createAppliedScan,
	encodeSolidImage,
	readEncodedSize,
	storeSignature
} from '../../../dev/jest/scanFixtures'
import { DEFAULT_PLACEMENT } from '../composition/signatureLayout'
import type { CaptureContent } from './exportScan'
import { ScanExporter } from './ScanExporter'

async function createExporter(settings?: Partial<FakeSettings>) {
	const fixture = await createAppliedScan(settings)
	const { services, stores, showNotice } = fixture
	const captureView = jest.fn((content: CaptureContent) => captureArtwork(fixture, content))
	const exporter = new ScanExporter(services, stores, captureView, showNotice)
	return { ...fixture, captureView, exporter }
}

test('Save adds the picture to the photo library and says so', async () => {
	const { exporter, services, notices } = await createExporter()

	await exporter.saveToPhotos()

	expect(services.photoLibrary.listSavedFiles()).toHaveLength(1)
	expect(notices).toEqual([{ kind: 'success', title: scanText.finish.saved }])
})

test('the picture has the resolution of the full photo, not of its preview', async () => {
	const { exporter, services, getScan } = await createExporter({ scene: 'lowContrast' })
	const fullPhoto = encodeSolidImage({ width: 300, height: 400 }, 'white')
	services.fileStorage.writeBytes(getScan().rawUri, fullPhoto)

	await exporter.saveToPhotos()

	const [{ bytes }] = services.photoLibrary.listSavedFiles()
	expect(readEncodedSize(bytes)).toEqual({ width: 240, height: 320 })
})

test('a double tap saves once', async () => {
	const { exporter, services } = await createExporter()

	await Promise.all([exporter.saveToPhotos(), exporter.saveToPhotos()])

	expect(services.photoLibrary.listSavedFiles()).toHaveLength(1)
})

test('saving a framed and signed scan leaves no layer file', async () => {
	const fixture = await createExporter()
	const { exporter, services, stores, getScan } = fixture
	storeSignature(fixture)
	stores.scan.saveRecord({
		...getScan(),
		frameId: 'gallery',
		signaturePlacement: DEFAULT_PLACEMENT
	})

	await exporter.saveToPhotos()

	expect(getScan().outputUri).not.toBeNull()
	expect(services.fileStorage.listFiles('scans').sort()).toEqual(stores.scan.listUsedFiles().sort())
})

test('a refused permission offers the system settings', async () => {
	const { exporter, notices } = await createExporter({ photoLibraryPermission: 'blocked' })

	await exporter.saveToPhotos()

	expect(notices).toMatchObject([{ kind: 'error', action: { label: commonText.openSettings } }])
})

test.each([
	[{ photoLibraryPermission: 'blocked' }, scanText.failures.permissionDenied],
	[{ photoLibraryFails: true }, scanText.failures.unknown],
	[{ freeByteCount: 0 }, commonText.storageFull]
] as const)('a save with %j gives the reason and keeps the scan', async (settings, detail) => {
	const { exporter, services, notices, getScan } = await createExporter()
	const scan = getScan()
	services.settings.updateSettings(settings)

	await exporter.saveToPhotos()

	expect(notices).toMatchObject([{ kind: 'error', detail }])
	expect(getScan()).toBe(scan)
})

test('a blank capture is never saved', async () => {
	const { exporter, services, captureView } = await createExporter()
	captureView.mockImplementation(async ({ composition }) =>
		encodeSolidImage(composition.layout.size, 'white')
	)

	await exporter.saveToPhotos()

	expect(services.photoLibrary.listSavedFiles()).toEqual([])
})

test('an undersized capture is never saved', async () => {
	const { exporter, services, captureView } = await createExporter({ scene: 'lowContrast' })
	captureView.mockResolvedValue(encodeSolidImage({ width: 60, height: 80 }, 'white'))

	await exporter.saveToPhotos()

	expect(services.photoLibrary.listSavedFiles()).toEqual([])
})

test('Share offers the picture and leaves the scan unsaved', async () => {
	const { exporter, services, getScan } = await createExporter()

	await exporter.shareScan()

	expect(services.shareSheet.listSharedFiles()).toHaveLength(1)
	expect(getScan().outputUri).toBeNull()
})

test('Save after Share reuses the picture', async () => {
	const { exporter, captureView } = await createExporter()
	await exporter.shareScan()

	await exporter.saveToPhotos()

	expect(captureView).toHaveBeenCalledTimes(1)
})

test('an edit after Share makes a new picture', async () => {
	const { exporter, stores, captureView, getScan } = await createExporter()
	await exporter.shareScan()
	stores.scan.saveRecord({ ...getScan(), evenLight: true })

	await exporter.saveToPhotos()

	expect(captureView).toHaveBeenCalledTimes(2)
})
