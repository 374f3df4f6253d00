import { solveLinearSystem } from './linearSystem'

test('solves a system whose first pivot is zero', () => {
	const matrix = [
		[0, 2],
		[4, 1]
	]

	expect(solveLinearSystem(matrix, [6, 11])).toEqual([2, 3])
})

test('returns null for a singular matrix', () => {
	const matrix = [
		[1, 2],
		[2, 4]
	]

	expect(solveLinearSystem(matrix, [1, 1])).toBeNull()
})
