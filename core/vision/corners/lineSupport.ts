import type { ColorPlanes } from './colorPlanes'
import type { EdgeMap } from './edgeMap'
import type { Line } from './line'
import { MIN_NORMAL_COSINE } from './segments'

const SAMPLE_SPACING_PX = 2
const EDGE_SEARCH_RADIUS_PX = 2
const SURFACE_DISTANCE_PX = 3
const HALF_SUPPORT_CONTRAST = 4

export type SupportedLine = Line & {
	/** Running sum of the support. The middle element is at the line's origin. */
	readonly cumulativeSupport: Float32Array
}

function measureSurfaceContrast(
	{ width, height, planes }: ColorPlanes,
	x: number,
	y: number,
	line: Line
) {
	const dx = -line.direction.y * SURFACE_DISTANCE_PX
	const dy = line.direction.x * SURFACE_DISTANCE_PX
	const at = (px: number, py: number) =>
		Math.min(height - 1, Math.max(0, Math.floor(py))) * width +
		Math.min(width - 1, Math.max(0, Math.floor(px)))
	const a = at(x + dx, y + dy)
	const b = at(x - dx, y - dy)
	return Math.max(...planes.map(plane => Math.abs(plane[a] - plane[b])))
}

function measureSupport(image: ColorPlanes, edges: EdgeMap, line: Line, position: number): number {
	const { width, height, points, pointIndices } = edges
	const { origin, direction } = line
	let best = 0
	for (let offset = -EDGE_SEARCH_RADIUS_PX; offset <= EDGE_SEARCH_RADIUS_PX; offset++) {
		const x = Math.floor(origin.x + position * direction.x - offset * direction.y)
		const y = Math.floor(origin.y + position * direction.y + offset * direction.x)
		if (x < 0 || y < 0 || x >= width || y >= height) continue
		const pointIndex = pointIndices[y * width + x]
		if (pointIndex < 0) continue
		const point = points[pointIndex]
		if (Math.abs(point.normalY * direction.x - point.normalX * direction.y) < MIN_NORMAL_COSINE)
			continue
		best = Math.max(
			best,
			Math.min(point.contrast, measureSurfaceContrast(image, point.x, point.y, line))
		)
	}
	return best / (best + HALF_SUPPORT_CONTRAST)
}

export function measureLineSupport(image: ColorPlanes, edges: EdgeMap, line: Line): SupportedLine {
	const middleIndex = Math.ceil((1.2 * Math.hypot(image.width, image.height)) / SAMPLE_SPACING_PX)
	const cumulativeSupport = new Float32Array(2 * middleIndex + 1)
	for (let index = 1; index < cumulativeSupport.length; index++) {
		const position = (index - 0.5 - middleIndex) * SAMPLE_SPACING_PX
		cumulativeSupport[index] =
			cumulativeSupport[index - 1] + measureSupport(image, edges, line, position)
	}
	return { ...line, cumulativeSupport }
}

/** Returns the mean support (0-1) of `line` between two positions, given in either order. */
export function getMeanSupport(
	{ cumulativeSupport }: SupportedLine,
	start: number,
	end: number
): number {
	const middleIndex = cumulativeSupport.length >> 1
	const startIndex = middleIndex + Math.round(start / SAMPLE_SPACING_PX)
	const endIndex = middleIndex + Math.round(end / SAMPLE_SPACING_PX)
	return (cumulativeSupport[endIndex] - cumulativeSupport[startIndex]) / (endIndex - startIndex)
}
