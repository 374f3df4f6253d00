import type { RgbaImage } from '../../vision/rgbaImage'

/** One pixel of the background covers a square of this many photo pixels along each axis. */
export const BACKGROUND_CELL_PX = 4
/** In cells. It erases strokes up to twice this width, such as a marker's. */
const CLOSING_RADIUS = 3

type SelectValue = (first: number, second: number) => number

/** Returns the index of the background pixel that covers the photo's pixel at `index`. */
export function getCellIndex(index: number, photoWidth: number): number {
	const column = Math.floor((index % photoWidth) / BACKGROUND_CELL_PX)
	const row = Math.floor(index / photoWidth / BACKGROUND_CELL_PX)
	return row * Math.ceil(photoWidth / BACKGROUND_CELL_PX) + column
}

function poolMaximum(photo: RgbaImage): RgbaImage {
	const width = Math.ceil(photo.width / BACKGROUND_CELL_PX)
	const height = Math.ceil(photo.height / BACKGROUND_CELL_PX)
	const data = new Uint8Array(width * height * 4)
	for (let index = 0; index < photo.width * photo.height; index++) {
		const offset = getCellIndex(index, photo.width) * 4
		for (let channel = 0; channel < 4; channel++) {
			data[offset + channel] = Math.max(data[offset + channel], photo.data[index * 4 + channel])
		}
	}
	return { width, height, data }
}

/** Reduces each horizontal window with `select`, and transposes the result. */
function filterRowsTransposed(image: RgbaImage, radius: number, select: SelectValue): RgbaImage {
	const { width, height } = image
	const data = new Uint8Array(image.data.length).fill(255)
	for (let y = 0; y < height; y++) {
		for (let x = 0; x < width; x++) {
			const firstOffset = (y * width + Math.max(x - radius, 0)) * 4
			const endOffset = (y * width + Math.min(x + radius + 1, width)) * 4
			for (let channel = 0; channel < 3; channel++) {
				let value = image.data[firstOffset + channel]
				for (let offset = firstOffset + channel; offset < endOffset; offset += 4) {
					value = select(value, image.data[offset])
				}
				data[(x * height + y) * 4 + channel] = value
			}
		}
	}
	return { width: height, height: width, data }
}

function filterSquares(image: RgbaImage, radius: number, select: SelectValue): RgbaImage {
	return filterRowsTransposed(filterRowsTransposed(image, radius, select), radius, select)
}

/**
 * Returns a reduced copy of `photo` without its strokes. A morphological closing erases thin dark
 * lines, and keeps the edges of shadows and of the sheet in place.
 */
export function estimateBackground(photo: RgbaImage): RgbaImage {
	const dilated = filterSquares(poolMaximum(photo), CLOSING_RADIUS, Math.max)
	// Pooling has dilated the photo by up to one more cell.
	return filterSquares(dilated, CLOSING_RADIUS + 1, Math.min)
}
