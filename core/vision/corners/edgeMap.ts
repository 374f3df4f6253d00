import type { Point } from '../../geometry/point'
import type { Size } from '../../geometry/size'
import type { ColorPlanes } from './colorPlanes'

/** In 8-bit levels: just above the sensor and JPEG noise that remains after downscaling. */
const MIN_EDGE_CONTRAST = 2.5
/** The Sobel operator's response to a step of one level. */
const SOBEL_GAIN = 4

export type EdgePoint = Point & {
	readonly pixelIndex: number
	/** Unit normal of the edge. Its sign is arbitrary. */
	readonly normalX: number
	readonly normalY: number
	/** In 8-bit levels. */
	readonly contrast: number
}

export type EdgeMap = Size & {
	readonly points: readonly EdgePoint[]
	/** For each pixel, its index in `points`, or -1. */
	readonly pointIndices: Int32Array
}

/** Returns, for each pixel, the Sobel gradient of the plane in which it is strongest. */
function computeGradients({ width, height, planes }: ColorPlanes) {
	const gradientsX = new Float32Array(width * height)
	const gradientsY = new Float32Array(width * height)
	const energies = new Float32Array(width * height)
	const endIndex = width * (height - 1) - 1
	for (const plane of planes) {
		for (let index = width + 1; index < endIndex; index++) {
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
	return { gradientsX, gradientsY, energies }
}

/** Finds the gradient's local maxima across each edge, with subpixel positions. */
export function detectEdges(image: ColorPlanes): EdgeMap {
	const { width, height } = image
	const { gradientsX, gradientsY, energies } = computeGradients(image)
	const minEnergy = (SOBEL_GAIN * MIN_EDGE_CONTRAST) ** 2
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
				normalY: gradientsY[pixelIndex] / magnitude,
				contrast: magnitude / SOBEL_GAIN
			})
		}
	}
	return { width, height, points, pointIndices }
}
