import { clampValue, normalizeAngle, toRadians } from '../../../core/geometry/scalar'
import type { Size } from '../../../core/geometry/size'
import type { TouchDelta } from '../../../core/geometry/touchDelta'
import type { SignatureInk, SignaturePlacement } from '../../../core/storage/schemas/scan'

/** These colors are part of the picture, so they do not follow the theme. */
export const INK_COLORS: Record<SignatureInk, string> = { dark: '#1B1B20', light: '#FFFFFF' }

/** The bottom right, where artists sign. */
export const DEFAULT_PLACEMENT: SignaturePlacement = { x: 0.8, y: 0.89, scale: 1, angleDeg: 0 }

/** At a scale of 1, the long edge of the signature is this fraction of the artwork's short edge. */
const BASE_LENGTH = 0.26
const MIN_SCALE = 0.3
/** At this scale a square signature at 45 degrees still fits on the artwork. */
const MAX_SCALE = 2.7

/** Returns the size of the signature at a scale of 1, in the unit of `artworkSize`. */
export function getSignatureSize(aspectRatio: number, artworkSize: Size): Size {
	'worklet'
	const longEdge = BASE_LENGTH * Math.min(artworkSize.width, artworkSize.height)
	return {
		width: longEdge * Math.min(aspectRatio, 1),
		height: longEdge / Math.max(aspectRatio, 1)
	}
}

/** Limits the scale of `placement`, and moves it until the whole signature is on the artwork. */
export function constrainPlacement(
	placement: SignaturePlacement,
	aspectRatio: number,
	artworkSize: Size
): SignaturePlacement {
	'worklet'
	const scale = clampValue(placement.scale, MIN_SCALE, MAX_SCALE)
	const { width, height } = getSignatureSize(aspectRatio, artworkSize)
	const cosine = Math.abs(Math.cos(toRadians(placement.angleDeg)))
	const sine = Math.abs(Math.sin(toRadians(placement.angleDeg)))
	const marginX = (scale * (width * cosine + height * sine)) / (2 * artworkSize.width)
	const marginY = (scale * (width * sine + height * cosine)) / (2 * artworkSize.height)
	return {
		x: clampValue(placement.x, marginX, 1 - marginX),
		y: clampValue(placement.y, marginY, 1 - marginY),
		scale,
		angleDeg: normalizeAngle(placement.angleDeg)
	}
}

/** Scales and rotates about the signature's own center, so the fingers need not cover it. */
export function applyDeltaToPlacement(
	placement: SignaturePlacement,
	delta: TouchDelta,
	artworkSize: Size
): SignaturePlacement {
	'worklet'
	return {
		x: placement.x + (delta.to.x - delta.from.x) / artworkSize.width,
		y: placement.y + (delta.to.y - delta.from.y) / artworkSize.height,
		scale: placement.scale * delta.scale,
		angleDeg: placement.angleDeg + delta.rotationDeg
	}
}
