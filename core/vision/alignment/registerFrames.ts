import type { Matrix3 } from '../../geometry/matrix'
import { projectQuad, type Quad } from '../../geometry/quad'
import type { RgbaImage } from '../rgbaImage'
import type { AlignmentResult } from './alignmentResult'
import { clipMaskToQuad } from './cellMask'
import { matchEdges, preservesSheetShape } from './edgeMatching'
import { isUnderexposed } from './exposure'
import { fitHomography, type HomographyFit } from './homographyFit'
import { createPatches } from './patchMatching'
import { computeCentroid } from './pointSets'
import { refineFit, type Evidence, type Refinement } from './refinement'
import { SHEET_EDGE_COUNT } from './sheetOutline'
import { findSheetView } from './sheetView'
import { detectStrokes } from './strokeDetection'
import type { StrokePoint } from './strokePoint'
import { findStrokeHypotheses } from './strokeRegistration'
import { isConfirmed, isPrecise, isRival, MIN_PATCH_COUNT } from './verification'

export type FramePair<Frame> = {
	readonly anchor: Frame
	readonly current: Frame
	/** The overlay's outline in the anchor. It can extend past the sheet and past the frame. */
	readonly region: Quad
	/** A rough homography from the anchor to the current frame. */
	readonly initial: Matrix3
}

const TOO_DARK: AlignmentResult = { status: 'declined', reason: 'tooDark' }
const TOO_FEW_FEATURES: AlignmentResult = { status: 'declined', reason: 'tooFewFeatures' }
const NO_MATCH: AlignmentResult = { status: 'declined', reason: 'noMatch' }

/** Returns null unless both frames show all four edges of the sheet. */
function fitOutline({ prior, edgeMatches }: Evidence): HomographyFit | null {
	return edgeMatches.length === SHEET_EDGE_COUNT ? fitHomography(prior, edgeMatches.flat()) : null
}

/** Returns the confirmed results, best first. A confirmed outline makes the search unnecessary. */
function matchDrawing(evidence: Evidence, anchorStrokes: readonly StrokePoint[]): Refinement[] {
	const outlineFit = fitOutline(evidence)
	if (outlineFit) {
		const refinement = refineFit(evidence, outlineFit)
		if (refinement && isConfirmed(evidence, refinement)) return [refinement]
	}
	return findStrokeHypotheses(anchorStrokes, evidence.currentView, evidence.prior)
		.flatMap(fit => refineFit(evidence, fit) ?? [])
		.filter(refinement => isConfirmed(evidence, refinement))
		.sort((first, second) => second.matchedPatchCount - first.matchedPatchCount)
}

function acceptIfPrecise(fit: HomographyFit, region: Quad): AlignmentResult {
	return isPrecise(fit, region)
		? { status: 'aligned', homography: fit.homography }
		: TOO_FEW_FEATURES
}

/**
 * Estimates the sheet's homography between two frames of `CAMERA_SIZE`, or declines. Awaits
 * `yieldControl` between stages.
 */
export async function registerFrames(
	{ anchor, current, region, initial }: FramePair<RgbaImage>,
	yieldControl?: () => Promise<void>
): Promise<AlignmentResult> {
	if (isUnderexposed(current)) return TOO_DARK
	const anchorView = findSheetView(anchor, region)
	if (!anchorView) return TOO_FEW_FEATURES
	await yieldControl?.()
	const expectedRegion = projectQuad(initial, region)
	const currentView = expectedRegion && findSheetView(current, expectedRegion)
	if (!currentView) return NO_MATCH
	await yieldControl?.()

	const anchorStrokes = detectStrokes(anchorView.gray, clipMaskToQuad(anchorView.mask, region))
	const evidence: Evidence = {
		region,
		prior: { homography: initial, center: computeCentroid(expectedRegion) },
		patches: createPatches(anchorView.gray, anchorStrokes),
		edgeMatches: matchEdges(anchorView.edges, currentView.edges, initial),
		currentView
	}
	const isAnchorBlank = evidence.patches.length < MIN_PATCH_COUNT
	if (isAnchorBlank) {
		const fit = fitOutline(evidence)
		if (!fit) return TOO_FEW_FEATURES
		return preservesSheetShape(anchorView.edges, fit.homography)
			? acceptIfPrecise(fit, region)
			: NO_MATCH
	}
	await yieldControl?.()

	const [best, ...others] = matchDrawing(evidence, anchorStrokes)
	if (!best) return NO_MATCH
	if (others.some(other => isRival(best, other, region))) return TOO_FEW_FEATURES
	return acceptIfPrecise(best.fit, region)
}
