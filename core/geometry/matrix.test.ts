import { matchPoint } from '../../dev/jest/matchPoint'
import { computeHomography } from './homography'
import {
	composeMatrices,
	createRotation,
	createScale,
	createTranslation,
	invertMatrix,
	projectPoint
} from './matrix'
import { projectQuad, UNIT_QUAD } from './quad'

const TRAPEZOID = [
	{ x: 30, y: 10 },
	{ x: 80, y: 15 },
	{ x: 100, y: 90 },
	{ x: 5, y: 95 }
]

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

test('computeHomography maps each source corner to its target corner', () => {
	const homography = computeHomography(TRAPEZOID, UNIT_QUAD)

	expect(projectQuad(homography, TRAPEZOID)).toEqual(UNIT_QUAD.map(matchPoint))
})

test('computeHomography returns null for collinear target corners', () => {
	const collinear = [0, 1, 2, 3].map(value => ({ x: value, y: value }))

	expect(computeHomography(UNIT_QUAD, collinear)).toBeNull()
})
