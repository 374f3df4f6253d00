import { Image } from 'expo-image'

import { inspectImage } from '../../imaging/import/inspectImage'
import type { FileStorage } from '../fileStorage'
import type { ImageNormalizer, NormalizedImage, NormalizeOptions } from '../imageNormalizer'
import { ServiceError } from '../serviceError'
import { manipulateImage } from './manipulateImage'
import { convertNativeError } from './nativeError'

async function transcodeImage(
	source: string | number,
	options: NormalizeOptions
): Promise<NormalizedImage> {
	// Unlike the manipulator, expo-image passes a size bound to the decoder.
	const { maxLongEdge } = options
	const image = await Image.loadAsync(source, { maxWidth: maxLongEdge, maxHeight: maxLongEdge })
	try {
		// Android's manipulator rejects an animated drawable, but reads a first frame from a URI.
		const isAnimatedFile = image.isAnimated && typeof source === 'string'
		return await manipulateImage(isAnimatedFile ? source : image, options)
	} finally {
		image.release()
	}
}

/** Android's manipulator ignores the result of `Bitmap.compress`, which is false on a full disk. */
function requireCompleteOutput(fileStorage: FileStorage, uri: string): void {
	try {
		inspectImage(fileStorage, uri)
	} catch (cause) {
		fileStorage.deleteTemporaryFile(uri)
		throw new ServiceError('storageFull', `The output at uri=${uri} is incomplete`, { cause })
	}
}

export function createDeviceImageNormalizer(fileStorage: FileStorage): ImageNormalizer {
	return {
		async normalizeImage(source, options) {
			try {
				const image = await transcodeImage(source, options)
				requireCompleteOutput(fileStorage, image.uri)
				return image
			} catch (error) {
				throw convertNativeError(error, 'imageUndecodable')
			}
		}
	}
}
