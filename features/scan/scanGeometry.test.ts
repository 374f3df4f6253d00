import { createRectQuad, scaleQuad, type Quad } from '../../core/geometry/quad'
import { getSheetCorners } from '../../dev/scene/sceneGeometry'
import {
	getArtworkAspectRatio,
	getArtworkCorners,
	getArtworkSize,
	rotateCorners
} from './scanGeometry'

const RAW_SIZE = { width: 3000, height: 4000 }
const CORNERS = createRectQuad({ x: 0.125, y: 0.25, width: 0.5, height: 0.625 })
const PIXEL_CORNERS = scaleQuad(CORNERS, RAW_SIZE.width, RAW_SIZE.height)
const SCAN = {
	corners: CORNERS,
	quarterTurnCount: 0,
	rawSize: RAW_SIZE,
	focalLength35mm: 26,
	ratioPreset: 'auto' as const
}

test('a quarter turn makes the bottom left corner the first', () => {
	expect(rotateCorners(CORNERS, 1)).toEqual(
		createRectQuad({ x: 0.125, y: 0.125, width: 0.625, height: 0.5 })
	)
})

test.each([0, 1, 2, 3])('completing the circle undoes %i quarter turns', quarterTurnCount => {
	const rotated = rotateCorners(CORNERS, quarterTurnCount)

	expect(rotateCorners(rotated, 4 - quarterTurnCount)).toEqual(CORNERS)
})

test('the artwork of a turned photo starts at the bottom left of the stored photo', () => {
	const [first] = getArtworkCorners({ ...SCAN, quarterTurnCount: 1 }, RAW_SIZE)

	expect(first).toEqual(PIXEL_CORNERS[3])
})

test('swapping the left and right handles does not mirror the artwork', () => {
	const corners: Quad = [CORNERS[1], CORNERS[0], CORNERS[3], CORNERS[2]]

	expect(getArtworkCorners({ ...SCAN, corners }, RAW_SIZE)).toEqual(PIXEL_CORNERS)
})

test('the automatic ratio of an A4 sheet at a pitch of 30 degrees is its true ratio', () => {
	const pose = { offsetX: 0, offsetY: 100, rotationDeg: 5, pitchDeg: 30 }
	const corners = scaleQuad(getSheetCorners(pose, RAW_SIZE), 1 / 3000, 1 / 4000)

	expect(getArtworkAspectRatio({ ...SCAN, corners })).toBeCloseTo(Math.SQRT1_2, 2)
})

test.each([
	['portrait', 0, 4 / 5],
	['landscape', 1, 5 / 4]
])('a preset follows %s artwork', (_, quarterTurnCount, expectedRatio) => {
	const ratio = getArtworkAspectRatio({ ...SCAN, quarterTurnCount, ratioPreset: 'fourByFive' })

	expect(ratio).toBeCloseTo(expectedRatio)
})

test('a preset keeps the resolution of the longest side', () => {
	expect(getArtworkSize({ ...SCAN, ratioPreset: 'square' })).toEqual({ width: 2500, height: 2500 })
})

test('the long edge of the artwork is limited to 4096 px', () => {
	const size = getArtworkSize({ ...SCAN, rawSize: { width: 6000, height: 8000 } })

	expect(size).toEqual({ width: 2458, height: 4096 })
})
