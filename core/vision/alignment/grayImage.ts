import type { Size } from '../../geometry/size'
import type { RgbaImage } from '../rgbaImage'

/** The edge of one `GrayImage` sample, in frame pixels. */
export const GRAY_SAMPLE_PX = 2

/** Row-major brightness. Each value is a sum with a total weight of 64, so nothing is rounded. */
export type GrayImage = Size & { readonly values: Uint16Array }

/** Sums 2x2 blocks of the green channel, which carries most of a camera's luminance. */
function downsampleGreen(frame: RgbaImage): GrayImage {
	const { data } = frame
	const width = frame.width / GRAY_SAMPLE_PX
	const height = frame.height / GRAY_SAMPLE_PX
	const values = new Uint16Array(width * height)
	const rowBytes = 4 * frame.width
	for (let row = 0; row < height; row++) {
		const endIndex = (row + 1) * width
		let upper = 2 * row * rowBytes + 1
		for (let index = row * width; index < endIndex; index++, upper += 8) {
			const lower = upper + rowBytes
			values[index] = data[upper] + data[upper + 4] + data[lower] + data[lower + 4]
		}
	}
	return { width, height, values }
}

/** Convolves one row or column of `length` samples with the kernel [1, 2, 1], in place. */
function smoothLine(values: Uint16Array, firstIndex: number, stride: number, length: number): void {
	const lastIndex = firstIndex + stride * (length - 1)
	let value = values[firstIndex]
	let previous = value
	for (let index = firstIndex; index < lastIndex; index += stride) {
		const next = values[index + stride]
		values[index] = previous + 2 * value + next
		previous = value
		value = next
	}
	values[lastIndex] = previous + 3 * value
}

/** Returns `frame` at half resolution, smoothed so that it interpolates without aliasing. */
export function createGrayImage(frame: RgbaImage): GrayImage {
	const { width, height, values } = downsampleGreen(frame)
	for (let row = 0; row < height; row++) smoothLine(values, row * width, 1, width)
	for (let column = 0; column < width; column++) smoothLine(values, column, width, height)
	return { width, height, values }
}

/** Interpolates bilinearly at (`x`, `y`) in frame pixels, which must be inside the frame. */
export function sampleGray({ width, values }: GrayImage, x: number, y: number): number {
	const sampleX = x / GRAY_SAMPLE_PX - 0.5
	const sampleY = y / GRAY_SAMPLE_PX - 0.5
	const column = Math.floor(sampleX)
	const row = Math.floor(sampleY)
	const fractionX = sampleX - column
	const upper = row * width + column
	const lower = upper + width
	const upperValue = values[upper] + fractionX * (values[upper + 1] - values[upper])
	const lowerValue = values[lower] + fractionX * (values[lower + 1] - values[lower])
	return upperValue + (sampleY - row) * (lowerValue - upperValue)
}
