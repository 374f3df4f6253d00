import { cpuImageRenderer } from '../../../dev/imageRenderer.fake'
import { readPixel, renderRects } from '../../../dev/jest/testImages'
import { tintSignature } from './tintSignature'

test.each([
	['#000000FF', [255, 255, 255, 255]],
	['#00000080', [255, 255, 255, 128]],
	['#00000000', [0, 0, 0, 0]]
])('a white tint converts %s to %j', (inkColor, expectedColor) => {
	const signature = renderRects({ width: 2, height: 2 }, inkColor)

	const tinted = tintSignature(cpuImageRenderer, signature, 'white')

	expect(readPixel(tinted, 0, 0)).toEqual(expectedColor)
})
