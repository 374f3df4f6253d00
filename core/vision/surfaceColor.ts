import type { Point } from '../geometry/point'
import { clampValue } from '../geometry/scalar'
import type { RgbaImage } from './rgbaImage'

/** Red, green and blue, in 8-bit levels. */
export type Color = readonly [number, number, number]

/** Returns the index of the first byte of the pixel of `image` that is nearest to `point`. */
export function getByteIndex({ width, height }: RgbaImage, { x, y }: Point): number {
	const column = clampValue(Math.floor(x), 0, width - 1)
	const row = clampValue(Math.floor(y), 0, height - 1)
	return 4 * (row * width + column)
}

export function sampleMeanColor(image: RgbaImage, points: readonly Point[]): Color {
	let red = 0
	let green = 0
	let blue = 0
	for (const point of points) {
		const byteIndex = getByteIndex(image, point)
		red += image.data[byteIndex]
		green += image.data[byteIndex + 1]
		blue += image.data[byteIndex + 2]
	}
	return [red / points.length, green / points.length, blue / points.length]
}

/** Returns the length of `color` as a vector. Only ratios of it are meaningful. */
export function getBrightness(color: Color): number {
	return Math.hypot(color[0], color[1], color[2])
}
