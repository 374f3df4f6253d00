import { Skia, type SkPaint, type SkShader } from '@shopify/react-native-skia'

import { createShaderPaint } from '../../../core/imaging/shaderPaint'
import type { BandPlacement } from './bandPlacement'
import { PROFILES, type MouldingBand } from './frameBand'
import type { Rail } from './frameRails'
import { getMouldingSource } from './shaders/mouldingSource'

/** Returns a paint that shades one rail of `band` in rail coordinates. */
export function createRailPaint(
	band: MouldingBand,
	placement: BandPlacement,
	rail: Rail,
	noise: SkShader
): SkPaint {
	// An even number of repeats between the miters centers an ornament on each corner.
	const centerLength = rail.length - band.width
	const repeatCount = 2 * Math.ceil(centerLength / band.width / 2)
	const uniforms = {
		pixelSize: placement.pixelSize,
		profile: PROFILES[band.profile],
		color: [...Skia.Color(band.finish.color)],
		darkColor: [...Skia.Color(band.finish.darkColor)],
		gloss: band.finish.gloss,
		bandWidth: band.width,
		ornamentPitch: centerLength / repeatCount,
		lightDirection: rail.lightDirection,
		// The grain differs between rails and continues across the bands of one rail.
		seed: 1 + rail.index + placement.outer.y
	}
	return createShaderPaint(getMouldingSource(band), uniforms, [noise])
}
