import { matchPoint } from '../../../dev/jest/matchPoint'
import { getBaseViewport, toCameraPoint, zoomViewport } from './viewport'

const PHONE_SIZE = { width: 390, height: 844 }
const BASE = getBaseViewport(PHONE_SIZE)
const FOCUS = { x: 150, y: 300 }

function pinchBy(factor) {
	const getFingers = radius =>
		[-radius, radius].map(offset => ({ x: FOCUS.x + offset, y: FOCUS.y }))
	return zoomViewport(BASE, PHONE_SIZE, getFingers(10), getFingers(10 * factor))
}

test('the camera view covers a phone screen', () => {
	expect(BASE.x).toBeLessThan(0)
})

test('the camera view is fitted on a tablet', () => {
	expect(getBaseViewport({ width: 820, height: 1180 }).x).toBeGreaterThan(0)
})

test('a pinch keeps the point between the fingers in place', () => {
	expect(toCameraPoint(pinchBy(3), FOCUS)).toEqual(matchPoint(toCameraPoint(BASE, FOCUS)))
})

test('zoom stops at 5x', () => {
	expect(pinchBy(12).scale / BASE.scale).toBeCloseTo(5)
})

test('zooming out stops at the whole camera view', () => {
	expect(pinchBy(0.1).scale * 720).toBeCloseTo(PHONE_SIZE.width)
})
