import fc from 'fast-check'

import { getDistance } from '../../../core/geometry/point'
import { UNIT_QUAD } from '../../../core/geometry/quad'
import { findTouchedCorner, getMagnifierCenter, MAGNIFIER_RADIUS } from './cornerLayout'

const PHOTO_RECT = { x: 20, y: 20, width: 300, height: 400 }
const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 }

const stageSizes = fc.record({
	width: fc.integer({ min: 320, max: 440 }),
	height: fc.integer({ min: 270, max: 600 })
})
// A finger that holds a corner can leave the stage.
const fingers = fc.record({
	x: fc.integer({ min: 0, max: 440 }),
	y: fc.integer({ min: -140, max: 760 })
})

test('a touch near a corner takes that corner', () => {
	expect(findTouchedCorner(UNIT_QUAD, PHOTO_RECT, { x: 300, y: 400 })).toBe(2)
})

test('a touch in the middle of the photo takes no corner', () => {
	expect(findTouchedCorner(UNIT_QUAD, PHOTO_RECT, { x: 170, y: 220 })).toBeNull()
})

test('the magnifier stays 44 points clear of the finger', () => {
	const property = fc.property(fingers, stageSizes, (finger, stageSize) => {
		const gap = getDistance(getMagnifierCenter(finger, stageSize), finger) - MAGNIFIER_RADIUS

		expect(gap).toBeGreaterThanOrEqual(44)
	})

	fc.assert(property, PROPERTY_OPTIONS)
})

test('the magnifier stays inside the stage', () => {
	const property = fc.property(fingers, stageSizes, (finger, { width, height }) => {
		const { x, y } = getMagnifierCenter(finger, { width, height })

		expect(Math.min(x, y, width - x, height - y)).toBeGreaterThanOrEqual(MAGNIFIER_RADIUS)
	})

	fc.assert(property, PROPERTY_OPTIONS)
})
