import type { Quad } from '../../geometry/quad'
import { computeMedian } from '../statistics'
import type { EdgeMatch } from './edgeMatching'
import {
	fitHomography,
	measureDisagreement,
	measureResidual,
	type Constraint,
	type HomographyFit,
	type HomographyPrior
} from './homographyFit'
import { matchPatch, type Patch } from './patchMatching'
import type { SheetView } from './sheetView'

const MAX_ITERATION_COUNT = 8
/** The refinement has converged when an iteration moves the overlay by less than this. */
const CONVERGENCE_DISTANCE_PX = 0.5
/** With a smaller fraction of its visible patches matched, a hypothesis is a coincidence. */
const MIN_PROMISING_FRACTION = 0.25
const REWEIGHTING_COUNT = 2
/** Unrelated strokes reach this correlation in about one patch of twenty. */
const MIN_CORRELATION = 0.5
/** The first fit trusts no patch more than this, so that a precise outlier cannot capture it. */
const INITIAL_DEVIATION_PX = 0.5
/** For normally distributed residuals. */
const DEVIATION_PER_MEDIAN_RESIDUAL = 1.48
/** A residual of this many standard deviations halves the weight of its constraint (Cauchy). */
const HALF_WEIGHT_RESIDUAL = 2
/** A prediction may be off by this many standard deviations. */
const MAX_PREDICTION_ERROR = 4
/** An edge agrees with the strokes if it is within this distance of where they allow it to be. */
const MAX_EDGE_CONFLICT_PX = 2

/** The measurements of a frame pair that every hypothesis is tested against. */
export type Evidence = {
	/** The overlay's outline in the anchor, where accuracy is measured. */
	readonly region: Quad
	readonly prior: HomographyPrior
	readonly patches: readonly Patch[]
	readonly edgeMatches: readonly EdgeMatch[]
	readonly currentView: SheetView
}

export type Refinement = {
	readonly fit: HomographyFit
	/** The anchor's patches that land on visible paper in the current frame. */
	readonly visiblePatchCount: number
	readonly matchedPatchCount: number
}

/** Returns how many pixels `edge` lies beyond the positions that `fit` allows for it. */
export function measureEdgeConflict(fit: HomographyFit, edge: EdgeMatch): number {
	const conflicts = edge.map(
		end =>
			measureResidual(fit.homography, end) -
			MAX_PREDICTION_ERROR * fit.predictDeviationPx(end.source, end.normal)
	)
	return Math.max(...conflicts)
}

/** Iteratively reweighted least squares. Only the `patchConstraints` can be outliers. */
function fitRobustly(
	prior: HomographyPrior,
	patchConstraints: readonly Constraint[],
	edges: readonly EdgeMatch[]
): HomographyFit {
	function fitWithDeviations(getDeviationPx: (deviationPx: number, index: number) => number) {
		const weighted = patchConstraints.map((constraint, index) => ({
			...constraint,
			deviationPx: getDeviationPx(constraint.deviationPx, index)
		}))
		return fitHomography(prior, [...weighted, ...edges.flat()])
	}

	let fit = fitWithDeviations(deviationPx => Math.hypot(deviationPx, INITIAL_DEVIATION_PX))
	for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
		const residuals = patchConstraints.map(constraint =>
			measureResidual(fit.homography, constraint)
		)
		const ratios = residuals.map(
			(residual, index) => residual / patchConstraints[index].deviationPx
		)
		// Lens distortion and bent paper leave residuals that the image noise does not explain.
		const scale = Math.max(1, DEVIATION_PER_MEDIAN_RESIDUAL * computeMedian(ratios))
		fit = fitWithDeviations((deviationPx, index) =>
			Math.hypot(scale * deviationPx, residuals[index] / HALF_WEIGHT_RESIDUAL)
		)
	}
	return fit
}

function refineOnce(evidence: Evidence, fit: HomographyFit): Refinement {
	const { prior, patches, edgeMatches, currentView } = evidence
	const edges = edgeMatches.filter(edge => measureEdgeConflict(fit, edge) <= MAX_EDGE_CONFLICT_PX)
	const visible = patches.flatMap(patch => matchPatch(patch, currentView, fit.homography) ?? [])
	const matched = visible.filter(match => match.correlation >= MIN_CORRELATION)
	const constraints = matched.flatMap(match => match.constraints)
	return {
		fit: fitRobustly(prior, constraints, edges),
		visiblePatchCount: visible.length,
		matchedPatchCount: matched.length
	}
}

/**
 * Brings `roughFit`, which must be within about 3 px at the strokes, to subpixel accuracy, with the
 * help of the edges that agree with it. Returns null if the iteration does not converge.
 */
export function refineFit(evidence: Evidence, roughFit: HomographyFit): Refinement | null {
	let fit = roughFit
	for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
		const refinement = refineOnce(evidence, fit)
		const stepPx = measureDisagreement(fit.homography, refinement.fit.homography, evidence.region)
		if (stepPx < CONVERGENCE_DISTANCE_PX) return refinement
		if (refinement.matchedPatchCount < MIN_PROMISING_FRACTION * refinement.visiblePatchCount) break
		fit = refinement.fit
	}
	return null
}
