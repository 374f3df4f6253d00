import { createTranslation, IDENTITY_MATRIX, projectPoint } from '../../geometry/matrix'
import { createRectQuad } from '../../geometry/quad'
import { fitHomography, measureDisagreement } from './homographyFit'

const PRIOR = { homography: IDENTITY_MATRIX, center: { x: 350, y: 600 } }
const CORNERS = createRectQuad({ x: 100, y: 300, width: 500, height: 600 })
const X_AXIS = { x: 1, y: 0 }
const Y_AXIS = { x: 0, y: 1 }

function createCornerConstraints(homography, normals) {
	return CORNERS.flatMap(source =>
		normals.map(normal => ({
			source,
			target: projectPoint(homography, source),
			normal,
			deviationPx: 0.1
		}))
	)
}

test('recovers a perspective homography from four corners', () => {
	const expected = [1.05, 0.04, -20, -0.03, 0.97, 35, 0.00005, -0.0001, 1]

	const fit = fitHomography(PRIOR, createCornerConstraints(expected, [X_AXIS, Y_AXIS]))

	expect(measureDisagreement(fit.homography, expected, CORNERS)).toBeLessThan(0.01)
})

test('returns the prior when there are no constraints', () => {
	const prior = { ...PRIOR, homography: createTranslation(12, -7) }

	const fit = fitHomography(prior, [])

	expect(measureDisagreement(fit.homography, prior.homography, CORNERS)).toBeCloseTo(0)
})

test('stays uncertain along a direction that no constraint measures', () => {
	const fit = fitHomography(PRIOR, createCornerConstraints(IDENTITY_MATRIX, [X_AXIS]))

	expect(fit.predictDeviationPx(CORNERS[0], X_AXIS)).toBeLessThan(0.2)
	expect(fit.predictDeviationPx(CORNERS[0], Y_AXIS)).toBeGreaterThan(50)
})
