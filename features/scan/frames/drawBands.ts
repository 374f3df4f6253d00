import { Skia, type SkCanvas, type SkImage, type SkShader } from '@shopify/react-native-skia'

import type { Rect } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { createShaderPaint } from '../../../core/imaging/shaderPaint'
import type { BandPlacement } from './bandPlacement'
import type { Band, MatBand, MouldingBand } from './frameBand'
import { drawRails } from './frameRails'
import { createAtlasPaint } from './railAtlas'
import { createRailPaint } from './railPaint'
import { getMatSource } from './shaders/matSource'
import { SHADOW_SOURCE } from './shaders/shadowSource'

type Textures = { noise: SkShader; railAtlas: SkImage }

/** In frame units. */
const MITER_JOINT_WIDTH = 0.0008
const MITER_JOINT_OPACITY = 0.6
/** Shadow lengths per unit of elevation: on every side, and in the direction of the light. */
const AMBIENT_SHADOW_LENGTH = 0.3
const CAST_SHADOW_LENGTH = 2

/** Draws four mitered rails. They extend one pixel under the next band, so that no seam shows. */
function drawMoulding(
	canvas: SkCanvas,
	band: MouldingBand,
	placement: BandPlacement,
	textures: Textures
): void {
	const depth = band.width + placement.pixelSize
	withDisposalScope(track => {
		const jointPaint = track(Skia.Paint())
		jointPaint.setColor(Skia.Color(band.finish.darkColor))
		jointPaint.setAlphaf(MITER_JOINT_OPACITY)
		jointPaint.setStrokeWidth(MITER_JOINT_WIDTH)

		drawRails(canvas, placement.outer, rail => {
			// Horizontal rails fill the corners, and the mitered vertical rails are drawn over them.
			const outerEnd = rail.length / 2
			const innerEnd = rail.isVertical ? outerEnd - depth : outerEnd
			const corners = [
				{ x: -outerEnd, y: 0 },
				{ x: outerEnd, y: 0 },
				{ x: innerEnd, y: depth },
				{ x: -innerEnd, y: depth }
			]
			const outline = track(Skia.Path.Polygon(corners, true))
			const paint = band.ornament
				? createRailPaint(band, placement, rail, textures.noise)
				: createAtlasPaint(textures.railAtlas, placement, rail)
			canvas.drawPath(outline, track(paint))
			if (!rail.isVertical) return
			canvas.drawLine(outerEnd, 0, innerEnd, depth, jointPaint)
			canvas.drawLine(-outerEnd, 0, -innerEnd, depth, jointPaint)
		})
	})
}

/** Draws a board with a window. It extends one pixel under the next band. */
function drawMat(
	canvas: SkCanvas,
	band: MatBand,
	placement: BandPlacement,
	textures: Textures
): void {
	const { outer, inner, pixelSize } = placement
	const opening = {
		x: inner.x + pixelSize,
		y: inner.y + pixelSize,
		width: inner.width - 2 * pixelSize,
		height: inner.height - 2 * pixelSize
	}
	const uniforms = {
		pixelSize,
		color: [...Skia.Color(band.color)],
		frameSize: [outer.width, outer.height]
	}
	const paint = createShaderPaint(getMatSource(band), uniforms, [textures.noise])
	canvas.drawDRRect({ rect: outer, rx: 0, ry: 0 }, { rect: opening, rx: 0, ry: 0 }, paint)
	paint.dispose()
}

/** Draws the shadow that a band of height `elevation` casts into its `opening`. */
function drawInnerShadow(canvas: SkCanvas, opening: Rect, elevation: number): void {
	drawRails(canvas, opening, ({ length, lightDirection }) => {
		const castLength = CAST_SHADOW_LENGTH * Math.max(0, -lightDirection[1])
		const shadowLength = elevation * (AMBIENT_SHADOW_LENGTH + castLength)
		const paint = createShaderPaint(SHADOW_SOURCE, { shadowLength })
		canvas.drawRect({ x: -length / 2, y: 0, width: length, height: shadowLength }, paint)
		paint.dispose()
	})
}

/** Draws `bands` from the outside in, and then their shadows, on a `canvas` in pixel coordinates. */
export function drawBands(
	canvas: SkCanvas,
	bands: readonly Band[],
	placements: readonly BandPlacement[],
	textures: Textures
): void {
	const pixelsPerUnit = 1 / placements[0].pixelSize
	canvas.save()
	canvas.scale(pixelsPerUnit, pixelsPerUnit)
	bands.forEach((band, index) => {
		if (band.kind === 'mat') drawMat(canvas, band, placements[index], textures)
		else drawMoulding(canvas, band, placements[index], textures)
	})
	bands.forEach((band, index) => {
		if (band.elevation) drawInnerShadow(canvas, placements[index].inner, band.elevation)
	})
	canvas.restore()
}
