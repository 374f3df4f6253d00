import type { ResponseMaps } from './responseMaps'
import { sampleMap, type ScalarMap } from './scalarMap'
import {
	averageAlongStroke,
	getPolylineLength,
	sampleAlongNormal,
	type StrokePoint
} from './strokePoints'

/** Length beyond this adds nothing: noise does not line up for so long. */
const MAX_SCORED_LENGTH_PX = 110
/** Distances from a stroke at which the surrounding texture is measured. */
const TEXTURE_OFFSETS_PX = [9, 12, 15, 18]
/** In levels. Even a flat area has this much response, from rounding. */
const TEXTURE_FLOOR = 0.4
/** Share of its own response that supports a hairline, which is too thin for the contour map. */
const SELF_SUPPORT_RATIO = 0.15
/** An edge gives about this ratio; more support than that comes from a stronger neighbor. */
const MAX_SUPPORT_RATIO = 1.5
/** Puts contour scores on the scale of detail scores. */
const CONTOUR_SCORE_WEIGHT = 0.65

/** Returns the mean response on the quieter side, so that the outline of a texture counts as clear. */
function measureTexture(detail: ScalarMap, points: StrokePoint[]): number {
	const measureSide = (sign: number) =>
		averageAlongStroke(points, (point, index) => {
			const offsetPx = TEXTURE_OFFSETS_PX[index % TEXTURE_OFFSETS_PX.length]
			return Math.abs(sampleAlongNormal(detail, point, sign * offsetPx))
		})
	return Math.min(measureSide(1), measureSide(-1))
}

function computeScore(points: StrokePoint[], contrast: number): number {
	const lengthPx = Math.min(getPolylineLength(points), MAX_SCORED_LENGTH_PX)
	return Math.sqrt(Math.max(contrast, 0) * lengthPx)
}

/** Favors long strokes that have contrast at both scales and stand apart from texture. */
export function scoreDetailStroke(
	{ detail, contour }: ResponseMaps,
	points: StrokePoint[]
): number {
	const scale = contour.width / detail.width
	const response = averageAlongStroke(points, point => Math.max(point.response, 0))
	const support = averageAlongStroke(points, ({ x, y }) => sampleMap(contour, x * scale, y * scale))
	const contrast = Math.sqrt(
		response * (Math.min(support, MAX_SUPPORT_RATIO * response) + SELF_SUPPORT_RATIO * response)
	)
	return computeScore(points, contrast / Math.sqrt(measureTexture(detail, points) + TEXTURE_FLOOR))
}

export function scoreContourStroke(points: StrokePoint[]): number {
	const response = averageAlongStroke(points, point => point.response)
	return computeScore(points, CONTOUR_SCORE_WEIGHT * response)
}
