import type { NormalizeOptions } from '../../services/imageNormalizer'
import type { Services } from '../../services/services'
import { createId } from '../../storage/createId'
import { MAX_IMAGE_EDGE } from '../imageRenderer'
import { inspectImage } from './inspectImage'

type ImportServices = Pick<Services, 'fileStorage' | 'imageNormalizer'>
type ImportOptions = { directory: string; maxLongEdge?: number }
type ImportedImage = { path: string; width: number; height: number }

/** Stores a normalized copy of `source`, a trusted image, under a new path in `directory`. */
export async function storeNormalizedImage(
	{ fileStorage, imageNormalizer }: ImportServices,
	source: string | number,
	{ directory, ...options }: NormalizeOptions & { directory: string }
): Promise<ImportedImage> {
	const { uri, width, height } = await imageNormalizer.normalizeImage(source, options)
	const path = `${directory}/${createId()}.${options.format}`
	try {
		fileStorage.moveTemporaryFile(uri, path)
	} finally {
		fileStorage.deleteTemporaryFile(uri)
	}
	return { path, width, height }
}

/**
 * Stores an upright, size-bounded copy of the temporary file at `uri` under a new path in
 * `directory`. It deletes the temporary file, whether it succeeds or not. `describeImportError`
 * explains its rejections.
 */
export async function importImage(
	services: ImportServices,
	uri: string,
	{ directory, maxLongEdge = MAX_IMAGE_EDGE }: ImportOptions
): Promise<ImportedImage> {
	try {
		return await storeNormalizedImage(services, uri, {
			directory,
			maxLongEdge: Math.min(maxLongEdge, MAX_IMAGE_EDGE),
			format: inspectImage(services.fileStorage, uri).mayHaveAlpha ? 'png' : 'jpg'
		})
	} finally {
		services.fileStorage.deleteTemporaryFile(uri)
	}
}
