import { projectPoint, type Matrix3 } from './matrix'
import type { Point } from './point'
import type { Rect } from './size'

/** Corners in clockwise order: top left, top right, bottom right, bottom left. */
export type Quad = [Point, Point, Point, Point]

export function createRectQuad({ x, y, width, height }: Rect): Quad {
	'worklet'
	return [
		{ x, y },
		{ x: x + width, y },
		{ x: x + width, y: y + height },
		{ x, y: y + height }
	]
}

export const UNIT_QUAD = createRectQuad({ x: 0, y: 0, width: 1, height: 1 })

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
	'worklet'
	return [
		mapCorner(quad[0], 0),
		mapCorner(quad[1], 1),
		mapCorner(quad[2], 2),
		mapCorner(quad[3], 3)
	]
}

export function scaleQuad(quad: Quad, scaleX: number, scaleY: number): Quad {
	'worklet'
	return mapQuad(quad, corner => ({ x: corner.x * scaleX, y: corner.y * scaleY }))
}

/** Returns null if a corner of `quad` lies beyond the horizon of `matrix`. */
export function projectQuad(matrix: Matrix3, quad: Quad): Quad | null {
	const [first, second, third, fourth] = quad.map(corner => projectPoint(matrix, corner))
	return first && second && third && fourth ? [first, second, third, fourth] : null
}

/** Returns the shoelace area of `quad`: positive if it is clockwise, negative otherwise. */
export function getSignedArea(quad: Quad): number {
	let doubledArea = 0
	quad.forEach((corner, index) => {
		const next = quad[(index + 1) % 4]
		doubledArea += corner.x * next.y - next.x * corner.y
	})
	return doubledArea / 2
}

/**
 * Returns the number of corners at which the outline of `quad` turns clockwise: 4 or 0 for a
 * convex quad, 3 or 1 for a concave one, and 2 for a self-intersecting one.
 */
export function countClockwiseTurns(quad: Quad): number {
	return quad.filter((corner, index) => {
		const previous = quad[(index + 3) % 4]
		const next = quad[(index + 1) % 4]
		const crossProduct =
			(corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x)
		return crossProduct > 0
	}).length
}
