import { CAMERA_CENTER } from '../../../core/geometry/cameraSpace'
import type { Point } from '../../../core/geometry/point'
import { clampValue, normalizeAngle } from '../../../core/geometry/scalar'
import { applyTouchDelta, computeTouchDelta } from '../../../core/geometry/touchDelta'
import { DRAWING_RANGES, type Placement } from '../../../core/storage/schemas/drawing'
import { createPageMatrix } from './overlayMatrix'
import { unprojectPoint } from './projection'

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

/**
 * Returns the changes that keep the reference under fingers that moved from `previous` to
 * `current`, both in camera coordinates. The motion happens within the page plane.
 */
export function followFingers(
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
	const scale = clampValue(
		placement.scale * delta.scale,
		DRAWING_RANGES.scale.min,
		DRAWING_RANGES.scale.max
	)
	const center = applyTouchDelta({ ...delta, scale: scale / placement.scale }, placement)
	return {
		...center,
		scale,
		rotationDeg: normalizeAngle(placement.rotationDeg + delta.rotationDeg)
	}
}
