import { projectPoint } from '../../../core/geometry/matrix'
import { matchPoint } from '../../../dev/jest/matchPoint'
import { createOverlayMatrix } from './overlayMatrix'
import { DEFAULT_PLACEMENT, followFingers } from './placement'
import { unprojectPoint } from './projection'

const REFERENCE_SIZE = { width: 600, height: 800 }
const START = [
	{ x: 300, y: 500 },
	{ x: 420, y: 540 }
]
const END = [
	{ x: 220, y: 560 },
	{ x: 480, y: 470 }
]

test.each([
	['plain', {}],
	['flipped', { flipped: true }],
	['tilted', { pageAngleDeg: 50, rotationDeg: 30 }]
])('two fingers keep the points of a %s reference under them', (_, changes) => {
	const before = { ...DEFAULT_PLACEMENT, ...changes }
	const touchedPoints = START.map(point =>
		unprojectPoint(createOverlayMatrix(before, REFERENCE_SIZE), point)
	)

	const after = createOverlayMatrix(
		{ ...before, ...followFingers(before, START, END) },
		REFERENCE_SIZE
	)

	expect(touchedPoints.map(point => projectPoint(after, point))).toEqual(END.map(matchPoint))
})

test('one finger only translates', () => {
	const changes = followFingers(DEFAULT_PLACEMENT, [START[0]], [END[0]])

	expect(changes).toEqual({ ...matchPoint({ x: 280, y: 530 }), scale: 1, rotationDeg: 0 })
})

test('a pinch stops at the maximum scale', () => {
	expect(followFingers({ ...DEFAULT_PLACEMENT, scale: 9 }, START, END).scale).toBe(10)
})

test('a drag past the horizon moves the reference a bounded distance', () => {
	const tilted = { ...DEFAULT_PLACEMENT, pageAngleDeg: 75 }

	const { y } = followFingers(tilted, [{ x: 360, y: 640 }], [{ x: 360, y: 0 }])

	expect(y).toBeLessThan(tilted.y)
	expect(y).toBeGreaterThan(-5000)
})
