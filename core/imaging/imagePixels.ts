import {
	AlphaType,
	ColorType,
	FilterMode,
	MipmapMode,
	type SkCanvas,
	type SkImage,
	type SkPaint
} from '@shopify/react-native-skia'

import { limitLongEdge, type Rect, type Size } from '../geometry/size'
import type { RgbaImage } from '../vision/rgbaImage'
import type { ImageRenderer } from './imageRenderer'

export function getImageSize(image: SkImage): Size {
	return { width: image.width(), height: image.height() }
}

/** Draws all of `image` into `target`, with mipmaps so that a large reduction does not alias. */
export function drawImageInRect(
	canvas: SkCanvas,
	image: SkImage,
	target: Rect,
	// Native Skia accepts null for an optional paint, but throws on undefined.
	paint: SkPaint | null = null,
	mipmapMode = MipmapMode.Linear
): void {
	// `drawImageRectOptions` uses a strict source rectangle, which disables mipmaps.
	canvas.save()
	canvas.translate(target.x, target.y)
	canvas.scale(target.width / image.width(), target.height / image.height())
	canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode, paint)
	canvas.restore()
}

export function resizeImage(
	renderer: ImageRenderer,
	image: SkImage,
	size: Size,
	mipmapMode = MipmapMode.Linear
): SkImage {
	return renderer.renderImage(size, canvas =>
		drawImageInRect(canvas, image, { ...size, x: 0, y: 0 }, null, mipmapMode)
	)
}

/** Returns a copy of `image` with a long edge of at most `maxLongEdge` px. */
export function shrinkImage(renderer: ImageRenderer, image: SkImage, maxLongEdge: number): SkImage {
	return resizeImage(renderer, image, limitLongEdge(getImageSize(image), maxLongEdge))
}

/** Copies every pixel of `image` synchronously, so downscale large images first. */
export function readRgbaPixels(image: SkImage): RgbaImage {
	const size = getImageSize(image)
	const data = image.readPixels(0, 0, {
		...size,
		colorType: ColorType.RGBA_8888,
		alphaType: AlphaType.Unpremul
	})
	if (!data) throw new Error(`Cannot read the pixels of a ${size.width}x${size.height} px image`)
	// Skia returns a Float32Array only for ColorType.RGBA_F32.
	return { ...size, data: data as Uint8Array }
}
