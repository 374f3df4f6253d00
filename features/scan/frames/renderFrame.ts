import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia'

import type { Rect, Size } from '../../../core/geometry/size'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'
import { drawInnerShadow, drawMat, drawMoulding } from './drawBands'
import { drawLogo } from './drawLogo'
import type { Band } from './frameBand'
import type { Frame } from './frameCatalog'
import { sumBandWidths, type FrameLayout } from './frameLayout'

/** Fills the area under the artwork. It is neutral, so JPEG bleeds no color into the frame. */
const BACKING_COLOR = '#D8D6D2'

/** Returns the area of `frameSize` that `bands` leave open, in frame units. */
function getOpening(bands: readonly Band[], frameSize: Size): Rect {
	const { side, bottom } = sumBandWidths(bands)
	return {
		x: side,
		y: side,
		width: frameSize.width - 2 * side,
		height: frameSize.height - side - bottom
	}
}

function drawBorder(canvas: SkCanvas, bands: readonly Band[], layout: FrameLayout): void {
	const pixelSize = sumBandWidths(bands).side / layout.artworkRect.x
	const frameSize = { width: layout.size.width * pixelSize, height: layout.size.height * pixelSize }
	const geometries = bands.map((_, index) => ({
		outer: getOpening(bands.slice(0, index), frameSize),
		inner: getOpening(bands.slice(0, index + 1), frameSize),
		pixelSize
	}))

	canvas.save()
	canvas.scale(1 / pixelSize, 1 / pixelSize)
	bands.forEach((band, index) => {
		if (band.kind === 'mat') drawMat(canvas, band, geometries[index])
		else drawMoulding(canvas, band, geometries[index])
	})
	bands.forEach((band, index) => {
		if (band.elevation) drawInnerShadow(canvas, geometries[index].inner, band.elevation)
	})
	canvas.restore()
}

/**
 * Returns an opaque image of `layout.size`, without the artwork. The caller lays the artwork over
 * it at `layout.artworkRect`, so that nothing covers or tints the artwork.
 */
export function renderFrame(renderer: ImageRenderer, frame: Frame, layout: FrameLayout): SkImage {
	return renderer.renderImage(layout.size, canvas => {
		canvas.drawColor(Skia.Color(BACKING_COLOR))
		drawBorder(canvas, frame.bands, layout)
		if (layout.logoRect) drawLogo(canvas, layout.logoRect)
	})
}
