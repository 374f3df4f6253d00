import { Skia, type SkImage } from '@shopify/react-native-skia'
import { File } from 'expo-file-system'

import { waitUntilForeground } from '../../async/foreground'
import { withDisposalScope } from '../../imaging/disposalScope'
import { decodeImage, encodeImage } from '../../imaging/imageCodec'
import { getImageSize } from '../../imaging/imagePixels'
import { createImageRenderer } from '../../imaging/imageRenderer'
import type { NormalizeOptions } from '../imageNormalizer'
import { deviceImageRenderer } from './deviceImageRenderer'

/** Maps linear Display P3 to linear sRGB. */
const P3_TO_SRGB_MATRIX = [
	[1.2249, -0.2249, 0, 0, 0],
	[-0.0421, 1.0421, 0, 0, 0],
	[-0.0196, -0.0786, 1.0983, 0, 0],
	[0, 0, 0, 1, 0]
].flat()

const displayP3Renderer = createImageRenderer(({ width, height }) =>
	Skia.Surface.MakeOffscreen(width, height, { colorSpace: 'display-p3' })
)

/** Skia converts a color profile only for a Display P3 surface, so P3 is an intermediate step. */
function convertImageToSrgb(image: SkImage): SkImage {
	const size = getImageSize(image)
	const filters = Skia.ColorFilter
	return withDisposalScope(track => {
		const p3Image = track(
			displayP3Renderer.renderImage(size, canvas => canvas.drawImage(image, 0, 0))
		)
		const toLinearSrgb = filters.MakeCompose(
			track(filters.MakeMatrix(P3_TO_SRGB_MATRIX)),
			track(filters.MakeSRGBToLinearGamma())
		)
		const paint = track(Skia.Paint())
		paint.setColorFilter(
			track(filters.MakeCompose(track(filters.MakeLinearToSRGBGamma()), track(toLinearSrgb)))
		)
		return deviceImageRenderer.renderImage(size, canvas => canvas.drawImage(p3Image, 0, 0, paint))
	})
}

/**
 * Rewrites the image file at `uri` in sRGB. iPhone photos are Display P3, and Skia's default
 * offscreen surface would copy their values without the profile, which desaturates them.
 */
export async function convertFileToSrgb(
	uri: string,
	format: NormalizeOptions['format']
): Promise<void> {
	const file = new File(uri)
	const bytes = await file.bytes()
	await waitUntilForeground()
	file.write(
		withDisposalScope(track =>
			encodeImage(track(convertImageToSrgb(track(decodeImage(bytes)))), format)
		)
	)
}
