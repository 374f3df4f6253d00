import { Skia, type SkCanvas, type SkColor, type SkImage } from '@shopify/react-native-skia'

import type { Point } from '../../../geometry/point'
import { clampValue } from '../../../geometry/scalar'
import { scaleToLongEdge } from '../../../geometry/size'
import { getImageSize } from '../../imagePixels'
import type { ImageRenderer } from '../../imageRenderer'
import { extractStrokes, MIN_RELATIVE_SCORE } from './extractStrokes'
import { computeResponseMaps, RESPONSE_SIGMA_PX } from './responseMaps'
import type { ScalarMap } from './scalarMap'
import {
	averageAlongStroke,
	getPolylineLength,
	moveAlongNormal,
	sampleAlongNormal,
	subdividePoints,
	type Stroke,
	type StrokePoint
} from './strokePoints'

/** Strokes are extracted at this long edge, so that they look the same at any resolution. */
const ANALYSIS_EDGE_PX = 1024
/** Line weight grows with contrast. In pixels at `ANALYSIS_EDGE_PX`: about 1 pt on a phone. */
const MIN_HALF_WIDTH_PX = 1.4
const MAX_HALF_WIDTH_PX = 2.3
/** The response of black ink on white paper, in levels. */
const FULL_WIDTH_RESPONSE = 60
const END_WIDTH_RATIO = 0.5
/** No strength is this close to the default threshold, so no stroke is half faded at it. */
const STRENGTH_MARGIN = 0.05
/** Keeps the strength range defined for an image whose best stroke scores about 1. */
const MIN_BEST_SCORE = 2
/** Longer segments show as corners when the overlay is zoomed. */
const MAX_SEGMENT_PX = 3.5
/** Distance on both sides of a stroke at which its luminance range is measured. */
const SIDE_OFFSET_PX = 4

function subdivideUntilSmooth(points: StrokePoint[], maxSegmentPx: number): StrokePoint[] {
	if (getPolylineLength(points) <= maxSegmentPx * (points.length - 1)) return points
	return subdivideUntilSmooth(subdividePoints(points), maxSegmentPx)
}

function getStrokeOutline(stroke: Stroke, analysisScale: number): Point[] {
	const points = subdivideUntilSmooth(stroke.points, MAX_SEGMENT_PX * analysisScale)
	const halfWidths = points.map(({ response }, index) => {
		const weight = Math.sqrt(clampValue(response / FULL_WIDTH_RESPONSE, 0, 1))
		const halfWidth = MIN_HALF_WIDTH_PX + (MAX_HALF_WIDTH_PX - MIN_HALF_WIDTH_PX) * weight
		const isEnd = index === 0 || index === points.length - 1
		return halfWidth * analysisScale * (isEnd ? END_WIDTH_RATIO : 1)
	})
	const getSide = (sign: number) =>
		points.map((point, index) => moveAlongNormal(point, sign * halfWidths[index]))
	return [...getSide(1), ...getSide(-1).reverse()]
}

/** Spreads the scores below and above 1 over the lower and upper half of the threshold range. */
function getStrength(score: number, bestScore: number): number {
	const scoreRange = score < 1 ? 1 / MIN_RELATIVE_SCORE : Math.max(bestScore, MIN_BEST_SCORE)
	const position = Math.log(score) / Math.log(scoreRange)
	const margin = score < 1 ? -STRENGTH_MARGIN : STRENGTH_MARGIN
	return 0.5 + margin + (0.5 - STRENGTH_MARGIN) * position
}

function encodeStroke({ points }: Stroke, strength: number, luminance: ScalarMap): SkColor {
	const levels = [-SIDE_OFFSET_PX, 0, SIDE_OFFSET_PX].map(offsetPx =>
		averageAlongStroke(points, point => sampleAlongNormal(luminance, point, offsetPx))
	)
	return Float32Array.of(strength, Math.min(...levels) / 255, Math.max(...levels) / 255, 1)
}

function drawStrokes(
	canvas: SkCanvas,
	strokes: Stroke[],
	luminance: ScalarMap,
	analysisScale: number
): void {
	const paint = Skia.Paint()
	// The best stroke is drawn last, so that hiding a weaker one leaves no gap in it.
	for (const stroke of [...strokes].reverse()) {
		const path = Skia.Path.Polygon(getStrokeOutline(stroke, analysisScale), true)
		paint.setColor(encodeStroke(stroke, getStrength(stroke.score, strokes[0].score), luminance))
		canvas.drawPath(path, paint)
		path.dispose()
	}
	paint.dispose()
}

/**
 * Traces `reference` into strokes and draws them with a long edge of `longEdgePx`. Red holds the
 * strength of a stroke, green and blue its darkest and lightest luminance, and alpha its coverage.
 * `relativeSigma` is an additional blur, as a fraction of the long edge.
 */
export function renderLineField(
	renderer: ImageRenderer,
	reference: SkImage,
	relativeSigma: number,
	longEdgePx: number
): SkImage {
	// Fixed filters on a smaller image respond at the scale of a larger blur, and cost less.
	const analysisScale =
		RESPONSE_SIGMA_PX / Math.hypot(RESPONSE_SIGMA_PX, relativeSigma * ANALYSIS_EDGE_PX)
	const analysisSize = scaleToLongEdge(getImageSize(reference), ANALYSIS_EDGE_PX * analysisScale)
	const maps = computeResponseMaps(renderer, reference, analysisSize)
	const strokes = extractStrokes(maps)

	const size = scaleToLongEdge(getImageSize(reference), longEdgePx)
	return renderer.renderImage(size, canvas => {
		canvas.scale(size.width / analysisSize.width, size.height / analysisSize.height)
		// Map coordinates address pixel centers.
		canvas.translate(0.5, 0.5)
		drawStrokes(canvas, strokes, maps.luminance, analysisScale)
	})
}
