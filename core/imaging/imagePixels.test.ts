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

test.each(['jpg', 'png'])('an image encoded as %s decodes to the same size', format => {
	const decoded = decodeImage(encodeImage(createRedImage(), format))

	expect(getImageSize(decoded)).toEqual({ width: 8, height: 4 })
})

test('decodeImage names the byte count of undecodable data', () => {
	expect(() => decodeImage(new Uint8Array(3))).toThrow('3 bytes')
})
