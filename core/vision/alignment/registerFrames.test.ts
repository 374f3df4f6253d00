import {
	createArcDrawing,
	createCenteredMotion,
	DRAWING_RECT,
	renderTracingPixels,
	SHEET_RECT
} from '../../../dev/jest/tracingScene'
import {
	composeMatrices,
	createRotation,
	createScale,
	createTranslation,
	IDENTITY_MATRIX
} from '../../geometry/matrix'
import { createRectQuad } from '../../geometry/quad'
import { measureDisagreement } from './homographyFit'
import { registerFrames } from './registerFrames'

const REGION = createRectQuad(DRAWING_RECT)
const OVERSIZED_REGION = createRectQuad({ x: -100, y: -50, width: 900, height: 1400 })
const SLIDE = createCenteredMotion([createRotation(5), createTranslation(40, -55)])
/** Puts every edge of the sheet outside the frame. */
const CLOSE_UP = createCenteredMotion([createScale(2.4, 2.4)])
const SLID_CLOSE_UP = composeMatrices([CLOSE_UP, SLIDE])
const drawing = createArcDrawing(1)

function registerScenes(anchorScene, currentScene, options = {}) {
	return registerFrames({
		anchor: renderTracingPixels(anchorScene),
		current: renderTracingPixels(currentScene),
		region: REGION,
		initial: IDENTITY_MATRIX,
		...options
	})
}

function expectAlignment(result, expectedHomography) {
	expect(result).toMatchObject({ status: 'aligned' })
	expect(measureDisagreement(result.homography, expectedHomography, REGION)).toBeLessThan(1)
}

function drawGraphPaper(canvas, paint) {
	const { x, y, width, height } = SHEET_RECT
	for (let left = x; left < x + width; left += 20) canvas.drawLine(left, y, left, y + height, paint)
	for (let top = y; top < y + height; top += 20) canvas.drawLine(x, top, x + width, top, paint)
}

describe('aligns', () => {
	test('a sheet that slid on the desk', async () => {
		const result = await registerScenes({ drawing }, { drawing, sheetMotion: SLIDE })

		expectAlignment(result, SLIDE)
	})

	test('by the strokes alone when no edge is visible', async () => {
		const result = await registerScenes(
			{ drawing, sheetMotion: CLOSE_UP },
			{ drawing, sheetMotion: SLID_CLOSE_UP }
		)

		expectAlignment(result, SLIDE)
	})

	test('by the edges alone when the anchor is blank', async () => {
		const result = await registerScenes({}, { drawing, sheetMotion: SLIDE })

		expectAlignment(result, SLIDE)
	})

	test('a change of perspective, from a rough initial estimate', async () => {
		const sheetMotion = createCenteredMotion([
			createRotation(30),
			[0.8, 0, 0, 0, 0.75, 0, 0, -0.0002, 1]
		])
		const initial = createCenteredMotion([createRotation(28), createScale(0.8, 0.8)])

		const result = await registerScenes({ drawing }, { drawing, sheetMotion }, { initial })

		expectAlignment(result, sheetMotion)
	})

	test('a drawing that has gained strokes', async () => {
		const result = await registerScenes(
			{ drawing, sheetMotion: CLOSE_UP },
			{ drawing: createArcDrawing(1, 48), sheetMotion: SLID_CLOSE_UP }
		)

		expectAlignment(result, SLIDE)
	})

	test('a drawing that a hand partly covers', async () => {
		const handRect = { x: 300, y: 560, width: 400, height: 700 }

		const result = await registerScenes({ drawing }, { drawing, sheetMotion: SLIDE, handRect })

		expectAlignment(result, SLIDE)
	})

	test('under dimmer light', async () => {
		const result = await registerScenes(
			{ drawing },
			{ drawing, sheetMotion: SLIDE, brightness: 0.4 }
		)

		expectAlignment(result, SLIDE)
	})

	test('to the sheet, not the desk, when the region extends past the frame', async () => {
		const result = await registerScenes({}, { sheetMotion: SLIDE }, { region: OVERSIZED_REGION })

		expectAlignment(result, SLIDE)
	})

	test('with the counterclockwise region of a mirrored overlay', async () => {
		const region = [...REGION].reverse()

		const result = await registerScenes(
			{ drawing, sheetMotion: CLOSE_UP },
			{ drawing, sheetMotion: SLID_CLOSE_UP },
			{ region }
		)

		expectAlignment(result, SLIDE)
	})
})

describe('declines', () => {
	test('another drawing on a sheet at the same position', async () => {
		const result = await registerScenes({ drawing }, { drawing: createArcDrawing(2) })

		expect(result).toEqual({ status: 'declined', reason: 'noMatch' })
	})

	test('a frame without the sheet', async () => {
		const result = await registerScenes({ drawing }, { sheetMotion: createTranslation(2000, 0) })

		expect(result).toEqual({ status: 'declined', reason: 'noMatch' })
	})

	test('a blank sheet of another shape', async () => {
		const result = await registerScenes(
			{},
			{ sheetMotion: createCenteredMotion([createScale(1, 0.95)]) }
		)

		expect(result).toEqual({ status: 'declined', reason: 'noMatch' })
	})

	test('a blank sheet with one edge outside the frame', async () => {
		const result = await registerScenes({}, { sheetMotion: createTranslation(140, 0) })

		expect(result).toEqual({ status: 'declined', reason: 'tooFewFeatures' })
	})

	test('strokes too close together to determine the corners of the region', async () => {
		const smallDrawing = createArcDrawing(1, 4, { x: 290, y: 540, width: 36, height: 36 })

		const result = await registerScenes(
			{ drawing: smallDrawing, sheetMotion: CLOSE_UP },
			{ drawing: smallDrawing, sheetMotion: SLID_CLOSE_UP },
			{ region: OVERSIZED_REGION }
		)

		expect(result).toEqual({ status: 'declined', reason: 'tooFewFeatures' })
	})

	test('a repeating pattern that fits at several positions', async () => {
		const result = await registerScenes(
			{ drawing: drawGraphPaper, sheetMotion: CLOSE_UP },
			{ drawing: drawGraphPaper, sheetMotion: SLID_CLOSE_UP }
		)

		expect(result.status).toBe('declined')
	})

	test('a region that lies on the desk', async () => {
		const region = createRectQuad({ x: 60, y: 20, width: 600, height: 240 })

		const result = await registerScenes({ drawing }, { drawing, sheetMotion: SLIDE }, { region })

		expect(result).toEqual({ status: 'declined', reason: 'tooFewFeatures' })
	})

	test('an anchor that shows only a wooden desk', async () => {
		const emptyDesk = { deskColor: '#d09858', sheetMotion: createTranslation(2000, 0) }

		const result = await registerScenes(emptyDesk, emptyDesk)

		expect(result).toEqual({ status: 'declined', reason: 'tooFewFeatures' })
	})

	test('a dark frame', async () => {
		const result = await registerScenes({ drawing }, { drawing, brightness: 0.1 })

		expect(result).toEqual({ status: 'declined', reason: 'tooDark' })
	})
})
