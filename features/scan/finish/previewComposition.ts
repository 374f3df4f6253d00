import type { FileStorage } from '../../../core/services/fileStorage'
import type { Scan } from '../../../core/storage/schemas/scan'
import { findFrame, type Composition } from '../composition/composition'
import { getArtworkAspectRatio } from '../scanGeometry'
import type { PreviewImages } from './PreviewCache'
import { computePreviewLayout, PREVIEW_LONG_EDGE, type ArtworkUris } from './previewImages'

/** A scan whose corners are applied. */
export type WarpedScan = Scan & { warpedUri: string }

export function isWarpedScan(scan: Scan): scan is WarpedScan {
	return scan.warpedUri !== null
}

/** Returns the artwork in the selected color, or in its original color until that is rendered. */
export function getArtworkUris(
	fileStorage: FileStorage,
	scan: WarpedScan,
	{ evenLightUris }: PreviewImages
): ArtworkUris {
	if (scan.evenLight && evenLightUris) return evenLightUris
	return {
		uri: fileStorage.getUri(scan.warpedUri),
		thumbnailUri: fileStorage.getUri(scan.thumbnailUri)
	}
}

/** Composes the preview from the images that are ready. A frame's thumbnail stands in for it. */
export function composePreview(
	fileStorage: FileStorage,
	scan: WarpedScan,
	images: PreviewImages
): Composition {
	const frame = findFrame(scan)
	const frameUri = frame && (images.frameUris[frame.id] ?? images.frameThumbnailUris[frame.id])
	const signature = scan.signaturePlacement && images.signature?.images[scan.signatureInk]
	return {
		layout: computePreviewLayout(frame, getArtworkAspectRatio(scan), PREVIEW_LONG_EDGE),
		frameUri: frameUri ?? null,
		artworkUri: getArtworkUris(fileStorage, scan, images).uri,
		signature: signature ?? null
	}
}
