import type { Point } from '../../../core/geometry/point'
import { solveLinearSystem } from '../../../core/vision/linearSystem'

/** Follows a lamp's falloff and a broad shadow, but not the shapes of a drawing. */
const DEGREE = 4
/** The ridge penalty per degree of a term. It flattens the surface where samples are missing. */
const RIDGE_PENALTY = 0.05

const EXPONENTS = Array.from({ length: DEGREE + 1 }, (_, degree) =>
	Array.from({ length: degree + 1 }, (_, y) => ({ x: degree - y, y }))
).flat()

function computeTerms(point: Point): number[] {
	return EXPONENTS.map(exponent => point.x ** exponent.x * point.y ** exponent.y)
}

/** Returns the least-squares polynomial for `values` at one or more `points` in [-1, 1]. */
export function fitSurface(
	points: readonly Point[],
	values: readonly number[]
): (point: Point) => number {
	const termCount = EXPONENTS.length
	const normalMatrix = EXPONENTS.map(() => new Array<number>(termCount).fill(0))
	const rightSide = new Array<number>(termCount).fill(0)
	EXPONENTS.forEach((exponent, index) => {
		normalMatrix[index][index] = RIDGE_PENALTY * (exponent.x + exponent.y)
	})
	points.forEach((point, index) => {
		const terms = computeTerms(point)
		for (let row = 0; row < termCount; row++) {
			rightSide[row] += terms[row] * values[index]
			for (let column = 0; column < termCount; column++) {
				normalMatrix[row][column] += terms[row] * terms[column]
			}
		}
	})

	const coefficients = solveLinearSystem(normalMatrix, rightSide)
	if (!coefficients) throw new RangeError(`Cannot fit a surface to ${points.length} points`)
	return point =>
		computeTerms(point).reduce((sum, term, index) => sum + term * coefficients[index], 0)
}
