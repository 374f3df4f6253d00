import { toRadians } from '../../geometry/scalar'
import type { Size } from '../../geometry/size'
import { CELL_PX } from './background'
import { getStrokeCosine, type StrokePoint } from './strokePoint'

/** At most one cell, so that the 3x3 cells around a query contain every match. */
const SEARCH_RADIUS_PX = 7
/** Two points can show the same stroke if their normals agree within 20 degrees. */
const MIN_MATCH_COSINE = Math.cos(toRadians(20))

/** Stroke points by background cell, for nearest-neighbor queries. */
export class StrokeIndex {
	private readonly cells: (StrokePoint[] | undefined)[]
	private readonly columnCount: number
	private readonly neighborOffsets: number[]

	constructor(points: readonly StrokePoint[], { width, height }: Size) {
		this.cells = new Array(width * height)
		this.columnCount = width
		this.neighborOffsets = [-width, 0, width].flatMap(offset => [offset - 1, offset, offset + 1])
		for (const point of points) {
			const cellIndex = this.getCellIndex(point)
			this.cells[cellIndex] = [...(this.cells[cellIndex] ?? []), point]
		}
	}

	/** Returns the nearest point within `SEARCH_RADIUS_PX` that has the direction of `query`. */
	findNearest(query: StrokePoint): StrokePoint | null {
		const cellIndex = this.getCellIndex(query)
		let nearest: StrokePoint | null = null
		let minSquaredDistance = SEARCH_RADIUS_PX * SEARCH_RADIUS_PX
		for (let neighbor = 0; neighbor < this.neighborOffsets.length; neighbor++) {
			const cell = this.cells[cellIndex + this.neighborOffsets[neighbor]]
			for (let index = 0; cell && index < cell.length; index++) {
				const point = cell[index]
				const offsetX = point.x - query.x
				const offsetY = point.y - query.y
				const squaredDistance = offsetX * offsetX + offsetY * offsetY
				if (squaredDistance >= minSquaredDistance) continue
				if (getStrokeCosine(point, query) < MIN_MATCH_COSINE) continue
				nearest = point
				minSquaredDistance = squaredDistance
			}
		}
		return nearest
	}

	private getCellIndex({ x, y }: StrokePoint): number {
		return Math.floor(y / CELL_PX) * this.columnCount + Math.floor(x / CELL_PX)
	}
}
