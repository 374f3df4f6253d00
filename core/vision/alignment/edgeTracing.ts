import {
	createLine,
	fitLine,
	getOffset,
	getPointAt,
	getPosition,
	reverseLine,
	type Line
} from '../../geometry/line'
import type { Point } from '../../geometry/point'
import type { RgbaImage } from '../rgbaImage'
import { computeMedian } from '../statistics'
import { CELL_PX } from './background'
import { isInMask } from './cellMask'
import type { Paper } from './paperSegmentation'
import { selectEvenly } from './pointSets'

const SAMPLE_SPACING_PX = 12
/** A line found in the background image is at most this far from the edge. */
const SEARCH_RADIUS_PX = 14
/** A profile averages this many scan lines to suppress noise. */
const SCAN_LINE_COUNT = 6
/** A step compares the mean colors over this distance before and after it. */
const STEP_WIDTH_PX = 3
const PROFILE_RADIUS_PX = SEARCH_RADIUS_PX + STEP_WIDTH_PX
/** RGB distance in 8-bit levels. A soft shadow stays below it. */
const MIN_STEP_CONTRAST = 8
/** The first step with this fraction of the strongest is the edge; later ones are desk texture. */
const MIN_RELATIVE_CONTRAST = 0.5
/** The blank mask ends within this distance of an edge. */
const MASK_MARGIN_PX = 3 * CELL_PX
const MAX_INLIER_OFFSET_PX = 1.5
const CONSENSUS_POINT_COUNT = 8
const MIN_INLIER_COUNT = 8

type Step = Point & { readonly widthPx: number }

/** A straight boundary of the paper, directed so that offsets are positive on the paper. */
export type SheetEdge = Line & {
	/** The measured points on the edge. */
	readonly points: readonly Point[]
	/** The ends of the measured part, exactly on the line. */
	readonly ends: readonly [Point, Point]
	/** The extent of the color step, which grows with blur. */
	readonly widthPx: number
}

/** Returns evenly spaced points of `line` whose color profile fits in `frame`. */
export function sampleLine(frame: RgbaImage, line: Line): Point[] {
	const margin = PROFILE_RADIUS_PX + SCAN_LINE_COUNT
	const diagonal = Math.hypot(frame.width, frame.height)
	const points: Point[] = []
	for (let position = -diagonal; position < diagonal; position += SAMPLE_SPACING_PX) {
		const { x, y } = getPointAt(line, position)
		if (Math.min(x, y, frame.width - x, frame.height - y) > margin) points.push({ x, y })
	}
	return points
}

/** Returns true if blank paper lies on the inner side of `line` at `point`. */
export function isBesidePaper(paper: Paper, line: Line, point: Point): boolean {
	return isInMask(paper.blankMask, getPointAt(line, getPosition(line, point), MASK_MARGIN_PX))
}

/** Reverses `line` if the offset of `innerPoint` is negative. */
export function orientLine(line: Line, innerPoint: Point): Line {
	return getOffset(line, innerPoint) < 0 ? reverseLine(line) : line
}

/** Returns the RGB step contrast at each pixel boundary within `SEARCH_RADIUS_PX` of `center`. */
function measureStepContrasts(frame: RgbaImage, center: Point, axis: Point): number[] {
	const { width, data } = frame
	const strideBytes = 4 * (axis.y * width + axis.x)
	const scanLineBytes = axis.x === 0 ? 4 : 4 * width
	const firstX = axis.x === 0 ? -SCAN_LINE_COUNT / 2 : (0.5 - PROFILE_RADIUS_PX) * axis.x
	const firstY = axis.y === 0 ? -SCAN_LINE_COUNT / 2 : (0.5 - PROFILE_RADIUS_PX) * axis.y
	const firstOffset = 4 * (Math.floor(center.y + firstY) * width + Math.floor(center.x + firstX))
	const energies = new Array<number>(2 * SEARCH_RADIUS_PX + 1).fill(0)
	for (let channel = 0; channel < 3; channel++) {
		const prefixSums = [0]
		let sum = 0
		for (let index = 0; index < 2 * PROFILE_RADIUS_PX; index++) {
			const offset = firstOffset + index * strideBytes + channel
			for (let line = 0; line < SCAN_LINE_COUNT; line++) sum += data[offset + line * scanLineBytes]
			prefixSums.push(sum)
		}
		for (let index = 0; index < energies.length; index++) {
			const before = prefixSums[index + STEP_WIDTH_PX] - prefixSums[index]
			const after = prefixSums[index + 2 * STEP_WIDTH_PX] - prefixSums[index + STEP_WIDTH_PX]
			energies[index] += (after - before) * (after - before)
		}
	}
	return energies.map(energy => Math.sqrt(energy) / (STEP_WIDTH_PX * SCAN_LINE_COUNT))
}

/** Returns the centroid and the length of the first strong peak of `contrasts`, in indices. */
function findFirstPeak(contrasts: readonly number[]) {
	const minPeak = Math.max(MIN_STEP_CONTRAST, MIN_RELATIVE_CONTRAST * Math.max(...contrasts))
	let start = contrasts.findIndex(contrast => contrast >= minPeak)
	if (start < 0) return null
	// Motion blur spreads a step into a plateau with several maxima, so its whole base counts.
	const base = minPeak / 2
	while (start > 0 && contrasts[start - 1] > base) start--
	let end = start
	let mass = 0
	let moment = 0
	for (; end < contrasts.length && contrasts[end] > base; end++) {
		mass += contrasts[end] - base
		moment += (contrasts[end] - base) * end
	}
	return { centroid: moment / mass, length: end - start }
}

/** Scans outwards across `line` along a row or column, and returns the first color step. */
function locateStep(frame: RgbaImage, { direction }: Line, point: Point): Step | null {
	const axis =
		Math.abs(direction.y) > Math.abs(direction.x)
			? { x: Math.sign(direction.y), y: 0 }
			: { x: 0, y: -Math.sign(direction.x) }
	const origin = { x: Math.round(point.x), y: Math.round(point.y) }
	const peak = findFirstPeak(measureStepContrasts(frame, origin, axis))
	if (!peak) return null
	const { x, y } = getPointAt({ origin, direction: axis }, peak.centroid - SEARCH_RADIUS_PX)
	return { x, y, widthPx: peak.length }
}

/** Returns the largest subset of `points` that lies on one line, in the given order. */
function selectCollinearPoints(points: readonly Step[]): Step[] {
	const samples = selectEvenly(points, CONSENSUS_POINT_COUNT)
	return samples
		.flatMap((start, index) => samples.slice(index + 1).map(end => createLine(start, end)))
		.map(line => points.filter(point => Math.abs(getOffset(line, point)) <= MAX_INLIER_OFFSET_PX))
		.reduce((best, inliers) => (inliers.length > best.length ? inliers : best), [])
}

/** Measures the edge near `roughLine` at full resolution. Returns null if there is none. */
export function traceEdge(frame: RgbaImage, paper: Paper, roughLine: Line): SheetEdge | null {
	const steps = sampleLine(frame, roughLine)
		.filter(point => isBesidePaper(paper, roughLine, point))
		.flatMap(point => locateStep(frame, roughLine, point) ?? [])
	const points = selectCollinearPoints(steps)
	if (points.length < MIN_INLIER_COUNT) return null
	const line = orientLine(fitLine(points), paper.center)
	const projectOnLine = (point: Point) => getPointAt(line, getPosition(line, point))
	return {
		...line,
		points,
		widthPx: computeMedian(points.map(point => point.widthPx)),
		ends: [projectOnLine(points[0]), projectOnLine(points[points.length - 1])]
	}
}
