import { estimateAspectRatio } from '../../geometry/aspectRatio'
import { CAMERA_SIZE } from '../../geometry/cameraSpace'
import { createLine, getAngleCosine, intersectLines, type Line } from '../../geometry/line'
import { projectPoint, type Matrix3 } from '../../geometry/matrix'
import {
	countClockwiseTurns,
	mapQuad,
	projectQuad,
	UNIT_QUAD,
	type Quad
} from '../../geometry/quad'
import { toRadians } from '../../geometry/scalar'
import type { SheetEdge } from './edgeTracing'
import type { Constraint } from './homographyFit'

/** Less than half of the smallest angle between two sides, so an edge has at most one match. */
const MIN_MATCH_COSINE = Math.cos(toRadians(25))
/** Blur and the sheet's shadow shift a whole edge by about this fraction of its width. */
const RELATIVE_EDGE_DEVIATION = 0.06
/** A mistaken edge that changes the aspect ratio by less is within about 7 px of the true one. */
const MAX_ASPECT_RATIO_CHANGE = 0.01

/** The constraints that put both ends of an anchor edge on a current edge. */
export type EdgeMatch = readonly Constraint[]

/** Pairs the edges that have the same direction under `homography`. */
export function matchEdges(
	anchorEdges: readonly SheetEdge[],
	currentEdges: readonly SheetEdge[],
	homography: Matrix3
): EdgeMatch[] {
	return anchorEdges.flatMap(({ ends, widthPx }) => {
		const [start, end] = ends.map(point => projectPoint(homography, point))
		if (!start || !end) return []
		const expected = createLine(start, end)
		const edge = currentEdges.find(other => getAngleCosine(expected, other) >= MIN_MATCH_COSINE)
		if (!edge) return []
		const normal = { x: -edge.direction.y, y: edge.direction.x }
		const deviationPx = RELATIVE_EDGE_DEVIATION * Math.max(widthPx, edge.widthPx)
		return [ends.map(source => ({ source, target: edge.origin, normal, deviationPx }))]
	})
}

function intersectEdges(edges: readonly SheetEdge[]): Quad {
	const getAngleRad = ({ direction }: Line) => Math.atan2(direction.y, direction.x)
	const sides = [...edges].sort((first, second) => getAngleRad(first) - getAngleRad(second))
	return mapQuad(UNIT_QUAD, (_, index) => intersectLines(sides[index], sides[(index + 1) % 4]))
}

/**
 * Returns true if `homography` maps the sheet with the four `anchorEdges` to a sheet of the same
 * shape. Any four pairs of lines fit a homography, so only this exposes a mistaken edge.
 */
export function preservesSheetShape(
	anchorEdges: readonly SheetEdge[],
	homography: Matrix3
): boolean {
	const anchorCorners = intersectEdges(anchorEdges)
	const currentCorners = projectQuad(homography, anchorCorners)
	if (!currentCorners) return false
	const quads = [anchorCorners, currentCorners]
	if (quads.some(corners => countClockwiseTurns(corners) !== corners.length)) return false
	const [anchorRatio, currentRatio] = quads.map(corners =>
		estimateAspectRatio(corners, CAMERA_SIZE, null)
	)
	return Math.abs(currentRatio / anchorRatio - 1) <= MAX_ASPECT_RATIO_CHANGE
}
