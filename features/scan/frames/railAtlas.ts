import {
	FilterMode,
	MipmapMode,
	Skia,
	TileMode,
	type SkImage,
	type SkPaint,
	type SkShader
} from '@shopify/react-native-skia'

import { composeMatrices, createScale, createTranslation } from '../../../core/geometry/matrix'
import type { Point } from '../../../core/geometry/point'
import { getLongEdge, type Size } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { getImageSize } from '../../../core/imaging/imagePixels'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'
import type { BandPlacement } from './bandPlacement'
import type { Band } from './frameBand'
import { getRails, type Rail } from './frameRails'
import { createRailPaint } from './railPaint'

/**
 * In frame units. Grain and sheen change slowly along a rail, so this spacing resolves them with a
 * small fraction of an export's pixels. Across a rail, the atlas has the full resolution.
 */
const MIN_COLUMN_SPACING = 1 / 160
/** Applies to thumbnails, whose pixels are larger than `MIN_COLUMN_SPACING`. */
const MIN_COLUMN_SPACING_PX = 4
/** Surrounds each band's strip, so that sampling never reaches another band's. */
const PADDING_PX = 2
const RAIL_COUNT = 4

function getColumnSpacing({ pixelSize }: BandPlacement): number {
	return Math.max(MIN_COLUMN_SPACING, MIN_COLUMN_SPACING_PX * pixelSize)
}

/** Returns the origin of the rail's coordinates, in pixels of the atlas. */
function getStripOrigin(atlasSize: Size, placement: BandPlacement, rail: Rail): Point {
	const railTop = (rail.index * atlasSize.height) / RAIL_COUNT
	const padding = (2 * placement.index + 1) * PADDING_PX
	return { x: atlasSize.width / 2, y: railTop + padding + placement.outer.y / placement.pixelSize }
}

/** Shades the rails of each moulding without an ornament, as horizontal strips of one image. */
export function renderRailAtlas(
	renderer: ImageRenderer,
	bands: readonly Band[],
	placements: readonly BandPlacement[],
	noise: SkShader
): SkImage {
	const { inner, pixelSize } = placements[placements.length - 1]
	const columnSpacing = getColumnSpacing(placements[0])
	const size = {
		width: Math.ceil(getLongEdge(placements[0].outer) / columnSpacing),
		height: RAIL_COUNT * (Math.round(inner.y / pixelSize) + 2 * PADDING_PX * bands.length)
	}
	const stripLength = size.width * columnSpacing
	const padding = PADDING_PX * pixelSize

	return renderer.renderImage(size, canvas => {
		for (const placement of placements) {
			const band = bands[placement.index]
			if (band.kind === 'mat' || band.ornament) continue
			const strip = {
				x: -stripLength / 2,
				y: -padding,
				width: stripLength,
				height: band.width + 2 * padding
			}
			for (const rail of getRails(placement.outer)) {
				const origin = getStripOrigin(size, placement, rail)
				const paint = createRailPaint(band, placement, rail, noise)
				canvas.save()
				canvas.translate(origin.x, origin.y)
				canvas.scale(1 / columnSpacing, 1 / pixelSize)
				canvas.drawRect(strip, paint)
				canvas.restore()
				paint.dispose()
			}
		}
	})
}

/** Returns a paint that draws one strip of `atlas` in rail coordinates. */
export function createAtlasPaint(atlas: SkImage, placement: BandPlacement, rail: Rail): SkPaint {
	const origin = getStripOrigin(getImageSize(atlas), placement, rail)
	const atlasToRail = composeMatrices([
		createTranslation(-origin.x, -origin.y),
		createScale(getColumnSpacing(placement), placement.pixelSize)
	])
	return withDisposalScope(track => {
		const matrix = track(Skia.Matrix(atlasToRail))
		const shader = atlas.makeShaderOptions(
			TileMode.Clamp,
			TileMode.Clamp,
			FilterMode.Linear,
			MipmapMode.None,
			matrix
		)
		const paint = Skia.Paint()
		paint.setShader(track(shader))
		return paint
	})
}
