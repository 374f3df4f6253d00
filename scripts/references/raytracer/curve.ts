import { Skia } from '@shopify/react-native-skia'

import type { Point } from '../../../core/geometry/point'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { sampleMap } from '../../../core/imaging/overlay/lineArt/scalarMap'
import { getLength } from './vector'

/** A curve in the xy plane. No point of it is farther than `extent` from the origin. */
type Curve = { extent: number; getDistance(x: number, y: number): number }

const SEGMENT_COUNT = 360
const CELL_SIZE = 0.008
const GRID_MARGIN = 0.3

function flattenPath(pathData: string): Point[] {
	return withDisposalScope(track => {
		const path = Skia.Path.MakeFromSVGString(pathData)
		// The last argument is the resolution: scene units are much larger than pixels.
		const contour = path && track(Skia.ContourMeasureIter(track(path), false, 1000)).next()
		if (!contour) throw new Error(`pathData is not a valid SVG path: ${pathData}`)
		const spacing = track(contour).length() / SEGMENT_COUNT
		return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
			const [{ x, y }] = contour.getPosTan(index * spacing)
			return { x, y }
		})
	})
}

function getPolylineDistance(points: Point[], x: number, y: number): number {
	let minSquaredDistance = Infinity
	for (let index = 1; index < points.length; index++) {
		const start = points[index - 1]
		const segmentX = points[index].x - start.x
		const segmentY = points[index].y - start.y
		const projection = (x - start.x) * segmentX + (y - start.y) * segmentY
		const fraction = Math.min(Math.max(projection / (segmentX ** 2 + segmentY ** 2), 0), 1)
		const offsetX = x - start.x - segmentX * fraction
		const offsetY = y - start.y - segmentY * fraction
		minSquaredDistance = Math.min(minSquaredDistance, offsetX ** 2 + offsetY ** 2)
	}
	return Math.sqrt(minSquaredDistance)
}

/** Tabulates the distance to the SVG path `pathData`, whose y axis points up. */
export function createCurve(pathData: string): Curve {
	const points = flattenPath(pathData)
	const left = Math.min(...points.map(point => point.x)) - GRID_MARGIN
	const right = Math.max(...points.map(point => point.x)) + GRID_MARGIN
	const bottom = Math.min(...points.map(point => point.y)) - GRID_MARGIN
	const top = Math.max(...points.map(point => point.y)) + GRID_MARGIN
	const width = Math.ceil((right - left) / CELL_SIZE)
	const height = Math.ceil((top - bottom) / CELL_SIZE)
	const data = Float32Array.from({ length: width * height }, (_, index) =>
		getPolylineDistance(
			points,
			left + (index % width) * CELL_SIZE,
			bottom + Math.floor(index / width) * CELL_SIZE
		)
	)
	const distances = { width, height, data }
	return {
		extent: Math.max(...points.map(point => getLength(point.x, point.y))),
		getDistance: (x, y) => sampleMap(distances, (x - left) / CELL_SIZE, (y - bottom) / CELL_SIZE)
	}
}
