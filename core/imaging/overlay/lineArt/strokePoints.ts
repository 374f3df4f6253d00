import { getDistance, interpolatePoints, type Point } from '../../../geometry/point'
import type { RidgePoint } from './ridgeTracing'
import { sampleMap, type ScalarMap } from './scalarMap'

/** A ridge point with its unit normal. */
export type StrokePoint = RidgePoint & { readonly normalX: number; readonly normalY: number }

/** `score` ranks how much the stroke is worth tracing. */
export type Stroke = { readonly points: StrokePoint[]; readonly score: number }

/** Averages each inner point with its two neighbors. The end points stay fixed. */
function smoothRidge(points: RidgePoint[]): RidgePoint[] {
	return points.map((point, index) => {
		if (index === 0 || index === points.length - 1) return point
		const previous = points[index - 1]
		const next = points[index + 1]
		return {
			x: (previous.x + point.x + next.x) / 3,
			y: (previous.y + point.y + next.y) / 3,
			response: (previous.response + point.response + next.response) / 3
		}
	})
}

/** Smooths `ridge` along its tangent in `passCount` passes and adds the normals. */
export function createStrokePoints(ridge: RidgePoint[], passCount: number): StrokePoint[] {
	let smoothed = ridge
	for (let pass = 0; pass < passCount; pass++) smoothed = smoothRidge(smoothed)
	return smoothed.map(({ x, y, response }, index, points) => {
		const previous = points[Math.max(index - 1, 0)]
		const next = points[Math.min(index + 1, points.length - 1)]
		const distance = getDistance(previous, next) || 1
		const normalX = (previous.y - next.y) / distance
		const normalY = (next.x - previous.x) / distance
		return { x, y, response, normalX, normalY }
	})
}

/** Halves the segments of `points` and rounds their corners. */
export function subdividePoints(points: StrokePoint[]): StrokePoint[] {
	const subdivided = points.flatMap((point, index): RidgePoint[] => {
		if (index === 0) return [point]
		return [
			{ ...interpolatePoints(points[index - 1], point, 0.5), response: point.response },
			point
		]
	})
	return createStrokePoints(subdivided, 1)
}

/** A shorter part of a stroke would read as a speck. */
const MIN_RUN_POINT_COUNT = 4

/** Returns the runs of consecutive kept points, with `marginCount` more points at each end. */
export function findRuns(
	points: StrokePoint[],
	isKept: (point: StrokePoint) => boolean,
	marginCount: number
): StrokePoint[][] {
	const runs: StrokePoint[][] = []
	let startIndex = 0
	for (let index = 0; index <= points.length; index++) {
		if (index < points.length && isKept(points[index])) continue
		if (index - startIndex >= MIN_RUN_POINT_COUNT) {
			runs.push(points.slice(Math.max(startIndex - marginCount, 0), index + marginCount))
		}
		startIndex = index + 1
	}
	return runs
}

export function moveAlongNormal(point: StrokePoint, offsetPx: number): RidgePoint {
	const { x, y, normalX, normalY, response } = point
	return { x: x + normalX * offsetPx, y: y + normalY * offsetPx, response }
}

export function sampleAlongNormal(map: ScalarMap, point: StrokePoint, offsetPx: number): number {
	return sampleMap(map, point.x + point.normalX * offsetPx, point.y + point.normalY * offsetPx)
}

export function getPolylineLength(points: Point[]): number {
	let length = 0
	for (let index = 1; index < points.length; index++) {
		length += getDistance(points[index - 1], points[index])
	}
	return length
}

/** Neighboring points are strongly correlated, so averages skip most of them. */
const AVERAGE_STRIDE = 3

export function averageAlongStroke(
	points: StrokePoint[],
	getValue: (point: StrokePoint, index: number) => number
): number {
	let sum = 0
	let count = 0
	for (let index = 1; index < points.length; index += AVERAGE_STRIDE) {
		sum += getValue(points[index], index)
		count++
	}
	return sum / count
}
