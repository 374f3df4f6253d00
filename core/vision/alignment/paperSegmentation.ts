import type { Point } from '../../geometry/point'
import type { Quad } from '../../geometry/quad'
import type { RgbaImage } from '../rgbaImage'
import { computeMedian } from '../statistics'
import {
	createCellMask,
	createQuadMask,
	fillMaskGaps,
	getCellCenter,
	type CellMask
} from './cellMask'
import { findPaperSurface } from './paperSurface'
import { computeCentroid, selectEvenly } from './pointSets'

/** A shadow leaves at least this fraction of the paper's brightness. */
const MIN_SHADOW_BRIGHTNESS = 0.5
/** In (red - green) / green. Skin and wood are redder than paper by more than this. */
const MAX_REDNESS_DIFFERENCE = 0.1
/** In HSV. White paper under a warm lamp reaches about 0.3; most wood and mats exceed this. */
const MAX_PAPER_SATURATION = 0.45
const COLOR_SAMPLE_COUNT = 200

export type Paper = {
	/** The connected surface without any edge. It leaves out densely drawn areas. */
	readonly blankMask: CellMask
	/** The blank surface and the drawing on it, without a hand that covers it. */
	readonly visibleMask: CellMask
	/** A point on the sheet. */
	readonly center: Point
}

function measureSaturation({ data }: RgbaImage, surface: number[]): number {
	const saturations = selectEvenly(surface, COLOR_SAMPLE_COUNT).map(cellIndex => {
		const channels = data.subarray(4 * cellIndex, 4 * cellIndex + 3)
		return 1 - Math.min(...channels) / Math.max(...channels)
	})
	return computeMedian(saturations)
}

function removeOccluders({ data }: RgbaImage, surface: number[], mask: CellMask): CellMask {
	const getBrightness = (cellIndex: number) => data[4 * cellIndex + 1]
	const getRedness = (cellIndex: number) => data[4 * cellIndex] / getBrightness(cellIndex) - 1
	const samples = selectEvenly(surface, COLOR_SAMPLE_COUNT)
	const minBrightness = MIN_SHADOW_BRIGHTNESS * computeMedian(samples.map(getBrightness))
	const paperRedness = computeMedian(samples.map(getRedness))
	const hasPaperColor = (cellIndex: number) =>
		getBrightness(cellIndex) >= minBrightness &&
		Math.abs(getRedness(cellIndex) - paperRedness) <= MAX_REDNESS_DIFFERENCE
	return { ...mask, flags: mask.flags.map((flag, index) => (flag && hasPaperColor(index) ? 1 : 0)) }
}

/** Finds the sheet under the overlay's `region`. Returns null if `region` is not on it. */
export function segmentPaper(background: RgbaImage, region: Quad): Paper | null {
	const regionMask = createQuadMask(background, region)
	const surface = findPaperSurface(background, regionMask)
	const regionCells = surface.filter(cellIndex => regionMask.flags[cellIndex])
	if (regionCells.length === 0) return null
	if (measureSaturation(background, surface) > MAX_PAPER_SATURATION) return null

	const blankMask = createCellMask(background, surface)
	return {
		blankMask,
		visibleMask: removeOccluders(background, surface, fillMaskGaps(blankMask)),
		center: computeCentroid(regionCells.map(cellIndex => getCellCenter(blankMask, cellIndex)))
	}
}
