import type { SkCanvas } from '@shopify/react-native-skia'

import { toRadians } from '../../../core/geometry/scalar'
import type { Rect } from '../../../core/geometry/size'

/**
 * One side of a rectangle. In its rail coordinates, the origin is the side's midpoint, x runs along
 * the side and y points inwards.
 */
export type Rail = {
	index: number
	rotationDeg: number
	length: number
	isVertical: boolean
	/** The unit vector towards the light, in rail coordinates. */
	lightDirection: [number, number, number]
}

/** The unit vector towards the light: left of the frame, above it and in front of it. */
const LIGHT = { x: -0.42, y: -0.58, z: 0.7 }

/** Returns the top, bottom, left and right side of `rect`, in that order. */
export function getRails(rect: Rect): Rail[] {
	return [0, 180, 270, 90].map((rotationDeg, index) => {
		const isVertical = rotationDeg % 180 !== 0
		const cosine = Math.cos(toRadians(rotationDeg))
		const sine = Math.sin(toRadians(rotationDeg))
		const lightAlong = LIGHT.x * cosine + LIGHT.y * sine
		const lightAcross = LIGHT.y * cosine - LIGHT.x * sine
		return {
			index,
			rotationDeg,
			length: isVertical ? rect.height : rect.width,
			isVertical,
			lightDirection: [lightAlong, lightAcross, LIGHT.z]
		}
	})
}

/** Calls `drawRail` for each side of `rect`, with `canvas` in that side's rail coordinates. */
export function drawRails(canvas: SkCanvas, rect: Rect, drawRail: (rail: Rail) => void): void {
	for (const rail of getRails(rect)) {
		canvas.save()
		canvas.translate(rect.x + rect.width / 2, rect.y + rect.height / 2)
		canvas.rotate(rail.rotationDeg, 0, 0)
		canvas.translate(0, -(rail.isVertical ? rect.width : rect.height) / 2)
		drawRail(rail)
		canvas.restore()
	}
}
