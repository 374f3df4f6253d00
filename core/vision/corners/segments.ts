import { getDistance, type Point } from '../../geometry/point'
import { toRadians } from '../../geometry/scalar'
import type { EdgeMap, EdgePoint } from './edgeMap'
import { createLine, fitLine, getOffset, getPosition, type Line } from './line'

/** Neighboring edge points belong to one chain if their normals agree within 22.5 degrees. */
const MIN_NORMAL_COSINE = Math.cos(toRadians(22.5))
/** Shorter chains are mostly texture and text. */
const MIN_SEGMENT_POINT_COUNT = 8
/** A chain that leaves its chord by more than this is split. */
const MAX_CHORD_DEVIATION_PX = 2

export type Segment = {
	readonly points: readonly Point[]
	readonly line: Line
	readonly start: Point
	readonly end: Point
	readonly length: number
}

/** Collects the unvisited edge points that connect to `seedIndex` and share its direction. */
function growChain(edges: EdgeMap, seedIndex: number, visited: Uint8Array): EdgePoint[] {
	const { width, points, pointIndices } = edges
	const chain = [points[seedIndex]]
	let sumX = chain[0].normalX
	let sumY = chain[0].normalY
	visited[seedIndex] = 1
	for (let chainIndex = 0; chainIndex < chain.length; chainIndex++) {
		const { pixelIndex } = chain[chainIndex]
		const sumLength = Math.sqrt(sumX * sumX + sumY * sumY)
		const meanX = sumX / sumLength
		const meanY = sumY / sumLength
		for (let row = pixelIndex - width; row <= pixelIndex + width; row += width) {
			for (let neighbor = row - 1; neighbor <= row + 1; neighbor++) {
				const pointIndex = pointIndices[neighbor]
				if (pointIndex < 0 || visited[pointIndex]) continue
				const point = points[pointIndex]
				const cosine = point.normalX * meanX + point.normalY * meanY
				if (Math.abs(cosine) < MIN_NORMAL_COSINE) continue
				visited[pointIndex] = 1
				chain.push(point)
				sumX += cosine * point.normalX
				sumY += cosine * point.normalY
			}
		}
	}
	return chain
}

/** Splits ordered `points` into straight segments with the Douglas-Peucker algorithm. */
function splitChain(points: readonly Point[]): Segment[] {
	if (points.length < MIN_SEGMENT_POINT_COUNT) return []
	const start = points[0]
	const end = points[points.length - 1]
	const chord = createLine(start, end)
	const deviations = points.map(point => Math.abs(getOffset(chord, point)))
	const maxDeviation = Math.max(...deviations)
	if (maxDeviation <= MAX_CHORD_DEVIATION_PX) {
		return [{ points, line: fitLine(points), start, end, length: getDistance(start, end) }]
	}
	const splitIndex = deviations.indexOf(maxDeviation)
	return [...splitChain(points.slice(0, splitIndex)), ...splitChain(points.slice(splitIndex))]
}

/** Links the points of `edges` into straight segments. */
export function findSegments(edges: EdgeMap): Segment[] {
	const visited = new Uint8Array(edges.points.length)
	const segments: Segment[] = []
	for (let seedIndex = 0; seedIndex < visited.length; seedIndex++) {
		if (visited[seedIndex]) continue
		const chain = growChain(edges, seedIndex, visited)
		if (chain.length < MIN_SEGMENT_POINT_COUNT) continue
		const axis = fitLine(chain)
		chain.sort((first, second) => getPosition(axis, first) - getPosition(axis, second))
		segments.push(...splitChain(chain))
	}
	return segments
}
