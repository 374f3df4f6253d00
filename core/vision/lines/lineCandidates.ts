import { fitLine, getAngleSine, getOffset, getPosition, type Line } from '../../geometry/line'
import type { Point } from '../../geometry/point'
import { toRadians } from '../../geometry/scalar'
import type { Boundary } from './boundaries'

/** Bounds the quad search, whose cost is quartic. */
const MAX_LINE_COUNT = 32
/** Leaves room for the other directions when wood grain or stripes fill the image. */
const MAX_PARALLEL_LINE_COUNT = 12
/** The angle of a short segment is uncertain by about this much. */
const MAX_PARALLEL_SINE = Math.sin(toRadians(10))
/** Small enough to keep the two edges of a thin frame apart. */
const MAX_MERGE_OFFSET_PX = 1.5
/** Extra offset per pixel along the line: paper bends, and a fitted angle is inexact. */
const MERGE_OFFSET_SLOPE = 0.015

type CollinearGroup = { line: Line; points: readonly Point[]; prominence: number }

function isParallel(first: Line, second: Line): boolean {
	return Math.abs(getAngleSine(first, second)) <= MAX_PARALLEL_SINE
}

function isCollinear(line: Line, boundary: Boundary): boolean {
	if (!isParallel(line, boundary.line)) return false
	const distance = Math.abs(getPosition(line, boundary.line.origin))
	const tolerance = MAX_MERGE_OFFSET_PX + MERGE_OFFSET_SLOPE * distance
	return (
		Math.abs(getOffset(line, boundary.start)) <= tolerance &&
		Math.abs(getOffset(line, boundary.end)) <= tolerance
	)
}

function groupCollinearBoundaries(boundaries: readonly Boundary[]): CollinearGroup[] {
	const groups: CollinearGroup[] = []
	for (const boundary of boundaries) {
		const { points, prominence } = boundary
		const group = groups.find(({ line }) => isCollinear(line, boundary))
		if (group) {
			group.points = group.points.concat(points)
			group.line = fitLine(group.points)
			group.prominence += prominence
		} else {
			groups.push({ line: boundary.line, points, prominence })
		}
	}
	return groups.sort((first, second) => second.prominence - first.prominence)
}

/**
 * Merges collinear boundaries across gaps and returns the most prominent lines. `boundaries` must
 * be sorted by descending prominence, so that the most reliable one starts each line.
 */
export function findLineCandidates(boundaries: readonly Boundary[]): Line[] {
	const lines: Line[] = []
	for (const { line } of groupCollinearBoundaries(boundaries)) {
		const parallelCount = lines.filter(other => isParallel(line, other)).length
		if (parallelCount < MAX_PARALLEL_LINE_COUNT) lines.push(line)
		if (lines.length === MAX_LINE_COUNT) break
	}
	return lines
}
