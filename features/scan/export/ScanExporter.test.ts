import { createRectQuad } from '../../../core/geometry/quad'
import { commonText } from '../../../core/i18n/commonText'
import { scanText } from '../../../core/i18n/scanText'
import { decodeImage, encodeImage } from '../../../core/imaging/imageCodec'
import type { FakeSettings } from '../../../dev/FakeSettingsStore'
import { countBackgroundRenders } from '../../../dev/jest/backgroundRenders'
import {
	captureArtwork,
	createAppliedScan,
	encodeSolidImage,
	readEncodedSize,
	storeSignature
} from '../../../dev/jest/scanFixtures'
import { readPixel, renderRects } from '../../../dev/jest/testImages'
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

async function createFramedAndSignedExporter() {
	const fixture = await createExporter()
	storeSignature(fixture)
	fixture.stores.scan.saveRecord({
		...fixture.getScan(),
		frameId: 'gallery',
		signaturePlacement: DEFAULT_PLACEMENT
	})
	return fixture
}

test('Save adds the picture to the photo library and says so', async () => {
	const { exporter, services, notices } = await createExporter()

	await exporter.saveToPhotos()

	expect(services.photoLibrary.listSavedFiles()).toHaveLength(1)
	expect(notices).toEqual([{ kind: 'success', title: scanText.finish.saved }])
})

test('the picture has the resolution of the full photo, not of its preview', async () => {
	const { exporter, services, stores, getScan } = await createExporter({ scene: 'lowContrast' })
	const rawSize = { width: 300, height: 400 }
	services.fileStorage.writeBytes(getScan().rawUri, encodeSolidImage(rawSize, 'white'))
	services.fileStorage.deleteFile(getScan().previewUri)
	stores.scan.saveRecord({ ...getScan(), rawSize })

	await exporter.saveToPhotos()

	const [{ bytes }] = services.photoLibrary.listSavedFiles()
	expect(readEncodedSize(bytes)).toEqual({ width: 240, height: 320 })
})

test('artwork that shrinks to make room for its frame keeps its bottom edge', async () => {
	const fixture = await createExporter({ scene: 'lowContrast' })
	const { exporter, services, stores, captureView, getScan } = fixture
	const rawSize = { width: 4096, height: 128 }
	const corners = createRectQuad({ x: 0, y: 0, width: 1, height: 1 })
	const bottomStripe = { x: 0, y: 120, width: 4096, height: 8, color: 'white' }
	const photo = renderRects(rawSize, 'black', [bottomStripe])
	services.fileStorage.writeBytes(getScan().rawUri, encodeImage(photo, 'png'))
	stores.scan.saveRecord({ ...getScan(), rawSize, corners, frameId: 'gallery' })

	await exporter.saveToPhotos()

	const { x, y, height } = captureView.mock.calls[0][0].composition.layout.artworkRect
	const [{ bytes }] = services.photoLibrary.listSavedFiles()
	const [bottomLeftRed] = readPixel(decodeImage(bytes), x, y + height - 1)
	expect(bottomLeftRed).toBeGreaterThan(200)
})

test('a double tap saves once', async () => {
	const { exporter, services } = await createExporter()

	await Promise.all([exporter.saveToPhotos(), exporter.saveToPhotos()])

	expect(services.photoLibrary.listSavedFiles()).toHaveLength(1)
})

test('saving a framed and signed scan leaves no layer file', async () => {
	const { exporter, services, stores, getScan } = await createFramedAndSignedExporter()

	await exporter.saveToPhotos()

	expect(getScan().outputUri).not.toBeNull()
	expect(services.fileStorage.listFiles('scans').sort()).toEqual(stores.scan.listUsedFiles().sort())
})

test('saving a framed and signed scan renders nothing in the background', async () => {
	const { exporter, services } = await createFramedAndSignedExporter()

	expect(await countBackgroundRenders(services, () => exporter.saveToPhotos())).toBe(0)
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

test('artwork that the GPU did not render is never saved', async () => {
	const { exporter, services } = await createExporter()
	const { renderImage } = services.imageRenderer
	services.imageRenderer = {
		renderImage: jest.fn(renderImage).mockImplementationOnce(size => renderImage(size, () => {}))
	}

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

test('a second tap while the share sheet opens is ignored', async () => {
	const { exporter, services } = await createExporter()
	const shareFile = jest.spyOn(services.shareSheet, 'shareFile')
	shareFile.mockImplementationOnce(() => exporter.shareScan())

	await exporter.shareScan()

	expect(shareFile).toHaveBeenCalledTimes(1)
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
