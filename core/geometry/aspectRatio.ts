import { DEFAULT_FOCAL_LENGTH_35MM } from './cameraSpace'
import type { Quad } from './quad'
import { estimateRectangleSides, getSideLength } from './rectangleSides'
import type { Size } from './size'

/**
 * Returns width / height of the rectangle that a photo of `imageSize` shows at `corners`, in
 * pixels. The width runs from the first corner to the second. Throws a RangeError if `corners` is
 * degenerate.
 */
export function estimateAspectRatio(
	corners: Quad,
	imageSize: Size,
	focalLength35mm: number | null
): number {
	const sides = estimateRectangleSides(
		corners,
		imageSize,
		focalLength35mm ?? DEFAULT_FOCAL_LENGTH_35MM
	)
	if (!sides) throw new RangeError(`corners is degenerate: ${JSON.stringify(corners)}`)
	return getSideLength(sides.top) / getSideLength(sides.left)
}
