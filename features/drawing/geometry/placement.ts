import { CAMERA_CENTER } from '../../../core/geometry/cameraSpace'
import { projectPoint, type Matrix3 } from '../../../core/geometry/matrix'
import {
	clampToUnitSquare,
	getDistance,
	subtractPoints,
	type Point
} from '../../../core/geometry/point'
import { clampValue, normalizeAngle } from '../../../core/geometry/scalar'
import type { Size } from '../../../core/geometry/size'
import { applyTouchDelta, computeTouchDelta } from '../../../core/geometry/touchDelta'
import { DRAWING_RANGES, type Placement } from '../../../core/storage/schemas/drawing'
import { createOverlayMatrix, createPageMatrix } from './overlayMatrix'
import { offsetProjectedPoint, unprojectPoint } from './projection'

/** Centered in the part of the camera view that the header and the tool panel leave free. */
export const DEFAULT_PLACEMENT: Placement = {
	x: CAMERA_CENTER.x,
	y: 470,
	rotationDeg: 0,
	scale: 1,
	flipped: false,
	pageAngleDeg: 0,
	pageHomography: null
}

/** Returns the point of the reference, in camera coordinates, that is closest to `point` on the page. */
function findClosestReferencePoint(overlayMatrix: Matrix3, point: Point): Point | null {
	'worklet'
	return projectPoint(overlayMatrix, clampToUnitSquare(unprojectPoint(overlayMatrix, point)))
}

function isOnReference(overlayMatrix: Matrix3, point: Point): boolean {
	'worklet'
	const closest = findClosestReferencePoint(overlayMatrix, point)
	return closest !== null && getDistance(closest, point) < 1
}

function isInCameraView(overlayMatrix: Matrix3): boolean {
	'worklet'
	const closest = findClosestReferencePoint(overlayMatrix, CAMERA_CENTER)
	if (!closest) return false
	const offset = subtractPoints(closest, CAMERA_CENTER)
	return Math.abs(offset.x) <= CAMERA_CENTER.x && Math.abs(offset.y) <= CAMERA_CENTER.y
}

/** Moves the page's points with the fingers that hold them. */
function moveWithinPage(
	placement: Placement,
	previous: Point[],
	current: Point[]
): Partial<Placement> {
	'worklet'
	const pageMatrix = createPageMatrix(placement)
	const delta = computeTouchDelta(
		previous.map(point => unprojectPoint(pageMatrix, point)),
		current.map(point => unprojectPoint(pageMatrix, point))
	)
	const { min, max } = DRAWING_RANGES.scale
	const scale = clampValue(placement.scale * delta.scale, min, max)
	const center = applyTouchDelta({ ...delta, scale: scale / placement.scale }, placement)
	return {
		...center,
		scale,
		rotationDeg: normalizeAngle(placement.rotationDeg + delta.rotationDeg)
	}
}

/**
 * Returns the changes for fingers that moved from `previous` to `current`, both in camera
 * coordinates. A step that would take all of the reference out of view changes nothing.
 */
export function followFingers(
	placement: Placement,
	referenceSize: Size,
	previous: Point[],
	current: Point[]
): Partial<Placement> {
	'worklet'
	const matrix = createOverlayMatrix(placement, referenceSize)
	// Near the horizon, a short drag beside the reference spans a long distance on the page.
	const isDragBeside = previous.length === 1 && !isOnReference(matrix, previous[0])
	const changes = isDragBeside
		? offsetProjectedPoint(
				createPageMatrix(placement),
				placement,
				subtractPoints(current[0], previous[0])
			)
		: moveWithinPage(placement, previous, current)
	const nextMatrix = createOverlayMatrix({ ...placement, ...changes }, referenceSize)
	return isInCameraView(matrix) && !isInCameraView(nextMatrix) ? {} : changes
}
