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
		{ ...before, ...followFingers(before, REFERENCE_SIZE, START, END) },
		REFERENCE_SIZE
	)

	expect(touchedPoints.map(point => projectPoint(after, point))).toEqual(END.map(matchPoint))
})

test('one finger only translates', () => {
	const changes = followFingers(DEFAULT_PLACEMENT, REFERENCE_SIZE, [START[0]], [END[0]])

	expect(changes).toEqual({ ...matchPoint({ x: 280, y: 530 }), scale: 1, rotationDeg: 0 })
})

test('a pinch stops at the maximum scale', () => {
	expect(followFingers({ ...DEFAULT_PLACEMENT, scale: 9 }, REFERENCE_SIZE, START, END).scale).toBe(
		10
	)
})

test('a drag past the horizon moves the reference a bounded distance', () => {
	const tilted = { ...DEFAULT_PLACEMENT, pageAngleDeg: 75 }

	const { y } = followFingers(tilted, REFERENCE_SIZE, [{ x: 360, y: 640 }], [{ x: 360, y: 0 }])

	expect(y).toBeLessThan(tilted.y)
	expect(y).toBeGreaterThan(-5000)
})

test('a drag near the horizon moves the reference as far as the finger', () => {
	const tilted = { ...DEFAULT_PLACEMENT, pageAngleDeg: 75 }
	const getCenterY = placement =>
		projectPoint(createOverlayMatrix(placement, REFERENCE_SIZE), { x: 0.5, y: 0.5 }).y

	const changes = followFingers(tilted, REFERENCE_SIZE, [{ x: 360, y: 440 }], [{ x: 360, y: 500 }])

	expect(getCenterY({ ...tilted, ...changes }) - getCenterY(tilted)).toBeCloseTo(60)
})

test('a drag cannot push the whole reference out of view', () => {
	expect(
		followFingers(DEFAULT_PLACEMENT, REFERENCE_SIZE, [{ x: 10, y: 470 }], [{ x: 700, y: 470 }])
	).toEqual({})
})
