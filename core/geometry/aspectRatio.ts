import { DEFAULT_FOCAL_LENGTH_35MM, getFocalLengthPx } from './cameraSpace'
import { computeHomography } from './homography'
import { mapQuad, UNIT_QUAD, type Quad } from './quad'
import type { Size } from './size'

/**
 * Returns width / height of the rectangle that a photo of `imageSize` shows at `corners`, in
 * pixels. The width runs from the first corner to the second. Throws a RangeError if `corners` is
 * degenerate.
 *
 * This is Zhang and He's whiteboard method with a known focal length: in normalized camera
 * coordinates, the first two columns of the homography from the unit square are the rectangle's
 * sides in space, up to a common scale.
 */
export function estimateAspectRatio(
	corners: Quad,
	imageSize: Size,
	focalLength35mm: number | null
): number {
	const focalLengthPx = getFocalLengthPx(imageSize, focalLength35mm ?? DEFAULT_FOCAL_LENGTH_35MM)
	const normalizedCorners = mapQuad(corners, corner => ({
		x: (corner.x - imageSize.width / 2) / focalLengthPx,
		y: (corner.y - imageSize.height / 2) / focalLengthPx
	}))
	const homography = computeHomography(UNIT_QUAD, normalizedCorners)
	if (!homography) throw new RangeError(`corners is degenerate: ${JSON.stringify(corners)}`)

	const width = Math.hypot(homography[0], homography[3], homography[6])
	const height = Math.hypot(homography[1], homography[4], homography[7])
	return width / height
}
