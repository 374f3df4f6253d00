import { Skia, type SkImage } from '@shopify/react-native-skia'
import { getStroke } from 'perfect-freehand'

import type { Point } from '../../geometry/point'
import { scaleToLongEdge } from '../../geometry/size'
import { withDisposalScope } from '../disposalScope'
import type { ImageRenderer } from '../imageRenderer'

/** A pen about 4.5 pt wide whose line thins as the finger speeds up. */
const PEN_OPTIONS = { size: 4.5, thinning: 0.45, smoothing: 0.6, streamline: 0.4, last: true }
const SIGNATURE_LONG_EDGE_PX = 1024
const MARGIN_PT = 3

/** Returns the SVG path data of the filled outline of a pen stroke through `points`. */
export function createStrokePath(points: Point[]): string {
	const outline = getStroke(points, PEN_OPTIONS)
	const curves = outline.map(([x, y], index) => {
		const [nextX, nextY] = outline[(index + 1) % outline.length]
		return [x, y, (x + nextX) / 2, (y + nextY) / 2].map(value => value.toFixed(2)).join(' ')
	})
	return `M${outline[0].join(' ')}Q${curves.join(' ')}Z`
}

/** Renders `strokePaths` as black ink on a transparent background, trimmed to their bounds. */
export function renderStrokes(renderer: ImageRenderer, strokePaths: readonly string[]): SkImage {
	return withDisposalScope(track => {
		const path = Skia.Path.MakeFromSVGString(strokePaths.join(''))
		if (!path) throw new Error(`Skia cannot parse strokePaths (${strokePaths.length} paths)`)
		const bounds = track(path).getBounds()
		const paddedSize = {
			width: bounds.width + 2 * MARGIN_PT,
			height: bounds.height + 2 * MARGIN_PT
		}
		const size = scaleToLongEdge(paddedSize, SIGNATURE_LONG_EDGE_PX)
		return renderer.renderImage(size, canvas => {
			canvas.scale(size.width / paddedSize.width, size.height / paddedSize.height)
			canvas.translate(MARGIN_PT - bounds.x, MARGIN_PT - bounds.y)
			canvas.drawPath(path, track(Skia.Paint()))
		})
	})
}
