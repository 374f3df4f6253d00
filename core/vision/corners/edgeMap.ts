import type { Point } from '../../geometry/point'
import type { Size } from '../../geometry/size'
import type { RgbaImage } from '../rgbaImage'

/** In 8-bit levels: just above the sensor and JPEG noise that remains after downscaling. */
const MIN_EDGE_CONTRAST = 2
/** Keeps the color planes in integers, which an interpreter processes faster than floats. */
const PLANE_GAIN = 4
/** The Sobel operator's response to a step of one level. */
const SOBEL_GAIN = 4

export type EdgePoint = Point & {
	readonly pixelIndex: number
	/** Unit normal of the edge. Its sign is arbitrary. */
	readonly normalX: number
	readonly normalY: number
}

export type EdgeMap = Size & {
	readonly points: readonly EdgePoint[]
	/** For each pixel, its index in `points`, or -1. */
	readonly pointIndices: Int32Array
}

/** Returns the luminance, red-green and yellow-blue planes, in 8-bit levels times `PLANE_GAIN`. */
function splitColorPlanes({ width, height, data }: RgbaImage): Int16Array[] {
	const pixelCount = width * height
	const luminance = new Int16Array(pixelCount)
	const redGreen = new Int16Array(pixelCount)
	const yellowBlue = new Int16Array(pixelCount)
	for (let index = 0; index < pixelCount; index++) {
		const red = data[4 * index]
		const green = data[4 * index + 1]
		const blue = data[4 * index + 2]
		luminance[index] = red + 2 * green + blue
		redGreen[index] = 4 * (red - green)
		yellowBlue[index] = 2 * (red + green) - 4 * blue
	}
	return [luminance, redGreen, yellowBlue]
}

/** Returns, for each pixel, the Sobel gradient of the color plane in which it is strongest. */
function computeGradients(image: RgbaImage) {
	const { width, height } = image
	const gradientsX = new Int16Array(width * height)
	const gradientsY = new Int16Array(width * height)
	const energies = new Int32Array(width * height)
	for (const plane of splitColorPlanes(image)) {
		for (let y = 1; y < height - 1; y++) {
			const endIndex = (y + 1) * width - 1
			for (let index = y * width + 1; index < endIndex; index++) {
				const above = index - width
				const below = index + width
				const diagonal = plane[below + 1] - plane[above - 1]
				const antidiagonal = plane[above + 1] - plane[below - 1]
				const gradientX = diagonal + antidiagonal + 2 * (plane[index + 1] - plane[index - 1])
				const gradientY = diagonal - antidiagonal + 2 * (plane[below] - plane[above])
				const energy = gradientX * gradientX + gradientY * gradientY
				if (energy > energies[index]) {
					energies[index] = energy
					gradientsX[index] = gradientX
					gradientsY[index] = gradientY
				}
			}
		}
	}
	return { gradientsX, gradientsY, energies }
}

/** Finds the gradient's local maxima across each edge, with subpixel positions. */
export function detectEdges(image: RgbaImage): EdgeMap {
	const { width, height } = image
	const { gradientsX, gradientsY, energies } = computeGradients(image)
	const minEnergy = (PLANE_GAIN * SOBEL_GAIN * MIN_EDGE_CONTRAST) ** 2
	const points: EdgePoint[] = []
	const pointIndices = new Int32Array(width * height).fill(-1)
	for (let y = 1; y < height - 1; y++) {
		for (let x = 1; x < width - 1; x++) {
			const pixelIndex = y * width + x
			const energy = energies[pixelIndex]
			if (energy < minEnergy) continue
			const gradientX = gradientsX[pixelIndex]
			const isVertical = 2 * gradientX * gradientX > energy
			const stride = isVertical ? 1 : width
			const previous = energies[pixelIndex - stride]
			const next = energies[pixelIndex + stride]
			if (energy <= previous || energy < next) continue
			const peakOffset = (next - previous) / (2 * (2 * energy - previous - next))
			const magnitude = Math.sqrt(energy)
			pointIndices[pixelIndex] = points.length
			points.push({
				x: x + 0.5 + (isVertical ? peakOffset : 0),
				y: y + 0.5 + (isVertical ? 0 : peakOffset),
				pixelIndex,
				normalX: gradientX / magnitude,
				normalY: gradientsY[pixelIndex] / magnitude
			})
		}
	}
	return { width, height, points, pointIndices }
}
