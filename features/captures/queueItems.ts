import { captureText } from '../../core/i18n/captureText'
import type { FolderSink } from '../../core/services/folderSink'
import type { Capture } from '../../core/storage/schemas/capture'
import { describeFailure } from '../../core/store/captures/captureNotice'
import type { CaptureStore } from '../../core/store/captures/CaptureStore'
import { hasDestinationAccess } from '../../core/store/captures/destination'

export type CaptureItem = {
	type: 'capture'
	id: string
	capture: Capture
	/** The cause and the next step; null unless the capture has failed. */
	failureText: string | null
	/** False while a copy is pending or running, which blocks Retry and Delete. */
	isSettled: boolean
}

export type QueueItem =
	| CaptureItem
	| { type: 'section'; id: keyof typeof captureText.queue.sections }
	| { type: 'unreadable'; id: string }

function getFailureText(capture: Capture, isSettled: boolean, folderSink: FolderSink) {
	if (capture.error === null) return null
	if (!isSettled) return captureText.queue.stalled
	if (hasFile(capture) && !hasDestinationAccess(capture, folderSink)) {
		return captureText.queue.accessExpired
	}
	const { cause, remedy } = describeFailure(capture.error, capture)
	return `${cause} ${remedy}`
}

function createSection(id: 'active' | 'failed', items: QueueItem[]): QueueItem[] {
	return items.length === 0 ? [] : [{ type: 'section', id }, ...items]
}

export function hasFile(capture: Capture): boolean {
	return capture.error !== 'fileMissing'
}

/** Returns the pending and saving captures, then the failed ones and the unreadable records. */
export function listQueueItems(store: CaptureStore, folderSink: FolderSink): QueueItem[] {
	const { captures, unreadableIds } = store.getSnapshot()
	const items = captures.map((capture): CaptureItem => {
		const isSettled = store.isSettled(capture)
		const failureText = getFailureText(capture, isSettled, folderSink)
		return { type: 'capture', id: capture.id, capture, failureText, isSettled }
	})
	const activeItems = items.filter(item => item.capture.status !== 'failed')
	const failedItems = items.filter(item => item.capture.status === 'failed')
	const unreadableItems = unreadableIds.map((id): QueueItem => ({ type: 'unreadable', id }))
	return [
		// Oldest first, the order in which they are copied.
		...createSection('active', activeItems.reverse()),
		...createSection('failed', [...failedItems, ...unreadableItems])
	]
}
