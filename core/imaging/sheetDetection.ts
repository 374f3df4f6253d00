import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia'

import { waitForDuration } from '../async/delay'
import type { Quad } from '../geometry/quad'
import { getLongEdge, limitLongEdge, type Size } from '../geometry/size'
import { findSheet, type SheetImages } from '../vision/corners/findSheet'
import { getImageSize, readRgbaPixels } from './imagePixels'
import type { ImageRenderer } from './imageRenderer'

export type DetectionQuality = 'live' | 'final'

/** The search image is sized by area, so that the run time does not depend on the aspect ratio. */
const SEARCH_PIXEL_COUNT = 256 * 192
/** The resolution at which the corners are refined. */
const DETAIL_LONG_EDGES_PX: Record<DetectionQuality, number> = { live: 480, final: 1024 }

function limitPixelCount(size: Size, maxPixelCount: number): Size {
	const scale = Math.sqrt(maxPixelCount / (size.width * size.height))
	return limitLongEdge(size, scale * getLongEdge(size))
}

/**
 * Samples the nearest mipmap level, which costs a quarter of trilinear sampling on the CPU. Without
 * mipmaps, aliased texture breaks up the sheet's edges.
 */
function downscaleImage(renderer: ImageRenderer, image: SkImage, size: Size): SkImage {
	return renderer.renderImage(size, canvas => {
		canvas.scale(size.width / image.width(), size.height / image.height())
		canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest)
	})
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
	const detailImage = isOversized ? downscaleImage(renderer, image, detailSize) : image
	let searchImage: SkImage | undefined
	try {
		searchImage = downscaleImage(
			renderer,
			detailImage,
			limitPixelCount(detailSize, SEARCH_PIXEL_COUNT)
		)
		return { search: readRgbaPixels(searchImage), detail: readRgbaPixels(detailImage) }
	} finally {
		searchImage?.dispose()
		if (isOversized) detailImage.dispose()
	}
}

function yieldToEventLoop(): Promise<void> {
	return waitForDuration(0)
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
