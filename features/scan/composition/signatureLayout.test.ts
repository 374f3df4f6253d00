import fc from 'fast-check'

import { createRectQuad } from '../../../core/geometry/quad'
import { applyTouchDelta } from '../../../core/geometry/touchDelta'
import { applyDeltaToPlacement, constrainPlacement, getSignatureSize } from './signatureLayout'

const ARTWORK_SIZE = { width: 300, height: 400 }
const CENTERED = { x: 0.5, y: 0.5, scale: 1, angleDeg: 0 }

const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true })

test('a constrained signature lies entirely on the artwork', () => {
	const placements = fc.record({
		x: createRange(-1, 2),
		y: createRange(-1, 2),
		scale: createRange(0.01, 20),
		angleDeg: createRange(-720, 720)
	})
	const property = fc.property(placements, createRange(0.1, 10), (placement, aspectRatio) => {
		const { x, y, scale, angleDeg } = constrainPlacement(placement, aspectRatio, ARTWORK_SIZE)

		const size = getSignatureSize(aspectRatio, ARTWORK_SIZE)
		const from = { x: size.width / 2, y: size.height / 2 }
		const transform = { from, to: { x: x * 300, y: y * 400 }, scale, rotationDeg: angleDeg }
		const margins = createRectQuad({ x: 0, y: 0, ...size })
			.map(corner => applyTouchDelta(transform, corner))
			.flatMap(corner => [corner.x, corner.y, 300 - corner.x, 400 - corner.y])
		expect(Math.min(...margins)).toBeGreaterThan(-1e-6)
	})

	fc.assert(property, { seed: 9 })
})

test('a placement inside the artwork is not changed', () => {
	expect(constrainPlacement(CENTERED, 3, ARTWORK_SIZE)).toEqual(CENTERED)
})

test('a pinch beside the signature does not move its center', () => {
	const pivot = { x: 20, y: 30 }
	const delta = { from: pivot, to: pivot, scale: 2, rotationDeg: 15 }

	const placement = applyDeltaToPlacement(CENTERED, delta, ARTWORK_SIZE)

	expect(placement).toEqual({ ...CENTERED, scale: 2, angleDeg: 15 })
})
