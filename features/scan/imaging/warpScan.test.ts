import { computeHomography } from '../../../core/geometry/homography'
import { createRectQuad } from '../../../core/geometry/quad'
import { readRgbaPixels } from '../../../core/imaging/imagePixels'
import { cpuImageRenderer } from '../../../dev/imageRenderer.fake'
import { findPixels, readPixel, renderRects } from '../../../dev/jest/testImages'
import { warpScan } from './warpScan'

const SHEET_SIZE = { width: 80, height: 80 }
const SHEET_CORNERS = createRectQuad({ x: 0, y: 0, ...SHEET_SIZE })
const TILTED_CORNERS = [
	{ x: 30, y: 20 },
	{ x: 70, y: 25 },
	{ x: 90, y: 80 },
	{ x: 10, y: 80 }
]
const RED = [255, 0, 0, 255]
const WHITE = [255, 255, 255, 255]

/** The top left quadrant is red. */
function createSheet() {
	return renderRects(SHEET_SIZE, 'white', [{ x: 0, y: 0, width: 40, height: 40, color: 'red' }])
}

function createTiltedPhoto() {
	const sheet = createSheet()
	return cpuImageRenderer.renderImage({ width: 100, height: 100 }, canvas => {
		canvas.concat(computeHomography(SHEET_CORNERS, TILTED_CORNERS))
		canvas.drawImage(sheet, 0, 0)
	})
}

test('the center of a tilted sheet becomes the center of the scan', () => {
	const scan = warpScan(cpuImageRenderer, createTiltedPhoto(), TILTED_CORNERS, SHEET_SIZE)

	expect(readPixel(scan, 35, 35)).toEqual(RED)
	expect(readPixel(scan, 44, 35)).toEqual(WHITE)
	expect(readPixel(scan, 35, 44)).toEqual(WHITE)
})

test('the first corner becomes the top left', () => {
	const [first, ...others] = SHEET_CORNERS

	const scan = warpScan(cpuImageRenderer, createSheet(), [...others, first], SHEET_SIZE)

	expect(readPixel(scan, 0, 79)).toEqual(RED)
})

test('a scan of the whole photo keeps every pixel', () => {
	const sheet = createSheet()

	const scan = warpScan(cpuImageRenderer, sheet, SHEET_CORNERS, SHEET_SIZE)

	expect(readRgbaPixels(scan)).toEqual(readRgbaPixels(sheet))
})

test('corners beyond the photo repeat its edge pixels', () => {
	const corners = createRectQuad({ x: -10, y: -10, width: 100, height: 100 })

	const scan = warpScan(cpuImageRenderer, createSheet(), corners, SHEET_SIZE)

	expect(readPixel(scan, 0, 0)).toEqual(RED)
})

test('a transparent photo gives an opaque scan', () => {
	const scan = warpScan(
		cpuImageRenderer,
		renderRects(SHEET_SIZE, 'transparent'),
		SHEET_CORNERS,
		SHEET_SIZE
	)

	expect(findPixels(scan, color => color[3] < 255)).toEqual([])
})

test('collapsed corners throw a RangeError', () => {
	const corners = createRectQuad({ x: 0, y: 0, width: 80, height: 0 })

	expect(() => warpScan(cpuImageRenderer, createSheet(), corners, SHEET_SIZE)).toThrow(RangeError)
})
