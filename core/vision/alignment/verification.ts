import type { Quad } from '../../geometry/quad'
import { measureDisagreement, type HomographyFit } from './homographyFit'
import { measureEdgeConflict, type Evidence, type Refinement } from './refinement'

/** Fewer patches, about 60 px of line, identify no drawing: such an anchor counts as blank. */
export const MIN_PATCH_COUNT = 4
/** The same drawing matches about 90% of its visible patches, and another one about 10%. */
const MIN_MATCHED_FRACTION = 0.6
/** An error of this size visibly doubles a traced line. */
const GROSS_ERROR_PX = 8
/** The largest accepted standard deviation at the overlay's corners. */
const MAX_UNCERTAINTY_PX = GROSS_ERROR_PX / 4
/** A rival with this fraction of the best result's matches indicates a repeating pattern. */
const MIN_RIVAL_FRACTION = 0.75

/** Returns true if most visible strokes confirm `refinement` and no edge contradicts it. */
export function isConfirmed({ edgeMatches }: Evidence, refinement: Refinement): boolean {
	const { fit, matchedPatchCount, visiblePatchCount } = refinement
	return (
		matchedPatchCount >= Math.max(MIN_PATCH_COUNT, MIN_MATCHED_FRACTION * visiblePatchCount) &&
		edgeMatches.every(edge => measureEdgeConflict(fit, edge) <= GROSS_ERROR_PX)
	)
}

/** Returns false if `fit` is extrapolated too far from its measurements to place `region`. */
export function isPrecise(fit: HomographyFit, region: Quad): boolean {
	const deviations = region.map(corner =>
		Math.hypot(
			fit.predictDeviationPx(corner, { x: 1, y: 0 }),
			fit.predictDeviationPx(corner, { x: 0, y: 1 })
		)
	)
	return (
		deviations.reduce((sum, deviation) => sum + deviation) / region.length <= MAX_UNCERTAINTY_PX
	)
}

/** Returns true if `other` matches nearly as well as `best`, but puts `region` elsewhere. */
export function isRival(best: Refinement, other: Refinement, region: Quad): boolean {
	return (
		other.matchedPatchCount >= MIN_RIVAL_FRACTION * best.matchedPatchCount &&
		measureDisagreement(best.fit.homography, other.fit.homography, region) > GROSS_ERROR_PX
	)
}
