import type { RgbaImage } from '../rgbaImage'
import { computePercentile } from '../statistics'

/** A prime, so that the samples form no columns. */
const SAMPLE_STRIDE_PX = 997
/** A usable sheet covers more than 5% of the frame. */
const HIGHLIGHT_PERCENTILE = 95
/** In 8-bit levels of green. On darker paper a faint line is within the sensor's noise. */
const MIN_HIGHLIGHT_LEVEL = 48

export function isUnderexposed({ data }: RgbaImage): boolean {
	const levels: number[] = []
	for (let offset = 1; offset < data.length; offset += 4 * SAMPLE_STRIDE_PX)
		levels.push(data[offset])
	return computePercentile(levels, HIGHLIGHT_PERCENTILE) < MIN_HIGHLIGHT_LEVEL
}
