import { matchPoint } from '../../dev/jest/matchPoint'
import { computeHomography } from './homography'
import { projectQuad, UNIT_QUAD } from './quad'

const TRAPEZOID = [
	{ x: 30, y: 10 },
	{ x: 80, y: 15 },
	{ x: 100, y: 90 },
	{ x: 5, y: 95 }
]

test('computeHomography maps each source corner to its target corner', () => {
	const homography = computeHomography(TRAPEZOID, UNIT_QUAD)

	expect(projectQuad(homography, TRAPEZOID)).toEqual(UNIT_QUAD.map(matchPoint))
})

test('computeHomography returns null for collinear target corners', () => {
	const collinear = [0, 1, 2, 3].map(value => ({ x: value, y: value }))

	expect(computeHomography(UNIT_QUAD, collinear)).toBeNull()
})
