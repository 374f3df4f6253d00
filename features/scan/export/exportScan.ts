import dayjs from 'dayjs'

import { getLongEdge, scaleToLongEdge, type Size } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { loadImage } from '../../../core/imaging/imageCodec'
import { getImageSize } from '../../../core/imaging/imagePixels'
import { MAX_IMAGE_EDGE } from '../../../core/imaging/imageRenderer'
import { tintSignature } from '../../../core/imaging/signature/tintSignature'
import type { Services } from '../../../core/services/services'
import { createId } from '../../../core/storage/createId'
import type { Scan, SignaturePlacement } from '../../../core/storage/schemas/scan'
import type { Signature } from '../../../core/storage/schemas/signature'
import { SCAN_DIRECTORY } from '../../../core/store/scanStore'
import { findFrame, type Composition, type SignatureImage } from '../composition/composition'
import { getSignatureSize, INK_COLORS } from '../composition/signatureLayout'
import { computeFrameLayout, type FrameLayout } from '../frames/frameLayout'
import { renderFrame } from '../frames/renderFrame'
import { applyEvenLight } from '../imaging/evenLight'
import { rectifyPhoto } from '../rectifyPhoto'
import { ScanFileBatch } from '../ScanFileBatch'
import { checkCapture, measureContrast } from './captureCheck'

export type CaptureContent = { composition: Composition; placement: SignaturePlacement | null }

/** Shows `content` at one device pixel per layout pixel and resolves with a JPEG of it. */
export type CaptureView = (content: CaptureContent) => Promise<Uint8Array>

type ExportServices = Pick<Services, 'fileStorage' | 'imageRenderer'>
type ExportContext = ExportServices & { scan: Scan; files: ScanFileBatch }

async function writeArtwork(context: ExportContext) {
	const { fileStorage, imageRenderer, scan, files } = context
	const rectified = await rectifyPhoto(context, scan, scan.rawUri)
	return withDisposalScope(track => {
		track(rectified)
		const artwork = scan.evenLight ? track(applyEvenLight(imageRenderer, rectified)) : rectified
		const size = getImageSize(artwork)
		const layout = computeFrameLayout(findFrame(scan), size, MAX_IMAGE_EDGE)
		return {
			layout,
			artworkUri: fileStorage.getUri(files.writeResizedImage(artwork, layout.artworkRect)),
			contrast: measureContrast(imageRenderer, artwork, { x: 0, y: 0, ...size })
		}
	})
}

function writeFrame(context: ExportContext, layout: FrameLayout): string | null {
	const { fileStorage, imageRenderer, scan, files } = context
	const frame = findFrame(scan)
	if (!frame) return null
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
	const image = await loadImage(fileStorage, fileStorage.getUri(signature.pngUri))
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
	try {
		const { layout, artworkUri, contrast } = await writeArtwork(context)
		const frameUri = writeFrame(context, layout)
		const signature = await writeSignature(context, storedSignature, layout.artworkRect)
		const bytes = await captureView({
			composition: { layout, frameUri, artworkUri, signature },
			placement: scan.signaturePlacement
		})
		checkCapture(imageRenderer, bytes, layout, contrast)
		const path = createOutputPath()
		fileStorage.writeBytes(path, bytes)
		return path
	} finally {
		files.deleteFiles()
	}
}
