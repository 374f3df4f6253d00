import {
	getProjectionW,
	invertMatrix,
	MIN_PROJECTION_W,
	projectPoint,
	type Matrix3
} from '../../../core/geometry/matrix'
import { interpolatePoints, type Point } from '../../../core/geometry/point'

export type Segment = [Point, Point]

/** A finger reaches at most 1 / 0.2 = 5 times the distance of the page's center. */
const MIN_UNPROJECTION_W = 0.2

/** Above `MIN_PROJECTION_W`, so that a clipped end point still projects after rounding. */
const CLIP_W = 2 * MIN_PROJECTION_W

/**
 * Returns the point of the plane that `matrix` maps to `point`. A point near or beyond the horizon
 * is first moved, perpendicular to the horizon, to a position short of it.
 */
export function unprojectPoint(matrix: Matrix3, point: Point): Point {
	'worklet'
	const inverse = invertMatrix(matrix)
	if (!inverse) return point
	const missingW = MIN_UNPROJECTION_W - getProjectionW(inverse, point)
	const squaredGradient = inverse[6] ** 2 + inverse[7] ** 2
	const step = missingW > 0 && squaredGradient > 0 ? missingW / squaredGradient : 0
	const clamped = { x: point.x + step * inverse[6], y: point.y + step * inverse[7] }
	return projectPoint(inverse, clamped) ?? point
}

/** Projects the part of a segment that is in front of the camera. Returns no points if none is. */
export function projectSegment(matrix: Matrix3, [start, end]: Segment): Point[] {
	'worklet'
	const startW = getProjectionW(matrix, start)
	const endW = getProjectionW(matrix, end)
	if (startW < CLIP_W && endW < CLIP_W) return []

	const crossing = interpolatePoints(start, end, (CLIP_W - startW) / (endW - startW))
	const projectedStart = projectPoint(matrix, startW < CLIP_W ? crossing : start)
	const projectedEnd = projectPoint(matrix, endW < CLIP_W ? crossing : end)
	return projectedStart && projectedEnd ? [projectedStart, projectedEnd] : []
}

/** Moves `point` of the plane so that its projection by `matrix` moves by `offset`. */
export function offsetProjectedPoint(matrix: Matrix3, point: Point, offset: Point): Point {
	'worklet'
	const projected = projectPoint(matrix, point)
	if (!projected) return point
	return unprojectPoint(matrix, { x: projected.x + offset.x, y: projected.y + offset.y })
}
