import { cpuImageRenderer } from '../../../dev/imageRenderer.fake'
import {
	applyLampLight,
	findPixels,
	getColorDistance,
	readPixel,
	renderRects
} from '../../../dev/jest/testImages'
import { applyEvenLight } from './evenLight'

const SCAN_SIZE = { width: 200, height: 240 }
const EXPECTED_PAPER_COLOR = [246, 246, 246]

function createLampLitScan(rects) {
	return applyLampLight(renderRects(SCAN_SIZE, 'white', rects))
}

function countMarkedPixels(image) {
	return findPixels(image, color => getColorDistance(color, EXPECTED_PAPER_COLOR) > 4).length
}

test('lamp-lit paper becomes uniformly white', () => {
	const result = applyEvenLight(cpuImageRenderer, createLampLitScan([]))

	expect(countMarkedPixels(result)).toBe(0)
})

test('a pencil line of 6% contrast stays visible in the darkest corner', () => {
	const scan = createLampLitScan([{ x: 150, y: 220, width: 40, height: 1, color: '#F0F0F0' }])

	const result = applyEvenLight(cpuImageRenderer, scan)

	expect(
		getColorDistance(readPixel(result, 170, 220), readPixel(result, 170, 224))
	).toBeGreaterThan(10)
})

test.each([
	['pale graphite', [215, 215, 215]],
	['a yellow wash', [225, 215, 150]],
	['dark paint', [30, 50, 110]]
])('a large area of %s regains its color', (_, expectedColor) => {
	const area = { x: 25, y: 30, width: 150, height: 180, color: `rgb(${expectedColor})` }

	const result = applyEvenLight(cpuImageRenderer, createLampLitScan([area]))

	expect(getColorDistance(readPixel(result, 100, 120), expectedColor)).toBeLessThan(12)
})

test('dark paint leaves no halo on the paper', () => {
	const area = { x: 50, y: 60, width: 100, height: 100, color: 'black' }

	const result = applyEvenLight(cpuImageRenderer, createLampLitScan([area]))

	expect(countMarkedPixels(result)).toBe(area.width * area.height)
})

test('paper is corrected on both sides of a stripe that spans the sheet', () => {
	const stripe = { x: 0, y: 120, width: 200, height: 30, color: 'green' }

	const result = applyEvenLight(cpuImageRenderer, createLampLitScan([stripe]))

	expect(countMarkedPixels(result)).toBe(stripe.width * stripe.height)
})

test('a painting without bare paper keeps its colors', () => {
	const cloud = { x: 60, y: 60, width: 80, height: 80, color: 'rgb(250, 220, 180)' }
	const painting = renderRects(SCAN_SIZE, 'rgb(120, 110, 100)', [cloud])

	const result = applyEvenLight(cpuImageRenderer, painting)

	expect(getColorDistance(readPixel(result, 10, 10), [120, 110, 100])).toBeLessThan(5)
})

test('a black scan stays black', () => {
	const result = applyEvenLight(cpuImageRenderer, renderRects(SCAN_SIZE, 'black'))

	expect(readPixel(result, 100, 120)).toEqual([0, 0, 0, 255])
})

test('partly overexposed paper stays even', () => {
	const dimmerHalf = { x: 0, y: 0, width: 100, height: 240, color: '#FAFAFA' }

	const result = applyEvenLight(cpuImageRenderer, renderRects(SCAN_SIZE, 'white', [dimmerHalf]))

	expect(countMarkedPixels(result)).toBe(0)
})
