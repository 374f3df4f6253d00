import { clampValue, toRadians } from '../../geometry/scalar'
import type { Boundary } from './boundaries'
import { getAngleSine, getOffset, getPointAt, getPosition, reverseLine, type Line } from './line'

/** Wide enough for the curled end of a side. */
const MAX_SUPPORT_ANGLE_SINE = Math.sin(toRadians(15))
/** Support falls linearly between these two distances from the line. */
const FULL_SUPPORT_OFFSET_PX = 1.5
const MAX_SUPPORT_OFFSET_PX = 3.5
/** Prefers a canvas to the outline of its shadow, yet still finds a gray sheet on a white desk. */
const SHADOW_SUPPORT_FACTOR = 0.6

/** A line as a side of a clockwise quad: the sheet is on its right. */
export type SupportedLine = Line & {
	/** Element n is the total support from position 0 to n. There is none outside that range. */
	readonly cumulativeSupport: Float32Array
}

function isAlongLine(line: Line, { line: boundaryLine, start, end }: Boundary): boolean {
	if (Math.abs(getAngleSine(line, boundaryLine)) > MAX_SUPPORT_ANGLE_SINE) return false
	const startOffset = getOffset(line, start)
	const endOffset = getOffset(line, end)
	return (
		Math.min(startOffset, endOffset) < MAX_SUPPORT_OFFSET_PX &&
		Math.max(startOffset, endOffset) > -MAX_SUPPORT_OFFSET_PX
	)
}

function hasShadowOnRight({ direction }: Line, { line, shadowSide }: Boundary): boolean {
	return shadowSide * (direction.x * line.direction.x + direction.y * line.direction.y) > 0
}

/** Raises `support`, which has one element per pixel of `line`, where `boundary` runs along it. */
function addSupport(support: Float32Array, line: Line, boundary: Boundary): void {
	const strength =
		boundary.strength * (hasShadowOnRight(line, boundary) ? SHADOW_SUPPORT_FACTOR : 1)
	const start = getPosition(line, boundary.start)
	const end = getPosition(line, boundary.end)
	const startOffset = getOffset(line, boundary.start)
	const slope = (getOffset(line, boundary.end) - startOffset) / (end - start)
	const lastPosition = Math.ceil(Math.max(start, end))
	for (let position = Math.ceil(Math.min(start, end)); position <= lastPosition; position++) {
		const offset = Math.abs(startOffset + slope * (position - start))
		const proximity =
			(MAX_SUPPORT_OFFSET_PX - offset) / (MAX_SUPPORT_OFFSET_PX - FULL_SUPPORT_OFFSET_PX)
		const value = proximity < 1 ? strength * proximity : strength
		if (value > support[position]) support[position] = value
	}
}

function createSupportedLine(candidate: Line, boundaries: readonly Boundary[]): SupportedLine {
	const positions = boundaries.flatMap(({ start, end }) => [
		getPosition(candidate, start),
		getPosition(candidate, end)
	])
	const minPosition = Math.min(0, ...positions) - 1
	const line = { origin: getPointAt(candidate, minPosition), direction: candidate.direction }
	const support = new Float32Array(Math.ceil(Math.max(0, ...positions) - minPosition) + 1)
	for (const boundary of boundaries) addSupport(support, line, boundary)
	for (let index = 1; index < support.length; index++) support[index] += support[index - 1]
	return { origin: line.origin, direction: line.direction, cumulativeSupport: support }
}

/** Returns `line` in both directions, each with the support that `boundaries` give it. */
export function measureLineSupport(line: Line, boundaries: readonly Boundary[]): SupportedLine[] {
	const nearBoundaries = boundaries.filter(boundary => isAlongLine(line, boundary))
	return [line, reverseLine(line)].map(candidate => createSupportedLine(candidate, nearBoundaries))
}

/** Returns the total support of `line` before `position`. A pixel of clear boundary adds 1. */
export function getSupportBefore({ cumulativeSupport }: SupportedLine, position: number): number {
	return cumulativeSupport[clampValue(Math.round(position), 0, cumulativeSupport.length - 1)]
}
