import type { Size } from '../../../geometry/size'
import { findRuns, type StrokePoint } from './strokePoints'

/** Slightly more than the point spacing, so that a stroke skips no cell. */
const CELL_SIZE_PX = 2.5
/** Strokes within about 40° of each other are parallel; others cross and are both kept. */
const MIN_PARALLEL_COSINE = 0.75

/** A grid of accepted stroke points that finds the parts of a stroke that are not yet drawn. */
export class StrokeCoverage {
	private readonly columnCount: number
	private readonly pointsByCell = new Map<number, StrokePoint>()

	constructor(size: Size) {
		this.columnCount = Math.ceil(size.width / CELL_SIZE_PX)
	}

	addPoints(points: StrokePoint[]): void {
		for (const point of points) this.pointsByCell.set(this.getCellIndex(point, 0), point)
	}

	/**
	 * Returns the runs of `points` that have no parallel stroke within about `radiusPx`. One covered
	 * point at each end joins a run to the stroke that covers the rest.
	 */
	findUncoveredRuns(points: StrokePoint[], radiusPx: number): StrokePoint[][] {
		return findRuns(points, point => !this.isCovered(point, radiusPx), 1)
	}

	private isCovered(point: StrokePoint, radiusPx: number): boolean {
		for (let offsetPx = -radiusPx; offsetPx <= radiusPx; offsetPx += CELL_SIZE_PX / 2) {
			const other = this.pointsByCell.get(this.getCellIndex(point, offsetPx))
			if (!other) continue
			const cosine = point.normalX * other.normalX + point.normalY * other.normalY
			if (Math.abs(cosine) > MIN_PARALLEL_COSINE) return true
		}
		return false
	}

	private getCellIndex(point: StrokePoint, normalOffsetPx: number): number {
		const column = Math.floor((point.x + point.normalX * normalOffsetPx) / CELL_SIZE_PX)
		const row = Math.floor((point.y + point.normalY * normalOffsetPx) / CELL_SIZE_PX)
		return row * this.columnCount + column
	}
}
