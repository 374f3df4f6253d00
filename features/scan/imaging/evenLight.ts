import type { SkImage } from '@shopify/react-native-skia'

import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { createImageFromPixels } from '../../../core/imaging/imageFromPixels'
import { getImageSize, readRgbaPixels, resizeImage } from '../../../core/imaging/imagePixels'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'
import { createImageShader, createShaderPaint } from '../../../core/imaging/shaderPaint'
import { estimateIllumination } from './illumination'
import { CELL_EDGE, GRID_EDGE } from './paperSamples'

const THUMBNAIL_SIZE = { width: GRID_EDGE * CELL_EDGE, height: GRID_EDGE * CELL_EDGE }

const FLAT_FIELD_SOURCE = `
uniform shader scan;
uniform shader illumination;
uniform float2 cellsPerPixel;

// Limits the gain to 4, beyond which sensor noise dominates.
const float MIN_ILLUMINATION = 0.25;
// Values within this distance of white are compressed instead of clipped. Paper becomes 246 / 255.
const float SHOULDER = 0.1;

half4 main(float2 point) {
	float3 light = max(illumination.eval(point * cellsPerPixel).rgb, MIN_ILLUMINATION);
	float3 color = scan.eval(point).rgb / light;
	float3 excess = max(color - (1.0 - SHOULDER), 0.0);
	return half4(color - excess + SHOULDER * (1.0 - exp(-excess / SHOULDER)), 1.0);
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
		const cellsPerPixel = [GRID_EDGE / size.width, GRID_EDGE / size.height]
		const paint = track(createShaderPaint(FLAT_FIELD_SOURCE, { cellsPerPixel }, inputs))
		return renderer.renderImage(size, canvas => canvas.drawPaint(paint))
	})
}
