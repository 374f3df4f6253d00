import type { Point } from '../../geometry/point'
import type { Quad } from '../../geometry/quad'
import type { RgbaImage } from '../rgbaImage'
import { computeMedian } from '../statistics'
import { createQuadMask, fillMaskGaps, getCellCenter, type CellMask } from './cellMask'
import { computeCentroid, selectEvenly } from './pointSets'

/** Lighting changes a channel by less than this fraction across two cells; an edge, by more. */
const MAX_SMOOTH_CONTRAST = 0.035
/** Paper is normally the whitest surface, so whiteness outweighs area. */
const WHITENESS_EXPONENT = 3
/** The weight of a cell outside the overlay's region, relative to a cell inside it. */
const OUTSIDE_REGION_WEIGHT = 0.05
/** A shadow leaves at least this fraction of the paper's brightness. */
const MIN_SHADOW_BRIGHTNESS = 0.5
/** In (red - green) / green. Skin and wood are redder than paper by more than this. */
const MAX_REDNESS_DIFFERENCE = 0.1
const COLOR_SAMPLE_COUNT = 200

export type Paper = {
	/** The connected surface without any edge. It leaves out densely drawn areas. */
	readonly blankMask: CellMask
	/** The blank surface and the drawing on it, without a hand that covers it. */
	readonly visibleMask: CellMask
	/** A point on the sheet. */
	readonly center: Point
}

/** The outermost cells are never smooth, so each smooth cell has four neighbors. */
function findSmoothCells({ width, height, data }: RgbaImage): Uint8Array {
	const flags = new Uint8Array(width * height)
	const rowBytes = 4 * width
	for (let row = 1; row < height - 1; row++) {
		for (let cellIndex = row * width + 1; cellIndex < (row + 1) * width - 1; cellIndex++) {
			const maxEnergy = (MAX_SMOOTH_CONTRAST * data[4 * cellIndex + 1]) ** 2
			flags[cellIndex] = 1
			for (let offset = 4 * cellIndex; offset < 4 * cellIndex + 3; offset++) {
				const gradientX = data[offset + 4] - data[offset - 4]
				const gradientY = data[offset + rowBytes] - data[offset - rowBytes]
				if (gradientX * gradientX + gradientY * gradientY > maxEnergy) flags[cellIndex] = 0
			}
		}
	}
	return flags
}

/** Returns the cell indices of each 4-connected component of smooth cells. */
function findSurfaces(background: RgbaImage): number[][] {
	const unvisited = findSmoothCells(background)
	const surfaces: number[][] = []
	function visitCell(surface: number[], cellIndex: number): void {
		if (unvisited[cellIndex]) surface.push(cellIndex)
		unvisited[cellIndex] = 0
	}
	for (let seedIndex = 0; seedIndex < unvisited.length; seedIndex++) {
		if (!unvisited[seedIndex]) continue
		const surface: number[] = []
		visitCell(surface, seedIndex)
		for (let index = 0; index < surface.length; index++) {
			visitCell(surface, surface[index] - 1)
			visitCell(surface, surface[index] + 1)
			visitCell(surface, surface[index] - background.width)
			visitCell(surface, surface[index] + background.width)
		}
		surfaces.push(surface)
	}
	return surfaces
}

function scoreSurface({ data }: RgbaImage, surface: number[], regionMask: CellMask): number {
	return surface.reduce((score, cellIndex) => {
		const offset = 4 * cellIndex
		const whiteness = Math.min(data[offset], data[offset + 1], data[offset + 2])
		const weight = regionMask.flags[cellIndex] ? 1 : OUTSIDE_REGION_WEIGHT
		return score + weight * whiteness ** WHITENESS_EXPONENT
	}, 0)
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
	const { width, height } = background
	const regionMask = createQuadMask(background, region)
	const surfaces = findSurfaces(background)
	if (surfaces.length === 0) return null
	const scores = surfaces.map(surface => scoreSurface(background, surface, regionMask))
	const surface = surfaces[scores.indexOf(Math.max(...scores))]
	const regionCells = surface.filter(cellIndex => regionMask.flags[cellIndex])
	if (regionCells.length === 0) return null

	const blankMask = { width, height, flags: new Uint8Array(width * height) }
	for (const cellIndex of surface) blankMask.flags[cellIndex] = 1
	return {
		blankMask,
		visibleMask: removeOccluders(background, surface, fillMaskGaps(blankMask)),
		center: computeCentroid(regionCells.map(cellIndex => getCellCenter(blankMask, cellIndex)))
	}
}
