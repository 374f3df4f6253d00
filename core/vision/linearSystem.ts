/**
 * Solves `matrix` x = `rightSide` by Gauss-Jordan elimination with partial pivoting. `matrix` is a
 * list of rows. Returns null if it is singular.
 */
export function solveLinearSystem(
	matrix: readonly (readonly number[])[],
	rightSide: readonly number[]
): number[] | null {
	const size = rightSide.length
	const rows = matrix.map((row, index) => [...row, rightSide[index]])
	for (let column = 0; column < size; column++) {
		let pivotIndex = column
		for (let index = column + 1; index < size; index++) {
			if (Math.abs(rows[index][column]) > Math.abs(rows[pivotIndex][column])) pivotIndex = index
		}
		const pivotRow = rows[pivotIndex]
		rows[pivotIndex] = rows[column]
		rows[column] = pivotRow

		for (const row of rows) {
			if (row === pivotRow) continue
			const factor = row[column] / pivotRow[column]
			for (let index = column; index <= size; index++) row[index] -= factor * pivotRow[index]
		}
	}
	const solution = rows.map((row, index) => row[size] / row[index])
	return solution.every(Number.isFinite) ? solution : null
}
