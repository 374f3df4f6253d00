import { CAMERA_SIZE } from '../../../core/geometry/cameraSpace'
import type { Matrix3 } from '../../../core/geometry/matrix'
import type { Point } from '../../../core/geometry/point'
import { clampValue } from '../../../core/geometry/scalar'
import type { Size } from '../../../core/geometry/size'
import { applyTouchDelta, computeTouchDelta } from '../../../core/geometry/touchDelta'

/** Maps camera to screen coordinates: the camera view's top left, and screen points per unit. */
export type Viewport = { x: number; y: number; scale: number }

const MAX_ZOOM = 5

/** In screen points; lets the ends of a magnified view move out from under the controls. */
const MAX_VERTICAL_OVERSCROLL = 160

/** The viewport at 1x. Matching the heights covers a phone's screen and fits a wider window. */
export function getBaseViewport(stageSize: Size): Viewport {
	'worklet'
	const scale = stageSize.height / CAMERA_SIZE.height
	return { x: (stageSize.width - CAMERA_SIZE.width * scale) / 2, y: 0, scale }
}

export function createViewportMatrix({ x, y, scale }: Viewport): Matrix3 {
	'worklet'
	return [scale, 0, x, 0, scale, y, 0, 0, 1]
}

export function toCameraPoint(viewport: Viewport, screenPoint: Point): Point {
	'worklet'
	return {
		x: (screenPoint.x - viewport.x) / viewport.scale,
		y: (screenPoint.y - viewport.y) / viewport.scale
	}
}

/** Centers content that is shorter than the stage, and keeps longer content covering it. */
function clampOffset(
	offset: number,
	contentLength: number,
	stageLength: number,
	maxOverscroll: number
): number {
	'worklet'
	const excess = contentLength - stageLength
	if (excess <= 0) return -excess / 2
	const overscroll = Math.min(excess, maxOverscroll)
	return clampValue(offset, -excess - overscroll, overscroll)
}

/** Pans and zooms about fingers that moved from `previous` to `current`, in screen coordinates. */
export function zoomViewport(
	viewport: Viewport,
	stageSize: Size,
	previous: Point[],
	current: Point[]
): Viewport {
	'worklet'
	const baseScale = getBaseViewport(stageSize).scale
	const wholeViewScale = Math.min(baseScale, stageSize.width / CAMERA_SIZE.width)
	const delta = computeTouchDelta(previous, current)
	const scale = clampValue(viewport.scale * delta.scale, wholeViewScale, baseScale * MAX_ZOOM)
	const origin = applyTouchDelta(
		{ ...delta, scale: scale / viewport.scale, rotationDeg: 0 },
		viewport
	)
	return {
		x: clampOffset(origin.x, CAMERA_SIZE.width * scale, stageSize.width, 0),
		y: clampOffset(origin.y, CAMERA_SIZE.height * scale, stageSize.height, MAX_VERTICAL_OVERSCROLL),
		scale
	}
}
