import type { Point } from '../../../geometry/point'
import { clampValue } from '../../../geometry/scalar'
import { sampleMap, type ScalarMap } from './scalarMap'

export type RidgePoint = Point & { readonly response: number }

const STEP_PX = 2
/** Seeds are searched on a grid of rows and columns this far apart. */
const SEED_SPACING_PX = 6
/** Hysteresis, in levels: a ridge starts above noise and may continue well below it. */
const MIN_SEED_RESPONSE = 0.9
const MIN_RESPONSE = 0.25
/** A ridge ends below this share of its recent response, so that it grows no tail into noise. */
const MIN_RESPONSE_RATIO = 0.3
/** Weight of the newest point in the moving average of the response. */
const RESPONSE_SMOOTHING = 0.1
/** Distance of the two lateral samples, and so the largest lateral move per step. */
const PROBE_DISTANCE_PX = 1.5
/** Lower bound of the curvature, as a share of the response. It damps moves on a flat crest. */
const MIN_RELATIVE_CURVATURE = 0.35
/** Pixels this close to a traced ridge belong to it. */
const VISITED_RADIUS_PX = 2
/** A ridge marks its pixels this many points behind its head, so that only a loop meets them. */
const VISITED_LAG_POINT_COUNT = 3
const MIN_RIDGE_POINT_COUNT = 5
/** Bounds the work on a textured photo. The strongest ridges are traced first. */
const MAX_TOTAL_POINT_COUNT = 30_000

/** Returns the local maxima along the grid lines, strongest first. */
function findSeeds({ width, height, data }: ScalarMap): RidgePoint[] {
	const seeds: RidgePoint[] = []
	function scanLine(firstIndex: number, stride: number, pixelCount: number): void {
		const lastIndex = firstIndex + (pixelCount - 1) * stride
		for (let index = firstIndex + stride; index < lastIndex; index += stride) {
			const response = data[index]
			if (response < MIN_SEED_RESPONSE) continue
			if (response > data[index - stride] && response >= data[index + stride]) {
				seeds.push({ x: index % width, y: Math.floor(index / width), response })
			}
		}
	}
	for (let y = 1; y < height; y += SEED_SPACING_PX) scanLine(y * width, 1, width)
	for (let x = 1; x < width; x += SEED_SPACING_PX) scanLine(x, width, height)
	return seeds.sort((first, second) => second.response - first.response)
}

/** Returns the direction in which `map` falls least at `point`, an eigenvector of its Hessian. */
function getRidgeAngle(map: ScalarMap, { x, y }: Point): number {
	const sumOpposites = (offsetX: number, offsetY: number) =>
		sampleMap(map, x + offsetX, y + offsetY) + sampleMap(map, x - offsetX, y - offsetY)
	const diagonal = STEP_PX * Math.SQRT1_2
	const diagonalDifference = sumOpposites(diagonal, diagonal) - sumOpposites(diagonal, -diagonal)
	const axisDifference = sumOpposites(STEP_PX, 0) - sumOpposites(0, STEP_PX)
	return Math.atan2(diagonalDifference, axisDifference) / 2
}

/** Steps from `origin` along `angleRad`, then laterally to the vertex of a fitted parabola. */
function stepToCrest(map: ScalarMap, origin: Point, angleRad: number, stepPx: number): RidgePoint {
	const directionX = Math.cos(angleRad)
	const directionY = Math.sin(angleRad)
	const x = origin.x + directionX * stepPx
	const y = origin.y + directionY * stepPx
	const probeX = -directionY * PROBE_DISTANCE_PX
	const probeY = directionX * PROBE_DISTANCE_PX
	const left = sampleMap(map, x - probeX, y - probeY)
	const center = sampleMap(map, x, y)
	const right = sampleMap(map, x + probeX, y + probeY)
	const slope = (right - left) / 2
	const curvature = 2 * center - left - right
	const dampedCurvature = Math.max(curvature, MIN_RELATIVE_CURVATURE * center, MIN_RESPONSE)
	const offset = clampValue(slope / dampedCurvature, -1, 1)
	const response = center + slope * offset - (curvature * offset * offset) / 2
	return { x: x + probeX * offset, y: y + probeY * offset, response }
}

/** Returns true if `point` is inside `map` and belongs to no traced ridge. */
function isUnvisited(map: ScalarMap, visited: Uint8Array, { x, y }: Point): boolean {
	const isInside = x >= 0 && y >= 0 && x <= map.width - 1 && y <= map.height - 1
	return isInside && visited[Math.round(y) * map.width + Math.round(x)] === 0
}

function markVisited({ width, height }: ScalarMap, visited: Uint8Array, point: Point): void {
	const x = Math.round(point.x)
	const y = Math.round(point.y)
	const firstColumn = Math.max(0, x - VISITED_RADIUS_PX)
	const lastColumn = Math.min(width - 1, x + VISITED_RADIUS_PX)
	const lastRow = Math.min(height - 1, y + VISITED_RADIUS_PX)
	for (let row = Math.max(0, y - VISITED_RADIUS_PX); row <= lastRow; row++) {
		for (let column = firstColumn; column <= lastColumn; column++) visited[row * width + column] = 1
	}
}

/** Follows a ridge in one direction until it fades, leaves `map` or joins a traced ridge. */
function followRidge(
	map: ScalarMap,
	visited: Uint8Array,
	start: RidgePoint,
	startAngleRad: number
): RidgePoint[] {
	const points: RidgePoint[] = []
	let current = start
	let angleRad = startAngleRad
	let recentResponse = start.response
	while (points.length < MAX_TOTAL_POINT_COUNT) {
		const next = stepToCrest(map, current, angleRad, STEP_PX)
		if (next.response < Math.max(MIN_RESPONSE, recentResponse * MIN_RESPONSE_RATIO)) break
		points.push(next)
		if (!isUnvisited(map, visited, next)) {
			// One more step crosses the visited margin and closes the junction.
			points.push(stepToCrest(map, next, angleRad, STEP_PX))
			break
		}
		if (points.length > VISITED_LAG_POINT_COUNT) {
			markVisited(map, visited, points[points.length - VISITED_LAG_POINT_COUNT])
		}
		angleRad = Math.atan2(next.y - current.y, next.x - current.x)
		recentResponse += (next.response - recentResponse) * RESPONSE_SMOOTHING
		current = next
	}
	return points
}

/** Returns the ridges of `map` as polylines with subpixel positions. */
export function traceRidges(map: ScalarMap): RidgePoint[][] {
	const visited = new Uint8Array(map.data.length)
	const ridges: RidgePoint[][] = []
	let totalPointCount = 0
	for (const seed of findSeeds(map)) {
		if (totalPointCount > MAX_TOTAL_POINT_COUNT) break
		if (!isUnvisited(map, visited, seed)) continue
		const angleRad = getRidgeAngle(map, seed)
		const start = stepToCrest(map, seed, angleRad, 0)
		if (!isUnvisited(map, visited, start)) continue

		const backward = followRidge(map, visited, start, angleRad + Math.PI)
		const forward = followRidge(map, visited, start, angleRad)
		// Seeds come strongest first, so a higher response is the flank of another ridge.
		const ridge = [...backward.reverse(), start, ...forward].map(point =>
			point.response > start.response ? { ...point, response: start.response } : point
		)
		for (const point of ridge) markVisited(map, visited, point)
		totalPointCount += ridge.length
		if (ridge.length >= MIN_RIDGE_POINT_COUNT) ridges.push(ridge)
	}
	return ridges
}
