import { Skia, TileMode, type SkCanvas, type SkPaint } from '@shopify/react-native-skia'

import type { Rect } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { createShaderPaint } from '../../../core/imaging/shaderPaint'
import { PROFILES, type MatBand, type MouldingBand } from './frameBand'
import { drawRails, type Rail } from './frameRails'
import { getMatSource } from './shaders/matSource'
import { getMouldingSource } from './shaders/mouldingSource'

/** The edges of a band and the size of one pixel, in frame units. */
export type BandGeometry = { outer: Rect; inner: Rect; pixelSize: number }

const MITER_JOINT_WIDTH = 0.0008
const MITER_JOINT_COLOR = 'rgba(20, 10, 0, 0.3)'
/** Evenly spaced stops that approximate a penumbra. */
const SHADOW_COLORS = [0.36, 0.24, 0.11, 0.03, 0].map(alpha => `rgba(24, 16, 8, ${alpha})`)
/** Shadow lengths per unit of elevation: on every side, and in the direction of the light. */
const AMBIENT_SHADOW_LENGTH = 0.3
const CAST_SHADOW_LENGTH = 2

function createRailPaint(band: MouldingBand, rail: Rail, geometry: BandGeometry): SkPaint {
	// An even number of repeats between the miters centers an ornament on each corner.
	const centerLength = rail.length - band.width
	const repeatCount = 2 * Math.ceil(centerLength / band.width / 2)
	return createShaderPaint(getMouldingSource(band), {
		pixelSize: geometry.pixelSize,
		profile: PROFILES[band.profile],
		color: [...Skia.Color(band.finish.color)],
		darkColor: [...Skia.Color(band.finish.darkColor)],
		gloss: band.finish.gloss,
		bandWidth: band.width,
		ornamentPitch: centerLength / repeatCount,
		lightDirection: rail.lightDirection,
		// The grain differs between rails and continues across the bands of one rail.
		seed: 1 + rail.index + geometry.outer.x
	})
}

/** Draws four mitered rails. They extend one pixel under the next band, so that no seam shows. */
export function drawMoulding(canvas: SkCanvas, band: MouldingBand, geometry: BandGeometry): void {
	const depth = band.width + geometry.pixelSize
	withDisposalScope(track => {
		const jointPaint = track(Skia.Paint())
		jointPaint.setColor(Skia.Color(MITER_JOINT_COLOR))
		jointPaint.setStrokeWidth(MITER_JOINT_WIDTH)

		drawRails(canvas, geometry.outer, rail => {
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
			canvas.drawPath(outline, track(createRailPaint(band, rail, geometry)))
			if (!rail.isVertical) return
			canvas.drawLine(outerEnd, 0, innerEnd, depth, jointPaint)
			canvas.drawLine(-outerEnd, 0, -innerEnd, depth, jointPaint)
		})
	})
}

/** Draws a board with a window. It extends one pixel under the next band. */
export function drawMat(canvas: SkCanvas, band: MatBand, geometry: BandGeometry): void {
	const { outer, inner, pixelSize } = geometry
	const opening = {
		x: inner.x + pixelSize,
		y: inner.y + pixelSize,
		width: inner.width - 2 * pixelSize,
		height: inner.height - 2 * pixelSize
	}
	const paint = createShaderPaint(getMatSource(band), {
		pixelSize,
		color: [...Skia.Color(band.color)],
		frameSize: [outer.width, outer.height]
	})
	canvas.drawDRRect({ rect: outer, rx: 0, ry: 0 }, { rect: opening, rx: 0, ry: 0 }, paint)
	paint.dispose()
}

/** Draws the shadow that a band of height `elevation` casts into its `opening`. */
export function drawInnerShadow(canvas: SkCanvas, opening: Rect, elevation: number): void {
	const colors = SHADOW_COLORS.map(color => Skia.Color(color))
	withDisposalScope(track => {
		const paint = track(Skia.Paint())
		drawRails(canvas, opening, ({ length, lightDirection }) => {
			const castLength = CAST_SHADOW_LENGTH * Math.max(0, -lightDirection[1])
			const end = { x: 0, y: elevation * (AMBIENT_SHADOW_LENGTH + castLength) }
			paint.setShader(
				track(Skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, end, colors, null, TileMode.Clamp))
			)
			canvas.drawRect({ x: -length / 2, y: 0, width: length, height: end.y }, paint)
		})
	})
}
