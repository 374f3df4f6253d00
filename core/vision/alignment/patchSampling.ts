import { projectPoint, type Matrix3 } from '../../geometry/matrix'
import type { Point } from '../../geometry/point'
import { GRAY_SAMPLE_PX, sampleGray, type GrayImage } from './grayImage'
import { normalizeVector, removeComponent } from './linearAlgebra'

/** In gray samples: a patch is 26 px wide, which holds a stroke and its blur. */
const RADIUS = 6
/** One more sample on each side supplies the central differences. */
const GRID_RADIUS = RADIUS + 1
const GRID_WIDTH = 2 * GRID_RADIUS + 1
const DIFFERENCE_SPAN_PX = 2 * GRAY_SAMPLE_PX

const AXIS_OFFSETS = Array.from({ length: 2 * RADIUS + 1 }, (_, index) => index - RADIUS)
const OFFSETS = AXIS_OFFSETS.flatMap(y => AXIS_OFFSETS.map(x => ({ x, y })))
const GRID_INDICES = OFFSETS.map(({ x, y }) => (y + GRID_RADIUS) * GRID_WIDTH + x + GRID_RADIUS)

function computeTaper(offset: number): number {
	return Math.sqrt(Math.cos((Math.PI * offset) / (2 * GRID_RADIUS)))
}

/** Fades the border, where blur carries strokes into and out of the patch. */
const WINDOW = OFFSETS.map(({ x, y }) => computeTaper(x) * computeTaper(y))
/** An orthonormal basis of the illumination on a patch: a constant and two ramps. */
const ILLUMINATION_BASIS = [
	WINDOW,
	OFFSETS.map(({ x }, index) => x * WINDOW[index]),
	OFFSETS.map(({ y }, index) => y * WINDOW[index])
].map(normalizeVector)

/** Windowed samples. The gradients are in levels per anchor pixel. */
export type PatchSamples = {
	/** Brightness without the illumination. */
	readonly values: number[]
	readonly gradientsX: number[]
	readonly gradientsY: number[]
}

export function removeIllumination(values: number[]): void {
	for (const basisVector of ILLUMINATION_BASIS) removeComponent(values, basisVector)
}

/** Samples `gray` on the affine approximation of `homography` at `center`. */
function sampleGrid(gray: GrayImage, center: Point, homography: Matrix3): number[] | null {
	const origin = projectPoint(homography, center)
	const right = projectPoint(homography, { x: center.x + GRAY_SAMPLE_PX, y: center.y })
	const below = projectPoint(homography, { x: center.x, y: center.y + GRAY_SAMPLE_PX })
	if (!origin || !right || !below) return null
	const columnStep = { x: right.x - origin.x, y: right.y - origin.y }
	const rowStep = { x: below.x - origin.x, y: below.y - origin.y }
	const isInside = (axis: 'x' | 'y', sampleCount: number) => {
		const extent = GRID_RADIUS * (Math.abs(columnStep[axis]) + Math.abs(rowStep[axis]))
		return (
			Math.min(origin[axis], sampleCount * GRAY_SAMPLE_PX - origin[axis]) > extent + GRAY_SAMPLE_PX
		)
	}
	if (!isInside('x', gray.width) || !isInside('y', gray.height)) return null

	const grid: number[] = []
	for (let row = -GRID_RADIUS; row <= GRID_RADIUS; row++) {
		const rowX = origin.x + row * rowStep.x
		const rowY = origin.y + row * rowStep.y
		for (let column = -GRID_RADIUS; column <= GRID_RADIUS; column++) {
			grid.push(sampleGray(gray, rowX + column * columnStep.x, rowY + column * columnStep.y))
		}
	}
	return grid
}

/**
 * Samples the part of `gray` to which `homography` maps the patch at `center` of the anchor.
 * Returns null if that part crosses the border of the frame.
 */
export function samplePatch(
	gray: GrayImage,
	center: Point,
	homography: Matrix3
): PatchSamples | null {
	const grid = sampleGrid(gray, center, homography)
	if (!grid) return null
	const values = WINDOW.slice()
	const gradientsX = WINDOW.slice()
	const gradientsY = WINDOW.slice()
	for (let index = 0; index < GRID_INDICES.length; index++) {
		const gridIndex = GRID_INDICES[index]
		values[index] *= grid[gridIndex]
		gradientsX[index] *= (grid[gridIndex + 1] - grid[gridIndex - 1]) / DIFFERENCE_SPAN_PX
		gradientsY[index] *=
			(grid[gridIndex + GRID_WIDTH] - grid[gridIndex - GRID_WIDTH]) / DIFFERENCE_SPAN_PX
	}
	removeIllumination(values)
	return { values, gradientsX, gradientsY }
}
