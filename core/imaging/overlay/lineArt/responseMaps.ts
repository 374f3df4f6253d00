import { Skia, type SkImage } from '@shopify/react-native-skia'

import { getLongEdge, scaleToLongEdge, type Size } from '../../../geometry/size'
import type { RgbaImage } from '../../../vision/rgbaImage'
import { withDisposalScope } from '../../disposalScope'
import { drawImageInRect, readRgbaPixels } from '../../imagePixels'
import type { ImageRenderer } from '../../imageRenderer'
import { blurImage } from '../blurImage'
import type { ScalarMap } from './scalarMap'

/** All values are in 8-bit levels. */
export type ResponseMaps = {
	readonly luminance: ScalarMap
	/** Difference of Gaussians. It peaks once per ink stroke, and on the dark side of an edge. */
	readonly detail: ScalarMap
	/** Color gradient at a reduced size. It peaks on soft outlines, such as fur and foliage. */
	readonly contour: ScalarMap
}

/** The smallest blur that suppresses sensor noise and JPEG blocks. */
const DETAIL_SIGMA_PX = 1.4
const SURROUND_SIGMA_PX = 3.4
/** The scale at which the difference of the two blurs responds most. */
export const RESPONSE_SIGMA_PX = Math.sqrt(DETAIL_SIGMA_PX * SURROUND_SIGMA_PX)
const CONTOUR_DOWNSCALE_FACTOR = 3
/** In pixels of the contour map. */
const CONTOUR_SIGMA_PX = 1.6

const THIRD_OF_LEVEL = 1 / 3 / 255
/**
 * Writes luminance to all three channels, a third of a level apart. Each channel rounds at a
 * different point, so their mean resolves the faint edges of a hazy photo on an 8-bit surface.
 */
const LUMINANCE_MATRIX = [
	[0.299, 0.587, 0.114, 0, -THIRD_OF_LEVEL],
	[0.299, 0.587, 0.114, 0, 0],
	[0.299, 0.587, 0.114, 0, THIRD_OF_LEVEL],
	[0, 0, 0, 1, 0]
].flat()

/** Limits the gain near black, where noise dominates. */
const SHADOW_OFFSET_LEVELS = 20
/** Gain per luminance level, 1 at mid gray. The same difference is more visible in shadows. */
const SHADOW_GAINS = Float32Array.from({ length: 256 }, (_, level) =>
	Math.sqrt((128 + SHADOW_OFFSET_LEVELS) / (level + SHADOW_OFFSET_LEVELS))
)

function renderOnWhite(
	renderer: ImageRenderer,
	image: SkImage,
	size: Size,
	colorMatrix?: number[]
): SkImage {
	return withDisposalScope(track => {
		const paint = track(Skia.Paint())
		if (colorMatrix) paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(colorMatrix)))
		return renderer.renderImage(size, canvas => {
			canvas.clear(Skia.Color('white'))
			drawImageInRect(canvas, image, { ...size, x: 0, y: 0 }, paint)
		})
	})
}

function readBlurredPixels(renderer: ImageRenderer, image: SkImage, sigmaPx: number): RgbaImage {
	return withDisposalScope(track => readRgbaPixels(track(blurImage(renderer, image, sigmaPx))))
}

function computeDetailMaps(center: RgbaImage, surround: RgbaImage) {
	const { width, height, data: centerBytes } = center
	const surroundBytes = surround.data
	const luminance = new Float32Array(width * height)
	const detail = new Float32Array(width * height)
	for (let index = 0, offset = 0; index < width * height; index++, offset += 4) {
		const level = (centerBytes[offset] + centerBytes[offset + 1] + centerBytes[offset + 2]) / 3
		const surroundLevel =
			(surroundBytes[offset] + surroundBytes[offset + 1] + surroundBytes[offset + 2]) / 3
		luminance[index] = level
		detail[index] = (surroundLevel - level) * SHADOW_GAINS[surroundBytes[offset + 1]]
	}
	return { luminance: { width, height, data: luminance }, detail: { width, height, data: detail } }
}

function computeContourMap({ width, height, data: bytes }: RgbaImage): ScalarMap {
	const data = new Float32Array(width * height)
	const rowStride = width * 4
	for (let y = 1; y < height - 1; y++) {
		for (let x = 1; x < width - 1; x++) {
			const index = y * width + x
			let squaredSum = 0
			for (let offset = index * 4; offset < index * 4 + 3; offset++) {
				const gain = SHADOW_GAINS[bytes[offset]]
				const gradientX = (gain * (bytes[offset + 4] - bytes[offset - 4])) / 2
				const gradientY = (gain * (bytes[offset + rowStride] - bytes[offset - rowStride])) / 2
				squaredSum += gradientX * gradientX + gradientY * gradientY
			}
			data[index] = Math.sqrt(squaredSum / 3)
		}
	}
	return { width, height, data }
}

/** Filters `reference` at `size` into the maps whose ridges become strokes. */
export function computeResponseMaps(
	renderer: ImageRenderer,
	reference: SkImage,
	size: Size
): ResponseMaps {
	const contourSize = scaleToLongEdge(size, getLongEdge(size) / CONTOUR_DOWNSCALE_FACTOR)
	return withDisposalScope(track => {
		const grayImage = track(renderOnWhite(renderer, reference, size, LUMINANCE_MATRIX))
		const colorImage = track(renderOnWhite(renderer, reference, contourSize))
		return {
			...computeDetailMaps(
				readBlurredPixels(renderer, grayImage, DETAIL_SIGMA_PX),
				readBlurredPixels(renderer, grayImage, SURROUND_SIGMA_PX)
			),
			contour: computeContourMap(readBlurredPixels(renderer, colorImage, CONTOUR_SIGMA_PX))
		}
	})
}
