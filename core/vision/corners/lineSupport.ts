import {
	getAngleCosine,
	getAngleSine,
	getOffset,
	getPointAt,
	getPosition,
	reverseLine,
	type Line
} from '../../geometry/line'
import { clampValue, toRadians } from '../../geometry/scalar'
import type { Boundary } from '../lines/boundaries'

/** Wide enough for the curled end of a side. */
const MAX_SUPPORT_ANGLE_SINE = Math.sin(toRadians(15))
/** Support falls linearly between these two distances from the line. */
const FULL_SUPPORT_OFFSET_PX = 1.5
const MAX_SUPPORT_OFFSET_PX = 3.5
/** In 8-bit levels. Support saturates early, so that white paper on a light desk competes. */
const HALF_SUPPORT_CONTRAST = 3
/** Below this fraction of its line's highest contrast, a boundary is likely collinear texture. */
const FULL_SUPPORT_CONTRAST_RATIO = 0.3
/** Prefers a canvas to the outline of its shadow, yet still finds a gray sheet on a white desk. */
const SHADOW_SUPPORT_FACTOR = 0.6

/**
 * A line as a side of a clockwise quad: the sheet is on its right. Element n of each array is a
 * total from position 0 to n; no boundary lies outside that range.
 */
export type SupportedLine = Line & {
	/** A pixel of clear boundary adds nearly 1. */
	readonly cumulativeSupport: Float32Array
	readonly cumulativeContrast: Float32Array
}

/** One element per pixel along a line. */
type LineProfile = { readonly supports: Float32Array; readonly contrasts: Float32Array }

function isAlongLine(line: Line, { line: boundaryLine, start, end }: Boundary): boolean {
	if (Math.abs(getAngleSine(line, boundaryLine)) > MAX_SUPPORT_ANGLE_SINE) return false
	const startOffset = getOffset(line, start)
	const endOffset = getOffset(line, end)
	return (
		Math.min(startOffset, endOffset) < MAX_SUPPORT_OFFSET_PX &&
		Math.max(startOffset, endOffset) > -MAX_SUPPORT_OFFSET_PX
	)
}

function hasShadowOnRight(line: Line, boundary: Boundary): boolean {
	return boundary.shadowSide * getAngleCosine(line, boundary.line) > 0
}

/** Writes `boundary` into the profile of `line` wherever it gives the most support so far. */
function addBoundary(
	{ supports, contrasts }: LineProfile,
	line: Line,
	boundary: Boundary,
	maxContrast: number
): void {
	const { contrast } = boundary
	const shadowFactor = hasShadowOnRight(line, boundary) ? SHADOW_SUPPORT_FACTOR : 1
	const textureFactor = Math.min(1, contrast / (FULL_SUPPORT_CONTRAST_RATIO * maxContrast))
	const strength = (shadowFactor * textureFactor * contrast) / (contrast + HALF_SUPPORT_CONTRAST)
	const start = getPosition(line, boundary.start)
	const end = getPosition(line, boundary.end)
	const startOffset = getOffset(line, boundary.start)
	const slope = (getOffset(line, boundary.end) - startOffset) / (end - start)
	const lastPosition = Math.ceil(Math.max(start, end))
	for (let position = Math.ceil(Math.min(start, end)); position <= lastPosition; position++) {
		const offset = Math.abs(startOffset + slope * (position - start))
		const proximity =
			(MAX_SUPPORT_OFFSET_PX - offset) / (MAX_SUPPORT_OFFSET_PX - FULL_SUPPORT_OFFSET_PX)
		const support = strength * Math.min(1, proximity)
		if (support > supports[position]) {
			supports[position] = support
			contrasts[position] = shadowFactor * contrast
		}
	}
}

function accumulateInPlace(values: Float32Array): Float32Array {
	const { length } = values
	for (let index = 1; index < length; index++) values[index] += values[index - 1]
	return values
}

function createSupportedLine(candidate: Line, boundaries: readonly Boundary[]): SupportedLine {
	const positions = boundaries.flatMap(({ start, end }) => [
		getPosition(candidate, start),
		getPosition(candidate, end)
	])
	const minPosition = Math.min(0, ...positions) - 1
	const line = { origin: getPointAt(candidate, minPosition), direction: candidate.direction }
	const length = Math.ceil(Math.max(0, ...positions) - minPosition) + 1
	const profile = { supports: new Float32Array(length), contrasts: new Float32Array(length) }
	const maxContrast = Math.max(...boundaries.map(boundary => boundary.contrast))
	for (const boundary of boundaries) addBoundary(profile, line, boundary, maxContrast)
	return {
		origin: line.origin,
		direction: line.direction,
		cumulativeSupport: accumulateInPlace(profile.supports),
		cumulativeContrast: accumulateInPlace(profile.contrasts)
	}
}

/** Returns `line` in both directions, each with the support that `boundaries` give it. */
export function measureLineSupport(line: Line, boundaries: readonly Boundary[]): SupportedLine[] {
	const nearBoundaries = boundaries.filter(boundary => isAlongLine(line, boundary))
	return [line, reverseLine(line)].map(candidate => createSupportedLine(candidate, nearBoundaries))
}

/** Reads a cumulative array of a `SupportedLine` at any `position`. */
export function getTotalBefore(cumulative: Float32Array, position: number): number {
	return cumulative[clampValue(Math.round(position), 0, cumulative.length - 1)]
}
