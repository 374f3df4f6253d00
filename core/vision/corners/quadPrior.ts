import { DEFAULT_FOCAL_LENGTH_35MM, getFocalLengthPx } from '../../geometry/cameraSpace'
import { computeHomography } from '../../geometry/homography'
import { getSignedArea, mapQuad, UNIT_QUAD, type Quad } from '../../geometry/quad'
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
export function computeRectanglePrior(quad: Quad, { width, height }: Size): number {
	const focalLength = getFocalLengthPx({ width, height }, DEFAULT_FOCAL_LENGTH_35MM)
	const cameraQuad = mapQuad(quad, ({ x, y }) => ({
		x: (x - width / 2) / focalLength,
		y: (y - height / 2) / focalLength
	}))
	const homography = computeHomography(UNIT_QUAD, cameraQuad)
	if (!homography) return 0
	// In camera coordinates, the first two columns are the directions of the sheet's axes in space.
	const [ux, vx, , uy, vy, , uz, vz] = homography
	const cosine = (ux * vx + uy * vy + uz * vz) / (Math.hypot(ux, uy, uz) * Math.hypot(vx, vy, vz))
	return 1 - SKEW_PENALTY * cosine ** 2
}
