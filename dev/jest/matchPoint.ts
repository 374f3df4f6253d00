import type { Point } from '../../core/geometry/point'

/** Returns a matcher for a point that equals `point` to two decimal places. */
export function matchPoint({ x, y }: Point) {
	return { x: expect.closeTo(x), y: expect.closeTo(y) }
}
