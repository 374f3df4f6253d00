import type { Point } from '../../../core/geometry/point'
import { clampValue } from '../../../core/geometry/scalar'
import type { RgbaImage } from '../../../core/vision/rgbaImage'
import {
	findPaperRegion,
	getLogBrightness,
	GRID_EDGE,
	sampleCells,
	type CellSample
} from './paperSamples'
import { fitSurface } from './polynomialSurface'

/** Returns the log color that bare paper would have at `point`, from -1 to 1 over the scan. */
type Illumination = (point: Point) => number[]

/** The channel value of corrected paper. It is below 255 so that the paper keeps its texture. */
export const PAPER_LEVEL = 246

const REFIT_COUNT = 4
/** The fit may exceed the range of its samples by this log ratio, to reach the scan's edges. */
const MAX_EXTRAPOLATION = 0.02
/** A cell that differs from the fit by more than these log ratios is painted or shaded. */
const MAX_PAPER_DARKENING = 0.06
const MAX_PAPER_TINT_ERROR = 0.06
/** Cells beyond this coordinate form the margin, which is two cells wide. */
const MARGIN_START = 1 - 4 / GRID_EDGE
/** A pale region that covers less of the margin is part of the picture, such as a cloud. */
const MIN_MARGIN_COVERAGE = 0.35
/** Limits the brightening of a picture without bare paper, which may be dark by intent. */
const MAX_EXPOSURE_GAIN = 1.25

function countMarginCells(cells: readonly CellSample[]): number {
	return cells.filter(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) > MARGIN_START).length
}

function fitIllumination(paperCells: readonly CellSample[]): Illumination {
	const channels = [0, 1, 2].map(channel => {
		const values = paperCells.map(cell => cell.logColor[channel])
		const surface = fitSurface(paperCells, values)
		return {
			surface,
			minimum: Math.min(...values) - MAX_EXTRAPOLATION,
			maximum: Math.max(...values) + MAX_EXTRAPOLATION
		}
	})
	// The clamp stops the polynomial from diverging over painted areas.
	return point =>
		channels.map(({ surface, minimum, maximum }) => clampValue(surface(point), minimum, maximum))
}

function isBarePaper(cell: CellSample, illumination: Illumination): boolean {
	const residuals = illumination(cell).map((expected, channel) => cell.logColor[channel] - expected)
	const brightnessError = getLogBrightness(residuals)
	return (
		brightnessError > -MAX_PAPER_DARKENING &&
		residuals.every(residual => Math.abs(residual - brightnessError) < MAX_PAPER_TINT_ERROR)
	)
}

/** Each refit drops soft shading from `paperRegion` and adds paper that paint separates from it. */
function fitToBarePaper(cells: CellSample[], paperRegion: CellSample[]): Illumination {
	let illumination = fitIllumination(paperRegion)
	for (let iteration = 0; iteration < REFIT_COUNT; iteration++) {
		const paperCells = cells.filter(cell => isBarePaper(cell, illumination))
		if (paperCells.length === 0) break
		illumination = fitIllumination(paperCells)
	}
	return illumination
}

/** Without paper, tint and shading cannot be told from paint, so only the exposure is estimated. */
function fitToHighlights(cells: readonly CellSample[]): Illumination {
	const brightest = Math.max(...cells.map(cell => Math.max(...cell.logColor)))
	const level = clampValue(
		brightest,
		Math.log(PAPER_LEVEL / MAX_EXPOSURE_GAIN),
		Math.log(PAPER_LEVEL)
	)
	return () => [level, level, level]
}

/**
 * Returns a small image of how a blank sheet would look in the same light. The centers of its
 * outermost pixels lie on the edges of the scan.
 */
export function estimateIllumination(thumbnail: RgbaImage): RgbaImage {
	const cells = sampleCells(thumbnail)
	const paperRegion = findPaperRegion(cells)
	const hasPaper = countMarginCells(paperRegion) >= MIN_MARGIN_COVERAGE * countMarginCells(cells)
	const illumination = hasPaper ? fitToBarePaper(cells, paperRegion) : fitToHighlights(cells)

	const data = new Uint8Array(cells.length * 4).fill(255)
	const edgeScale = GRID_EDGE / (GRID_EDGE - 1)
	cells.forEach((cell, index) => {
		const point = { x: cell.x * edgeScale, y: cell.y * edgeScale }
		const color = illumination(point).map(value => Math.min(Math.round(Math.exp(value)), 255))
		data.set(color, index * 4)
	})
	return { width: GRID_EDGE, height: GRID_EDGE, data }
}
