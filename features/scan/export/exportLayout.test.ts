import fc from 'fast-check'

import { getLongEdge } from '../../../core/geometry/size'
import { FRAMES } from '../frames/frameCatalog'
import { computeExportLayout } from './exportLayout'

function checkLayouts(frames, assertLayout) {
	const edge = fc.integer({ min: 300, max: 4096 })
	const property = fc.property(
		fc.constantFrom(...frames),
		fc.record({ width: edge, height: edge }),
		fc.constantFrom(1, 1.75, 2, 2.625, 3, 3.5),
		(frame, artworkSize, pixelRatio) => {
			assertLayout(computeExportLayout(frame, artworkSize, pixelRatio), pixelRatio)
		}
	)
	fc.assert(property, { seed: 1, numRuns: 500 })
}

test('a view of whole points has exactly the pixels of the layout', () => {
	checkLayouts([null, ...FRAMES], ({ size }, pixelRatio) => {
		const getViewPx = lengthPx => Math.round(Math.round(lengthPx / pixelRatio) * pixelRatio)
		expect({ width: getViewPx(size.width), height: getViewPx(size.height) }).toEqual(size)
	})
})

test('the long edge never exceeds 4096 px', () => {
	checkLayouts([null, ...FRAMES], ({ size }) => {
		expect(getLongEdge(size)).toBeLessThanOrEqual(4096)
	})
})

test('unframed artwork fills the layout', () => {
	checkLayouts([null], ({ size, artworkRect }) => {
		expect(artworkRect).toEqual({ x: 0, y: 0, ...size })
	})
})
