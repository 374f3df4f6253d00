import { getSignedArea, mapQuad, scaleQuad, type Quad } from '../../geometry/quad'
import type { RgbaImage } from '../rgbaImage'
import { splitColorPlanes } from './colorPlanes'
import { refineCorners } from './cornerRefinement'
import { detectEdges } from './edgeMap'
import { findLineCandidates } from './lineCandidates'
import { measureLineSupport } from './lineSupport'
import { findQuadCandidates } from './quadCandidates'
import { selectBestQuad } from './quadScore'
import { findSegments } from './segments'

/** How far a side may move during refinement, in pixels of the search image. */
const REFINEMENT_RADIUS_PX = 3

/** One picture at two resolutions. */
export type SheetImages = {
	/** Every pixel is processed, so its size determines the run time. */
	readonly search: RgbaImage
	/** Sampled only near the sides of the best quads. */
	readonly detail: RgbaImage
}

/** Orders the corners clockwise, from the one with the smallest x + y. */
function orderCorners(quad: Quad): Quad {
	const sums = quad.map(corner => corner.x + corner.y)
	const firstIndex = sums.indexOf(Math.min(...sums))
	const step = getSignedArea(quad) > 0 ? 1 : 3
	return mapQuad(quad, (_, index) => quad[(firstIndex + step * index) % 4])
}

/**
 * Returns the corners of the sheet or canvas in `images`, normalized to 0-1 and clockwise from the
 * top left, or null if there is none. Awaits `yieldControl` between stages.
 */
export async function findSheet(
	{ search, detail }: SheetImages,
	yieldControl?: () => Promise<void>
): Promise<Quad | null> {
	const planes = splitColorPlanes(search)
	const edges = detectEdges(planes)
	await yieldControl?.()
	const lines = findLineCandidates(findSegments(edges))
	await yieldControl?.()
	const supportedLines = lines.map(line => measureLineSupport(planes, edges, line))
	await yieldControl?.()
	const quad = selectBestQuad(findQuadCandidates(supportedLines, search), search)
	if (!quad) return null
	await yieldControl?.()
	const scale = detail.width / search.width
	const detailQuad = scaleQuad(quad, scale, detail.height / search.height)
	const refinedQuad = refineCorners(detail, detailQuad, Math.ceil(REFINEMENT_RADIUS_PX * scale))
	return scaleQuad(orderCorners(refinedQuad), 1 / detail.width, 1 / detail.height)
}
