import type { CameraVideo } from '../../services/camera'
import { getErrorCode } from '../../services/serviceError'
import type { Services } from '../../services/services'
import { captureErrorSchema, type Capture, type CaptureError } from '../../storage/schemas/capture'
import type { PermissionStore } from '../PermissionStore'
import type { SettingsStore } from '../SettingsStore'
import { Store } from '../Store'
import { createCapturePath, getThumbnailPath, PHOTO_EXTENSION } from './capturePaths'
import { CaptureRepository } from './CaptureRepository'
import { CopyQueue } from './CopyQueue'
import {
	isAccessExpired,
	isPhotoLibrary,
	resolveDestination,
	type Destination
} from './destination'

/** In pixels. The short edge of a 9:16 thumbnail then fills a 72 pt square at 3x. */
export const THUMBNAIL_LONG_EDGE = 384

/** The result of one attempt to save a capture. `error` is null if it reached its destination. */
export type SaveOutcome = Destination &
	Pick<Capture, 'kind' | 'error'> & {
		/** True if the capture was sent to Photos because the directory's grant had expired. */
		isFallback: boolean
	}

type Snapshot = {
	/** The captures that have not reached their destination, newest first. */
	captures: Capture[]
	unreadableIds: string[]
	/** The captures whose copy is running. One that timed out is `failed` and still listed here. */
	copyingIds: string[]
}

type NewVideo = CameraVideo & {
	hasAudio: boolean
	durationMs: number
	/** A temporary JPEG file, which the store moves. */
	thumbnailUri: string | null
}

/** Keeps each capture in app storage until its copy to the destination has succeeded. */
export class CaptureStore extends Store<Snapshot> {
	private readonly repository: CaptureRepository
	private readonly copyQueues = new Map<string, CopyQueue>()
	private readonly lateSaveListeners = new Set<(capture: Capture) => void>()

	constructor(
		private readonly services: Services,
		private readonly settings: SettingsStore,
		private readonly permissions: PermissionStore
	) {
		super({ captures: [], unreadableIds: [], copyingIds: [] })
		this.repository = new CaptureRepository(services)
		this.updateSnapshot(this.repository.loadCaptures(this.getNextDestination()))
	}

	getNextDestination(): Destination {
		return resolveDestination(this.settings.getSnapshot(), this.services.folderSink)
	}

	findCapture(id: string): Capture | undefined {
		return this.getSnapshot().captures.find(capture => capture.id === id)
	}

	/** Returns true if `capture` can be retried or deleted: it has failed and no copy is running. */
	isSettled({ id, status }: Capture): boolean {
		return status === 'failed' && !this.getSnapshot().copyingIds.includes(id)
	}

	/**
	 * Stores and records the photo before it returns, and throws if the file cannot be written. The
	 * promise never rejects: it resolves when the copy succeeds, fails or times out.
	 */
	addPhoto(jpegBytes: Uint8Array): Promise<SaveOutcome> {
		const { fileStorage } = this.services
		const photo = this.storeFile(PHOTO_EXTENSION, path => fileStorage.writeBytes(path, jpegBytes))
		return this.addCapture(photo)
	}

	/** As `addPhoto`, for the temporary file of a recording. */
	addVideo({ uri, extension, hasAudio, durationMs, thumbnailUri }: NewVideo): Promise<SaveOutcome> {
		const { fileStorage } = this.services
		const video = this.storeFile(extension, path => fileStorage.moveTemporaryFile(uri, path))
		const outcome = this.addCapture({ ...video, hasAudio, durationMs })
		if (thumbnailUri !== null) this.setThumbnail(video.id, thumbnailUri)
		return outcome
	}

	/** Copies a capture again, to `destination` if given. Resolves null if it is not settled. */
	async retryCapture(id: string, destination?: Destination): Promise<SaveOutcome | null> {
		const capture = this.findCapture(id)
		if (!capture || !this.isSettled(capture)) return null
		this.updateCapture(id, { ...destination, status: 'pending', error: null })
		const retried = { ...capture, ...destination }
		return { ...retried, error: await this.saveCapture(retried), isFallback: false }
	}

	/** Deletes a settled capture or an unreadable record. Returns false if a copy prevents it. */
	deleteCapture(id: string): boolean {
		const capture = this.findCapture(id)
		if (capture && !this.isSettled(capture)) return false
		this.repository.deleteRecord(id)
		if (capture) this.repository.deleteFiles(capture)
		this.removeFromSnapshot(id)
		return true
	}

