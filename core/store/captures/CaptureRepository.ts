import type { FileStorage } from '../../services/fileStorage'
import type { Services } from '../../services/services'
import { attemptCleanup } from '../../storage/attemptCleanup'
import { createId } from '../../storage/createId'
import { RecordTable } from '../../storage/RecordTable'
import { captureSchema, type Capture } from '../../storage/schemas/capture'
import {
	CAPTURE_DIRECTORY,
	getThumbnailPath,
	parseCapturePath,
	THUMBNAIL_DIRECTORY
} from './capturePaths'
import type { Destination } from './destination'

type LoadedCaptures = { captures: Capture[]; unreadableIds: string[] }

/** No copy runs at launch, so every capture that remains has failed. */
function toFailedCapture(capture: Capture, hasFile: boolean): Capture {
	if (!hasFile) return { ...capture, status: 'failed', error: 'fileMissing' }
	const isErrorCurrent = capture.error !== null && capture.error !== 'fileMissing'
	return { ...capture, status: 'failed', error: isErrorCurrent ? capture.error : 'interrupted' }
}

/** The records and files of captures. The order of its writes makes a kill between any two safe. */
export class CaptureRepository {
	private readonly fileStorage: FileStorage
	private readonly table: RecordTable<Capture>

	constructor({ keyValueStorage, fileStorage }: Pick<Services, 'keyValueStorage' | 'fileStorage'>) {
		this.fileStorage = fileStorage
		this.table = new RecordTable(keyValueStorage, 'capture', captureSchema)
	}

	/**
	 * Returns what earlier launches left, newest first. A file without a readable record becomes a
	 * capture for `defaultDestination`. Call it at launch only, while no copy is in progress.
	 */
	loadCaptures(defaultDestination: Destination): LoadedCaptures {
		const { records, unreadableIds } = this.table.readAll()
		const captures = [...records, ...this.recoverFiles(records, defaultDestination)]
			.filter(capture => capture.status !== 'saved')
			.map(capture => toFailedCapture(capture, this.fileStorage.hasFile(capture.localUri)))
			.sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1))

		for (const record of records) {
			if (record.status === 'saved') this.deleteSavedCapture(record)
		}
		if (unreadableIds.length === 0) attemptCleanup(() => this.deleteUnusedThumbnails(captures))
		return { captures, unreadableIds }
	}

	/** Returns a new pending capture for the stored file at `path`. */
	describeFile(path: string, destination: Destination): Capture {
		return {
			...parseCapturePath(path),
			...destination,
			id: createId(),
			localUri: path,
			hasAudio: false,
			status: 'pending',
			error: null,
			byteCount: this.fileStorage.getByteCount(this.fileStorage.getUri(path)),
			durationMs: null,
			thumbnailUri: null
		}
	}

	/**
	 * Returns false if the write fails, as on a full disk. It does not throw, because a full phone
	 * must still be able to move its captures to a drive, and `loadCaptures` accepts a stale record.
	 */
	tryWriteRecord(capture: Capture): boolean {
		try {
			this.table.writeRecord(capture.id, capture)
			return true
		} catch {
			return false
		}
	}

	deleteRecord(id: string): void {
		this.table.deleteRecord(id)
	}

	deleteFiles({ id, localUri }: Capture): void {
		this.fileStorage.deleteFile(localUri)
		this.fileStorage.deleteFile(getThumbnailPath(id))
	}

	/** The record is deleted last, or a kill would leave a file that is queued and saved again. */
	deleteSavedCapture(capture: Capture): void {
		this.tryWriteRecord({ ...capture, status: 'saved', error: null })
		try {
			this.deleteFiles(capture)
			this.deleteRecord(capture.id)
		} catch {
			// The `saved` record remains, so the next launch repeats the deletion.
		}
	}

	/** Returns a new capture for each stored file that none of `records` refers to. */
	private recoverFiles(records: Capture[], destination: Destination): Capture[] {
		const recordedPaths = new Set(records.map(record => record.localUri))
		try {
			return this.fileStorage
				.listFiles(CAPTURE_DIRECTORY)
				.filter(path => !recordedPaths.has(path))
				.map(path => this.describeFile(path, destination))
		} catch {
			// An error here would stop the launch. The files remain for the next one.
			return []
		}
	}

	private deleteUnusedThumbnails(captures: Capture[]): void {
		const usedPaths = new Set(captures.map(capture => capture.thumbnailUri))
		for (const path of this.fileStorage.listFiles(THUMBNAIL_DIRECTORY)) {
			if (!usedPaths.has(path)) this.fileStorage.deleteFile(path)
		}
	}
}
