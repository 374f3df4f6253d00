import { getAngleSine, getPosition, intersectLines } from '../../geometry/line'
import type { Point } from '../../geometry/point'
import { toRadians } from '../../geometry/scalar'
import type { Size } from '../../geometry/size'
import { getTotalBefore, type SupportedLine } from './lineSupport'

/** Perspective keeps a corner of a usable photo between 45 and 135 degrees. */
const MIN_CORNER_SINE = Math.sin(toRadians(45))
/** How far a cropped corner may lie outside the image, as a fraction of its width or height. */
const MAX_CORNER_OUTSET = 0.08
/** About a tenth of the search image's long edge. */
const MIN_SIDE_LENGTH_PX = 26
/** A side may be mostly hidden, but not absent. */
const MIN_SIDE_SCORE = 0.2
/** A sheet's edge ends at its corners. Contrast in this range beyond a corner counts against it. */
const OVERSHOOT_START_PX = 3
const OVERSHOOT_END_PX = 19
/** What a side loses at each corner where its edge continues with the side's own contrast. */
const OVERSHOOT_PENALTY = 0.25

type Side = {
	/** Mean support (0-1) between the two corners, less their overshoot penalties. */
	readonly score: number
	readonly end: Corner
}

/** One end of a side. */
type Endpoint = {
	readonly line: SupportedLine
	readonly position: number
	readonly supportBefore: number
	readonly contrastBefore: number
	/** Mean contrast of the line beyond the corner, in 8-bit levels. */
	readonly overshootContrast: number
}

/** A clockwise turn from one line to another. */
export type Corner = {
	readonly point: Point
	readonly incoming: Endpoint
	readonly outgoing: Endpoint
	/** The sides that start here, keyed by the line onto which their end corner turns. */
	readonly sides: Map<SupportedLine, Side>
}

/** `overshootSign` is 1 if the side ends at `point`, and -1 if it starts there. */
function createEndpoint(line: SupportedLine, point: Point, overshootSign: number): Endpoint {
	const position = getPosition(line, point)
	const overshoot =
		getTotalBefore(line.cumulativeContrast, position + overshootSign * OVERSHOOT_END_PX) -
		getTotalBefore(line.cumulativeContrast, position + overshootSign * OVERSHOOT_START_PX)
	return {
		line,
		position,
		supportBefore: getTotalBefore(line.cumulativeSupport, position),
		contrastBefore: getTotalBefore(line.cumulativeContrast, position),
		overshootContrast: Math.abs(overshoot) / (OVERSHOOT_END_PX - OVERSHOOT_START_PX)
	}
}

function isNearImage({ x, y }: Point, { width, height }: Size): boolean {
	return Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) < 0.5 + MAX_CORNER_OUTSET
}

/** Returns the corners at which a side along `line` can end. */
function findEndCorners(
	line: SupportedLine,
	lines: readonly SupportedLine[],
	size: Size
): Corner[] {
	const corners: Corner[] = []
	for (const nextLine of lines) {
		if (getAngleSine(line, nextLine) < MIN_CORNER_SINE) continue
		const point = intersectLines(line, nextLine)
		if (!isNearImage(point, size)) continue
		const incoming = createEndpoint(line, point, 1)
		const outgoing = createEndpoint(nextLine, point, -1)
		corners.push({ point, incoming, outgoing, sides: new Map() })
	}
	return corners
}

function scoreSide(start: Endpoint, end: Endpoint): number {
	const length = end.position - start.position
	const support = (end.supportBefore - start.supportBefore) / length
	if (length < MIN_SIDE_LENGTH_PX || support < MIN_SIDE_SCORE) return 0
	const contrast = (end.contrastBefore - start.contrastBefore) / length
	const overshoot =
		Math.min(1, start.overshootContrast / contrast) + Math.min(1, end.overshootContrast / contrast)
	return support - OVERSHOOT_PENALTY * overshoot
}

function connectCorners(start: Corner, endCorners: readonly Corner[]): void {
	for (const end of endCorners) {
		const score = scoreSide(start.outgoing, end.incoming)
		if (score >= MIN_SIDE_SCORE) start.sides.set(end.outgoing.line, { score, end })
	}
}

/**
 * Returns every plausible corner of `lines`, linked by the supported sides between them. Every
 * turn is clockwise, so each cycle of four sides is a convex quad.
 */
export function buildCornerGraph(lines: readonly SupportedLine[], size: Size): Corner[] {
	const endCornersByLine = lines.map(line => findEndCorners(line, lines, size))
	const corners = endCornersByLine.flat()
	for (const corner of corners) {
		connectCorners(corner, endCornersByLine[lines.indexOf(corner.outgoing.line)])
	}
	return corners
}
