import { clampValue } from './scalar'

export type Point = { readonly x: number; readonly y: number }

export function getDistance(first: Point, second: Point): number {
	'worklet'
	return Math.hypot(second.x - first.x, second.y - first.y)
}

/** Returns the index of the smallest of `distances`, or null if it exceeds `maxDistance`. */
export function findNearestIndex(distances: readonly number[], maxDistance: number): number | null {
	'worklet'
	const minDistance = Math.min(...distances)
	return minDistance <= maxDistance ? distances.indexOf(minDistance) : null
}

export function subtractPoints(end: Point, start: Point): Point {
	'worklet'
	return { x: end.x - start.x, y: end.y - start.y }
}

export function clampToUnitSquare({ x, y }: Point): Point {
	'worklet'
	return { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) }
}

/** Returns the point at `fraction` of the way from `start` (0) to `end` (1). */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
	'worklet'
	return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction }
}
