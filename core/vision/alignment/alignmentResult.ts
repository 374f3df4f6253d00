import type { Matrix3 } from '../../geometry/matrix'

/**
 * - `tooDark`: the current frame is too dark to show the sheet.
 * - `tooFewFeatures`: the visible strokes and edges do not determine the overlay's position.
 * - `noMatch`: the anchor's drawing is not visible near the expected position.
 */
type DeclineReason = 'tooDark' | 'tooFewFeatures' | 'noMatch'

export type AlignmentResult =
	| { readonly status: 'aligned'; readonly homography: Matrix3 }
	| { readonly status: 'declined'; readonly reason: DeclineReason }
