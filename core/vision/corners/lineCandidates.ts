import type { Point } from '../../geometry/point'
import { toRadians } from '../../geometry/scalar'
import { getProminence, type Boundary } from './boundaries'
import { fitLine, getAngleSine, getOffset, getPosition, type Line } from './line'

/** Bounds the quad search, whose cost is quartic. */
const MAX_LINE_COUNT = 32
/** The angle of a short segment is uncertain by about this much. */
const MAX_MERGE_ANGLE_SINE = Math.sin(toRadians(10))
/** Small enough to keep the two edges of a thin frame apart. */
const MAX_MERGE_OFFSET_PX = 1.5
/** Extra offset per pixel along the line: paper bends, and a fitted angle is inexact. */
const MERGE_OFFSET_SLOPE = 0.015

type CollinearGroup = { line: Line; points: readonly Point[]; prominence: number }

function isCollinear(line: Line, boundary: Boundary): boolean {
	if (Math.abs(getAngleSine(line, boundary.line)) > MAX_MERGE_ANGLE_SINE) return false
	const distance = Math.abs(getPosition(line, boundary.line.origin))
	const tolerance = MAX_MERGE_OFFSET_PX + MERGE_OFFSET_SLOPE * distance
	return (
		Math.abs(getOffset(line, boundary.start)) <= tolerance &&
		Math.abs(getOffset(line, boundary.end)) <= tolerance
	)
}

/**
 * Merges collinear boundaries across gaps and returns the most prominent lines. `boundaries` must
 * be sorted by descending prominence, so that the most reliable one starts each line.
 */
export function findLineCandidates(boundaries: readonly Boundary[]): Line[] {
	const groups: CollinearGroup[] = []
	for (const boundary of boundaries) {
		const prominence = getProminence(boundary)
		const group = groups.find(({ line }) => isCollinear(line, boundary))
		if (group) {
			group.points = group.points.concat(boundary.points)
			group.line = fitLine(group.points)
			group.prominence += prominence
		} else {
			groups.push({ line: boundary.line, points: boundary.points, prominence })
		}
	}
	return groups
		.sort((first, second) => second.prominence - first.prominence)
		.slice(0, MAX_LINE_COUNT)
		.map(group => group.line)
}
