import type { RgbaImage } from '../../vision/rgbaImage'
import { computePercentile } from '../../vision/statistics'

/** Paper is brighter than a desk, so this percentile of the photo's center is lit paper. */
const PAPER_PERCENTILE = 75
/** A shadow leaves at least this fraction of the paper's brightness. */
const MIN_SHADOW_BRIGHTNESS = 0.4
/** A shadow scales the three channels equally, to within this factor. A wooden desk does not. */
const MAX_SHADOW_TINT = 1.35

function measurePaperColor({ data, width, height }: RgbaImage): number[] {
	const centerOffsets: number[] = []
	for (let y = Math.floor(height / 4); y < (3 * height) / 4; y++) {
		for (let x = Math.floor(width / 4); x < (3 * width) / 4; x++) {
			centerOffsets.push((y * width + x) * 4)
		}
	}
	return [0, 1, 2].map(channel => {
		const values = centerOffsets.map(offset => data[offset + channel])
		return computePercentile(values, PAPER_PERCENTILE)
	})
}

/** Returns, for each pixel of `background`, true if it is paper and false if it is the desk. */
export function createSheetMask(background: RgbaImage): boolean[] {
	const { data, width, height } = background
	const [paperRed, paperGreen, paperBlue] = measurePaperColor(background)
	return Array.from({ length: width * height }, (_, index) => {
		const red = data[index * 4] / paperRed
		const green = data[index * 4 + 1] / paperGreen
		const blue = data[index * 4 + 2] / paperBlue
		const tint = Math.max(red, green, blue) / Math.min(red, green, blue)
		return green >= MIN_SHADOW_BRIGHTNESS && tint <= MAX_SHADOW_TINT
	})
}
