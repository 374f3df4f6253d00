import { findConnectedRegions, getLargestRegion } from '../connectedRegions'
import type { RgbaImage } from '../rgbaImage'
import { createCellMask, fillMaskGaps, type CellMask } from './cellMask'

/** Lighting changes a channel by less than this fraction across two cells; an edge, by more. */
const MAX_SMOOTH_CONTRAST = 0.035
/** Paper is normally the whitest surface, so whiteness outweighs area. */
const WHITENESS_EXPONENT = 3
/** The weight of a cell outside the overlay's region, relative to a cell inside it. */
const OUTSIDE_REGION_WEIGHT = 0.05
/** As a fraction of the frame. A smaller white object is an eraser or a highlight. */
const MIN_SHEET_AREA = 0.05
/** A sheet is whiter than the desk around it by at least this factor. */
const MIN_SHEET_TO_DESK_WHITENESS = 1.08

type Surface = {
	readonly cellIndices: number[]
	/** The mean of the darkest channel, in 8-bit levels. */
	readonly whiteness: number
}

/** The outermost cells have no gradient and are never smooth. */
function findSmoothCells({ width, height, data }: RgbaImage): Uint8Array {
	const flags = new Uint8Array(width * height)
	const rowBytes = 4 * width
	for (let row = 1; row < height - 1; row++) {
		for (let cellIndex = row * width + 1; cellIndex < (row + 1) * width - 1; cellIndex++) {
			const maxGradient = MAX_SMOOTH_CONTRAST * data[4 * cellIndex + 1]
			const maxEnergy = maxGradient * maxGradient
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

function findSurfaces(background: RgbaImage): Surface[] {
	const { data } = background
	const smoothFlags = findSmoothCells(background)
	const regions = findConnectedRegions(background, cellIndex => smoothFlags[cellIndex] === 1)
	return regions.map(cellIndices => {
		const whitenessSum = cellIndices.reduce(
			(sum, index) => sum + Math.min(data[4 * index], data[4 * index + 1], data[4 * index + 2]),
			0
		)
		return { cellIndices, whiteness: whitenessSum / cellIndices.length }
	})
}

function countCellsInMask({ cellIndices }: Surface, { flags }: CellMask): number {
	return cellIndices.reduce((count, cellIndex) => count + flags[cellIndex], 0)
}

function scoreSurface(surface: Surface, regionMask: CellMask): number {
	const insideCount = countCellsInMask(surface, regionMask)
	const outsideCount = surface.cellIndices.length - insideCount
	return (
		(insideCount + OUTSIDE_REGION_WEIGHT * outsideCount) * surface.whiteness ** WHITENESS_EXPONENT
	)
}

/** Returns the cell indices of the sheet's blank surface; none if `background` has no surface. */
export function findPaperSurface(background: RgbaImage, regionMask: CellMask): number[] {
	const surfaces = findSurfaces(background)
	if (surfaces.length === 0) return []
	const scores = surfaces.map(surface => scoreSurface(surface, regionMask))
	const best = surfaces[scores.indexOf(Math.max(...scores))]

	// A light desk wins if the overlay lies mostly on it. It then surrounds the whiter sheet.
	const surroundedMask = fillMaskGaps(createCellMask(background, best.cellIndices))
	const sheets = surfaces.filter(
		surface =>
			surface.cellIndices.length >= MIN_SHEET_AREA * surroundedMask.flags.length &&
			surface.whiteness >= MIN_SHEET_TO_DESK_WHITENESS * best.whiteness &&
			countCellsInMask(surface, surroundedMask) > surface.cellIndices.length / 2
	)
	if (sheets.length === 0) return best.cellIndices
	return getLargestRegion(sheets.map(sheet => sheet.cellIndices))
}
