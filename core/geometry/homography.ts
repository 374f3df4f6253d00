import { invertMatrix, multiplyMatrices, type Matrix3 } from './matrix'
import type { Quad } from './quad'

/** Heckbert's closed form of the homography from the unit square to `quad`. */
function computeUnitSquareHomography([p0, p1, p2, p3]: Quad): Matrix3 {
	const sumX = p0.x - p1.x + p2.x - p3.x
	const sumY = p0.y - p1.y + p2.y - p3.y
	const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y)
	const g = (sumX * (p3.y - p2.y) - (p3.x - p2.x) * sumY) / determinant
	const h = ((p1.x - p2.x) * sumY - sumX * (p1.y - p2.y)) / determinant
	return [
		p1.x - p0.x + g * p1.x,
		p3.x - p0.x + h * p3.x,
		p0.x,
		p1.y - p0.y + g * p1.y,
		p3.y - p0.y + h * p3.y,
		p0.y,
		g,
		h,
		1
	]
}

/**
 * Returns the homography that maps each corner of `source` to the same corner of `target`, with
 * w = 1 at the first corner. Returns null if either quad is degenerate.
 */
export function computeHomography(source: Quad, target: Quad): Matrix3 | null {
	const sourceToUnit = invertMatrix(computeUnitSquareHomography(source))
	const unitToTarget = computeUnitSquareHomography(target)
	if (!sourceToUnit || !invertMatrix(unitToTarget)) return null
	return multiplyMatrices(unitToTarget, sourceToUnit)
}
