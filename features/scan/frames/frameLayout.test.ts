import fc from 'fast-check'

import { getLongEdge } from '../../../core/geometry/size'
import { FRAMES } from './frameCatalog'
import { computeFrameLayout } from './frameLayout'

const SCAN_SIZE = { width: 3000, height: 4000 }

function checkLayouts(frames, assertLayout) {
	const edge = fc.integer({ min: 300, max: 4096 })
	const inputs = fc.record({
		frame: fc.constantFrom(...frames),
		artworkSize: fc.record({ width: edge, height: edge }),
		maxLongEdge: fc.integer({ min: 150, max: 4096 })
	})
	const property = fc.property(inputs, input => {
		assertLayout(computeFrameLayout(input.frame, input.artworkSize, input.maxLongEdge), input)
	})
	fc.assert(property, { seed: 1, numRuns: 500 })
}

test('without a frame the artwork fills the layout and there is no logo', () => {
	expect(computeFrameLayout(null, SCAN_SIZE, 400)).toEqual({
		size: { width: 300, height: 400 },
		artworkRect: { x: 0, y: 0, width: 300, height: 400 },
		logoRect: null
	})
})

test('artwork that fits keeps its resolution', () => {
	const layout = computeFrameLayout(FRAMES[0], { width: 601, height: 803 }, 4096)

	expect(layout.artworkRect).toMatchObject({ width: 601, height: 803 })
})

test('the long edge never exceeds maxLongEdge', () => {
	checkLayouts(FRAMES, ({ size }, { maxLongEdge }) => {
		expect(getLongEdge(size)).toBeLessThanOrEqual(maxLongEdge)
	})
})

test('all values are whole pixels', () => {
	checkLayouts(FRAMES, ({ size, artworkRect, logoRect }) => {
		const values = [size, artworkRect, logoRect ?? {}].flatMap(Object.values)
		expect(values).toEqual(values.map(Math.round))
	})
})

test('the artwork keeps its aspect ratio to within rounding', () => {
	checkLayouts(FRAMES, ({ artworkRect }, { artworkSize }) => {
		const scale = getLongEdge(artworkRect) / getLongEdge(artworkSize)
		expect(Math.abs(artworkRect.width - artworkSize.width * scale)).toBeLessThan(2)
		expect(Math.abs(artworkRect.height - artworkSize.height * scale)).toBeLessThan(2)
	})
})

test('the logo lies between the artwork and the bottom edge', () => {
	const logoFrames = FRAMES.filter(frame => frame.hasLogo)

	checkLayouts(logoFrames, ({ size, artworkRect, logoRect }) => {
		expect(logoRect.y).toBeGreaterThanOrEqual(artworkRect.y + artworkRect.height)
		expect(logoRect.y + logoRect.height).toBeLessThanOrEqual(size.height)
	})
})

test.each(FRAMES)('$name has the same proportions as a thumbnail and as an export', frame => {
	const [thumbnailFraction, exportFraction] = [200, 4096]
		.map(maxLongEdge => computeFrameLayout(frame, SCAN_SIZE, maxLongEdge))
		.map(({ artworkRect, size }) => artworkRect.x / size.width)

	expect(thumbnailFraction).toBeCloseTo(exportFraction, 2)
})
