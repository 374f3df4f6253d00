import { cpuImageRenderer } from '../../dev/imageRenderer.fake'
import { createArcDrawing, DRAWING_RECT, renderTracingScene } from '../../dev/jest/tracingScene'
import { createTranslation, IDENTITY_MATRIX } from '../geometry/matrix'
import { createRectQuad } from '../geometry/quad'
import { measureDisagreement } from '../vision/alignment/homographyFit'
import { alignFrames } from './frameAlignment'

const region = createRectQuad(DRAWING_RECT)
const drawing = createArcDrawing(1)

test('returns the homography in camera coordinates for frames of other pixel sizes', async () => {
	const sheetMotion = createTranslation(30, -20)
	const anchor = renderTracingScene({ drawing, pixelsPerUnit: 1.5 })
	const current = renderTracingScene({ drawing, sheetMotion, pixelsPerUnit: 0.75 })

	const result = await alignFrames(cpuImageRenderer, {
		anchor,
		current,
		region,
		initial: IDENTITY_MATRIX
	})
	anchor.dispose()
	current.dispose()

	expect(result.status).toBe('aligned')
	expect(measureDisagreement(result.homography, sheetMotion, region)).toBeLessThan(0.5)
})
