import { Skia } from '@shopify/react-native-skia'

import { clampValue } from '../../../core/geometry/scalar'
import { createVector, interpolateVectors, type Vector } from './vector'

/** `gloss` is 0 for a matte surface and 1 for a glaze. `point` is in the shape's coordinates. */
export type Material = { gloss: number; getAlbedo(point: Vector): Vector }

export const DISPLAY_GAMMA = 2.2

function toLinearColor(color: string): Vector {
	const [red, green, blue] = Skia.Color(color).map(channel => channel ** DISPLAY_GAMMA)
	return createVector(red, green, blue)
}

export function createMaterial(color: string, gloss = 0): Material {
	const albedo = toLinearColor(color)
	return { gloss, getAlbedo: () => albedo }
}

/** Fades from `base` to `color` where `getFraction` rises from 0 to 1. */
export function addTint(
	base: Material,
	color: string,
	getFraction: (point: Vector) => number
): Material {
	const tint = toLinearColor(color)
	return {
		gloss: base.gloss,
		getAlbedo(point) {
			const fraction = clampValue(getFraction(point), 0, 1)
			return interpolateVectors(base.getAlbedo(point), tint, fraction ** 2 * (3 - 2 * fraction))
		}
	}
}
