export function computeDotProduct(first: readonly number[], second: readonly number[]): number {
	let sum = 0
	for (let index = 0; index < first.length; index++) sum += first[index] * second[index]
	return sum
}

export function multiplyMatrixByVector(
	rows: readonly number[][],
	vector: readonly number[]
): number[] {
	return rows.map(row => computeDotProduct(row, vector))
}

/** Adds `scale` times `vector` to `target`, in place. */
export function addScaledVector(target: number[], vector: readonly number[], scale: number): void {
	for (let index = 0; index < target.length; index++) target[index] += scale * vector[index]
}

/** Gauss-Jordan elimination. A positive definite matrix needs no pivoting. */
export function invertPositiveDefinite(rows: readonly number[][]): number[][] {
	const augmented = rows.map((row, rowIndex) => [
		...row,
		...row.map((_, columnIndex) => (columnIndex === rowIndex ? 1 : 0))
	])
	augmented.forEach((pivotRow, pivotIndex) => {
		for (const row of augmented) {
			if (row !== pivotRow) addScaledVector(row, pivotRow, -row[pivotIndex] / pivotRow[pivotIndex])
		}
	})
	return augmented.map((row, index) => row.slice(rows.length).map(value => value / row[index]))
}

export function normalizeVector(vector: readonly number[]): number[] {
	const length = Math.sqrt(computeDotProduct(vector, vector))
	return vector.map(value => value / length)
}

/** Makes `target` orthogonal to `unitVector`, in place. */
export function removeComponent(target: number[], unitVector: readonly number[]): void {
	addScaledVector(target, unitVector, -computeDotProduct(target, unitVector))
}
