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

/** Replaces each channel of each pixel with the extreme of its 3x3 neighborhood. */
function filterExtremes({ width, height, data }: RgbaImage, select: typeof Math.max): RgbaImage {
	const rowBytes = 4 * width
	const horizontal = data.slice()
	for (let rowStart = 0; rowStart < data.length; rowStart += rowBytes) {
		for (let index = rowStart + 4; index < rowStart + rowBytes - 4; index++) {
			horizontal[index] = select(data[index - 4], data[index], data[index + 4])
		}
	}
	const result = horizontal.slice()
	const endIndex = data.length - rowBytes
	for (let index = rowBytes; index < endIndex; index++) {
		result[index] = select(
			horizontal[index - rowBytes],
			horizontal[index],
			horizontal[index + rowBytes]
		)
	}
	return { width, height, data: result }
}

/** Returns the color of each cell of `frame`, without pencil lines (a morphological closing). */
export function estimateBackground(frame: RgbaImage): RgbaImage {
	return filterExtremes(filterExtremes(averageCells(frame), Math.max), Math.min)
}
