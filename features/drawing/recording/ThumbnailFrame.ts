import { awaitWithTimeout } from '../../../core/async/timeout'
import type { Services } from '../../../core/services/services'
import { attemptCleanup } from '../../../core/storage/attemptCleanup'
import { THUMBNAIL_LONG_EDGE } from '../../../core/store/captures/CaptureStore'

/** The longest that a thumbnail may delay the start of a recording. */
const FRAME_TIMEOUT_MS = 1000

/** A camera frame, requested on construction, that serves as the thumbnail of one video part. */
export class ThumbnailFrame {
	/** The temporary file; null until the frame arrives, and if the camera fails. */
	uri: string | null = null
	private readonly request: Promise<unknown>

	constructor(private readonly services: Pick<Services, 'camera' | 'fileStorage'>) {
		this.request = services.camera.captureFrame(THUMBNAIL_LONG_EDGE).then(
			frame => (this.uri = frame.uri),
			() => undefined
		)
	}

	/** Resolves when the request settles, or after `FRAME_TIMEOUT_MS`. */
	async waitForFrame(): Promise<void> {
		await awaitWithTimeout(this.request, FRAME_TIMEOUT_MS).catch(() => undefined)
	}

	/** Deletes the temporary file, unless a capture has moved it. */
	async deleteUnusedFile(): Promise<void> {
		await this.request
		const { uri, services } = this
		if (uri !== null) attemptCleanup(() => services.fileStorage.deleteTemporaryFile(uri))
	}
}
