import type { Point } from '../../geometry/point'

export function computeCentroid(points: readonly Point[]): Point {
	return {
		x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
		y: points.reduce((sum, point) => sum + point.y, 0) / points.length
	}
}

/** Returns at most `maxCount` of `items`, at evenly spaced indices. */
export function selectEvenly<Item>(items: ArrayLike<Item>, maxCount: number): Item[] {
	const length = Math.min(items.length, maxCount)
	return Array.from({ length }, (_, index) => items[Math.floor((index * items.length) / length)])
}

export function selectWithinRadius<Item extends Point>(
	points: readonly Item[],
	center: Point,
	radiusPx: number
): Item[] {
	return points.filter(point => {
		const offsetX = point.x - center.x
		const offsetY = point.y - center.y
		return offsetX * offsetX + offsetY * offsetY < radiusPx * radiusPx
	})
}

/** Returns the points of each occupied tile of a square grid. */
export function groupByTile<Item extends Point>(points: readonly Item[], tilePx: number): Item[][] {
	const tiles = new Map<string, Item[]>()
	for (const point of points) {
		const key = `${Math.floor(point.x / tilePx)},${Math.floor(point.y / tilePx)}`
		const tile = tiles.get(key)
		if (tile) tile.push(point)
		else tiles.set(key, [point])
	}
	return [...tiles.values()]
}
