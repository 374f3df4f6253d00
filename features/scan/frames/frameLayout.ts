import { clampValue } from '../../../core/geometry/scalar'
import { getLongEdge, limitLongEdge, type Rect, type Size } from '../../../core/geometry/size'
import { getBottomWidth, type Band } from './frameBand'
import type { Frame } from './frameCatalog'

/** All values are whole pixels. */
export type FrameLayout = { size: Size; artworkRect: Rect; logoRect: Rect | null }

/** Limits the frame unit of a panorama, whose frame would otherwise be wider than the artwork. */
const MAX_UNIT_PER_SHORT_EDGE = 1.4
/** In frame units. The widest band of every frame with a logo is wider than this. */
const LOGO_EDGE = 0.04

/** Returns the length in pixels that band widths are fractions of. */
function getFrameUnit({ width, height }: Size): number {
	return Math.min(Math.sqrt(width * height), Math.min(width, height) * MAX_UNIT_PER_SHORT_EDGE)
}

/** Returns the total width of `bands` in frame units. The top is as wide as the sides. */
export function sumBandWidths(bands: readonly Band[]): { side: number; bottom: number } {
	return {
		side: bands.reduce((sum, band) => sum + band.width, 0),
		bottom: bands.reduce((sum, band) => sum + getBottomWidth(band), 0)
	}
}

/** Centers the logo on the bottom side of the widest band. */
function computeLogoRect(bands: readonly Band[], size: Size, unitPx: number): Rect {
	const widths = bands.map(getBottomWidth)
	const widestIndex = widths.indexOf(Math.max(...widths))
	const centerInset = sumBandWidths(bands.slice(0, widestIndex)).bottom + widths[widestIndex] / 2
	const edge = Math.max(1, Math.round(LOGO_EDGE * unitPx))
	return {
		x: Math.round((size.width - edge) / 2),
		y: Math.round(size.height - centerInset * unitPx - edge / 2),
		width: edge,
		height: edge
	}
}

/**
 * Lays `frame` out around the artwork, and shrinks both until the long edge is at most
 * `maxLongEdge`. It never enlarges the artwork. A null `frame` gives the artwork alone.
 */
export function computeFrameLayout(
	frame: Frame | null,
	artworkSize: Size,
	maxLongEdge: number
): FrameLayout {
	const maxEdge = Math.floor(maxLongEdge)
	if (!frame) {
		const size = limitLongEdge(artworkSize, maxEdge)
		return { size, artworkRect: { ...size, x: 0, y: 0 }, logoRect: null }
	}

	const border = sumBandWidths(frame.bands)
	const fullUnitPx = getFrameUnit(artworkSize)
	const fullSize = {
		width: artworkSize.width + 2 * border.side * fullUnitPx,
		height: artworkSize.height + (border.side + border.bottom) * fullUnitPx
	}
	const scale = Math.min(1, maxEdge / getLongEdge(fullSize))
	const unitPx = fullUnitPx * scale

	const side = Math.max(1, Math.round(border.side * unitPx))
	const bottom = Math.max(1, Math.round(border.bottom * unitPx))
	const width = clampValue(Math.round(artworkSize.width * scale), 1, maxEdge - 2 * side)
	const height = clampValue(Math.round(artworkSize.height * scale), 1, maxEdge - side - bottom)
	const size = { width: width + 2 * side, height: height + side + bottom }
	return {
		size,
		artworkRect: { x: side, y: side, width, height },
		logoRect: frame.hasLogo ? computeLogoRect(frame.bands, size, unitPx) : null
	}
}
