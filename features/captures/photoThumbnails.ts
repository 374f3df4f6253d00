import type { Services } from '../../core/services/services'
import type { Capture } from '../../core/storage/schemas/capture'
import { THUMBNAIL_LONG_EDGE, type CaptureStore } from '../../core/store/captures/CaptureStore'

/**
 * Creates the missing thumbnails of queued photos, one at a time, until the returned function is
 * called. Most photos are saved at once and never listed, so none is made when a photo is taken.
 */
export function startThumbnailCreation(
	{ fileStorage, imageNormalizer }: Pick<Services, 'fileStorage' | 'imageNormalizer'>,
	store: CaptureStore
): () => void {
	const enqueuedIds = new Set<string>()
	let lastTask = Promise.resolve()
	let isStopped = false

	async function createThumbnail({ id, localUri }: Capture): Promise<void> {
		if (isStopped) return
		try {
			const options = { maxLongEdge: THUMBNAIL_LONG_EDGE, format: 'jpg' } as const
			const { uri } = await imageNormalizer.normalizeImage(fileStorage.getUri(localUri), options)
			store.setThumbnail(id, uri)
		} catch {
			// The file is missing or damaged, or the disk is full. The row shows an icon.
		}
	}

	function enqueueNewPhotos(): void {
		for (const capture of store.getSnapshot().captures) {
			if (capture.kind !== 'photo' || capture.thumbnailUri || enqueuedIds.has(capture.id)) continue
			enqueuedIds.add(capture.id)
			lastTask = lastTask.then(() => createThumbnail(capture))
		}
	}

	enqueueNewPhotos()
	const unsubscribe = store.subscribe(enqueueNewPhotos)
	return () => {
		isStopped = true
		unsubscribe()
	}
}
