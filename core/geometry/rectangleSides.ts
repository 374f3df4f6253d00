import { getFocalLengthPx } from './cameraSpace'
import { computeHomography } from './homography'
import { mapQuad, UNIT_QUAD, type Quad } from './quad'
import type { Size } from './size'

type Vector3 = { readonly x: number; readonly y: number; readonly z: number }

/** The sides from the first corner to the second (`top`) and to the fourth (`left`). */
type RectangleSides = { readonly top: Vector3; readonly left: Vector3 }

export function getSideLength({ x, y, z }: Vector3): number {
	return Math.hypot(x, y, z)
}

/**
 * Returns the sides in space, up to a common scale, of the rectangle that a photo of `imageSize`
 * shows at `corners`, in pixels. Returns null if `corners` is degenerate.
 *
 * This is Zhang and He's whiteboard method with a known focal length: in normalized camera
 * coordinates, the sides are the first two columns of the homography from the unit square.
 */
export function estimateRectangleSides(
	corners: Quad,
	imageSize: Size,
	focalLength35mm: number
): RectangleSides | null {
	const focalLengthPx = getFocalLengthPx(imageSize, focalLength35mm)
	const normalizedCorners = mapQuad(corners, corner => ({
		x: (corner.x - imageSize.width / 2) / focalLengthPx,
		y: (corner.y - imageSize.height / 2) / focalLengthPx
	}))
	const homography = computeHomography(UNIT_QUAD, normalizedCorners)
	if (!homography) return null
	return {
		top: { x: homography[0], y: homography[3], z: homography[6] },
		left: { x: homography[1], y: homography[4], z: homography[7] }
	}
}
