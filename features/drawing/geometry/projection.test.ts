import { createPageMatrix } from './overlayMatrix'
import { DEFAULT_PLACEMENT } from './placement'
import { projectSegment } from './projection'

const STEEP_PAGE = createPageMatrix({ ...DEFAULT_PLACEMENT, pageAngleDeg: 75 })

test('a segment that passes behind the camera is clipped and leaves through the bottom', () => {
	const [, end] = projectSegment(STEEP_PAGE, [
		{ x: 360, y: 640 },
		{ x: 360, y: 9000 }
	])

	expect(end.y).toBeGreaterThan(1280)
})

test('a segment wholly behind the camera is dropped', () => {
	expect(
		projectSegment(STEEP_PAGE, [
			{ x: 0, y: 8000 },
			{ x: 360, y: 9000 }
		])
	).toEqual([])
})
