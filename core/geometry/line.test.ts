import { createLine, fitLine, getOffset, getPointAt, getPosition, intersectLines } from './line'

test('fitLine fits vertical points', () => {
	const line = fitLine([0, 1, 5].map(y => ({ x: 3, y })))

	expect(getOffset(line, { x: 3, y: 100 })).toBeCloseTo(0)
})

test('getOffset is positive below a line that points right', () => {
	const line = createLine({ x: 0, y: 0 }, { x: 10, y: 0 })

	expect(getOffset(line, { x: 4, y: 2 })).toBe(2)
})

test('getPointAt inverts getPosition and getOffset', () => {
	const line = createLine({ x: 1, y: 2 }, { x: 4, y: 6 })

	const point = getPointAt(line, 7, -3)

	expect(getPosition(line, point)).toBeCloseTo(7)
	expect(getOffset(line, point)).toBeCloseTo(-3)
})

test('intersectLines extends both lines', () => {
	const diagonal = createLine({ x: 0, y: 0 }, { x: 1, y: 1 })
	const vertical = createLine({ x: 5, y: 0 }, { x: 5, y: -1 })

	expect(intersectLines(diagonal, vertical)).toEqual({ x: expect.closeTo(5), y: expect.closeTo(5) })
})
