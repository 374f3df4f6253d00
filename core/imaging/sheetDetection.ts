import { MipmapMode, type SkImage } from '@shopify/react-native-skia'

import { yieldToEventLoop } from '../async/delay'
import type { Quad } from '../geometry/quad'
import { getLongEdge, limitLongEdge, type Size } from '../geometry/size'
import { findSheet, type SheetImages } from '../vision/corners/findSheet'
import { withDisposalScope } from './disposalScope'
import { getImageSize, readRgbaPixels, resizeImage } from './imagePixels'
import type { ImageRenderer } from './imageRenderer'

export type DetectionQuality = 'live' | 'final'

/** The search image is sized by area, so that the run time does not depend on the aspect ratio. */
const SEARCH_PIXEL_COUNT = 256 * 192
/** The resolution at which the corners are refined. */
const DETAIL_LONG_EDGES_PX: Record<DetectionQuality, number> = { live: 480, final: 1024 }
/** The nearest mipmap level costs a quarter of trilinear sampling on the CPU. */
const MIPMAP_MODE = MipmapMode.Nearest

function limitPixelCount(size: Size, maxPixelCount: number): Size {
	const scale = Math.sqrt(maxPixelCount / (size.width * size.height))
	return limitLongEdge(size, scale * getLongEdge(size))
}

/** The Skia stage of `detectSheet`: downscales `image` and reads its pixels. */
export function readSheetImages(
	renderer: ImageRenderer,
	image: SkImage,
	quality: DetectionQuality
): SheetImages {
	const size = getImageSize(image)
	const detailSize = limitLongEdge(size, DETAIL_LONG_EDGES_PX[quality])
	const isOversized = getLongEdge(size) > getLongEdge(detailSize)
	const searchSize = limitPixelCount(detailSize, SEARCH_PIXEL_COUNT)
	return withDisposalScope(track => {
		const detailImage = isOversized
			? track(resizeImage(renderer, image, detailSize, MIPMAP_MODE))
			: image
		const searchImage = track(resizeImage(renderer, detailImage, searchSize, MIPMAP_MODE))
		return { search: readRgbaPixels(searchImage), detail: readRgbaPixels(detailImage) }
	})
}

/**
 * Returns the corners of the sheet or canvas in `image`, normalized to 0-1 and clockwise from the
 * top left, or null if there is none. A corner that the image crops lies slightly outside 0-1.
 * Yields to the event loop between stages. `image` must stay alive until the promise settles.
 */
export async function detectSheet(
	renderer: ImageRenderer,
	image: SkImage,
	quality: DetectionQuality
): Promise<Quad | null> {
	const images = readSheetImages(renderer, image, quality)
	await yieldToEventLoop()
	return findSheet(images, yieldToEventLoop)
}
