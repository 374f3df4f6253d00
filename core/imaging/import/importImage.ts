import type { Services } from '../../services/services'
import { createId } from '../../storage/createId'
import { MAX_IMAGE_EDGE } from '../imageRenderer'
import { inspectImage } from './inspectImage'

type ImportOptions = { directory: string; maxLongEdge?: number }
type ImportedImage = { path: string; width: number; height: number }

/**
 * Stores an upright, size-bounded copy of the temporary file at `uri` under a new path in
 * `directory`. It deletes the temporary file, whether it succeeds or not. `describeImportError`
 * explains its rejections.
 */
export async function importImage(
	{ fileStorage, imageNormalizer }: Pick<Services, 'fileStorage' | 'imageNormalizer'>,
	uri: string,
	{ directory, maxLongEdge = MAX_IMAGE_EDGE }: ImportOptions
): Promise<ImportedImage> {
	const temporaryUris = [uri]
	try {
		const format = inspectImage(fileStorage, uri).mayHaveAlpha ? 'png' : 'jpg'
		const image = await imageNormalizer.normalizeImage(uri, {
			maxLongEdge: Math.min(maxLongEdge, MAX_IMAGE_EDGE),
			format
		})
		temporaryUris.push(image.uri)

		const path = `${directory}/${createId()}.${format}`
		fileStorage.moveTemporaryFile(image.uri, path)
		return { path, width: image.width, height: image.height }
	} finally {
		for (const temporaryUri of temporaryUris) fileStorage.deleteTemporaryFile(temporaryUri)
	}
}
