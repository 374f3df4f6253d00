import { toRadians } from '../../geometry/scalar'
import { fitLine, getAngleSine, getOffset, getPosition, type Line } from './line'
import type { Segment } from './segments'

/** Bounds the grouping, whose cost is quadratic. */
const MAX_SEGMENT_COUNT = 250
/** Bounds the quad search, whose cost is quartic. */
const MAX_LINE_COUNT = 48
const MAX_MERGE_ANGLE_SINE = Math.sin(toRadians(10))
const MAX_MERGE_OFFSET_PX = 1.5
/** Extra offset per pixel of distance along the line: paper bends, and a fitted angle is inexact. */
const MERGE_OFFSET_SLOPE = 0.015

type WeightedSegment = Segment & { readonly weight: number }

function computeWeight({ points, length }: Segment): number {
	const meanContrast = points.reduce((sum, point) => sum + point.contrast, 0) / points.length
	return length ** 1.5 * meanContrast ** 0.25
}

function isCollinear(line: Line, segment: Segment): boolean {
	if (Math.abs(getAngleSine(line, segment.line)) > MAX_MERGE_ANGLE_SINE) return false
	const distance = Math.abs(getPosition(line, segment.line.origin))
	const tolerance = MAX_MERGE_OFFSET_PX + MERGE_OFFSET_SLOPE * distance
	return (
		Math.abs(getOffset(line, segment.start)) <= tolerance &&
		Math.abs(getOffset(line, segment.end)) <= tolerance
	)
}

function selectHeaviest<Item extends { weight: number }>(items: Item[], count: number): Item[] {
	return items.sort((first, second) => second.weight - first.weight).slice(0, count)
}

/** Merges collinear segments across gaps, and returns the most prominent lines. */
export function findLineCandidates(segments: readonly Segment[]): Line[] {
	const weighted: WeightedSegment[] = segments.map(segment => ({
		...segment,
		weight: computeWeight(segment)
	}))
	const groups: { line: Line; points: Segment['points']; weight: number }[] = []
	for (const segment of selectHeaviest(weighted, MAX_SEGMENT_COUNT)) {
		const group = groups.find(({ line }) => isCollinear(line, segment))
		if (group) {
			group.points = group.points.concat(segment.points)
			group.line = fitLine(group.points)
			group.weight += segment.weight
		} else {
			groups.push({ ...segment })
		}
	}
	return selectHeaviest(groups, MAX_LINE_COUNT).map(group => group.line)
}
