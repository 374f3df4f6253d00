import { scaleQuad, type Quad } from '../../geometry/quad'
import type { Size } from '../../geometry/size'
import { measureBoundaries, type Boundary } from '../lines/boundaries'
import { detectEdges } from '../lines/edgeMap'
import { findLineCandidates } from '../lines/lineCandidates'
import { findSegments } from '../lines/segments'
import type { RgbaImage } from '../rgbaImage'
import { isSheetOnBacking, selectBoundariesInside } from './backing'
import { buildCornerGraph } from './cornerGraph'
import { refineCorners } from './cornerRefinement'
import { measureLineSupport } from './lineSupport'
import { findBestQuad } from './quadSearch'

/** Accidental quads in furniture and texture rarely exceed this; a clear sheet scores about 0.7. */
const MIN_SHEET_SCORE = 0.42
/** To replace the quad around it, a sheet must be clearer than a light shape in a painting. */
const MIN_NESTED_SHEET_SCORE = 0.52
/** How far a side may move during refinement, in pixels of the search image. */
const REFINEMENT_RADIUS_PX = 2.5

/** One picture at two resolutions. */
export type SheetImages = {
	/** Every pixel is processed, so its size determines the run time. */
	readonly search: RgbaImage
	/** Sampled only near the sides of the best quad. */
	readonly detail: RgbaImage
}

function assembleQuad(boundaries: readonly Boundary[], size: Size, minScore: number): Quad | null {
	const lines = findLineCandidates(boundaries).flatMap(line => measureLineSupport(line, boundaries))
	return findBestQuad(buildCornerGraph(lines, size), size, minScore)
}

/**
 * Returns the corners of the sheet or canvas in `images`, normalized to 0-1 and clockwise from the
 * top left, or null if there is none. Awaits `yieldControl` between stages.
 */
export async function findSheet(
	{ search, detail }: SheetImages,
	yieldControl?: () => Promise<void>
): Promise<Quad | null> {
	const edges = detectEdges(search)
	await yieldControl?.()
	const boundaries = measureBoundaries(search, findSegments(edges))
	await yieldControl?.()
	const outer = assembleQuad(boundaries, search, MIN_SHEET_SCORE)
	if (!outer) return null
	await yieldControl?.()
	const innerBoundaries = selectBoundariesInside(outer, boundaries)
	const inner = assembleQuad(innerBoundaries, search, MIN_NESTED_SHEET_SCORE)
	const quad = inner && isSheetOnBacking(search, inner, outer) ? inner : outer
	const scale = detail.width / search.width
	const detailQuad = scaleQuad(quad, scale, detail.height / search.height)
	const refinedQuad = refineCorners(detail, detailQuad, Math.ceil(REFINEMENT_RADIUS_PX * scale))
	return scaleQuad(refinedQuad, 1 / detail.width, 1 / detail.height)
}
