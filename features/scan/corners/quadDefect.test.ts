import { createRectQuad, mapQuad } from '../../../core/geometry/quad'
import { findQuadDefect } from './quadDefect'

const SQUARE = createRectQuad({ x: 0.2, y: 0.2, width: 0.6, height: 0.6 })

test.each([
	['slightly inward', { x: 0.3, y: 0.25 }, null],
	['across the right side', { x: 0.95, y: 0.5 }, 'selfIntersecting'],
	['past the diagonal', { x: 0.6, y: 0.6 }, 'concave'],
	['onto the diagonal', { x: 0.5, y: 0.5 }, 'collapsed'],
	['onto its neighbor', SQUARE[1], 'collapsed'],
	['onto the opposite corner', SQUARE[2], 'collapsed']
])('the first corner moved %s to %j has the defect %s', (_, point, expectedDefect) => {
	const quad = mapQuad(SQUARE, (corner, index) => (index === 0 ? point : corner))

	expect(findQuadDefect(quad)).toBe(expectedDefect)
})

test('a thin strip is collapsed', () => {
	const strip = createRectQuad({ x: 0.1, y: 0.5, width: 0.8, height: 0.01 })

	expect(findQuadDefect(strip)).toBe('collapsed')
})
