import { Skia, TileMode, type SkImage } from '@shopify/react-native-skia'

import { computeHomography } from '../../../core/geometry/homography'
import { createRectQuad, type Quad } from '../../../core/geometry/quad'
import type { Size } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'

/** This cubic filter keeps pencil lines sharp, where bilinear sampling blurs them. */
const CATMULL_ROM = { b: 0, c: 0.5 }

/**
 * Rectifies the area of `photo` inside `corners`, in pixels, to an image of `size`.
 * The first corner becomes the top left. Throws a RangeError if `corners` is degenerate.
 */
export function warpScan(
	renderer: ImageRenderer,
	photo: SkImage,
	corners: Quad,
	size: Size
): SkImage {
	const photoToScan = computeHomography(corners, createRectQuad({ ...size, x: 0, y: 0 }))
	if (!photoToScan) throw new RangeError(`corners is degenerate: ${JSON.stringify(corners)}`)

	return withDisposalScope(track => {
		// Clamping keeps the scan opaque where a corner lies on or beyond the edge of the photo.
		const shader = photo.makeShaderCubic(
			TileMode.Clamp,
			TileMode.Clamp,
			CATMULL_ROM.b,
			CATMULL_ROM.c,
			track(Skia.Matrix(photoToScan))
		)
		const paint = track(Skia.Paint())
		paint.setShader(track(shader))
		return renderer.renderImage(size, canvas => {
			// An imported picture can be transparent.
			canvas.drawColor(Skia.Color('white'))
			canvas.drawPaint(paint)
		})
	})
}
