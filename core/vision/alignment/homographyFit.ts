import {
	composeMatrices,
	createScale,
	createTranslation,
	projectPoint,
	type Matrix3
} from '../../geometry/matrix'
import { getDistance, type Point } from '../../geometry/point'
import {
	addScaledVector,
	computeDotProduct,
	invertSymmetricMatrix,
	multiplyMatrixByVector
} from './linearAlgebra'

/** The unit of length of the fit, which keeps its equations well conditioned. */
const UNIT_PX = 400
/**
 * How far a hand alignment or a bump is from the truth: the standard deviations of the first eight
 * entries of the correction matrix. They settle what the constraints leave undetermined.
 */
const PRIOR_DEVIATIONS = [0.08, 0.08, 0.25, 0.08, 0.08, 0.25, 0.05, 0.05]

/** `source` in the anchor maps onto the line through `target` in the current frame. */
export type Constraint = {
	readonly source: Point
	readonly target: Point
	/** The unit normal of that line. */
	readonly normal: Point
	/** The standard deviation of the measurement. */
	readonly deviationPx: number
}

export type HomographyPrior = {
	readonly homography: Matrix3
	/** Where `homography` maps the center of the overlay. */
	readonly center: Point
}

export type HomographyFit = {
	readonly homography: Matrix3
	/** Returns the standard deviation, along `normal`, of the position that `source` maps to. */
	predictDeviationPx(source: Point, normal: Point): number
}

/** Returns the distance in pixels by which `homography` misses `constraint`. */
export function measureResidual(
	homography: Matrix3,
	{ source, target, normal }: Constraint
): number {
	const mapped = projectPoint(homography, source)
	if (!mapped) return Infinity
	return Math.abs((mapped.x - target.x) * normal.x + (mapped.y - target.y) * normal.y)
}

/** Returns the mean distance between the images of `points` under two homographies. */
export function measureDisagreement(
	first: Matrix3,
	second: Matrix3,
	points: readonly Point[]
): number {
	let distanceSum = 0
	for (const point of points) {
		const firstImage = projectPoint(first, point)
		const secondImage = projectPoint(second, point)
		distanceSum += firstImage && secondImage ? getDistance(firstImage, secondImage) : Infinity
	}
	return distanceSum / points.length
}

/** The direct linear transform's coefficients for a line at `distance` from the origin. */
function createEquation({ x, y }: Point, normal: Point, distance: number): number[] {
	return [
		normal.x * x,
		normal.x * y,
		normal.x,
		normal.y * x,
		normal.y * y,
		normal.y,
		-distance * x,
		-distance * y
	]
}

/** Returns the most probable homography, given `prior` and any number of `constraints`. */
export function fitHomography(
	prior: HomographyPrior,
	constraints: readonly Constraint[]
): HomographyFit {
	const { center } = prior
	const anchorToUnits = composeMatrices([
		prior.homography,
		createTranslation(-center.x, -center.y),
		createScale(1 / UNIT_PX, 1 / UNIT_PX)
	])
	const information = PRIOR_DEVIATIONS.map((deviation, rowIndex) =>
		PRIOR_DEVIATIONS.map((_, columnIndex) => (columnIndex === rowIndex ? deviation ** -2 : 0))
	)
	const weightedErrors = PRIOR_DEVIATIONS.map(() => 0)
	for (const { source, target, normal, deviationPx } of constraints) {
		const point = projectPoint(anchorToUnits, source)
		if (!point) continue
		const distance = ((target.x - center.x) * normal.x + (target.y - center.y) * normal.y) / UNIT_PX
		const error = distance - point.x * normal.x - point.y * normal.y
		const equation = createEquation(point, normal, distance)
		const weight = (UNIT_PX / deviationPx) ** 2
		information.forEach((row, index) => addScaledVector(row, equation, weight * equation[index]))
		addScaledVector(weightedErrors, equation, weight * error)
	}

	const covariance = invertSymmetricMatrix(information)
	const [a, b, c, d, e, f, g, h] = multiplyMatrixByVector(covariance, weightedErrors)
	return {
		homography: composeMatrices([
			anchorToUnits,
			[1 + a, b, c, d, 1 + e, f, g, h, 1],
			createScale(UNIT_PX, UNIT_PX),
			createTranslation(center.x, center.y)
		]),
		predictDeviationPx(source, normal) {
			const point = projectPoint(anchorToUnits, source)
			if (!point) return Infinity
			const equation = createEquation(point, normal, point.x * normal.x + point.y * normal.y)
			return (
				UNIT_PX *
				Math.sqrt(computeDotProduct(equation, multiplyMatrixByVector(covariance, equation)))
			)
		}
	}
}
