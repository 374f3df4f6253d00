import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator'
import { Platform } from 'react-native'

import { getLongEdge, scaleToLongEdge, type Size } from '../../geometry/size'
import type { NormalizedImage, NormalizeOptions } from '../imageNormalizer'
import { convertFileToSrgb } from './srgbConversion'

const JPEG_QUALITY = 0.92
const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG }

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0]
type ManipulateOptions = NormalizeOptions & { clockwiseDegrees?: number }

async function measureImage(context: ImageManipulatorContext): Promise<Size> {
	const image = await context.renderAsync()
	const size = { width: image.width, height: image.height }
	image.release()
	return size
}

async function saveImage(
	context: ImageManipulatorContext,
	format: SaveFormat
): Promise<NormalizedImage> {
	const image = await context.renderAsync()
	try {
		const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY })
		return { uri, width, height }
	} finally {
		image.release()
	}
}

/**
 * Makes `source` upright, shrinks it, rotates it and writes it to a temporary sRGB file without
 * metadata. A URI is decoded at its full size.
 */
export async function manipulateImage(
	source: ImageSource,
	{ maxLongEdge, format, clockwiseDegrees = 0 }: ManipulateOptions
): Promise<NormalizedImage> {
	const context = ImageManipulator.manipulate(source)
	try {
		const size = await measureImage(context)
		if (getLongEdge(size) > maxLongEdge) context.resize(scaleToLongEdge(size, maxLongEdge))
		if (clockwiseDegrees !== 0) context.rotate(clockwiseDegrees)
		const image = await saveImage(context, SAVE_FORMATS[format])
		if (Platform.OS === 'ios') await convertFileToSrgb(image.uri, format)
		return image
	} finally {
		context.release()
	}
}
