import { createSampleDraft } from '../../../dev/jest/sampleRecords'
import { listGuideSegments, moveGuideHandle, togglePerspective } from './guideGeometry'

const GUIDES = createSampleDraft('a').guides
const REFERENCE_SIZE = { width: 600, height: 800 }

test('grid cells are square, with a shorter last row', () => {
	const segments = listGuideSegments({ ...GUIDES, gridOn: true, gridCells: 2 }, REFERENCE_SIZE)

	const rowPositions = segments
		.filter(([start, end]) => start.y === end.y)
		.map(([start]) => start.y * 800)
	expect(rowPositions.sort((first, second) => first - second)).toEqual([0, 300, 600, 800])
})

test('a vanishing point can be moved outside the reference', () => {
	const moved = moveGuideHandle({ ...GUIDES, perspectiveOn: true }, 0, { x: -3, y: 0.2 })

	expect(moved.vanishingPoints).toEqual([{ x: -3, y: 0.2 }])
})

test('the horizon stays within the reference', () => {
	expect(moveGuideHandle({ ...GUIDES, horizonOn: true }, 0, { x: 0, y: 1.4 }).horizonY).toBe(1)
})

test('two-point perspective starts on the horizon', () => {
	const { vanishingPoints } = togglePerspective({ ...GUIDES, horizonY: 0.3 }, 2)

	expect(vanishingPoints).toMatchObject([{ y: 0.3 }, { y: 0.3 }])
})

test('turning perspective off keeps its vanishing points', () => {
	const guides = { ...GUIDES, perspectiveOn: true, vanishingPoints: [{ x: 2, y: 0 }] }

	expect(togglePerspective(guides, 1)).toEqual({ ...guides, perspectiveOn: false })
})
