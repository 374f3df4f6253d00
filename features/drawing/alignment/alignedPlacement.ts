import { estimateAspectRatio } from '../../../core/geometry/aspectRatio'
import { CAMERA_CENTER, CAMERA_SIZE } from '../../../core/geometry/cameraSpace'
import { computeHomography } from '../../../core/geometry/homography'
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix3 } from '../../../core/geometry/matrix'
import { createRectQuad, getSignedArea, type Quad } from '../../../core/geometry/quad'
import { normalizeAngle } from '../../../core/geometry/scalar'
import type { Size } from '../../../core/geometry/size'
import { DRAWING_RANGES, type Placement } from '../../../core/storage/schemas/drawing'
import { getUnitScaleSize } from '../geometry/overlayMatrix'

/** The share of the sheet's width or height that a fitted reference takes. */
const PAGE_FILL_FRACTION = 0.9

/** Returns `placement` after the sheet moved by `homography`, which is in camera coordinates. */
export function followSheet(placement: Placement, homography: Matrix3): Placement {
	return {
		...placement,
		pageHomography: multiplyMatrices(homography, placement.pageHomography ?? IDENTITY_MATRIX)
	}
}

/**
 * Centers the reference, undistorted, on the sheet whose corners in camera coordinates are
 * `sheet`. It keeps the flip and the nearest quarter turn. Returns null for a degenerate `sheet`.
 */
export function fitToSheet(
	placement: Placement,
	referenceSize: Size,
	sheet: Quad
): Placement | null {
	const aspectRatio = estimateAspectRatio(sheet, CAMERA_SIZE, null)
	const height = Math.sqrt(getSignedArea(sheet) / aspectRatio)
	const width = height * aspectRatio
	const page = { x: CAMERA_CENTER.x - width / 2, y: CAMERA_CENTER.y - height / 2, width, height }
	const pageHomography = computeHomography(createRectQuad(page), sheet)
	if (!pageHomography) return null

	const quarterTurnCount = Math.round(placement.rotationDeg / 90)
	const available = quarterTurnCount % 2 === 0 ? page : { width: height, height: width }
	const unitSize = getUnitScaleSize(referenceSize)
	const scale =
		PAGE_FILL_FRACTION *
		Math.min(available.width / unitSize.width, available.height / unitSize.height)
	return {
		...CAMERA_CENTER,
		rotationDeg: normalizeAngle(quarterTurnCount * 90),
		scale: Math.max(scale, DRAWING_RANGES.scale.min),
		flipped: placement.flipped,
		pageAngleDeg: 0,
		pageHomography
	}
}
