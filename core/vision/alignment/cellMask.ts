import { createSideLines, getOffset, type Line } from '../../geometry/line'
import type { Point } from '../../geometry/point'
import { getSignedArea, type Quad } from '../../geometry/quad'
import type { Size } from '../../geometry/size'
import { CELL_PX } from './background'

/** One flag (0 or 1) for each background cell, row-major. */
export type CellMask = Size & { readonly flags: Uint8Array }

export function createCellMask({ width, height }: Size, cellIndices: readonly number[]): CellMask {
	const flags = new Uint8Array(width * height)
	for (const cellIndex of cellIndices) flags[cellIndex] = 1
	return { width, height, flags }
}

export function getCellCenter({ width }: Size, cellIndex: number): Point {
	return {
		x: ((cellIndex % width) + 0.5) * CELL_PX,
		y: (Math.floor(cellIndex / width) + 0.5) * CELL_PX
	}
}

/** Returns false for a `point` outside the frame. */
export function isInMask({ width, height, flags }: CellMask, point: Point): boolean {
	const column = Math.floor(point.x / CELL_PX)
	const row = Math.floor(point.y / CELL_PX)
	if (column < 0 || row < 0 || column >= width || row >= height) return false
	return flags[row * width + column] === 1
}

/** Keeps the cells whose center is at least `marginPx` on the inner side of every line. */
export function clipMaskToLines(
	mask: CellMask,
	lines: readonly Line[],
	marginPx: number
): CellMask {
	const flags = mask.flags.slice()
	const { width, height } = mask
	for (const line of lines) {
		const offsetPerColumn = -line.direction.y * CELL_PX
		for (let rowStart = 0; rowStart < width * height; rowStart += width) {
			const firstOffset = getOffset(line, getCellCenter(mask, rowStart))
			for (let column = 0; column < width; column++) {
				if (firstOffset + column * offsetPerColumn < marginPx) flags[rowStart + column] = 0
			}
		}
	}
	return { ...mask, flags }
}

/** `quad` is convex. It is counterclockwise if the overlay is mirrored. */
export function clipMaskToQuad(mask: CellMask, quad: Quad): CellMask {
	const corners = getSignedArea(quad) < 0 ? [...quad].reverse() : quad
	return clipMaskToLines(mask, createSideLines(corners), 0)
}

export function createQuadMask({ width, height }: Size, quad: Quad): CellMask {
	return clipMaskToQuad({ width, height, flags: new Uint8Array(width * height).fill(1) }, quad)
}

/** Adds every cell that lies between two cells of `mask` in its row or in its column. */
export function fillMaskGaps(mask: CellMask): CellMask {
	const { width, height } = mask
	const flags = mask.flags.slice()
	function fillSpan(firstIndex: number, stride: number, cellCount: number): void {
		let start = firstIndex
		let end = firstIndex + stride * (cellCount - 1)
		while (start < end && !mask.flags[start]) start += stride
		while (start < end && !mask.flags[end]) end -= stride
		for (let index = start; index < end; index += stride) flags[index] = 1
	}
	for (let row = 0; row < height; row++) fillSpan(row * width, 1, width)
	for (let column = 0; column < width; column++) fillSpan(column, width, height)
	return { width, height, flags }
}
