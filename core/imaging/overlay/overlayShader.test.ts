import { createColorImage, createGrayImage, renderMiddleRow } from '../../../dev/jest/overlayPixels'

function getDistinctColors(pixels) {
	return [...new Set(pixels.map(String))]
}

describe('original view', () => {
	const orange = createColorImage(() => [200, 100, 50, 255])

	test('shows the colors of the reference', () => {
		expect(renderMiddleRow(orange, {})[0]).toEqual([200, 100, 50, 255])
	})

	test('keeps the transparency of the reference at any brightness', () => {
		const transparent = createColorImage(() => [0, 0, 0, 0])

		expect(renderMiddleRow(transparent, { brightness: 100 })[0]).toEqual([0, 0, 0, 0])
	})

	test('opacity sets alpha', () => {
		const [[, , , alpha]] = renderMiddleRow(orange, { opacity: 0.4 })

		expect(alpha).toBe(102)
	})

	test.each([
		[80, [255, 180, 130, 255]],
		[-80, [120, 20, 0, 255]]
	])('brightness %i offsets and clips each channel', (brightness, expected) => {
		expect(renderMiddleRow(orange, { brightness })[0]).toEqual(expected)
	})
})

describe('value bands', () => {
	const ramp = createGrayImage(x => x, { width: 256, height: 1 })

	test.each([2, 3, 5, 7])('%i levels map luminance L to band floor(L * n / 256)', valueMode => {
		const row = renderMiddleRow(ramp, { valueMode }, 256)

		const bands = row.map(([red]) => Math.round((red / 255) * (valueMode - 1)))
		expect(bands).toEqual(row.map((_, level) => Math.floor((level * valueMode) / 256)))
	})

	test.each([2, 3, 5, 7])('%i levels give that many tones when magnified', valueMode => {
		expect(getDistinctColors(renderMiddleRow(ramp, { valueMode }, 1237))).toHaveLength(valueMode)
	})

	test.each([
		['red', [255, 0, 0, 255], 85],
		['green', [0, 255, 0, 255], 170],
		['blue', [0, 0, 255, 255], 0],
		['transparent black', [0, 0, 0, 0], 255]
	])('%s becomes the gray of its luminance on white', (_, color, level) => {
		const reference = createColorImage(() => color)

		expect(renderMiddleRow(reference, { valueMode: 7 })[0]).toEqual([level, level, level, 255])
	})

	test('simplify removes a thin detail before quantizing', () => {
		const reference = createGrayImage(x => (Math.abs(x - 500) < 3 ? 0 : 255))

		const row = renderMiddleRow(reference, { valueMode: 2, simplify: 10 })

		expect(getDistinctColors(row)).toEqual(['255,255,255,255'])
	})
})
