import type { Size } from '../geometry/size'

/**
 * Returns the 8-connected regions of a grid of `size`, each as a list of row-major indices. Two
 * adjacent members join the same region unless `isConnected` returns false for them.
 */
export function findConnectedRegions(
	{ width, height }: Size,
	isMember: (index: number) => boolean,
	isConnected: (index: number, neighborIndex: number) => boolean = () => true
): number[][] {
	const isPending = new Uint8Array(width * height).map((_, index) => Number(isMember(index)))

	function growRegion(seedIndex: number): number[] {
		const region = [seedIndex]
		isPending[seedIndex] = 0
		for (let position = 0; position < region.length; position++) {
			const index = region[position]
			const column = index % width
			const row = Math.floor(index / width)
			const lastColumn = Math.min(column + 1, width - 1)
			const lastRow = Math.min(row + 1, height - 1)
			for (let y = Math.max(row - 1, 0); y <= lastRow; y++) {
				for (let x = Math.max(column - 1, 0); x <= lastColumn; x++) {
					const neighborIndex = y * width + x
					if (!isPending[neighborIndex] || !isConnected(index, neighborIndex)) continue
					isPending[neighborIndex] = 0
					region.push(neighborIndex)
				}
			}
		}
		return region
	}

	const regions: number[][] = []
	for (let index = 0; index < isPending.length; index++) {
		if (isPending[index]) regions.push(growRegion(index))
	}
	return regions
}

/** Returns the region with the most indices, or an empty one if `regions` is empty. */
export function getLargestRegion(regions: readonly number[][]): number[] {
	return regions.reduce(
		(largest, region) => (region.length > largest.length ? region : largest),
		[]
	)
}
