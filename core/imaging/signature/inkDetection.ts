import { getLongEdge, type Rect, type Size } from '../../geometry/size'
import { findConnectedRegions, getLargestRegion } from '../../vision/connectedRegions'
import type { RgbaImage } from '../../vision/rgbaImage'
import { computePercentile } from '../../vision/statistics'
import { getCellIndex } from './paperBackground'
import { createSheetMask } from './sheetMask'

export type Ink = {
	/** Row-major indices of the signature's pixels. */
	indices: number[]
	/** The fraction of the paper's brightness that a full stroke absorbs. */
	contrast: number
}

/** Paper grain, creases and sensor noise stay below this contrast. */
const MIN_INK_CONTRAST = 0.14
const FULL_STROKE_PERCENTILE = 80
/** A region with less of its area on the sheet is wood grain, or the shadow of the sheet's edge. */
const MIN_SHEET_COVERAGE = 0.6
/** A stroke spans this fraction of the photo's long edge. Shorter regions are dots or specks. */
const MIN_STROKE_LENGTH = 0.025
/** A stroke has this fraction of the largest stroke's area. */
const MIN_STROKE_AREA = 0.05
/** A stroke reaches further than this fraction of the photo's size from its border. */
const BORDER_WIDTH = 0.12
/** A dot lies within this fraction of the strokes' long edge from their bounding box. */
const MAX_DOT_DISTANCE = 0.07

/** Returns the bounding box of one or more row-major `indices` in an image of `imageWidth`. */
export function getPixelBounds(indices: readonly number[], imageWidth: number): Rect {
	let [left, top, right, bottom] = [Infinity, Infinity, 0, 0]
	for (const index of indices) {
		const x = index % imageWidth
		const y = Math.floor(index / imageWidth)
		left = Math.min(left, x)
		top = Math.min(top, y)
		right = Math.max(right, x + 1)
		bottom = Math.max(bottom, y + 1)
	}
	return { x: left, y: top, width: right - left, height: bottom - top }
}

/** Returns the distance between two rectangles, or 0 if they overlap. */
function getGap(first: Rect, second: Rect): number {
	const gapX = Math.max(first.x - second.x - second.width, second.x - first.x - first.width, 0)
	const gapY = Math.max(first.y - second.y - second.height, second.y - first.y - first.height, 0)
	return Math.hypot(gapX, gapY)
}

function selectStrokes(regions: number[][], size: Size): number[][] {
	const interior = {
		x: size.width * BORDER_WIDTH,
		y: size.height * BORDER_WIDTH,
		width: size.width * (1 - 2 * BORDER_WIDTH),
		height: size.height * (1 - 2 * BORDER_WIDTH)
	}
	const minLength = MIN_STROKE_LENGTH * getLongEdge(size)
	const candidates = regions.filter(region => {
		const bounds = getPixelBounds(region, size.width)
		return getLongEdge(bounds) >= minLength && getGap(bounds, interior) === 0
	})
	const minArea = MIN_STROKE_AREA * getLargestRegion(candidates).length
	return candidates.filter(region => region.length >= minArea)
}

/** Keeps the strokes in `regions`, and the dots and accents near them. */
function removeSpecks(regions: number[][], size: Size): number[][] {
	const strokes = selectStrokes(regions, size)
	if (strokes.length === 0) return []

	const strokeBounds = getPixelBounds(strokes.flat(), size.width)
	const maxGap = MAX_DOT_DISTANCE * getLongEdge(strokeBounds)
	return regions.filter(
		region => getGap(getPixelBounds(region, size.width), strokeBounds) <= maxGap
	)
}

/** `background` comes from `estimateBackground`. Returns null if the sheet has no ink. */
export function detectInk(photo: RgbaImage, background: RgbaImage): Ink | null {
	const sheetMask = createSheetMask(background)

	/** Uses the green channel, which black, blue and red ink all absorb. */
	function getContrast(index: number): number {
		const paperGreen = background.data[getCellIndex(index, photo.width) * 4 + 1]
		return 1 - photo.data[index * 4 + 1] / paperGreen
	}

	function isOnSheet(region: number[]): boolean {
		const sheetIndices = region.filter(index => sheetMask[getCellIndex(index, photo.width)])
		return sheetIndices.length >= MIN_SHEET_COVERAGE * region.length
	}

	const regions = findConnectedRegions(photo, index => getContrast(index) >= MIN_INK_CONTRAST)
	const indices = removeSpecks(regions.filter(isOnSheet), photo).flat()
	if (indices.length === 0) return null
	return { indices, contrast: computePercentile(indices.map(getContrast), FULL_STROKE_PERCENTILE) }
}
