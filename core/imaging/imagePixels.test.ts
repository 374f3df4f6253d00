import { Skia } from '@shopify/react-native-skia'

import { cpuImageRenderer } from '../../dev/imageRenderer.fake'
import { renderRects } from '../../dev/jest/testImages'
import { readRgbaPixels, resizeImage } from './imagePixels'

test('resizeImage keeps the color of a uniform image', () => {
	const image = renderRects({ width: 8, height: 4 }, 'red')

	const resized = resizeImage(cpuImageRenderer, image, { width: 1, height: 1 })

	expect([...readRgbaPixels(resized).data]).toEqual([255, 0, 0, 255])
})

test('resizeImage averages fine stripes instead of aliasing them', () => {
	const stripes = cpuImageRenderer.renderImage({ width: 256, height: 256 }, canvas => {
		canvas.clear(Skia.Color('white'))
		for (let x = 0; x < 256; x += 2)
			canvas.drawRect({ x, y: 0, width: 1, height: 256 }, Skia.Paint())
	})

	const { data } = readRgbaPixels(resizeImage(cpuImageRenderer, stripes, { width: 7, height: 7 }))

	const redValues = data.filter((_, index) => index % 4 === 0)
	expect(Math.max(...redValues) - Math.min(...redValues)).toBeLessThan(4)
})
