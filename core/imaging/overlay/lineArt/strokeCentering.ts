import { computeMedian } from '../../../vision/statistics'
import type { ScalarMap } from './scalarMap'
import {
	averageAlongStroke,
	createStrokePoints,
	moveAlongNormal,
	sampleAlongNormal,
	type StrokePoint
} from './strokePoints'

/** Distance from a ridge at which the light side of its edge has reached its full luminance. */
const EDGE_REACH_PX = 6
/** A dark band up to this wide is one ink stroke. A wider one is a shape with an outline. */
const MAX_INK_WIDTH_PX = 24
/** In levels. A band with less contrast is shading. */
const MIN_INK_CONTRAST = 130
/** In levels. Ink and hard edges exceed it. */
const MIN_SHARP_RESPONSE = 20
/** Noise displaces a faint stroke, so it is smoothed more. A sharp stroke keeps its corners. */
const SHARP_PASS_COUNT = 2
const FAINT_PASS_COUNT = 6
const SEARCH_STEP_PX = 2
/** The offset varies slowly, so neighboring points share one measurement. */
const POINTS_PER_OFFSET = 2
/** A median over this many offsets on each side bridges junctions. */
const MEDIAN_RADIUS = 3

/** Returns the offset along the normal, up to the signed `reachPx`, where `level` is crossed. */
function findCrossing(
	luminance: ScalarMap,
	point: StrokePoint,
	level: number,
	reachPx: number
): number | null {
	const stepPx = Math.sign(reachPx) * SEARCH_STEP_PX
	for (let offsetPx = stepPx; offsetPx / reachPx <= 1; offsetPx += stepPx) {
		const current = sampleAlongNormal(luminance, point, offsetPx)
		if (current > level) {
			const previous = sampleAlongNormal(luminance, point, offsetPx - stepPx)
			return offsetPx - (stepPx * (current - level)) / (current - previous)
		}
	}
	return null
}

function getCenterOffset(luminance: ScalarMap, point: StrokePoint): number {
	const darkLevel = sampleAlongNormal(luminance, point, 0)
	const leftLevel = sampleAlongNormal(luminance, point, -EDGE_REACH_PX)
	const rightLevel = sampleAlongNormal(luminance, point, EDGE_REACH_PX)
	const contrast = Math.max(leftLevel, rightLevel) - darkLevel
	if (contrast <= 0) return 0

	const lightSign = rightLevel > leftLevel ? 1 : -1
	const edgeLevel = darkLevel + contrast / 2
	const farReachPx = contrast > MIN_INK_CONTRAST ? MAX_INK_WIDTH_PX : EDGE_REACH_PX
	const nearEdge = findCrossing(luminance, point, edgeLevel, lightSign * EDGE_REACH_PX) ?? 0
	const farEdge = findCrossing(luminance, point, edgeLevel, -lightSign * farReachPx)
	if (farEdge !== null) return (nearEdge + farEdge) / 2
	// The asymmetry is 1 at a step edge and falls as the profile approaches a line.
	const asymmetry = Math.min(Math.abs(rightLevel - leftLevel) / contrast, 1)
	return nearEdge * asymmetry ** 2
}

/**
 * A detail ridge runs inside the dark side of an edge. This moves it onto the edge, or onto the
 * center line of an ink stroke, where the two ridges of a wide stroke then coincide.
 */
export function centerStroke(luminance: ScalarMap, points: StrokePoint[]): StrokePoint[] {
	const offsets = points
		.filter((_, index) => index % POINTS_PER_OFFSET === 0)
		.map(point => getCenterOffset(luminance, point))
	const medianOffsets = offsets.map((_, index) =>
		computeMedian(offsets.slice(Math.max(index - MEDIAN_RADIUS, 0), index + MEDIAN_RADIUS + 1))
	)
	const centered = points.map((point, index) =>
		moveAlongNormal(point, medianOffsets[Math.floor(index / POINTS_PER_OFFSET)])
	)
	const isSharp = averageAlongStroke(points, point => point.response) > MIN_SHARP_RESPONSE
	return createStrokePoints(centered, isSharp ? SHARP_PASS_COUNT : FAINT_PASS_COUNT)
}
