import type { SkImage } from '@shopify/react-native-skia'

import { waitUntilForeground } from '../async/foreground'
import type { FileStorage } from '../services/fileStorage'
import { loadImage } from './imageCodec'

/**
 * Decodes the stored image at `path`, and resolves only in the foreground, because iOS leaves a
 * background render blank. The caller must render before its next `await`.
 */
export async function loadImageInForeground(
	fileStorage: FileStorage,
	path: string
): Promise<SkImage> {
	const image = await loadImage(fileStorage, fileStorage.getUri(path))
	await waitUntilForeground()
	return image
}
