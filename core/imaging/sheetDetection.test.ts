import { Skia } from '@shopify/react-native-skia'
import fc from 'fast-check'

import { cpuImageRenderer } from '../../dev/imageRenderer.fake'
import { composeMatrices, createRotation, createTranslation } from '../geometry/matrix'
import { getDistance } from '../geometry/point'
import { createRectQuad, getSignedArea, projectQuad, scaleQuad } from '../geometry/quad'
import { createRandomGenerator } from '../vision/randomGenerator'
import { readRgbaPixels } from './imagePixels'
import { detectSheet } from './sheetDetection'

const SCENE_SIZE = { width: 360, height: 480 }
const MAX_CORNER_ERROR_PX = 1.5
const PAPER_COLOR = '#f4f1e8'

function createPolygon(...coordinates) {
	return coordinates.map(([x, y]) => ({ x, y }))
}

function createRect(x, y, width, height) {
	return createRectQuad({ x, y, width, height })
}

const WHOLE_SCENE = createRect(0, 0, SCENE_SIZE.width, SCENE_SIZE.height)
const SHEET_CORNERS = createPolygon([92, 104], [270, 116], [296, 378], [58, 366])
const DESK = { color: '#96633c', polygon: WHOLE_SCENE }
const SHEET = { color: PAPER_COLOR, polygon: SHEET_CORNERS }

function createWoodGrain() {
	const getRandom = createRandomGenerator(1)
	return Array.from({ length: 60 }, (_, index) => ({
		color: `rgba(60, 30, 10, ${(0.1 + 0.4 * getRandom()).toFixed(2)})`,
		polygon: createRect(6 * index, 0, 1 + 5 * getRandom(), SCENE_SIZE.height)
	}))
}

function createCuttingMat() {
	const columns = Array.from({ length: 15 }, (_, index) => createRect(40 + 20 * index, 40, 1, 400))
	const rows = Array.from({ length: 21 }, (_, index) => createRect(40, 40 + 20 * index, 280, 1))
	return [
		{ color: '#1d5c45', polygon: createRect(20, 20, 320, 440) },
		...[...columns, ...rows].map(polygon => ({ color: '#b9d8c8', polygon }))
	]
}

/** Fills each layer's polygon in order, with the scene stretched to `size` pixels. */
function renderScene(layers, size = SCENE_SIZE) {
	return cpuImageRenderer.renderImage(size, canvas => {
		canvas.scale(size.width / SCENE_SIZE.width, size.height / SCENE_SIZE.height)
		const paint = Skia.Paint()
		for (const { color, polygon } of layers) {
			const path = Skia.Path.Polygon(polygon, true)
			paint.setColor(Skia.Color(color))
			canvas.drawPath(path, paint)
			path.dispose()
		}
		paint.dispose()
	})
}

/** Returns the detected corners in scene coordinates, or null. */
async function detectInScene(layers, { size = SCENE_SIZE, quality = 'final' } = {}) {
	const image = renderScene(layers, size)
	const quad = await detectSheet(cpuImageRenderer, image, quality)
	image.dispose()
	return quad && scaleQuad(quad, SCENE_SIZE.width, SCENE_SIZE.height)
}

function expectCorners(actual, expected) {
	expect(actual).not.toBeNull()
	const errors = expected.map((corner, index) => getDistance(corner, actual[index]))
	expect(Math.max(...errors)).toBeLessThan(MAX_CORNER_ERROR_PX)
}

test.each([
	['live', 270, 480],
	['live', 720, 960],
	['final', 1200, 1600],
	['final', 640, 480]
])('%s detection finds a tilted sheet in a %dx%d px image', async (quality, width, height) => {
	const corners = await detectInScene([DESK, SHEET], { size: { width, height }, quality })

	expectCorners(corners, SHEET_CORNERS)
})

test('corners run clockwise from the top left at any rotation', async () => {
	const property = fc.asyncProperty(fc.integer({ min: 0, max: 179 }), async angleDeg => {
		const pose = composeMatrices([createRotation(angleDeg), createTranslation(180, 240)])
		const polygon = projectQuad(pose, createRect(-85, -120, 170, 240))

		const corners = await detectInScene([DESK, { ...SHEET, polygon }])

		const sums = corners.map(({ x, y }) => x + y)
		expect(sums[0] - Math.min(...sums)).toBeLessThan(MAX_CORNER_ERROR_PX)
		expect(getSignedArea(corners) / getSignedArea(polygon)).toBeCloseTo(1, 1)
	})

	await fc.assert(property, { seed: 1, numRuns: 12 })
})

