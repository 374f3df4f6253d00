/** Returns a repeatable pseudorandom value in [0, 1) for the integers `first` and `second`. */
export function hashIntegers(first: number, second: number): number {
	let hash = Math.imul(first, 0x27d4eb2d) ^ Math.imul(second + 1, 0x165667b1)
	hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b)
	hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35)
	return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32
}

function interpolateSmoothly(start: number, end: number, fraction: number): number {
	return start + (end - start) * fraction * fraction * (3 - 2 * fraction)
}

/** Returns smooth value noise in [-0.5, 0.5) whose features are about 1 unit wide. */
export function sampleNoise(x: number, y: number): number {
	const column = Math.floor(x)
	const row = Math.floor(y)
	const sampleRow = (rowIndex: number) =>
		interpolateSmoothly(
			hashIntegers(column, rowIndex),
			hashIntegers(column + 1, rowIndex),
			x - column
		)
	return interpolateSmoothly(sampleRow(row), sampleRow(row + 1), y - row) - 0.5
}
