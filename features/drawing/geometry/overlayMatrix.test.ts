import fc from 'fast-check'

import { CAMERA_CENTER } from '../../../core/geometry/cameraSpace'
import { getProjectionW, multiplyMatrices, projectPoint } from '../../../core/geometry/matrix'
import { getDistance, interpolatePoints } from '../../../core/geometry/point'
import { projectQuad, UNIT_QUAD } from '../../../core/geometry/quad'
import { estimateAspectRatio } from '../../../core/geometry/aspectRatio'
import { matchPoint } from '../../../dev/jest/matchPoint'
import { listCrosshairLines } from '../stage/sceneValues'
import { createOverlayMatrix } from './overlayMatrix'
import { DEFAULT_PLACEMENT } from './placement'
import { unprojectPoint } from './projection'
import { createViewportMatrix } from './viewport'

const REFERENCE_SIZE = { width: 600, height: 800 }

function projectCorners(changes) {
	return projectQuad(
		createOverlayMatrix({ ...DEFAULT_PLACEMENT, ...changes }, REFERENCE_SIZE),
		UNIT_QUAD
	)
}

test('a flip swaps the left and right corners', () => {
	expect(projectCorners({ flipped: true })[0]).toEqual(matchPoint(projectCorners({})[1]))
})

test('a page angle makes the top edge shorter than the bottom edge', () => {
	const [topLeft, topRight, bottomRight, bottomLeft] = projectCorners({ pageAngleDeg: 40 })

	expect(getDistance(topLeft, topRight)).toBeLessThan(getDistance(bottomLeft, bottomRight))
})

test('a tilted and rotated reference keeps its proportions on the paper', () => {
	const corners = projectCorners({ ...CAMERA_CENTER, pageAngleDeg: 40, rotationDeg: 25 })

	expect(estimateAspectRatio(corners, { width: 720, height: 1280 }, 26)).toBeCloseTo(600 / 800)
})

test('a key point tapped in one view is drawn on the same feature in any other view', () => {
	const between = (min, max) => fc.double({ min, max, noNaN: true })
	const screenMatrix = fc
		.record({
			placement: fc.record({
				x: between(0, 720),
				y: between(0, 1280),
				rotationDeg: between(-180, 180),
				scale: between(0.1, 10),
				flipped: fc.boolean(),
				pageAngleDeg: between(0, 75),
				pageHomography: fc.constant(null)
			}),
			viewport: fc.record({
				x: between(-2000, 50),
				y: between(-3000, 50),
				scale: between(0.5, 3.3)
			})
		})
		.map(({ placement, viewport }) =>
			multiplyMatrices(
				createViewportMatrix(viewport),
				createOverlayMatrix(placement, REFERENCE_SIZE)
			)
		)
	const isReachable = (matrix, point) =>
		getProjectionW(matrix, point) > 0.1 && getProjectionW(matrix, point) < 5

	fc.assert(
		fc.property(
			fc.record({ x: between(0, 1), y: between(0, 1) }),
			screenMatrix,
			screenMatrix,
			(feature, tapView, laterView) => {
				fc.pre(isReachable(tapView, feature) && isReachable(laterView, feature))

				const keyPoint = unprojectPoint(tapView, projectPoint(tapView, feature))
				const [, rightTip, , leftTip] = listCrosshairLines(laterView, [keyPoint])

				expect(interpolatePoints(leftTip, rightTip, 0.5)).toEqual(
					matchPoint(projectPoint(laterView, feature))
				)
			}
		),
		{ seed: 20270110, numRuns: 500 }
	)
})
