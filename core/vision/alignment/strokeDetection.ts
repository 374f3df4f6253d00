import type { Point } from '../../geometry/point'
import { toRadians } from '../../geometry/scalar'
import { computeMedian } from '../statistics'
import { CELL_PX } from './background'
import type { CellMask } from './cellMask'
import { GRAY_SAMPLE_PX, type GrayImage } from './grayImage'
import { selectEvenly } from './pointSets'
import { getStrokeCosine, type StrokePoint } from './strokePoint'

/** Second derivatives span this many samples on each side, which suits lines 1 to 10 px wide. */
const SPAN = 2
const CELL_SAMPLES = CELL_PX / GRAY_SAMPLE_PX
const NOISE_SAMPLE_COUNT = 1000
/** A stroke's depth is at least this multiple of the median depth, which noise and grain set. */
const MIN_DEPTH_TO_NOISE = 3.5
/** As a fraction of the paper's brightness. It rejects JPEG artifacts in a frame without noise. */
const MIN_RELATIVE_DEPTH = 0.008
/** A line darker than this fraction is never noise, so dense hatching cannot hide itself. */
const CERTAIN_RELATIVE_DEPTH = 0.06
/** The darker flank of a line has this fraction of the depth; that of a step edge has none. */
const MIN_FLANK_RATIO = 0.3
const MIN_CHAIN_COSINE = Math.cos(toRadians(30))
/** Shorter chains are specks. */
const MIN_CHAIN_POINT_COUNT = 5
/** The sum of a chain's strengths. Noise and paper grain form short chains of weak points. */
const MIN_CHAIN_STRENGTH = 14

/** `strength` is the depth as a multiple of the detection threshold. */
type RidgePoint = StrokePoint & { readonly strength: number }

function listSampleIndices(gray: GrayImage, { width, flags }: CellMask): Int32Array {
	const indices = new Int32Array(flags.reduce((sum, flag) => sum + flag, 0) * CELL_SAMPLES ** 2)
	let count = 0
	for (let cellIndex = 0; cellIndex < flags.length; cellIndex++) {
		if (!flags[cellIndex]) continue
		const first = CELL_SAMPLES * (Math.floor(cellIndex / width) * gray.width + (cellIndex % width))
		for (let start = first; start < first + CELL_SAMPLES * gray.width; start += gray.width) {
			for (let index = start; index < start + CELL_SAMPLES; index++) indices[count++] = index
		}
	}
	return indices
}

/** Returns how much darker a sample is than the mean of the two that are `offset` away. */
function measureDepth(values: Uint16Array, index: number, offset: number): number {
	return (values[index - offset] + values[index + offset]) / 2 - values[index]
}

function computeMinDepth({ values }: GrayImage, indices: Int32Array): number {
	const samples = selectEvenly(indices, NOISE_SAMPLE_COUNT)
	const noise = computeMedian(samples.map(index => Math.abs(measureDepth(values, index, SPAN))))
	const brightness = computeMedian(samples.map(index => values[index]))
	return Math.min(
		Math.max(MIN_DEPTH_TO_NOISE * noise, MIN_RELATIVE_DEPTH * brightness),
		CERTAIN_RELATIVE_DEPTH * brightness
	)
}

/** Returns the principal direction of the Hessian, which points across a line. */
function computeNormal({ width, values }: GrayImage, index: number): Point {
	const axial = measureDepth(values, index, SPAN) - measureDepth(values, index, SPAN * width)
	const diagonal = measureDepth(values, index, width + 1) - measureDepth(values, index, width - 1)
	// The diagonal samples are closer by a factor of sqrt(2), which halves their depth.
	const angleRad = Math.atan2(2 * diagonal, axial) / 2
	return { x: Math.cos(angleRad), y: Math.sin(angleRad) }
}

/** Returns the local maxima of depth across dark lines, by sample index. */
function findRidgePoints(gray: GrayImage, indices: Int32Array): Map<number, RidgePoint> {
	const { width, values } = gray
	const minDepth = computeMinDepth(gray, indices)
	const rowOffset = SPAN * width
	const points = new Map<number, RidgePoint>()
	for (let position = 0; position < indices.length; position++) {
		const index = indices[position]
		const flankSumX = values[index - SPAN] + values[index + SPAN]
		const flankSumY = values[index - rowOffset] + values[index + rowOffset]
		const isVertical = flankSumX > flankSumY
		const depth = (isVertical ? flankSumX : flankSumY) / 2 - values[index]
		if (depth < minDepth) continue
		const stride = isVertical ? 1 : width
		const offset = SPAN * stride
		const rise = depth - measureDepth(values, index - stride, offset)
		const fall = depth - measureDepth(values, index + stride, offset)
		if (rise <= 0 || fall < 0) continue
		const darkerFlank = Math.min(values[index - offset], values[index + offset])
		if (darkerFlank - values[index] < MIN_FLANK_RATIO * depth) continue
		const peakOffset = (rise - fall) / (2 * (rise + fall))
		points.set(index, {
			x: ((index % width) + 0.5 + (isVertical ? peakOffset : 0)) * GRAY_SAMPLE_PX,
			y: (Math.floor(index / width) + 0.5 + (isVertical ? 0 : peakOffset)) * GRAY_SAMPLE_PX,
			normal: computeNormal(gray, index),
			strength: depth / minDepth
		})
	}
	return points
}

/** Removes from `points` and returns the smooth chain that contains `seed`. */
function extractChain(
	points: Map<number, RidgePoint>,
	seed: [number, RidgePoint],
	width: number
): RidgePoint[] {
	const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1]
	const chain = [seed]
	points.delete(seed[0])
	for (const [index, point] of chain) {
		neighborOffsets.forEach(offset => {
			const neighbor = points.get(index + offset)
			if (!neighbor || getStrokeCosine(point, neighbor) < MIN_CHAIN_COSINE) return
			points.delete(index + offset)
			chain.push([index + offset, neighbor])
		})
	}
	return chain.map(([, point]) => point)
}

function isStroke(chain: readonly RidgePoint[]): boolean {
	const strength = chain.reduce((sum, point) => sum + point.strength, 0)
	return chain.length >= MIN_CHAIN_POINT_COUNT && strength >= MIN_CHAIN_STRENGTH
}

/** Finds the pencil lines inside `mask`, which must not contain the frame's outermost cells. */
export function detectStrokes(gray: GrayImage, mask: CellMask): StrokePoint[] {
	const unchainedPoints = findRidgePoints(gray, listSampleIndices(gray, mask))
	const chains: RidgePoint[][] = []
	for (const seed of unchainedPoints) chains.push(extractChain(unchainedPoints, seed, gray.width))
	return chains.filter(isStroke).flat()
}
