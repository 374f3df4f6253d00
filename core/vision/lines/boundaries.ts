import { getPointAt, getPosition } from '../../geometry/line'
import { toRadians } from '../../geometry/scalar'
import type { RgbaImage } from '../rgbaImage'
import { getBrightness, sampleMeanColor, type Color } from '../surfaceColor'
import type { Segment } from './segments'

/** Far enough from an edge to step over a thin line: wood grain, grout or a pencil stroke. */
const SURFACE_OFFSET_PX = 2.5
/** Where the surfaces are sampled, as fractions of a segment's length. */
const SAMPLE_FRACTIONS = [0.1, 0.26, 0.42, 0.58, 0.74, 0.9]
/** A shadow keeps the hue of its surface: the two RGB vectors are nearly parallel. */
const MIN_SHADOW_COLOR_COSINE = Math.cos(toRadians(6))
/** Ambient light keeps a shadow above this fraction of the lit surface; black paint is darker. */
const MIN_SHADOW_BRIGHTNESS_RATIO = 0.3
/** A smaller step is as likely to be white paper on a white desk. */
const MAX_SHADOW_BRIGHTNESS_RATIO = 0.8
/** Ranks a long, faint paper edge above dark print, and a short, clear one above wood grain. */
const PROMINENCE_CONTRAST_EXPONENT = 0.75
/** Bounds the cost of the later stages in a textured scene. */
const MAX_BOUNDARY_COUNT = 200

/** A segment, described by the surfaces on its two sides. */
export type Boundary = Segment & {
	/** In 8-bit levels. */
	readonly contrast: number
	/** Length weighted by contrast. */
	readonly prominence: number
	/** The side of `line` that looks like a shadow on the other: 1 right, -1 left, 0 neither. */
	readonly shadowSide: number
}

/** Returns the combined luminance and chroma difference, in 8-bit levels. */
function computeContrast(first: Color, second: Color): number {
	const red = first[0] - second[0]
	const green = first[1] - second[1]
	const blue = first[2] - second[2]
	const chroma = Math.max(red, green, blue) - Math.min(red, green, blue)
	return Math.hypot((red + green + blue) / 3, chroma)
}

function isShadowOf(shaded: Color, lit: Color): boolean {
	const ratio = getBrightness(shaded) / getBrightness(lit)
	if (ratio < MIN_SHADOW_BRIGHTNESS_RATIO || ratio > MAX_SHADOW_BRIGHTNESS_RATIO) return false
	const dotProduct = shaded[0] * lit[0] + shaded[1] * lit[1] + shaded[2] * lit[2]
	return dotProduct > MIN_SHADOW_COLOR_COSINE * getBrightness(shaded) * getBrightness(lit)
}

function measureBoundary(image: RgbaImage, segment: Segment): Boundary {
	const { points, line, start, end, length } = segment
	const startPosition = getPosition(line, start)
	const span = getPosition(line, end) - startPosition
	const [left, right] = [-SURFACE_OFFSET_PX, SURFACE_OFFSET_PX].map(offset =>
		sampleMeanColor(
			image,
			SAMPLE_FRACTIONS.map(fraction => getPointAt(line, startPosition + fraction * span, offset))
		)
	)
	const contrast = computeContrast(left, right)
	const prominence = length * contrast ** PROMINENCE_CONTRAST_EXPONENT
	const shadowSide = Number(isShadowOf(right, left)) - Number(isShadowOf(left, right))
	return { points, line, start, end, length, contrast, prominence, shadowSide }
}

/** Measures the surfaces beside each segment. Returns the most prominent boundary first. */
export function measureBoundaries(image: RgbaImage, segments: readonly Segment[]): Boundary[] {
	return segments
		.map(segment => measureBoundary(image, segment))
		.sort((first, second) => second.prominence - first.prominence)
		.slice(0, MAX_BOUNDARY_COUNT)
}
