import type { Rect } from '../../../core/geometry/size'
import type { Band } from './frameBand'
import { sumBandWidths, type FrameLayout } from './frameLayout'

/** The edges of the band at `index` and the size of one pixel, in frame units. */
export type BandPlacement = { index: number; outer: Rect; inner: Rect; pixelSize: number }

/** Returns one placement per band. Together they fill the border of `layout`. */
export function computeBandPlacements(
	bands: readonly Band[],
	layout: FrameLayout
): BandPlacement[] {
	const pixelSize = sumBandWidths(bands).side / layout.artworkRect.x

	function getOpening(bandCount: number): Rect {
		const { side, bottom } = sumBandWidths(bands.slice(0, bandCount))
		return {
			x: side,
			y: side,
			width: layout.size.width * pixelSize - 2 * side,
			height: layout.size.height * pixelSize - side - bottom
		}
	}

	return bands.map((_, index) => ({
		index,
		outer: getOpening(index),
		inner: getOpening(index + 1),
		pixelSize
	}))
}
