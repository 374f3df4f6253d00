import { projectPoint, type Matrix3 } from '../../../core/geometry/matrix'
import { findNearestIndex, getDistance, type Point } from '../../../core/geometry/point'
import { MIN_TOUCH_SIZE } from '../../../core/theme/layout'

/** Returns the index of the point that `matrix` projects nearest to `touch`; -1 if none is near. */
export function findTouchedIndex(points: readonly Point[], matrix: Matrix3, touch: Point): number {
	'worklet'
	const distances = points.map(point => {
		const projected = projectPoint(matrix, point)
		return projected ? getDistance(projected, touch) : Infinity
	})
	return findNearestIndex(distances, MIN_TOUCH_SIZE / 2) ?? -1
}
