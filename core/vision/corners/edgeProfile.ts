import type { RgbaImage } from '../rgbaImage'
import { getPointAt, type Line } from './line'

/** Returns the index of the first byte of the pixel that contains (x, y), or -1 if none does. */
function getByteIndex({ width, height }: RgbaImage, x: number, y: number): number {
	if (x < 0 || y < 0 || x >= width || y >= height) return -1
	return 4 * (Math.floor(y) * width + Math.floor(x))
}

/**
 * Returns the color contrast across `line` at `position`, in 8-bit levels, for each offset from
 * `-radiusPx` to `radiusPx`. It is 0 outside the image.
 */
export function sampleEdgeProfile(
	image: RgbaImage,
	line: Line,
	position: number,
	radiusPx: number
): number[] {
	const { data } = image
	const byteIndices: number[] = []
	for (let offset = -radiusPx - 1; offset <= radiusPx + 1; offset++) {
		const { x, y } = getPointAt(line, position, offset)
		byteIndices.push(getByteIndex(image, x, y))
	}
	return byteIndices.slice(2).map((next, index) => {
		const previous = byteIndices[index]
		if (previous < 0 || next < 0) return 0
		const red = data[next] - data[previous]
		const green = data[next + 1] - data[previous + 1]
		const blue = data[next + 2] - data[previous + 2]
		return Math.sqrt((red * red + green * green + blue * blue) / 3)
	})
}
