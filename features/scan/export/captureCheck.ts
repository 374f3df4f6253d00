import type { SkImage } from '@shopify/react-native-skia'

import type { Rect } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { decodeImage } from '../../../core/imaging/imageCodec'
import { drawImageInRect, getImageSize, readRgbaPixels } from '../../../core/imaging/imagePixels'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'
import type { FrameLayout } from '../frames/frameLayout'

const SAMPLE_EDGE = 32
/** In samples. Keeps the frame, which downscaling blurs into the artwork, out of the measure. */
const SAMPLE_INSET = 2
/** A capture can round the size of its view by a point, which is up to this many pixels. */
const SIZE_TOLERANCE_PX = 5
/** Of 255. Compression and color conversion keep more than half of the contrast, less this. */
const CONTRAST_TOLERANCE = 2

/**
 * Returns the range of the green channel, 0-255, over a coarse sample of `area` of the opaque
 * `image`. Throws if the sample is transparent, which is the result of a render that the GPU refused.
 */
export function measureContrast(renderer: ImageRenderer, image: SkImage, area: Rect): number {
	const scaleX = (SAMPLE_EDGE + 2 * SAMPLE_INSET) / area.width
	const scaleY = (SAMPLE_EDGE + 2 * SAMPLE_INSET) / area.height
	const target = {
		x: -area.x * scaleX - SAMPLE_INSET,
		y: -area.y * scaleY - SAMPLE_INSET,
		width: image.width() * scaleX,
		height: image.height() * scaleY
	}
	return withDisposalScope(track => {
		const sample = renderer.renderImage({ width: SAMPLE_EDGE, height: SAMPLE_EDGE }, canvas =>
			drawImageInRect(canvas, image, target)
		)
		const { data } = readRgbaPixels(track(sample))
		if (data.every(value => value === 0)) throw new Error('The sample of image is transparent')
		const levels = data.filter((_, index) => index % 4 === 1)
		return Math.max(...levels) - Math.min(...levels)
	})
}

/** Throws if the encoded capture is undersized or blank. view-shot reports both as a success. */
export function checkCapture(
	renderer: ImageRenderer,
	bytes: Uint8Array,
	{ size, artworkRect }: FrameLayout,
	expectedContrast: number
): void {
	withDisposalScope(track => {
		const image = track(decodeImage(bytes))
		const { width, height } = getImageSize(image)
		const sizeError = Math.max(Math.abs(width - size.width), Math.abs(height - size.height))
		if (sizeError > SIZE_TOLERANCE_PX) {
			throw new Error(`The capture is ${width}x${height} px, expected ${size.width}x${size.height}`)
		}
		const contrast = measureContrast(renderer, image, artworkRect)
		if (contrast < expectedContrast / 2 - CONTRAST_TOLERANCE) {
			throw new Error(`The capture is blank: contrast=${contrast}, expected ${expectedContrast}`)
		}
	})
}
