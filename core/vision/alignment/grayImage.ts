import type { Size } from '../../geometry/size'
import type { RgbaImage } from '../rgbaImage'

/** The edge of one `GrayImage` sample, in frame pixels. */
export const GRAY_SAMPLE_PX = 2

/** Row-major brightness in 8-bit levels. */
export type GrayImage = Size & { readonly values: Float32Array }

/** Averages 2x2 blocks of the green channel, which carries most of a camera's luminance. */
function downsampleGreen(frame: RgbaImage): GrayImage {
	const { data } = frame
	const width = frame.width / GRAY_SAMPLE_PX
	const height = frame.height / GRAY_SAMPLE_PX
	const values = new Float32Array(width * height)
	const rowBytes = 4 * frame.width
	for (let row = 0; row < height; row++) {
		const endIndex = (row + 1) * width
		let upper = 2 * row * rowBytes + 1
		for (let index = row * width; index < endIndex; index++, upper += 8) {
			const lower = upper + rowBytes
			values[index] = (data[upper] + data[upper + 4] + data[lower] + data[lower + 4]) / 4
		}
	}
	return { width, height, values }
}

/** Applies the binomial kernel [1, 2, 1] / 4 to elements that are `stride` apart. */
function smoothValues(values: Float32Array, stride: number): Float32Array {
	const smoothed = values.slice()
	const endIndex = values.length - stride
	for (let index = stride; index < endIndex; index++) {
		smoothed[index] = (values[index - stride] + 2 * values[index] + values[index + stride]) / 4
	}
	return smoothed
}

/** Returns `frame` at half resolution, smoothed so that it interpolates without aliasing. */
export function createGrayImage(frame: RgbaImage): GrayImage {
	const { width, height, values } = downsampleGreen(frame)
	return { width, height, values: smoothValues(smoothValues(values, 1), width) }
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
