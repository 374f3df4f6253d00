import type { SkImage } from '@shopify/react-native-skia'

import { getLongEdge, limitLongEdge } from '../../geometry/size'
import { withDisposalScope } from '../disposalScope'
import { getImageSize, resizeImage } from '../imagePixels'
import type { ImageRenderer } from '../imageRenderer'
import { blurImage } from './blurImage'
import { renderLineField } from './lineArt/lineField'

const MAX_SOURCE_EDGE_PX = 2048
/** The simplify radius is in pixels of the reference scaled to this long edge. */
const SIMPLIFY_BASE_EDGE_PX = 1024
const RADIUS_PER_SIMPLIFY_STEP_PX = 2
/** A Gaussian blur spreads visibly to about two standard deviations. */
const SIGMA_PER_RADIUS = 0.5

/** Returns the standard deviation of the blur for `simplify`, as a fraction of the long edge. */
function getRelativeSigma(simplify: number): number {
	return (simplify * RADIUS_PER_SIMPLIFY_STEP_PX * SIGMA_PER_RADIUS) / SIMPLIFY_BASE_EDGE_PX
}

/**
 * Renders the image that the overlay shader samples: `reference` blurred by `simplify` (0 to 10),
 * or its line field. The result has the aspect ratio of `reference`, but its size depends on
 * `options`. The caller disposes it.
 */
export function renderOverlaySource(
	renderer: ImageRenderer,
	reference: SkImage,
	options: { simplify: number; lineArt: boolean }
): SkImage {
	const relativeSigma = getRelativeSigma(options.simplify)
	if (options.lineArt) {
		return renderLineField(renderer, reference, relativeSigma, MAX_SOURCE_EDGE_PX)
	}

	const size = limitLongEdge(getImageSize(reference), MAX_SOURCE_EDGE_PX)
	const resized = resizeImage(renderer, reference, size)
	if (relativeSigma === 0) return resized
	return withDisposalScope(track =>
		blurImage(renderer, track(resized), relativeSigma * getLongEdge(size))
	)
}
