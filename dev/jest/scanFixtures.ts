import type { Notice } from '../../core/components/toast/notice'
import type { Size } from '../../core/geometry/size'
import { withDisposalScope } from '../../core/imaging/disposalScope'
import { decodeImage, encodeImage, loadImage } from '../../core/imaging/imageCodec'
import { drawImageInRect, getImageSize } from '../../core/imaging/imagePixels'
import type { Scan } from '../../core/storage/schemas/scan'
import { openStores } from '../../core/store/stores'
import { createScan } from '../../features/scan/capture/createScan'
import { CornerAdjustModel } from '../../features/scan/corners/CornerAdjustModel'
import type { CaptureContent } from '../../features/scan/export/exportScan'
import { createFakeServices } from '../createFakeServices'
import type { FakeSettings } from '../FakeSettingsStore'
import { cpuImageRenderer } from '../imageRenderer.fake'
import { renderRects } from './testImages'

type ScanFixture = ReturnType<typeof createScanFixture>

/** Returns services with a running camera that takes small photos, and stores without a scan. */
export function createScanFixture(settings: Partial<FakeSettings> = {}) {
	const services = createFakeServices({ photoLongEdge: 200, ...settings })
	services.camera.startPreview({ purpose: 'scan' })
	const stores = openStores(services)
	const notices: Notice[] = []

	function getScan(): Scan {
		const { record } = stores.scan.getSnapshot()
		if (!record) throw new Error('The scan store has no record')
		return record
	}

	return {
		services,
		stores,
		notices,
		showNotice: (notice: Notice) => notices.push(notice),
		getScan
	}
}

export async function createPhotographedScan(settings?: Partial<FakeSettings>) {
	const fixture = createScanFixture(settings)
	const photo = await fixture.services.camera.takePhoto()
	fixture.stores.scan.saveRecord(await createScan(fixture.services, photo))
	return fixture
}

export async function createAppliedScan(settings?: Partial<FakeSettings>) {
	const fixture = await createPhotographedScan(settings)
	const { services, stores, showNotice } = fixture
	await new CornerAdjustModel(services, stores.scan, showNotice).applyCorners()
	return fixture
}

export function encodeSolidImage(size: Size, color: string): Uint8Array {
	return withDisposalScope(track => encodeImage(track(renderRects(size, color)), 'png'))
}

export function readEncodedSize(bytes: Uint8Array): Size {
	return withDisposalScope(track => getImageSize(track(decodeImage(bytes))))
}

export function storeSignature({ services, stores }: ScanFixture): void {
	const pngUri = 'signatures/sample.png'
	services.fileStorage.writeBytes(pngUri, encodeSolidImage({ width: 60, height: 20 }, 'black'))
	stores.signature.saveRecord({ id: 'sample', source: 'drawn', pngUri })
}

/** Stands in for view-shot, which needs a real view. It draws only the artwork layer. */
export async function captureArtwork(
	{ services }: ScanFixture,
	{ composition: { layout, artworkUri } }: CaptureContent
): Promise<Uint8Array> {
	const artwork = await loadImage(services.fileStorage, artworkUri)
	return withDisposalScope(track => {
		const picture = cpuImageRenderer.renderImage(layout.size, canvas =>
			drawImageInRect(canvas, track(artwork), layout.artworkRect)
		)
		return encodeImage(track(picture), 'jpg')
	})
}
