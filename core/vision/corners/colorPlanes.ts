import type { Size } from '../../geometry/size'
import type { RgbaImage } from '../rgbaImage'

/** Shadows change mostly luminance, so a change of hue is better evidence of another surface. */
export const CHROMA_WEIGHT = 1

/** Luminance, red-green and yellow-blue planes, in 8-bit levels. */
export type ColorPlanes = Size & { readonly planes: readonly Float32Array[] }

export function splitColorPlanes({ width, height, data }: RgbaImage): ColorPlanes {
	const pixelCount = width * height
	const luminance = new Float32Array(pixelCount)
	const redGreen = new Float32Array(pixelCount)
	const yellowBlue = new Float32Array(pixelCount)
	for (let index = 0; index < pixelCount; index++) {
		const red = data[4 * index]
		const green = data[4 * index + 1]
		const blue = data[4 * index + 2]
		luminance[index] = (red + green + blue) / 3
		redGreen[index] = CHROMA_WEIGHT * (red - green)
		yellowBlue[index] = CHROMA_WEIGHT * ((red + green) / 2 - blue)
	}
	return { width, height, planes: [luminance, redGreen, yellowBlue] }
}
