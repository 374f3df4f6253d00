import { projectPoint, type Matrix3 } from '../../geometry/matrix'
import { getDistance, type Point } from '../../geometry/point'

/** A point on the center line of a stroke. The sign of its unit `normal` is arbitrary. */
export type StrokePoint = Point & { readonly normal: Point }

/** Returns the cosine, from 0 to 1, of the angle between the strokes at two points. */
export function getStrokeCosine(first: StrokePoint, second: StrokePoint): number {
	return Math.abs(first.normal.x * second.normal.x + first.normal.y * second.normal.y)
}

export function projectStrokePoint(homography: Matrix3, point: StrokePoint): StrokePoint | null {
	const start = projectPoint(homography, point)
	const end = projectPoint(homography, { x: point.x - point.normal.y, y: point.y + point.normal.x })
	if (!start || !end) return null
	const length = getDistance(start, end)
	const normal = { x: (end.y - start.y) / length, y: (start.x - end.x) / length }
	return { x: start.x, y: start.y, normal }
}
