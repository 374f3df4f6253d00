import type { SkImage } from '@shopify/react-native-skia'

import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { createImageFromPixels } from '../../../core/imaging/imageFromPixels'
import { getImageSize, readRgbaPixels, resizeImage } from '../../../core/imaging/imagePixels'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'
import { createImageShader, createShaderPaint } from '../../../core/imaging/shaderPaint'
import { estimateIllumination, PAPER_LEVEL } from './illumination'
import { CELL_EDGE, GRID_EDGE } from './paperSamples'

const THUMBNAIL_SIZE = { width: GRID_EDGE * CELL_EDGE, height: GRID_EDGE * CELL_EDGE }

const FLAT_FIELD_SOURCE = `
uniform shader scan;
uniform shader illumination;
uniform float2 gridScale;
uniform float paperLevel;

// Limits the gain to 4, beyond which sensor noise dominates.
const float MIN_ILLUMINATION = 0.25;

half4 main(float2 point) {
	float3 light = max(illumination.eval(0.5 + point * gridScale).rgb, MIN_ILLUMINATION);
	float3 color = paperLevel * scan.eval(point).rgb / light;
	// Values above the paper's level are compressed instead of clipped.
	float headroom = 1.0 - paperLevel;
	float3 excess = max(color - paperLevel, 0.0);
	return half4(color - excess + headroom * excess / (headroom + excess), 1.0);
}`

/**
 * Removes a lamp's tint and shading gradient by dividing `scan` by the estimated illumination. The
 * estimate is too smooth to follow the artwork, so it leaves no halos and keeps washes and pencil.
 */
export function applyEvenLight(renderer: ImageRenderer, scan: SkImage): SkImage {
	const size = getImageSize(scan)
	return withDisposalScope(track => {
		const thumbnail = readRgbaPixels(track(resizeImage(renderer, scan, THUMBNAIL_SIZE)))
		const illumination = track(createImageFromPixels(estimateIllumination(thumbnail)))
		const inputs = [scan, illumination].map(image => track(createImageShader(image)))
		const gridScale = [(GRID_EDGE - 1) / size.width, (GRID_EDGE - 1) / size.height]
		const uniforms = { gridScale, paperLevel: PAPER_LEVEL / 255 }
		const paint = track(createShaderPaint(FLAT_FIELD_SOURCE, uniforms, inputs))
		return renderer.renderImage(size, canvas => canvas.drawPaint(paint))
	})
}
