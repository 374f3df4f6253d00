import { ImageFormat, type SkImage } from '@shopify/react-native-skia'

import { scaleToLongEdge } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { shrinkImage } from '../../../core/imaging/imagePixels'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'
import { loadImageInForeground } from '../../../core/imaging/loadImageInForeground'
import { tintSignature } from '../../../core/imaging/signature/tintSignature'
import type { Services } from '../../../core/services/services'
import type { SignatureInk } from '../../../core/storage/schemas/scan'
import type { SignatureImage } from '../composition/composition'
import { INK_COLORS } from '../composition/signatureLayout'
import type { Frame } from '../frames/frameCatalog'
import { computeFrameLayout, type FrameLayout } from '../frames/frameLayout'
import { renderFrame } from '../frames/renderFrame'
import { applyEvenLight } from '../imaging/evenLight'
import { THUMBNAIL_LONG_EDGE } from '../ScanFileBatch'

// Preview images are small, so they are data URIs: they need no free storage and no cleanup.

/** The wall of a phone at 3 pixels per point. */
export const PREVIEW_LONG_EDGE = 1200
/** Android does not mipmap, so a larger image would alias at the signature's usual size. */
const SIGNATURE_LONG_EDGE = 360
const JPEG_QUALITY = 90

export type PreviewServices = Pick<Services, 'fileStorage' | 'imageRenderer'>
export type ArtworkUris = { uri: string; thumbnailUri: string }

function encodeJpegUri(image: SkImage): string {
	return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`
}

export function computePreviewLayout(
	frame: Frame | null,
	aspectRatio: number,
	longEdge: number
): FrameLayout {
	const artworkSize = scaleToLongEdge({ width: aspectRatio, height: 1 }, longEdge)
	return computeFrameLayout(frame, artworkSize, longEdge)
}

export function renderFrameUri(renderer: ImageRenderer, frame: Frame, layout: FrameLayout): string {
	return withDisposalScope(track => encodeJpegUri(track(renderFrame(renderer, frame, layout))))
}

export async function renderEvenLightUris(
	{ fileStorage, imageRenderer }: PreviewServices,
	artworkPath: string
): Promise<ArtworkUris> {
	const artwork = await loadImageInForeground(fileStorage, artworkPath)
	return withDisposalScope(track => {
		const corrected = track(applyEvenLight(imageRenderer, track(artwork)))
		const thumbnail = track(shrinkImage(imageRenderer, corrected, THUMBNAIL_LONG_EDGE))
		return { uri: encodeJpegUri(corrected), thumbnailUri: encodeJpegUri(thumbnail) }
	})
}

export async function renderSignatureImages(
	{ fileStorage, imageRenderer }: PreviewServices,
	signaturePath: string
): Promise<Record<SignatureInk, SignatureImage>> {
	const signature = await loadImageInForeground(fileStorage, signaturePath)
	return withDisposalScope(track => {
		const preview = track(shrinkImage(imageRenderer, track(signature), SIGNATURE_LONG_EDGE))
		const renderInk = (ink: SignatureInk) => {
			const tinted = track(tintSignature(imageRenderer, preview, INK_COLORS[ink]))
			return {
				uri: `data:image/png;base64,${tinted.encodeToBase64(ImageFormat.PNG)}`,
				aspectRatio: signature.width() / signature.height()
			}
		}
		return { dark: renderInk('dark'), light: renderInk('light') }
	})
}
