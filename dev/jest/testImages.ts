import { Skia, type SkImage } from '@shopify/react-native-skia'

import type { Point } from '../../core/geometry/point'
import type { Rect, Size } from '../../core/geometry/size'
import { createImageFromPixels } from '../../core/imaging/imageFromPixels'
import { readRgbaPixels } from '../../core/imaging/imagePixels'
import { cpuImageRenderer } from '../imageRenderer.fake'

/** Draws `rects` in order over `backgroundColor`. Colors are CSS strings. */
export function renderRects(
	size: Size,
	backgroundColor: string,
	rects: readonly (Rect & { color: string })[] = []
): SkImage {
	return cpuImageRenderer.renderImage(size, canvas => {
		canvas.drawColor(Skia.Color(backgroundColor))
		const paint = Skia.Paint()
		for (const rect of rects) {
			paint.setColor(Skia.Color(rect.color))
			canvas.drawRect(rect, paint)
		}
		paint.dispose()
	})
}

/** Returns `image` under a warm lamp whose light falls off by 40% towards the bottom right. */
export function applyLampLight(image: SkImage): SkImage {
	const { width, height, data } = readRgbaPixels(image)
	const tint = [0.95, 0.85, 0.68]
	for (let index = 0; index < width * height; index++) {
		const distance = Math.hypot((index % width) / width, Math.floor(index / width) / height)
		for (let channel = 0; channel < 3; channel++) {
			data[index * 4 + channel] *= tint[channel] / (1 + distance ** 2 / 3)
		}
	}
	return createImageFromPixels({ width, height, data })
}

/** Returns the red, green, blue and alpha values of one pixel. */
export function readPixel(image: SkImage, x: number, y: number): number[] {
	const { width, data } = readRgbaPixels(image)
	const offset = (y * width + x) * 4
	return [...data.subarray(offset, offset + 4)]
}

/** Returns the coordinates of the pixels whose RGBA values satisfy `predicate`. */
export function findPixels(image: SkImage, predicate: (color: Uint8Array) => boolean): Point[] {
	const { width, height, data } = readRgbaPixels(image)
	const points: Point[] = []
	for (let index = 0; index < width * height; index++) {
		if (!predicate(data.subarray(index * 4, index * 4 + 4))) continue
		points.push({ x: index % width, y: Math.floor(index / width) })
	}
	return points
}

/** Returns the largest difference between the red, green or blue values of two colors. */
export function getColorDistance(first: ArrayLike<number>, second: ArrayLike<number>): number {
	return Math.max(...[0, 1, 2].map(channel => Math.abs(first[channel] - second[channel])))
}
