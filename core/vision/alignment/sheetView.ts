import type { Quad } from '../../geometry/quad'
import type { RgbaImage } from '../rgbaImage'
import { CELL_PX, estimateBackground } from './background'
import { clipMaskToLines, type CellMask } from './cellMask'
import type { SheetEdge } from './edgeTracing'
import { createGrayImage, type GrayImage } from './grayImage'
import { segmentPaper } from './paperSegmentation'
import { findSheetEdges } from './sheetOutline'

/** Keeps the sheet's blurred edge and its shadow out of the strokes. */
const EDGE_MARGIN_PX = 2 * CELL_PX

export type SheetView = {
	readonly gray: GrayImage
	/** The cells that show the sheet, and neither the desk nor a hand. */
	readonly mask: CellMask
	readonly edges: readonly SheetEdge[]
}

/** Finds the sheet under the overlay's `region`. Returns null if `frame` shows none there. */
export function findSheetView(frame: RgbaImage, region: Quad): SheetView | null {
	const background = estimateBackground(frame)
	const paper = segmentPaper(background, region)
	if (!paper) return null
	const edges = findSheetEdges(frame, background, paper)
	const mask = clipMaskToLines(paper.visibleMask, edges, EDGE_MARGIN_PX)
	return { gray: createGrayImage(frame), mask, edges }
}
