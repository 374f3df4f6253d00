import type { ShowNotice } from '../../core/components/toast/notice'
import { saveOrNotify } from '../../core/components/toast/saveOrNotify'
import { captureText } from '../../core/i18n/captureText'
import type { Services } from '../../core/services/services'
import type { Capture } from '../../core/storage/schemas/capture'
import {
	hasDestinationAccess,
	isPhotoLibrary,
	PHOTOS_DESTINATION,
	toDestination,
	type Destination
} from '../../core/store/captures/destination'
import { pickDirectoryOrNotify } from '../../core/store/captures/pickDirectory'
import { resolvePermission } from '../../core/store/captures/resolvePermission'
import { Store } from '../../core/store/Store'
import type { Stores } from '../../core/store/stores'
import { hasFile, listQueueItems, type QueueItem } from './queueItems'
import { createRetryNotice } from './retryNotice'

export type QueueSheet =
	| { kind: 'destination'; captures: Capture[] }
	| { kind: 'deleteCapture'; capture: Capture }
	| { kind: 'deleteUnreadable'; id: string }

type Snapshot = {
	items: QueueItem[]
	/** The captures that "Retry all" and "Change save location" act on, oldest first. */
	retryableCaptures: Capture[]
	sheet: QueueSheet | null
}

/** The content and the actions of the Capture Queue and of a capture's preview. */
export class CaptureQueueModel extends Store<Snapshot> {
	private isExporting = false

	constructor(
		private readonly services: Pick<Services, 'folderSink' | 'permissions' | 'shareSheet'>,
		private readonly stores: Pick<Stores, 'captures' | 'permissions'>,
		private readonly showNotice: ShowNotice
	) {
		super({ items: [], retryableCaptures: [], sheet: null })
		this.refreshContent()
	}

	/**
	 * Follows the capture store at most once per frame, because "Retry all" changes it several
	 * times for each capture. Returns the unsubscriber.
	 */
	watchCaptures(): () => void {
		this.refreshContent()
		let isRefreshScheduled = false
		return this.stores.captures.subscribe(() => {
			if (isRefreshScheduled) return
			isRefreshScheduled = true
			requestAnimationFrame(() => {
				isRefreshScheduled = false
				this.refreshContent()
			})
		})
	}

	readonly closeSheet = (): void => this.updateSnapshot({ sheet: null })

	openSheet(sheet: QueueSheet): void {
		this.updateSnapshot({ sheet })
	}

	/** Copies `captures` to their own destinations, and asks for a new one where access has expired. */
	async retryCaptures(captures: Capture[]): Promise<void> {
		const hasAccess = (capture: Capture) => hasDestinationAccess(capture, this.services.folderSink)
		const expiredCaptures = captures.filter(capture => !hasAccess(capture))
		if (expiredCaptures.length > 0)
			this.openSheet({ kind: 'destination', captures: expiredCaptures })
		await this.saveCaptures(captures.filter(hasAccess))
	}

	async saveToPhotos(captures: Capture[]): Promise<void> {
		this.closeSheet()
		await this.saveCaptures(captures, PHOTOS_DESTINATION)
	}

	async saveToPickedDirectory(captures: Capture[]): Promise<void> {
		// The sheet accepts taps during its exit animation, and only one picker can be open.
		if (this.getSnapshot().sheet === null) return
		this.closeSheet()
		const directory = await pickDirectoryOrNotify(this.services.folderSink, this.showNotice)
		if (directory) await this.saveCaptures(captures, toDestination(directory))
	}

	/** The capture stays in the queue, because the share sheet does not report its result. */
	async exportCapture(capture: Capture): Promise<void> {
		if (this.isExporting) return
		this.isExporting = true
		try {
			await this.services.shareSheet.shareFile(capture.localUri)
		} catch {
			this.showNotice({ kind: 'error', title: captureText.queue.exportFailed })
		} finally {
			this.isExporting = false
		}
	}

	deleteCapture(id: string): void {
		this.closeSheet()
		saveOrNotify(() => {
			const isDeleted = this.stores.captures.deleteCapture(id)
			if (!isDeleted) this.showNotice({ kind: 'info', title: captureText.queue.stillSaving })
		}, this.showNotice)
	}

	private refreshContent(): void {
		const store = this.stores.captures
		this.updateSnapshot({
			items: listQueueItems(store, this.services.folderSink),
			retryableCaptures: store
				.getSnapshot()
				.captures.filter(capture => store.isSettled(capture) && hasFile(capture))
				.reverse()
		})
	}

	private async saveCaptures(captures: Capture[], destination?: Destination): Promise<void> {
		if (captures.some(capture => isPhotoLibrary(destination ?? capture))) {
			await resolvePermission(this.stores, 'photoLibrary')
		}
		const results = await Promise.all(
			captures.map(capture => this.stores.captures.retryCapture(capture.id, destination))
		)
		const outcomes = results.filter(outcome => outcome !== null)
		if (outcomes.length === 0) return
		this.showNotice(
			createRetryNotice(outcomes, () => void this.services.permissions.openSystemSettings())
		)
	}
}
