import { Skia } from '@shopify/react-native-skia'

import { cpuImageRenderer } from '../../dev/imageRenderer.fake'
import { decodeImage, encodeImage } from './imageCodec'
import { getImageSize, readRgbaPixels, resizeImage } from './imagePixels'

function createRedImage() {
	return cpuImageRenderer.renderImage({ width: 8, height: 4 }, canvas =>
		canvas.drawColor(Skia.Color('red'))
	)
}

test('resizeImage keeps the color of a uniform image', () => {
	const resized = resizeImage(cpuImageRenderer, createRedImage(), { width: 1, height: 1 })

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

test.each(['jpg', 'png'])('an image encoded as %s decodes to the same size', format => {
	const decoded = decodeImage(encodeImage(createRedImage(), format))

	expect(getImageSize(decoded)).toEqual({ width: 8, height: 4 })
})

test('decodeImage names the byte count of undecodable data', () => {
	expect(() => decodeImage(new Uint8Array(3))).toThrow('3 bytes')
})
