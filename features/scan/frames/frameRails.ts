import type { SkCanvas } from '@shopify/react-native-skia'

import { toRadians } from '../../../core/geometry/scalar'
import type { Rect } from '../../../core/geometry/size'

/** One side of a rectangle. */
export type Rail = {
	index: number
	length: number
	isVertical: boolean
	/** The unit vector towards the light, in rail coordinates. */
	lightDirection: [number, number, number]
}

/** The unit vector towards the light: left of the frame, above it and in front of it. */
const LIGHT = { x: -0.42, y: -0.58, z: 0.7 }

/**
 * Calls `drawRail` for the top, bottom, left and right side of `rect`, in that order. The canvas is
 * in rail coordinates: the origin is the side's midpoint, x runs along it and y points inwards.
 */
export function drawRails(canvas: SkCanvas, rect: Rect, drawRail: (rail: Rail) => void): void {
	for (const [index, rotationDeg] of [0, 180, 270, 90].entries()) {
		const isVertical = rotationDeg % 180 !== 0
		const cosine = Math.cos(toRadians(rotationDeg))
		const sine = Math.sin(toRadians(rotationDeg))
		canvas.save()
		canvas.translate(rect.x + rect.width / 2, rect.y + rect.height / 2)
		canvas.rotate(rotationDeg, 0, 0)
		canvas.translate(0, -(isVertical ? rect.width : rect.height) / 2)
		drawRail({
			index,
			length: isVertical ? rect.height : rect.width,
			isVertical,
			lightDirection: [
				LIGHT.x * cosine + LIGHT.y * sine,
				LIGHT.y * cosine - LIGHT.x * sine,
				LIGHT.z
			]
		})
		canvas.restore()
	}
}
