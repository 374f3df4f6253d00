import { getAngleCosine, getOffset, type Line } from '../../geometry/line'
import type { Point } from '../../geometry/point'
import { toRadians } from '../../geometry/scalar'
import { measureBoundaries } from '../lines/boundaries'
import { detectEdges } from '../lines/edgeMap'
import { findLineCandidates } from '../lines/lineCandidates'
import { findSegments } from '../lines/segments'
import type { RgbaImage } from '../rgbaImage'
import { CELL_PX } from './background'
import { isInMask } from './cellMask'
import { isBesidePaper, orientLine, sampleLine, traceEdge, type SheetEdge } from './edgeTracing'
import type { Paper } from './paperSegmentation'

/** Bounds the search over outlines, whose cost is quartic. */
const MAX_CANDIDATE_COUNT = 10
/** Two sides of a sheet differ in direction by at least 55 degrees, even in perspective. */
const MAX_SIDE_COSINE = Math.cos(toRadians(55))
export const SHEET_EDGE_COUNT = 4

type Candidate = {
	readonly edge: SheetEdge
	/** Points where the edge's line runs over blank paper, as the line of a pencil or arm does. */
	readonly contradictions: readonly Point[]
}

/** Returns the straight boundaries of the paper in frame pixels, accurate to about one cell. */
function findRoughLines(background: RgbaImage, paper: Paper): Line[] {
	const toFramePoint = ({ x, y }: Point) => ({ x: x * CELL_PX, y: y * CELL_PX })
	const toFrameLine = ({ origin, direction }: Line) =>
		orientLine({ origin: toFramePoint(origin), direction }, paper.center)
	const segments = findSegments(detectEdges(background)).filter(segment => {
		const line = toFrameLine(segment.line)
		return isBesidePaper(paper, line, line.origin)
	})
	const candidates = findLineCandidates(measureBoundaries(background, segments))
	return candidates.slice(0, MAX_CANDIDATE_COUNT).map(toFrameLine)
}

/** Returns every subset of `candidates` that can bound one sheet, including the empty one. */
function listOutlines(candidates: readonly Candidate[]): Candidate[][] {
	const outlines: Candidate[][] = [[]]
	for (const candidate of candidates) {
		const extensible = outlines.filter(
			outline =>
				outline.length < SHEET_EDGE_COUNT &&
				outline.every(({ edge }) => getAngleCosine(edge, candidate.edge) < MAX_SIDE_COSINE)
		)
		outlines.push(...extensible.map(outline => [...outline, candidate]))
	}
	return outlines
}

/** Counts the edge points minus the contradictions that lie between the corners of `outline`. */
function scoreOutline(outline: readonly Candidate[]): number {
	let score = 0
	for (const side of outline) {
		const isOnSide = (point: Point) =>
			outline.every(other => other === side || getOffset(other.edge, point) > 0)
		score += side.edge.points.filter(isOnSide).length - side.contradictions.filter(isOnSide).length
	}
	return score
}

/** Returns the zero to four edges of the sheet that `frame` shows. */
export function findSheetEdges(frame: RgbaImage, background: RgbaImage, paper: Paper): SheetEdge[] {
	const candidates = findRoughLines(background, paper)
		.flatMap(line => traceEdge(frame, paper, line) ?? [])
		.map(edge => ({
			edge,
			contradictions: sampleLine(frame, edge).filter(point => isInMask(paper.blankMask, point))
		}))
	const outlines = listOutlines(candidates)
	const scores = outlines.map(scoreOutline)
	return outlines[scores.indexOf(Math.max(...scores))].map(({ edge }) => edge)
}
