import { DEFAULT_FOCAL_LENGTH_35MM } from '../../geometry/cameraSpace'
import { getSignedArea, type Quad } from '../../geometry/quad'
import { estimateRectangleSides, getSideLength } from '../../geometry/rectangleSides'
import type { Size } from '../../geometry/size'

/** A mild preference for size: it selects a frame over its picture, and a sheet over its print. */
const AREA_EXPONENT = 0.2
/** Loss per unit of normalized distance from the image center: people aim at their subject. */
const OFF_CENTER_PENALTY = 0.5
/** Loss per squared cosine of the corner angle in space: 6% at 80 degrees, 50% at 60. */
const SKEW_PENALTY = 2

/** Rates (0-1) the area and position of `quad` as the subject of a photo of this size. */
export function computeFramingPrior(quad: Quad, { width, height }: Size): number {
	const areaFraction = Math.min(1, getSignedArea(quad) / (width * height))
	const centerX = (quad[0].x + quad[1].x + quad[2].x + quad[3].x) / 4
	const centerY = (quad[0].y + quad[1].y + quad[2].y + quad[3].y) / 4
	const centerDistance = Math.hypot(centerX / width - 0.5, centerY / height - 0.5)
	return areaFraction ** AREA_EXPONENT * (1 - OFF_CENTER_PENALTY * centerDistance)
}

/** Returns 1 if `quad` is a rectangle seen in perspective, and less as its corners skew. */
export function computeRectanglePrior(quad: Quad, size: Size): number {
	const sides = estimateRectangleSides(quad, size, DEFAULT_FOCAL_LENGTH_35MM)
	if (!sides) return 0
	const { top, left } = sides
	const dotProduct = top.x * left.x + top.y * left.y + top.z * left.z
	const cosine = dotProduct / (getSideLength(top) * getSideLength(left))
	return 1 - SKEW_PENALTY * cosine ** 2
}
