import type { Point } from './point'

/** An infinite line through `origin`. `direction` is a unit vector. */
export type Line = { readonly origin: Point; readonly direction: Point }

export function createLine(start: Point, end: Point): Line {
	const angleRad = Math.atan2(end.y - start.y, end.x - start.x)
	return { origin: start, direction: { x: Math.cos(angleRad), y: Math.sin(angleRad) } }
}

/** Returns the line from each corner of a polygon to the next. */
export function createSideLines(corners: readonly Point[]): Line[] {
	return corners.map((corner, index) => createLine(corner, corners[(index + 1) % corners.length]))
}

export function reverseLine({ origin, direction }: Line): Line {
	return { origin, direction: { x: -direction.x, y: -direction.y } }
}

/** Returns the total least squares line of `points`, with its origin at their centroid. */
export function fitLine(points: readonly Point[]): Line {
	let sumX = 0
	let sumY = 0
	let sumXX = 0
	let sumXY = 0
	let sumYY = 0
	for (let index = 0; index < points.length; index++) {
		const { x, y } = points[index]
		sumX += x
		sumY += y
		sumXX += x * x
		sumXY += x * y
		sumYY += y * y
	}
	const origin = { x: sumX / points.length, y: sumY / points.length }
	const covariance = sumXY - sumX * origin.y
	const varianceDifference = sumXX - sumX * origin.x - (sumYY - sumY * origin.y)
	const angleRad = Math.atan2(2 * covariance, varianceDifference) / 2
	return { origin, direction: { x: Math.cos(angleRad), y: Math.sin(angleRad) } }
}

/** Returns the signed distance along `line` from its origin to the projection of `point`. */
export function getPosition({ origin, direction }: Line, point: Point): number {
	return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y
}

/** Returns the signed distance from `line` to `point`, positive to the right of `line`. */
export function getOffset({ origin, direction }: Line, point: Point): number {
	return (point.y - origin.y) * direction.x - (point.x - origin.x) * direction.y
}

/** The inverse of `getPosition` and `getOffset`. */
export function getPointAt({ origin, direction }: Line, position: number, offset = 0): Point {
	return {
		x: origin.x + position * direction.x - offset * direction.y,
		y: origin.y + position * direction.y + offset * direction.x
	}
}

/** Returns the sine of the clockwise angle from `first` to `second`. */
export function getAngleSine(first: Line, second: Line): number {
	return first.direction.x * second.direction.y - first.direction.y * second.direction.x
}

export function getAngleCosine(first: Line, second: Line): number {
	return first.direction.x * second.direction.x + first.direction.y * second.direction.y
}

/** The lines must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
	return getPointAt(first, getOffset(second, first.origin) / getAngleSine(first, second))
}
