import { createLine, fitLine, getOffset, type Line } from '../../geometry/line'
import { getDistance, type Point } from '../../geometry/point'
import { toRadians } from '../../geometry/scalar'
import { getEdgePoint, type EdgeMap } from './edgeMap'

/** How far a pixel's direction may differ from its chain's. Texture beside an edge deflects it. */
const MAX_DEFLECTION_DEG = 45
const MIN_SQUARED_COSINE = Math.cos(toRadians(MAX_DEFLECTION_DEG)) ** 2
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

/**
 * Walks along the edge from the last pixel index of `chain`, at each step to the strongest of the
 * three pixels ahead that shares the direction so far. Moves each pixel from `remaining` to
 * `chain`. `heading` is 1 or -1, for the two ways along the edge.
 */
function extendChain(chain: number[], edges: EdgeMap, heading: number, remaining: Uint8Array) {
	const { width, gradientsX, gradientsY, energies } = edges
	let currentIndex = chain[chain.length - 1]
	let tangentX = -heading * gradientsY[currentIndex]
	let tangentY = heading * gradientsX[currentIndex]
	while (true) {
		const isVertical = tangentY * tangentY > tangentX * tangentX
		const aheadIndex =
			currentIndex + (isVertical ? Math.sign(tangentY) * width : Math.sign(tangentX))
		const stride = isVertical ? 1 : width
		let bestEnergy = 0
		let bestSign = 0
		for (let index = aheadIndex - stride; index <= aheadIndex + stride; index += stride) {
			if (!remaining[index] || energies[index] <= bestEnergy) continue
			const alignment = gradientsX[index] * tangentY - gradientsY[index] * tangentX
			const squaredLengths = energies[index] * (tangentX * tangentX + tangentY * tangentY)
			if (alignment * alignment < MIN_SQUARED_COSINE * squaredLengths) continue
			currentIndex = index
			bestEnergy = energies[index]
			bestSign = Math.sign(alignment)
		}
		if (bestEnergy === 0) return chain
		remaining[currentIndex] = 0
		chain.push(currentIndex)
		tangentX -= bestSign * gradientsY[currentIndex]
		tangentY += bestSign * gradientsX[currentIndex]
	}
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

/** Links the pixels of `edges` into straight segments. */
export function findSegments(edges: EdgeMap): Segment[] {
	const remaining = edges.mask.slice()
	const segments: Segment[] = []
	const pixelCount = remaining.length
	for (let index = 0; index < pixelCount; index++) {
		if (!remaining[index]) continue
		remaining[index] = 0
		const chain = [index]
		extendChain(chain, edges, -1, remaining)
		chain.reverse()
		extendChain(chain, edges, 1, remaining)
		if (chain.length < MIN_SEGMENT_POINT_COUNT) continue
		const points = chain.map(pixelIndex => getEdgePoint(edges, pixelIndex))
		segments.push(...splitChain(points))
	}
	return segments
}