	/** Reports each copy that succeeds after its timeout. Returns the unsubscriber. */
	addLateSaveListener(listener: (capture: Capture) => void): () => void {
		this.lateSaveListeners.add(listener)
		return () => void this.lateSaveListeners.delete(listener)
	}

	/** Moves the temporary JPEG file at `uri`, or deletes it if the capture has left the queue. */
	setThumbnail(id: string, uri: string): void {
		const { fileStorage } = this.services
		try {
			if (!this.findCapture(id)) return fileStorage.deleteTemporaryFile(uri)
			fileStorage.moveTemporaryFile(uri, getThumbnailPath(id))
			this.updateCapture(id, { thumbnailUri: getThumbnailPath(id) })
		} catch {
			// The system can purge the cache during a long recording. The row then shows an icon.
		}
	}

	private storeFile(extension: string, writeFile: (path: string) => void): Capture {
		const createdAt = new Date().toISOString()
		const path = createCapturePath(createdAt, extension)
		writeFile(path)
		return { ...this.repository.describeFile(path, this.getNextDestination()), createdAt }
	}

	private async addCapture(capture: Capture): Promise<SaveOutcome> {
		const isFallback = isAccessExpired(this.settings.getSnapshot(), this.services.folderSink)
		const isRecorded = this.repository.tryWriteRecord(capture)
		this.updateSnapshot({ captures: [capture, ...this.getSnapshot().captures] })
		if (isRecorded) return { ...capture, error: await this.saveCapture(capture), isFallback }

		this.updateCapture(capture.id, { status: 'failed', error: 'recordNotWritten' })
		return { ...capture, error: 'recordNotWritten', isFallback }
	}

	/** Resolves the cause of the failure, or null if the copy succeeded in time. */
	private async saveCapture(capture: Capture): Promise<Capture['error']> {
		const queue = this.copyQueues.get(capture.destination) ?? new CopyQueue()
		this.copyQueues.set(capture.destination, queue)
		try {
			if (isPhotoLibrary(capture)) await this.resolvePhotoLibraryPermission()
			await queue.enqueueCopy(() => this.copyCapture(capture), capture.byteCount)
			return null
		} catch (cause) {
			return this.markFailed(capture.id, cause)
		}
	}

	/** Prompts only if the user was never asked, which is never the case during a recording. */
	private async resolvePhotoLibraryPermission(): Promise<void> {
		const status = this.permissions.getSnapshot().photoLibrary ?? 'undetermined'
		if (status === 'undetermined') await this.permissions.requestAccess('photoLibrary')
	}

	private async copyCapture(capture: Capture): Promise<void> {
		const { id, localUri, destination } = capture
		const hasTimedOut = () => this.findCapture(id)?.error === 'timeout'
		this.updateSnapshot({ copyingIds: [...this.getSnapshot().copyingIds, id] })
		this.updateCapture(id, { status: 'saving' })
		try {
			if (isPhotoLibrary(capture)) await this.services.photoLibrary.saveFile(localUri)
			else await this.services.folderSink.write(localUri, destination)
			this.repository.deleteSavedCapture(capture)
			if (hasTimedOut()) this.lateSaveListeners.forEach(listener => listener(capture))
			this.removeFromSnapshot(id)
		} catch (cause) {
			if (hasTimedOut()) this.markFailed(id, cause)
			throw cause
		} finally {
			const copyingIds = this.getSnapshot().copyingIds.filter(copyingId => copyingId !== id)
			this.updateSnapshot({ copyingIds })
		}
	}

	private markFailed(id: string, cause: unknown): CaptureError {
		const error = captureErrorSchema.catch('unknown').parse(getErrorCode(cause))
		this.updateCapture(id, { status: 'failed', error })
		return error
	}

	private updateCapture(id: string, changes: Partial<Capture>): void {
		const previous = this.findCapture(id)
		if (!previous) return
		const updated = { ...previous, ...changes }
		this.repository.tryWriteRecord(updated)
		this.updateSnapshot({
			captures: this.getSnapshot().captures.map(capture => (capture.id === id ? updated : capture))
		})
	}

	private removeFromSnapshot(id: string): void {
		const { captures, unreadableIds } = this.getSnapshot()
		this.updateSnapshot({
			captures: captures.filter(capture => capture.id !== id),
			unreadableIds: unreadableIds.filter(unreadableId => unreadableId !== id)
		})
	}
}
