import { renderRects } from '../../dev/jest/testImages'
import { decodeImage, encodeImage } from './imageCodec'
import { getImageSize } from './imagePixels'

test.each(['jpg', 'png'])('an image encoded as %s decodes to the same size', format => {
	const image = renderRects({ width: 8, height: 4 }, 'red')

	const decoded = decodeImage(encodeImage(image, format))

	expect(getImageSize(decoded)).toEqual({ width: 8, height: 4 })
})

test('decodeImage names the byte count of undecodable data', () => {
	expect(() => decodeImage(new Uint8Array(3))).toThrow('3 bytes')
})
