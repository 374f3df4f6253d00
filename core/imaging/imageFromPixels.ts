import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia'

import type { RgbaImage } from '../vision/rgbaImage'

/** Copies pixels into a Skia image. `data` must not be a subarray: Skia ignores its offset. */
export function createImageFromPixels({ width, height, data }: RgbaImage): SkImage {
	const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
	const buffer = Skia.Data.fromBytes(data)
	const image = Skia.Image.MakeImage(info, buffer, width * 4)
	buffer.dispose()
	if (!image) throw new Error(`Cannot create a ${width}x${height} px image of ${data.length} bytes`)
	return image
}