test.each([
	['an edge', createPolygon([0, 220], [110, 200], [124, 250], [0, 310])],
	['a corner', createPolygon([262, 362], [284, 340], [360, 420], [320, 460])]
])('finds a sheet with a hand over %s', async (_, polygon) => {
	const corners = await detectInScene([DESK, SHEET, { color: '#d9a184', polygon }])

	expectCorners(corners, SHEET_CORNERS)
})

test('finds the whole sheet when a shadow crosses it', async () => {
	const polygon = createPolygon([0, 290], [360, 230], [360, 480], [0, 480])

	const corners = await detectInScene([DESK, SHEET, { color: 'rgba(0, 0, 0, 0.5)', polygon }])

	expectCorners(corners, SHEET_CORNERS)
})

test('excludes the shadow that a canvas casts on a wall', async () => {
	const wall = { color: '#d8d2c8', polygon: WHOLE_SCENE }
	const shadow = { color: 'rgba(0, 0, 0, 0.45)', polygon: createRect(78, 120, 220, 280) }
	const painting = { color: '#31589c', polygon: createRect(70, 96, 220, 280) }

	const corners = await detectInScene([wall, shadow, painting])

	expectCorners(corners, painting.polygon)
})

test('finds a small blank sheet on wood grain', async () => {
	const polygon = createPolygon([126, 150], [226, 146], [232, 288], [132, 292])

	const corners = await detectInScene([DESK, ...createWoodGrain(), { ...SHEET, polygon }])

	expectCorners(corners, polygon)
})

test('does not extend a sheet along wood grain to a pencil', async () => {
	const polygon = createRect(120, 110, 110, 150)
	const grain = { color: '#a06d44', polygon: createRect(120, 0, 110, 380) }
	const pencil = { color: '#1f513f', polygon: createRect(112, 380, 126, 9) }

	const corners = await detectInScene([DESK, grain, pencil, { ...SHEET, polygon }])

	expectCorners(corners, polygon)
})

test('prefers a sheet to the cutting mat under it', async () => {
	const corners = await detectInScene([DESK, ...createCuttingMat(), SHEET])

	expectCorners(corners, SHEET_CORNERS)
})

test('prefers a sheet to a dark rectangle painted on it', async () => {
	const rectangle = { color: '#202028', polygon: createRect(110, 150, 140, 190) }

	const corners = await detectInScene([DESK, SHEET, rectangle])

	expectCorners(corners, SHEET_CORNERS)
})

test.each([
	['white paper on a light desk', PAPER_COLOR, '#e6e3da'],
	['gray paper on a white desk', '#a0a0a0', '#f0f0f0'],
	['a sheet in dim light', '#2a2926', '#1a110a']
])('finds %s', async (_, paperColor, deskColor) => {
	const corners = await detectInScene([
		{ ...DESK, color: deskColor },
		{ ...SHEET, color: paperColor }
	])

	expectCorners(corners, SHEET_CORNERS)
})

test('extrapolates a corner that the image crops', async () => {
	const polygon = createPolygon([70, 70], [290, 130], [208, 430], [-12, 370])

	const corners = await detectInScene([DESK, { ...SHEET, polygon }])

	expectCorners(corners, polygon)
})

test('returns null for a page that nearly matches the desk', async () => {
	expect(await detectInScene([{ ...DESK, color: '#f3f0e7' }, SHEET])).toBeNull()
})

test('returns null for a desk without a sheet', async () => {
	const pencil = { color: '#1f513f', polygon: createRect(70, 300, 220, 9) }

	expect(await detectInScene([DESK, ...createWoodGrain(), pencil])).toBeNull()
})

test('returns null for an image of one pixel', async () => {
	expect(await detectInScene([DESK, SHEET], { size: { width: 1, height: 1 } })).toBeNull()
})

test('lets other tasks run several times during a detection', async () => {
	const runTask = jest.fn()
	const interval = setInterval(runTask, 0)

	await detectInScene([DESK, SHEET])
	clearInterval(interval)

	expect(runTask.mock.calls.length).toBeGreaterThanOrEqual(3)
})

test('does not dispose the input image', async () => {
	const image = renderScene([DESK, SHEET])

	await detectSheet(cpuImageRenderer, image, 'live')

	expect(readRgbaPixels(image)).toMatchObject(SCENE_SIZE)
})

test('disposes both downscaled images', async () => {
	const disposeSpies = []
	const renderer = {
		renderImage(size, draw) {
			const image = cpuImageRenderer.renderImage(size, draw)
			disposeSpies.push(jest.spyOn(image, 'dispose'))
			return image
		}
	}

	await detectSheet(renderer, renderScene([DESK, SHEET], { width: 450, height: 600 }), 'live')

	expect(disposeSpies.map(spy => spy.mock.calls.length)).toEqual([1, 1])
})
