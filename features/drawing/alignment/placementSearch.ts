import type { SkImage } from '@shopify/react-native-skia'

import { CAMERA_SIZE } from '../../../core/geometry/cameraSpace'
import { invertMatrix, multiplyMatrices } from '../../../core/geometry/matrix'
import { projectQuad, scaleQuad, UNIT_QUAD } from '../../../core/geometry/quad'
import type { Size } from '../../../core/geometry/size'
import type { alignmentText } from '../../../core/i18n/alignmentText'
import { alignFrames } from '../../../core/imaging/frameAlignment'
import { loadImageInForeground } from '../../../core/imaging/loadImageInForeground'
import { detectSheet } from '../../../core/imaging/sheetDetection'
import type { Services } from '../../../core/services/services'
import type { Anchor, OpenDrawing, Placement } from '../../../core/storage/schemas/drawing'
import { createOverlayMatrix } from '../geometry/overlayMatrix'
import { fitToSheet, followSheet } from './alignedPlacement'

const CAMERA_QUAD = scaleQuad(UNIT_QUAD, CAMERA_SIZE.width, CAMERA_SIZE.height)

export type SearchInput = {
	services: Pick<Services, 'fileStorage' | 'imageRenderer'>
	referenceSize: Size
	/** The overlay's placement now, and what the camera sees now. */
	placement: Placement
	anchor: Anchor
}

export type SearchResult =
	{ placement: Placement } | { declineReason: keyof typeof alignmentText.advice }

async function processAnchorPhoto<Result>(
	{ fileStorage }: SearchInput['services'],
	anchor: Anchor,
	processImage: (image: SkImage) => Promise<Result>
): Promise<Result> {
	const image = await loadImageInForeground(fileStorage, anchor.anchorPhotoUri)
	return processImage(image).finally(() => image.dispose())
}

/** Finds the placement that lays the reference on the sheet in view. */
export async function searchPagePlacement({
	services,
	referenceSize,
	placement,
	anchor
}: SearchInput): Promise<SearchResult> {
	const corners = await processAnchorPhoto(services, anchor, image =>
		detectSheet(services.imageRenderer, image, 'final')
	)
	const fitted =
		corners &&
		fitToSheet(placement, referenceSize, scaleQuad(corners, CAMERA_SIZE.width, CAMERA_SIZE.height))
	return fitted ? { placement: fitted } : { declineReason: 'noSheet' }
}

/** Finds the placement that puts the reference where it lay on the paper in `saved`. */
export async function searchSavedPlacement(
	{ services, referenceSize, placement, anchor }: SearchInput,
	saved: OpenDrawing
): Promise<SearchResult> {
	const savedMatrix = createOverlayMatrix(saved.overlay, referenceSize)
	const savedInverse = invertMatrix(savedMatrix)
	if (!saved.anchor?.anchorMatchesPreview || !savedInverse) return { declineReason: 'noAnchor' }

	// The way the user moved the overlay is the first estimate of the way the sheet moved.
	const initial = multiplyMatrices(createOverlayMatrix(placement, referenceSize), savedInverse)
	const region = projectQuad(savedMatrix, UNIT_QUAD) ?? CAMERA_QUAD
	const result = await processAnchorPhoto(services, saved.anchor, savedImage =>
		processAnchorPhoto(services, anchor, current =>
			alignFrames(services.imageRenderer, { anchor: savedImage, current, region, initial })
		)
	)
	if (result.status === 'declined') return { declineReason: result.reason }
	return { placement: followSheet(saved.overlay, result.homography) }
}
