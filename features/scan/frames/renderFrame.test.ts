import { getImageSize } from '../../../core/imaging/imagePixels'
import { cpuImageRenderer } from '../../../dev/imageRenderer.fake'
import { findPixels, getColorDistance, readPixel } from '../../../dev/jest/testImages'
import { FRAMES } from './frameCatalog'
import { computeFrameLayout } from './frameLayout'
import { renderFrame } from './renderFrame'

const LOGO_BLUE = [0x1f, 0x6f, 0xeb]
const [OAK] = FRAMES

function renderSample(frame, maxLongEdge = 200, artworkSize = { width: 3000, height: 4000 }) {
	const layout = computeFrameLayout(frame, artworkSize, maxLongEdge)
	return { ...layout, image: renderFrame(cpuImageRenderer, frame, layout) }
}

function findLogoPixels(image) {
	return findPixels(image, color => getColorDistance(color, LOGO_BLUE) < 60)
}

function isInRect({ x, y }, rect) {
	return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height
}

function isWoodColor([red, , blue]) {
	return red - blue > 40
}

test.each(FRAMES)('$name is opaque and has the size of its layout', frame => {
	const { image, size } = renderSample(frame)

	expect(getImageSize(image)).toEqual(size)
	expect(findPixels(image, color => color[3] < 255)).toEqual([])
})

test.each(FRAMES.filter(frame => !frame.hasLogo))('$name has no logo pixels', frame => {
	expect(findLogoPixels(renderSample(frame).image)).toEqual([])
})

test.each(FRAMES.filter(frame => frame.hasLogo))(
	'$name has logo pixels only in logoRect',
	frame => {
		const { image, logoRect } = renderSample(frame)

		const logoPixels = findLogoPixels(image)

		expect(logoPixels).not.toEqual([])
		expect(logoPixels.filter(pixel => !isInRect(pixel, logoRect))).toEqual([])
	}
)

test.each([
	{ width: 4000, height: 400 },
	{ width: 400, height: 4000 },
	{ width: 1000, height: 1000 }
])('the moulding encloses $width x $height px artwork without a gap', artworkSize => {
	const { image, size } = renderSample(OAK, 400, artworkSize)
	const interior = { x: 2, y: 2, width: size.width - 4, height: size.height - 4 }

	const otherPixels = findPixels(image, color => !isWoodColor(color))

	expect(otherPixels.filter(pixel => !isInRect(pixel, interior))).toEqual([])
})

test('the light casts a shadow on the top of the mat and not on the bottom', () => {
	const { image, size, artworkRect } = renderSample(OAK, 400)
	const inset = Math.round(artworkRect.y * 0.44)

	const [topRed] = readPixel(image, 150, inset)
	const [bottomRed] = readPixel(image, 150, size.height - 1 - inset)

	expect(topRed).toBeLessThan(bottomRed - 20)
})
