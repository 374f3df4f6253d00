import type { Size } from '../../../core/geometry/size'
import { MAX_IMAGE_EDGE } from '../../../core/imaging/imageRenderer'
import type { Frame } from '../frames/frameCatalog'
import { computeFrameLayout, type FrameLayout } from '../frames/frameLayout'

/**
 * Returns a layout whose size is a whole number of points, because the capture of a fractional
 * size is cropped or has a white line along two edges. The artwork grows by less than one point.
 */
export function computeExportLayout(
	frame: Frame | null,
	artworkSize: Size,
	pixelRatio: number
): FrameLayout {
	const maxLongEdge = Math.floor(MAX_IMAGE_EDGE / pixelRatio) * pixelRatio
	const { size, artworkRect, logoRect } = computeFrameLayout(frame, artworkSize, maxLongEdge)
	const getGrowthPx = (lengthPx: number) =>
		Math.round(Math.ceil(lengthPx / pixelRatio) * pixelRatio) - lengthPx
	const growthX = getGrowthPx(size.width)
	const growthY = getGrowthPx(size.height)
	const growSize = ({ width, height }: Size) => ({
		width: width + growthX,
		height: height + growthY
	})
	return {
		size: growSize(size),
		artworkRect: { ...artworkRect, ...growSize(artworkRect) },
		logoRect: logoRect && {
			...logoRect,
			x: logoRect.x + Math.round(growthX / 2),
			y: logoRect.y + growthY
		}
	}
}
