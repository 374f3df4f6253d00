import { matchPoint } from '../../dev/jest/matchPoint'
import {
	composeMatrices,
	createRotation,
	createScale,
	createTranslation,
	invertMatrix,
	projectPoint
} from './matrix'

test('composeMatrices applies its steps in array order', () => {
	const matrix = composeMatrices([createScale(2, 2), createTranslation(10, 0)])

	expect(projectPoint(matrix, { x: 1, y: 1 })).toEqual({ x: 12, y: 2 })
})

test('a positive rotation is clockwise on screen', () => {
	expect(projectPoint(createRotation(90), { x: 1, y: 0 })).toEqual(matchPoint({ x: 0, y: 1 }))
})

test('invertMatrix returns null for a singular matrix', () => {
	expect(invertMatrix(createScale(0, 1))).toBeNull()
})

test('projectPoint returns null beyond the horizon', () => {
	expect(projectPoint([1, 0, 0, 0, 1, 0, 0, -1, 1], { x: 0, y: 2 })).toBeNull()
})
