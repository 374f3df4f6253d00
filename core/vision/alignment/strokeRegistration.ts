import type { Matrix3 } from '../../geometry/matrix'
import type { Point } from '../../geometry/point'
import {
	fitHomography,
	measureDisagreement,
	measureResidual,
	type Constraint,
	type HomographyFit,
	type HomographyPrior
} from './homographyFit'
import { selectEvenly } from './pointSets'
import { findSeeds, type Seed } from './seedSearch'
import type { SheetView } from './sheetView'
import { detectStrokes } from './strokeDetection'
import { StrokeIndex } from './StrokeIndex'
import { projectStrokePoint, type StrokePoint } from './strokePoint'

const MAX_POINT_COUNT = 240
const SEED_POINT_COUNT = 48
const SEED_ITERATION_COUNT = 3
const MAX_GROWTH_STEP_COUNT = 10
/** The standard deviation of a stroke point across its stroke. */
const POINT_DEVIATION_PX = 1
/** A point joins once the fit predicts it this well, so that its nearest neighbor is its match. */
const MAX_PREDICTED_DEVIATION_PX = 3
const MAX_INLIER_RESIDUAL_PX = 1.5
/** Homographies that agree this closely lead to the same result. */
const MAX_DUPLICATE_DISTANCE_PX = 6
const PROBE_COUNT = 16
/** Growth can slip onto a neighboring line of hatching, so each position gets a second seed. */
const MAX_ATTEMPT_COUNT = 2
const MAX_HYPOTHESIS_COUNT = 3
/** A hypothesis with a smaller fraction of the best one's inliers is not worth verifying. */
const MIN_RELATIVE_INLIER_COUNT = 0.7

type Hypothesis = HomographyFit & { readonly inlierCount: number }

/** Pairs each point with its nearest current stroke. Distant pairs get less weight (Cauchy). */
function matchPoints(
	points: readonly StrokePoint[],
	homography: Matrix3,
	index: StrokeIndex
): Constraint[] {
	const constraints: Constraint[] = []
	for (const source of points) {
		const mapped = projectStrokePoint(homography, source)
		const target = mapped && index.findNearest(mapped)
		if (!target) continue
		const { normal } = target
		const residual = (mapped.x - target.x) * normal.x + (mapped.y - target.y) * normal.y
		constraints.push({
			source,
			target,
			normal,
			deviationPx: Math.hypot(POINT_DEVIATION_PX, residual)
		})
	}
	return constraints
}

/** Iterative closest points, on an area that grows from `seed` as the fit becomes certain. */
function growSeed(
	seed: Seed,
	points: readonly StrokePoint[],
	index: StrokeIndex,
	prior: HomographyPrior
): Hypothesis {
	const active = selectEvenly(seed.points, SEED_POINT_COUNT)
	const refit = (homography: Matrix3) =>
		fitHomography(prior, matchPoints(active, homography, index))
	let fit = refit(seed.homography)
	for (let iteration = 1; iteration < SEED_ITERATION_COUNT; iteration++) fit = refit(fit.homography)

	let pending = points
	for (let step = 0; step < MAX_GROWTH_STEP_COUNT && pending.length > 0; step++) {
		const deviations = pending.map(point => fit.predictDeviationPx(point, point.normal))
		// The second term crosses the blank paper between two groups of strokes.
		const maxDeviation = Math.max(MAX_PREDICTED_DEVIATION_PX, 2 * Math.min(...deviations))
		active.push(...pending.filter((_, pointIndex) => deviations[pointIndex] <= maxDeviation))
		pending = pending.filter((_, pointIndex) => deviations[pointIndex] > maxDeviation)
		fit = refit(fit.homography)
	}

	fit = refit(fit.homography)
	const inliers = matchPoints(points, fit.homography, index).filter(
		constraint => measureResidual(fit.homography, constraint) <= MAX_INLIER_RESIDUAL_PX
	)
	return { ...fit, inlierCount: inliers.length }
}

function isDuplicate(first: Matrix3, second: Matrix3, points: readonly Point[]): boolean {
	const probes = selectEvenly(points, PROBE_COUNT)
	return measureDisagreement(first, second, probes) <= MAX_DUPLICATE_DISTANCE_PX
}

function selectBestHypotheses(
	hypotheses: readonly Hypothesis[],
	points: readonly Point[]
): Hypothesis[] {
	const sorted = [...hypotheses].sort((first, second) => second.inlierCount - first.inlierCount)
	const isDistinct = ({ homography }: Hypothesis, rank: number) =>
		!sorted.slice(0, rank).some(better => isDuplicate(better.homography, homography, points))
	return sorted
		.filter(isDistinct)
		.filter(({ inlierCount }) => inlierCount >= MIN_RELATIVE_INLIER_COUNT * sorted[0].inlierCount)
		.slice(0, MAX_HYPOTHESIS_COUNT)
}

/** Returns distinct rough fits that put `anchorStrokes` on current strokes, best first. */
export function findStrokeHypotheses(
	anchorStrokes: readonly StrokePoint[],
	currentView: SheetView,
	prior: HomographyPrior
): HomographyFit[] {
	const currentStrokes = detectStrokes(currentView.gray, currentView.mask)
	const index = new StrokeIndex(currentStrokes, currentView.mask)
	const points = selectEvenly(anchorStrokes, MAX_POINT_COUNT)
	const hypotheses: Hypothesis[] = []
	for (const seed of findSeeds(anchorStrokes, currentStrokes, prior.homography)) {
		const attempts = hypotheses.filter(known =>
			isDuplicate(known.homography, seed.homography, seed.points)
		)
		if (attempts.length < MAX_ATTEMPT_COUNT) hypotheses.push(growSeed(seed, points, index, prior))
	}
	return selectBestHypotheses(hypotheses, points)
}
