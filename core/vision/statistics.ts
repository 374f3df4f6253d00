/**
 * Returns the `percentile` (0-100) of `values`, interpolated between the two nearest ranks.
 * Returns NaN if `values` is empty.
 */
export function computePercentile(values: ArrayLike<number>, percentile: number): number {
	const sorted = Float64Array.from(values).sort()
	const rank = ((sorted.length - 1) * percentile) / 100
	const lower = sorted[Math.floor(rank)]
	const upper = sorted[Math.ceil(rank)]
	return lower + (upper - lower) * (rank - Math.floor(rank))
}

/** Returns NaN if `values` is empty. */
export function computeMedian(values: ArrayLike<number>): number {
	return computePercentile(values, 50)
}
