import type { RgbaImage } from '../rgbaImage'

/** The edge of one background pixel, in frame pixels. Lines up to two cells wide are removed. */
export const CELL_PX = 8
/** Every second row and column is enough to average out the sensor noise. */
const SAMPLE_STRIDE_PX = 2
const CELL_SAMPLE_COUNT = (CELL_PX / SAMPLE_STRIDE_PX) ** 2

function averageCells(frame: RgbaImage): RgbaImage {
	const source = frame.data
	const width = frame.width / CELL_PX
	const height = frame.height / CELL_PX
	const data = new Uint8Array(4 * width * height).fill(255)
	for (let cellIndex = 0; cellIndex < width * height; cellIndex++) {
		const left = (cellIndex % width) * CELL_PX
		const top = Math.floor(cellIndex / width) * CELL_PX
		let red = 0
		let green = 0
		let blue = 0
		for (let y = top; y < top + CELL_PX; y += SAMPLE_STRIDE_PX) {
			const start = 4 * (y * frame.width + left)
			for (let offset = start; offset < start + 4 * CELL_PX; offset += 4 * SAMPLE_STRIDE_PX) {
				red += source[offset]
				green += source[offset + 1]
				blue += source[offset + 2]
			}
		}
		data[4 * cellIndex] = red / CELL_SAMPLE_COUNT
		data[4 * cellIndex + 1] = green / CELL_SAMPLE_COUNT
		data[4 * cellIndex + 2] = blue / CELL_SAMPLE_COUNT
	}
	return { width, height, data }
}

/** Replaces each channel of each pixel with 255 minus the maximum of its 3x3 neighborhood. */
function dilateAndInvert({ width, height, data }: RgbaImage): RgbaImage {
	const rowBytes = 4 * width
	const rowMaxima = data.slice()
	const result = new Uint8Array(data.length)
	for (let row = 0; row < height; row++) {
		const endIndex = (row + 1) * rowBytes - 4
		for (let index = row * rowBytes + 4; index < endIndex; index++) {
			rowMaxima[index] = Math.max(data[index - 4], data[index], data[index + 4])
		}
	}
	for (let row = 0; row < height; row++) {
		const above = row > 0 ? -rowBytes : 0
		const below = row < height - 1 ? rowBytes : 0
		const endIndex = (row + 1) * rowBytes
		for (let index = row * rowBytes; index < endIndex; index++) {
			result[index] =
				255 - Math.max(rowMaxima[index + above], rowMaxima[index], rowMaxima[index + below])
		}
	}
	return { width, height, data: result }
}

/** Returns the color of each cell of `frame`, without pencil lines. */
export function estimateBackground(frame: RgbaImage): RgbaImage {
	// A morphological closing: dilating the inverted image erodes the original.
	return dilateAndInvert(dilateAndInvert(averageCells(frame)))
}
