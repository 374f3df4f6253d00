import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia'

import { getImageSize } from '../imagePixels'
import type { ImageRenderer } from '../imageRenderer'

/** Returns a copy of `signature` whose ink has the CSS `color` and its original opacity. */
export function tintSignature(renderer: ImageRenderer, signature: SkImage, color: string): SkImage {
	return renderer.renderImage(getImageSize(signature), canvas => {
		canvas.drawImage(signature, 0, 0)
		canvas.drawColor(Skia.Color(color), BlendMode.SrcIn)
	})
}
