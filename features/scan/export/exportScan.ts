import dayjs from 'dayjs'
import { PixelRatio } from 'react-native'

import { yieldToEventLoop } from '../../../core/async/delay'
import { waitUntilForeground } from '../../../core/async/foreground'
import { getLongEdge, scaleToLongEdge, type Size } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { loadImageInForeground } from '../../../core/imaging/loadImageInForeground'
import { tintSignature } from '../../../core/imaging/signature/tintSignature'
import type { Services } from '../../../core/services/services'
import { createId } from '../../../core/storage/createId'
import type { Scan, SignaturePlacement } from '../../../core/storage/schemas/scan'
import type { Signature } from '../../../core/storage/schemas/signature'
import { SCAN_DIRECTORY } from '../../../core/store/scanStore'
import { findFrame, type Composition, type SignatureImage } from '../composition/composition'
import { getSignatureSize, INK_COLORS } from '../composition/signatureLayout'
import type { FrameLayout } from '../frames/frameLayout'
import { renderFrame } from '../frames/renderFrame'
import { applyEvenLight } from '../imaging/evenLight'
import { rectifyPhoto } from '../rectifyPhoto'
import { ScanFileBatch } from '../ScanFileBatch'
import { getArtworkSize } from '../scanGeometry'
import { checkCapture, measureContrast } from './captureCheck'
import { computeExportLayout } from './exportLayout'

export type CaptureContent = { composition: Composition; placement: SignaturePlacement | null }

/** Shows `content` at one device pixel per layout pixel and resolves with a JPEG of it. */
export type CaptureView = (content: CaptureContent) => Promise<Uint8Array>

type ExportServices = Pick<Services, 'fileStorage' | 'imageRenderer'>
type ExportContext = ExportServices & { scan: Scan; files: ScanFileBatch }

async function writeArtwork(context: ExportContext, size: Size) {
	const { fileStorage, imageRenderer, scan, files } = context
	const rectified = await rectifyPhoto(context, scan, scan.rawUri, size)
	return withDisposalScope(track => {
		track(rectified)
		const artwork = scan.evenLight ? track(applyEvenLight(imageRenderer, rectified)) : rectified
		return {
			contrast: measureContrast(imageRenderer, artwork, { ...size, x: 0, y: 0 }),
			artworkUri: fileStorage.getUri(files.writeImage(artwork))
		}
	})
}

async function writeFrame(context: ExportContext, layout: FrameLayout): Promise<string | null> {
	const { fileStorage, imageRenderer, scan, files } = context
	const frame = findFrame(scan)
	if (!frame) return null
	// `AppState` does not change while the artwork's encoding blocks the JavaScript thread.
	await yieldToEventLoop()
	await waitUntilForeground()
	return withDisposalScope(track =>
		fileStorage.getUri(files.writeImage(track(renderFrame(imageRenderer, frame, layout))))
	)
}

async function writeSignature(
	{ fileStorage, imageRenderer, scan, files }: ExportContext,
	signature: Signature | null,
	artworkSize: Size
): Promise<SignatureImage | null> {
	const placement = scan.signaturePlacement
	if (!signature || !placement) return null
	const image = await loadImageInForeground(fileStorage, signature.pngUri)
	return withDisposalScope(track => {
		const tinted = track(tintSignature(imageRenderer, track(image), INK_COLORS[scan.signatureInk]))
		const aspectRatio = image.width() / image.height()
		const baseSize = getSignatureSize(aspectRatio, artworkSize)
		const size = scaleToLongEdge(baseSize, getLongEdge(baseSize) * placement.scale)
		return { uri: fileStorage.getUri(files.writeResizedImage(tinted, size, 'png')), aspectRatio }
	})
}

/** The photo library and share targets show this file name. */
function createOutputPath(): string {
	return `${SCAN_DIRECTORY}/Underdraw_scan_${dayjs().format('YYYY-MM-DD')}_${createId(6)}.jpg`
}

/**
 * Renders the layers of `scan` from its full-size photo, captures them as one picture, and returns
 * the path of that picture. It leaves no other file.
 */
export async function exportScan(
	{ fileStorage, imageRenderer }: ExportServices,
	scan: Scan,
	storedSignature: Signature | null,
	captureView: CaptureView
): Promise<string> {
	const files = new ScanFileBatch({ fileStorage, imageRenderer })
	const context = { fileStorage, imageRenderer, scan, files }
	const layout = computeExportLayout(findFrame(scan), getArtworkSize(scan), PixelRatio.get())
	try {
		const { artworkUri, contrast } = await writeArtwork(context, layout.artworkRect)
		const frameUri = await writeFrame(context, layout)
		const signature = await writeSignature(context, storedSignature, layout.artworkRect)
		const bytes = await captureView({
			composition: { layout, frameUri, artworkUri, signature },
			placement: scan.signaturePlacement
		})
		await waitUntilForeground()
		checkCapture(imageRenderer, bytes, layout, contrast)
		const path = createOutputPath()
		fileStorage.writeBytes(path, bytes)
		return path
	} finally {
		files.deleteFiles()
	}
}
