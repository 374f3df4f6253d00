import type { Size } from '../../../geometry/size'

/** Row-major values, one per pixel. Pixel centers are at integer coordinates. */
export type ScalarMap = Size & { readonly data: Float32Array }

/** Interpolates `map` bilinearly. Positions outside it take the value at its border. */
export function sampleMap({ width, height, data }: ScalarMap, x: number, y: number): number {
	const clampedX = Math.min(Math.max(x, 0), width - 1)
	const clampedY = Math.min(Math.max(y, 0), height - 1)
	const column = clampedX | 0
	const row = clampedY | 0
	const fractionX = clampedX - column
	const fractionY = clampedY - row
	const topIndex = row * width + column
	const bottomIndex = fractionY > 0 ? topIndex + width : topIndex
	const rightStep = fractionX > 0 ? 1 : 0
	const top = data[topIndex] * (1 - fractionX) + data[topIndex + rightStep] * fractionX
	const bottom = data[bottomIndex] * (1 - fractionX) + data[bottomIndex + rightStep] * fractionX
	return top * (1 - fractionY) + bottom * fractionY
}
