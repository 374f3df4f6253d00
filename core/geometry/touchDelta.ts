import { getDistance, interpolatePoints, type Point } from './point'
import { normalizeAngle, toDegrees, toRadians } from './scalar'

/** A similarity transform: scale and rotate about `from`, then move `from` to `to`. */
export type TouchDelta = { from: Point; to: Point; scale: number; rotationDeg: number }

/** Two fingers closer than this distance give an unstable angle and scale. */
const MIN_FINGER_DISTANCE = 1e-3

function getDirectionDeg(start: Point, end: Point): number {
	'worklet'
	return toDegrees(Math.atan2(end.y - start.y, end.x - start.x))
}

/**
 * Returns the similarity that carries the fingers from `previous` to `current`. Both arrays list
 * the same one or two fingers in the same order.
 */
export function computeTouchDelta(
	previous: readonly Point[],
	current: readonly Point[]
): TouchDelta {
	'worklet'
	const translation = { from: previous[0], to: current[0], scale: 1, rotationDeg: 0 }
	if (previous.length < 2) return translation

	const previousDistance = getDistance(previous[0], previous[1])
	const currentDistance = getDistance(current[0], current[1])
	if (Math.min(previousDistance, currentDistance) < MIN_FINGER_DISTANCE) return translation
	return {
		from: interpolatePoints(previous[0], previous[1], 0.5),
		to: interpolatePoints(current[0], current[1], 0.5),
		scale: currentDistance / previousDistance,
		rotationDeg: normalizeAngle(
			getDirectionDeg(current[0], current[1]) - getDirectionDeg(previous[0], previous[1])
		)
	}
}

export function applyTouchDelta(delta: TouchDelta, point: Point): Point {
	'worklet'
	const cosine = Math.cos(toRadians(delta.rotationDeg)) * delta.scale
	const sine = Math.sin(toRadians(delta.rotationDeg)) * delta.scale
	const offsetX = point.x - delta.from.x
	const offsetY = point.y - delta.from.y
	return {
		x: delta.to.x + offsetX * cosine - offsetY * sine,
		y: delta.to.y + offsetX * sine + offsetY * cosine
	}
}
