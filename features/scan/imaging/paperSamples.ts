import { findConnectedRegions, getLargestRegion } from '../../../core/vision/connectedRegions'
import type { RgbaImage } from '../../../core/vision/rgbaImage'
import { computePercentile } from '../../../core/vision/statistics'

/** The scan is divided into this many cells along each axis. */
export const GRID_EDGE = 24
/** A cell has this many thumbnail pixels along each axis. */
export const CELL_EDGE = 6

/** The brightest color of a cell, which is bare paper wherever the cell holds only line work. */
export type CellSample = {
	/** The cell's center, from -1 to 1 over the scan. */
	x: number
	y: number
	/** Natural logarithms of red, green and blue (1-255), in which lighting is additive. */
	logColor: number[]
}

/** Paper grain stays above this fraction of the brightest pixel in its cell. */
const MIN_HIGHLIGHT_BRIGHTNESS = 0.96
/** The range of log(red / blue) of white paper, from open shade to a tungsten lamp. */
const MIN_WARMTH = -0.3
const MAX_WARMTH = 0.8
/** The largest green or magenta cast of a lamp, as a log ratio. */
const MAX_GREEN_CAST = 0.13
/** Lighting changes less than this log ratio between adjacent cells; the edge of a wash, more. */
const MAX_LIGHTING_STEP = 0.055
/** Paper is brighter than any medium on it, so it includes cells above this percentile. */
const PAPER_BRIGHTNESS_PERCENTILE = 90

export function getLogBrightness([red, green, blue]: readonly number[]): number {
	return (red + green + blue) / 3
}

/** Averages the brightest pixels of a cell. The single brightest one is biased by noise. */
function measureHighlightColor({ data, width }: RgbaImage, column: number, row: number): number[] {
	const pixels: { offset: number; brightness: number }[] = []
	for (let y = row * CELL_EDGE; y < (row + 1) * CELL_EDGE; y++) {
		for (let x = column * CELL_EDGE; x < (column + 1) * CELL_EDGE; x++) {
			const offset = (y * width + x) * 4
			pixels.push({ offset, brightness: data[offset] + data[offset + 1] + data[offset + 2] })
		}
	}
	const minBrightness =
		MIN_HIGHLIGHT_BRIGHTNESS * Math.max(...pixels.map(pixel => pixel.brightness))
	const highlights = pixels.filter(pixel => pixel.brightness >= minBrightness)
	return [0, 1, 2].map(
		channel =>
			highlights.reduce((sum, { offset }) => sum + data[offset + channel], 0) / highlights.length
	)
}

/** Returns the cells in row-major order. Each edge of `thumbnail` is `GRID_EDGE * CELL_EDGE`. */
export function sampleCells(thumbnail: RgbaImage): CellSample[] {
	return Array.from({ length: GRID_EDGE * GRID_EDGE }, (_, index) => {
		const column = index % GRID_EDGE
		const row = Math.floor(index / GRID_EDGE)
		const color = measureHighlightColor(thumbnail, column, row)
		return {
			x: (2 * column + 1) / GRID_EDGE - 1,
			y: (2 * row + 1) / GRID_EDGE - 1,
			logColor: color.map(value => Math.log(Math.max(value, 1)))
		}
	})
}

function hasPaperTint({ logColor: [red, green, blue] }: CellSample): boolean {
	const warmth = red - blue
	const greenCast = green - (red + blue) / 2
	return warmth > MIN_WARMTH && warmth < MAX_WARMTH && Math.abs(greenCast) < MAX_GREEN_CAST
}

function isLightingStep(first: CellSample, second: CellSample): boolean {
	return first.logColor.every(
		(value, channel) => Math.abs(value - second.logColor[channel]) < MAX_LIGHTING_STEP
	)
}

/** Returns the largest bright, smooth region that could be white paper. It may be empty. */
export function findPaperRegion(cells: readonly CellSample[]): CellSample[] {
	const brightness = cells.map(cell => getLogBrightness(cell.logColor))
	const minPeakBrightness = computePercentile(brightness, PAPER_BRIGHTNESS_PERCENTILE)
	const regions = findConnectedRegions(
		{ width: GRID_EDGE, height: GRID_EDGE },
		index => hasPaperTint(cells[index]),
		(index, neighborIndex) => isLightingStep(cells[index], cells[neighborIndex])
	)
	const brightRegions = regions.filter(region =>
		region.some(index => brightness[index] >= minPeakBrightness)
	)
	return getLargestRegion(brightRegions).map(index => cells[index])
}
