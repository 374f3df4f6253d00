import { findNearestIndex, getDistance, type Point } from '../../../core/geometry/point'
import type { Quad } from '../../../core/geometry/quad'
import { clampValue } from '../../../core/geometry/scalar'
import type { Rect, Size } from '../../../core/geometry/size'

export const MAGNIFIER_RADIUS = 60
/** A fingertip covers about this radius, in points. */
const FINGER_RADIUS = 44
/** A touch within this distance, in points, takes the nearest corner. */
const GRAB_RADIUS = 48
const STAGE_MARGIN = 8

/** Converts a normalized point of the photo to the stage that shows the photo at `photoRect`. */
export function toStagePoint(point: Point, photoRect: Rect): Point {
	'worklet'
	return { x: photoRect.x + point.x * photoRect.width, y: photoRect.y + point.y * photoRect.height }
}

/** Returns the index of the corner that a touch at `point` takes, or null if none is in reach. */
export function findTouchedCorner(corners: Quad, photoRect: Rect, point: Point): number | null {
	'worklet'
	const distances = corners.map(corner => getDistance(toStagePoint(corner, photoRect), point))
	return findNearestIndex(distances, GRAB_RADIUS)
}

/** Puts the magnifier above `finger`. Near the top of the stage it swings to the wider side. */
export function getMagnifierCenter(finger: Point, stageSize: Size): Point {
	'worklet'
	const distance = FINGER_RADIUS + MAGNIFIER_RADIUS + STAGE_MARGIN
	const inset = MAGNIFIER_RADIUS + STAGE_MARGIN
	const y = clampValue(finger.y - distance, inset, stageSize.height - inset)
	const rise = Math.max(finger.y - y, 0)
	const direction = finger.x < stageSize.width / 2 ? 1 : -1
	const offsetX = direction * Math.sqrt(Math.max(distance ** 2 - rise ** 2, 0))
	const x = clampValue(finger.x + offsetX, inset, stageSize.width - inset)
	if (getDistance({ x, y }, finger) >= FINGER_RADIUS + MAGNIFIER_RADIUS) return { x, y }
	// In the middle of a narrow stage neither side has room, so it swings further down.
	return { x, y: finger.y + Math.sqrt(distance ** 2 - (x - finger.x) ** 2) }
}
