import { Skia, type SkImage } from '@shopify/react-native-skia'

import { withDisposalScope } from '../../../core/imaging/disposalScope'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'
import { computeBandPlacements } from './bandPlacement'
import { drawBands } from './drawBands'
import { drawLogo } from './drawLogo'
import type { Frame } from './frameCatalog'
import type { FrameLayout } from './frameLayout'
import { renderRailAtlas } from './railAtlas'
import { createNoiseShader } from './shaders/noiseShader'

/** Fills the area under the artwork. It is neutral, so JPEG bleeds no color into the frame. */
const BACKING_COLOR = '#D8D6D2'

/**
 * Returns an opaque image of `layout.size`, without the artwork. The caller lays the artwork over
 * it at `layout.artworkRect`, so that nothing covers or tints the artwork.
 */
export function renderFrame(renderer: ImageRenderer, frame: Frame, layout: FrameLayout): SkImage {
	const placements = computeBandPlacements(frame.bands, layout)
	return withDisposalScope(track => {
		const noise = track(createNoiseShader())
		const railAtlas = track(renderRailAtlas(renderer, frame.bands, placements, noise))
		return renderer.renderImage(layout.size, canvas => {
			canvas.drawColor(Skia.Color(BACKING_COLOR))
			drawBands(canvas, frame.bands, placements, { noise, railAtlas })
			if (layout.logoRect) drawLogo(canvas, layout.logoRect)
		})
	})
}
