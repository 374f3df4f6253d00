import { Skia, TileMode, type SkImage } from '@shopify/react-native-skia'

import { withDisposalScope } from '../disposalScope'
import { getImageSize } from '../imagePixels'
import type { ImageRenderer } from '../imageRenderer'

/** Applies a Gaussian blur that keeps the border opaque. The caller disposes the result. */
export function blurImage(renderer: ImageRenderer, image: SkImage, sigmaPx: number): SkImage {
	return withDisposalScope(track => {
		const paint = track(Skia.Paint())
		paint.setImageFilter(track(Skia.ImageFilter.MakeBlur(sigmaPx, sigmaPx, TileMode.Clamp)))
		return renderer.renderImage(getImageSize(image), canvas => canvas.drawImage(image, 0, 0, paint))
	})
}
