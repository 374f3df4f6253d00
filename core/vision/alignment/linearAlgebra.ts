import { solveLinearSystem } from '../linearSystem'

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

/** Throws a RangeError if `rows` is singular. */
export function invertSymmetricMatrix(rows: readonly number[][]): number[][] {
	return rows.map((row, rowIndex) => {
		const unitVector = row.map((_, columnIndex) => (columnIndex === rowIndex ? 1 : 0))
		const inverseRow = solveLinearSystem(rows, unitVector)
		if (!inverseRow) throw new RangeError(`rows is singular: ${JSON.stringify(rows)}`)
		return inverseRow
	})
}

export function normalizeVector(vector: readonly number[]): number[] {
	const length = Math.sqrt(computeDotProduct(vector, vector))
	return vector.map(value => value / length)
}

/** Makes `target` orthogonal to `unitVector`, in place. */
export function removeComponent(target: number[], unitVector: readonly number[]): void {
	addScaledVector(target, unitVector, -computeDotProduct(target, unitVector))
}
