import fc from 'fast-check'

import { cpuImageRenderer } from '../../../dev/imageRenderer.fake'
import {
	createColorImage,
	createGrayImage,
	renderMiddleRow,
	renderRows,
	STRIP_SIZE
} from '../../../dev/jest/overlayPixels'
import { getImageSize } from '../imagePixels'
import { renderOverlaySource } from './overlaySource'

/** Returns the x coordinate of the center of each line that crosses the middle row. */
function findLines(reference, overrides = {}) {
	const row = renderMiddleRow(reference, { lineArt: true, ...overrides })
	const coverage = row.map(([, , , alpha]) => (alpha > 0 ? '1' : '0')).join('')
	return Array.from(coverage.matchAll(/1+/g), match => match.index + match[0].length / 2)
}

describe('source image', () => {
	test.each([false, true])('has a long edge of at most 2048 px with lineArt %s', lineArt => {
		const reference = createGrayImage(() => 128, { width: 4096, height: 32 })

		const source = renderOverlaySource(cpuImageRenderer, reference, { simplify: 0, lineArt })

		expect(getImageSize(source)).toEqual({ width: 2048, height: 16 })
	})

	test.each([512, 2048])(
		'simplify 10 blurs a %i px image with a relative radius of 20/1024',
		width => {
			const reference = createGrayImage(x => (x < width / 2 ? 0 : 255), { width, height: 8 })

			const row = renderMiddleRow(reference, { simplify: 10 })

			// Two standard deviations from an edge, a Gaussian blur has changed the level by 6.
			const blurredPixelCount = row.filter(([red]) => red >= 6 && red <= 249).length
			expect(Math.abs(blurredPixelCount / 2 - 20)).toBeLessThanOrEqual(2)
		}
	)

	test('simplify keeps the border opaque', () => {
		const reference = createGrayImage(() => 90)

		expect(renderMiddleRow(reference, { simplify: 10 })[0]).toEqual([90, 90, 90, 255])
	})
})

describe('line art', () => {
	test.each([2, 6, 12, 18])('an ink stroke %i px wide gives one line on its center', widthPx => {
		const reference = createGrayImage(x => (Math.abs(x + 0.5 - 500) < widthPx / 2 ? 10 : 245))

		const lines = findLines(reference)

		expect(lines).toHaveLength(1)
		expect(Math.abs(lines[0] - 500)).toBeLessThanOrEqual(1)
	})

	test.each([
		['hard', 0, 255, 0],
		['dark', 4, 16, 0],
		['hazy', 150, 162, 0],
		['simplified', 0, 255, 10]
	])('a %s edge gives one line on the edge', (_, darkLevel, lightLevel, simplify) => {
		const reference = createGrayImage(x => (x < 500 ? darkLevel : lightLevel))

		const lines = findLines(reference, { simplify })

		expect(lines).toHaveLength(1)
		expect(Math.abs(lines[0] - 500)).toBeLessThanOrEqual(2)
	})

	test('an edge between colors of equal luminance gives a line', () => {
		const reference = createColorImage(x => (x < 500 ? [255, 0, 0, 255] : [0, 130, 0, 255]))

		expect(findLines(reference)).toHaveLength(1)
	})

	test('a black stroke on a transparent background gives one line', () => {
		const reference = createColorImage(x => [0, 0, 0, Math.abs(x - 500) < 3 ? 255 : 0])

		expect(findLines(reference)).toHaveLength(1)
	})

	test('a ring gives a line on each side', () => {
		const reference = createGrayImage((x, y) =>
			Math.abs(Math.hypot(x - 500, y - 48) - 30) < 2 ? 0 : 255
		)

		expect(findLines(reference)).toHaveLength(2)
	})

	test('sensor noise gives no speckle', () => {
		const noise = fc.noBias(fc.integer({ min: 90, max: 130 }))
		const levels = fc.sample(noise, { seed: 1, numRuns: STRIP_SIZE.width * STRIP_SIZE.height })
		const reference = createGrayImage((x, y) => levels[y * STRIP_SIZE.width + x])

		const rows = renderRows(reference, { lineArt: true }, STRIP_SIZE)

		expect(rows.flat().filter(([, , , alpha]) => alpha > 0).length).toBe(0)
	})

	test('lines have the chosen color', () => {
		const reference = createGrayImage(x => (x < 500 ? 0 : 255))

		const row = renderMiddleRow(reference, { lineArt: true, lineColor: 'red' })

		expect(row[500]).toEqual([240, 20, 47, 255])
	})

	test.each([
		[128, 2],
		[200, 1]
	])('threshold %i keeps %i of a strong and a weak edge', (lineThreshold, expectedCount) => {
		const reference = createGrayImage(x => [20, 200, 220][Math.floor(x / 400)])

		expect(findLines(reference, { lineThreshold })).toHaveLength(expectedCount)
	})

	test('brightness removes an edge whose two sides it clips to white', () => {
		const reference = createGrayImage(x => [20, 180, 255][Math.floor(x / 400)])

		expect(findLines(reference, { brightness: 100 })).toHaveLength(1)
	})

	test('a reference one pixel high gives no lines', () => {
		const reference = createGrayImage(x => (x % 2) * 255, { width: 4000, height: 1 })

		expect(findLines(reference, { simplify: 10 })).toEqual([])
	})
})
