import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia'

import type { Size } from '../geometry/size'

/** Skia does not expose the maximum texture size; every supported GPU handles this edge. */
export const MAX_IMAGE_EDGE = 4096

const TRANSPARENT = Float32Array.of(0, 0, 0, 0)

export interface ImageRenderer {
	/**
	 * Runs `draw` on a transparent canvas of `size` pixels and returns a raster image that any
	 * thread can draw. The caller disposes it. `draw` must not call `renderImage`.
	 */
	renderImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage
}

export function createImageRenderer(
	createSurface: (size: Size) => SkSurface | null
): ImageRenderer {
	return {
		renderImage(size, draw) {
			const surface = createSurface(size)
			if (!surface) throw new Error(`Cannot allocate a ${size.width}x${size.height} px surface`)
			try {
				const canvas = surface.getCanvas()
				// On iOS, Skia does not clear the texture of a new surface.
				canvas.clear(TRANSPARENT)
				draw(canvas)
				surface.flush()
				// GPU contexts are per thread, so a texture made here is invalid on the UI thread.
				const snapshot = surface.makeImageSnapshot()
				const image = snapshot.makeNonTextureImage()
				snapshot.dispose()
				if (!image) throw new Error(`Cannot read back a ${size.width}x${size.height} px surface`)
				return image
			} finally {
				surface.dispose()
			}
		}
	}
}
