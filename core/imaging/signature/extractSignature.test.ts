import { cpuImageRenderer } from '../../../dev/imageRenderer.fake'
import { applyLampLight, findPixels, renderRects } from '../../../dev/jest/testImages'
import { createRandomGenerator } from '../../vision/randomGenerator'
import { getImageSize } from '../imagePixels'
import { extractSignature } from './extractSignature'

const PHOTO_SIZE = { width: 240, height: 160 }
/** The cross spans 100 x 60 px, and the margin is 3 px. */
const TRIMMED_SIZE = { width: 106, height: 66 }
const CROSS_AREA = 100 * 3 + 60 * 3 - 3 * 3

function createCross(color = '#202020') {
	return [
		{ x: 70, y: 80, width: 100, height: 3, color },
		{ x: 100, y: 50, width: 3, height: 60, color }
	]
}

function createGrain() {
	const getRandom = createRandomGenerator(1)
	return Array.from({ length: 2000 }, () => ({
		x: getRandom() * PHOTO_SIZE.width,
		y: getRandom() * PHOTO_SIZE.height,
		width: 1,
		height: 1,
		color: '#EEEEEE'
	}))
}

function extractFromPaper(rects) {
	const photo = applyLampLight(renderRects(PHOTO_SIZE, 'white', [...createGrain(), ...rects]))
	return extractSignature(cpuImageRenderer, photo)
}

function countBlackPixels(image) {
	return findPixels(image, ([red, green, blue, alpha]) => red + green + blue === 0 && alpha > 240)
		.length
}

function countVisiblePixels(image) {
	return findPixels(image, color => color[3] > 8).length
}

test.each(['#202020', '#3050C0', '#A0A0A0'])('%s ink becomes opaque black', color => {
	expect(countBlackPixels(extractFromPaper(createCross(color)))).toBe(CROSS_AREA)
})

test('grainy paper in uneven light becomes transparent', () => {
	expect(countVisiblePixels(extractFromPaper(createCross()))).toBe(CROSS_AREA)
})

test('the signature is trimmed to its ink and a margin', () => {
	expect(getImageSize(extractFromPaper(createCross()))).toEqual(TRIMMED_SIZE)
})

test('a shadow across the signature neither adds nor removes ink', () => {
	const shadow = { x: 130, y: 0, width: 110, height: 160, color: '#00000060' }

	expect(countVisiblePixels(extractFromPaper([...createCross(), shadow]))).toBe(CROSS_AREA)
})

test.each([
	['a distant speck', { x: 200, y: 30, width: 3, height: 3, color: 'black' }],
	['a strip of desk', { x: 0, y: 130, width: 240, height: 30, color: '#70451F' }],
	['the edge of the sheet', { x: 8, y: 0, width: 2, height: 160, color: '#606060' }]
])('%s is trimmed away', (_, rect) => {
	expect(getImageSize(extractFromPaper([...createCross(), rect]))).toEqual(TRIMMED_SIZE)
})

test('wood grain beside the sheet is not ink', () => {
	const desk = { x: 0, y: 0, width: 60, height: 160, color: '#C08040' }
	const grainLine = { x: 35, y: 20, width: 2, height: 120, color: '#603010' }

	expect(getImageSize(extractFromPaper([...createCross(), desk, grainLine]))).toEqual(TRIMMED_SIZE)
})

test('a dot near a stroke is kept', () => {
	const dot = { x: 100, y: 43, width: 3, height: 3, color: '#202020' }

	expect(countBlackPixels(extractFromPaper([...createCross(), dot]))).toBe(CROSS_AREA + 9)
})

test('paper with only a speck has no signature', () => {
	expect(extractFromPaper([{ x: 120, y: 80, width: 3, height: 3, color: 'black' }])).toBeNull()
})

test.each(['white', 'black', 'transparent'])('a %s image has no signature', color => {
	expect(extractSignature(cpuImageRenderer, renderRects(PHOTO_SIZE, color))).toBeNull()
})

test('white ink on a transparent background becomes black and trimmed', () => {
	const cutout = renderRects(PHOTO_SIZE, 'transparent', createCross('white'))

	const signature = extractSignature(cpuImageRenderer, cutout)

	expect(getImageSize(signature)).toEqual(TRIMMED_SIZE)
	expect(countBlackPixels(signature)).toBe(CROSS_AREA)
})

test('a large signature is reduced to 1024 px', () => {
	const stroke = { x: 100, y: 100, width: 1800, height: 12, color: 'black' }
	const photo = renderRects({ width: 2000, height: 200 }, 'white', [stroke])

	expect(extractSignature(cpuImageRenderer, photo).width()).toBe(1024)
})
