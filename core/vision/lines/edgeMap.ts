import type { Point } from '../../geometry/point'
import type { RgbaImage } from '../rgbaImage'

/** In 8-bit levels: just above the sensor and JPEG noise that remains after downscaling. */
const MIN_EDGE_CONTRAST = 2
/** Keeps the color planes in integers, which an interpreter processes faster than floats. */
const PLANE_GAIN = 4
/** The Sobel operator's response to a step of one level. */
const SOBEL_GAIN = 4

/** Each array has one element per pixel, in row-major order. */
export type EdgeMap = {
	readonly width: number
	/** The sign of a gradient is arbitrary, because neighbors may use different color planes. */
	readonly gradientsX: Int16Array
	readonly gradientsY: Int16Array
	/** Squared gradient magnitudes. */
	readonly energies: Int32Array
	/** 1 where the energy peaks across an edge. It is 0 along the image border. */
	readonly mask: Uint8Array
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

function isVerticalEdge({ gradientsX, energies }: EdgeMap, index: number): boolean {
	return 2 * gradientsX[index] * gradientsX[index] > energies[index]
}

/** Finds edges one pixel wide, by non-maximum suppression of the color gradient. */
export function detectEdges(image: RgbaImage): EdgeMap {
	const { width, height } = image
	const edges = { ...computeGradients(image), width, mask: new Uint8Array(width * height) }
	const { energies, mask } = edges
	const minEnergy = (PLANE_GAIN * SOBEL_GAIN * MIN_EDGE_CONTRAST) ** 2
	for (let index = 0; index < width * height; index++) {
		const energy = energies[index]
		if (energy < minEnergy) continue
		const stride = isVerticalEdge(edges, index) ? 1 : width
		if (energy > energies[index - stride] && energy >= energies[index + stride]) mask[index] = 1
	}
	return edges
}

/** Returns the subpixel position of the edge pixel at `index`, from a parabola through its peak. */
export function getEdgePoint(edges: EdgeMap, index: number): Point {
	const { width, energies } = edges
	const isVertical = isVerticalEdge(edges, index)
	const stride = isVertical ? 1 : width
	const previous = energies[index - stride]
	const next = energies[index + stride]
	const peakOffset = (next - previous) / (2 * (2 * energies[index] - previous - next))
	const x = (index % width) + 0.5
	const y = Math.floor(index / width) + 0.5
	return isVertical ? { x: x + peakOffset, y } : { x, y: y + peakOffset }
}
