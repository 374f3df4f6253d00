import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia'

import type { FileStorage } from '../services/fileStorage'

const JPEG_QUALITY = 92

/** Decodes a JPEG, PNG or WebP file. `bytes` must not be a subarray: Skia ignores its offset. */
export function decodeImage(bytes: Uint8Array): SkImage {
	const data = Skia.Data.fromBytes(bytes)
	const image = Skia.Image.MakeImageFromEncoded(data)
	data.dispose()
	if (!image) throw new Error(`Skia cannot decode the image (${bytes.length} bytes)`)
	return image
}

/** Decodes the normalized image at `uri`. Skia's own URI loader hangs on a missing file. */
export async function loadImage(fileStorage: FileStorage, uri: string): Promise<SkImage> {
	return decodeImage(await fileStorage.readBytes(uri))
}

/** Encodes `image` without metadata. */
export function encodeImage(image: SkImage, format: 'jpg' | 'png'): Uint8Array {
	return format === 'png'
		? image.encodeToBytes(ImageFormat.PNG)
		: image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
}
