import type { ResponseMaps } from './responseMaps'
import { traceRidges } from './ridgeTracing'
import { centerStroke } from './strokeCentering'
import { StrokeCoverage } from './StrokeCoverage'
import {
	createStrokePoints,
	findRuns,
	getPolylineLength,
	sampleAlongNormal,
	type Stroke,
	type StrokePoint
} from './strokePoints'
import { scoreContourStroke, scoreDetailStroke } from './strokeScoring'

/** Strokes traced in noise score below this. */
const MIN_CUTOFF_SCORE = 10.5
/** Stroke length per pixel of image area that is shown by default. More is hard to trace. */
const MAX_LINE_DENSITY = 0.035
/** The best strokes up to this density are the main lines. Much fainter ones are hidden. */
const MAIN_LINE_DENSITY = 0.002
const MIN_RATIO_TO_MAIN_LINES = 0.25
/** Strokes below this share of the cutoff score are noise at any threshold. */
export const MIN_RELATIVE_SCORE = 0.5
/** What remains of a merged stroke keeps the full score from this length on. */
const FULL_SCORE_RUN_POINT_COUNT = 30
/** Centered duplicates differ by about a pixel. */
const DETAIL_MERGE_RADIUS_PX = 1.25
/** Reaches from the center of the widest ink stroke to the contours on both of its sides. */
const CONTOUR_MERGE_RADIUS_PX = 12.5
/** In pixels of the contour map: where the gradient of a sharp edge has fallen to zero. */
const CONTOUR_SIDE_OFFSET_PX = 4

function sortByScore(strokes: Stroke[]): Stroke[] {
	return [...strokes].sort((first, second) => second.score - first.score)
}

function traceDetailStrokes(maps: ResponseMaps): Stroke[] {
	return traceRidges(maps.detail)
		.map(ridge => createStrokePoints(ridge, 1))
		.map(points => ({ points, score: scoreDetailStroke(maps, points) }))
}

/**
 * Returns the ridges of the contour map in the coordinates of the detail map. The response of a
 * point becomes its height above both sides, which is near zero on smooth shading.
 */
function traceContours({ contour, detail }: ResponseMaps): StrokePoint[][] {
	function convertPoint(point: StrokePoint): StrokePoint {
		const left = sampleAlongNormal(contour, point, -CONTOUR_SIDE_OFFSET_PX)
		const right = sampleAlongNormal(contour, point, CONTOUR_SIDE_OFFSET_PX)
		return {
			...point,
			x: ((point.x + 0.5) * detail.width) / contour.width - 0.5,
			y: ((point.y + 0.5) * detail.height) / contour.height - 0.5,
			response: point.response - (left + right) / 2
		}
	}
	// The end points of a ridge overshoot a junction, which shows at this larger scale.
	return traceRidges(contour)
		.map(ridge => createStrokePoints(ridge.slice(1, -1), 1).map(convertPoint))
		.flatMap(points => findRuns(points, point => point.response > 0, 0))
}

/** Returns the score at which `strokes`, sorted by score, add up to `lengthPx`; 0 if they do not. */
function getScoreAtLength(strokes: Stroke[], lengthPx: number): number {
	let totalLengthPx = 0
	for (const { points, score } of strokes) {
		totalLengthPx += getPolylineLength(points)
		if (totalLengthPx > lengthPx) return score
	}
	return 0
}

/** Returns the lowest score that is shown by default. It adapts to clutter and to contrast. */
function findCutoffScore(strokes: Stroke[], pixelCount: number): number {
	return Math.max(
		MIN_CUTOFF_SCORE,
		getScoreAtLength(strokes, pixelCount * MAX_LINE_DENSITY),
		getScoreAtLength(strokes, pixelCount * MAIN_LINE_DENSITY) * MIN_RATIO_TO_MAIN_LINES
	)
}

/** Returns the strokes of an image, best first. Those with a score of 1 or more show by default. */
export function extractStrokes(maps: ResponseMaps): Stroke[] {
	const candidates = sortByScore(traceDetailStrokes(maps))
	const cutoffScore = findCutoffScore(candidates, maps.detail.data.length)
	const isAboveNoise = (stroke: Stroke) => stroke.score >= cutoffScore * MIN_RELATIVE_SCORE

	const visibleDetails = new StrokeCoverage(maps.detail)
	const details: Stroke[] = []
	for (const { points, score } of candidates.filter(isAboveNoise)) {
		const centered = centerStroke(maps.luminance, points)
		for (const run of visibleDetails.findUncoveredRuns(centered, DETAIL_MERGE_RADIUS_PX)) {
			// A short remainder is more likely a detour of a duplicate than a line of its own.
			const keptShare = run.length / Math.min(points.length, FULL_SCORE_RUN_POINT_COUNT)
			const runScore = score * Math.min(keptShare, 1)
			details.push({ points: run, score: runScore })
			if (runScore >= cutoffScore) visibleDetails.addPoints(run)
		}
	}

	const contours = traceContours(maps)
		.flatMap(points => visibleDetails.findUncoveredRuns(points, CONTOUR_MERGE_RADIUS_PX))
		.map(points => ({ points, score: scoreContourStroke(points) }))

	return sortByScore([...details, ...contours].filter(isAboveNoise)).map(({ points, score }) => ({
		points,
		score: score / cutoffScore
	}))
}
