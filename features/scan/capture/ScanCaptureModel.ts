import type { ShowNotice } from '../../../core/components/toast/notice'
import { commonText } from '../../../core/i18n/commonText'
import { scanText } from '../../../core/i18n/scanText'
import { describeImportError } from '../../../core/imaging/import/describeImportError'
import type { CameraPhoto } from '../../../core/services/camera'
import { getErrorCode } from '../../../core/services/serviceError'
import type { Services } from '../../../core/services/services'
import { listScanFiles, type ScanStore } from '../../../core/store/scanStore'
import { Store } from '../../../core/store/Store'
import { isUnsavedScan } from '../scanRecord'
import { createScan } from './createScan'
import { OutlineTracker } from './OutlineTracker'

type Phase = 'idle' | 'capturing' | 'picking' | 'confirming' | 'processing'

function describeCameraError(error: unknown): string {
	const isStorageFull = getErrorCode(error) === 'storageFull'
	return isStorageFull ? commonText.storageFull : scanText.capture.photoFailedDetail
}

/** Turns a new or imported photo into the stored scan. Its methods resolve true if they did. */
export class ScanCaptureModel extends Store<{ phase: Phase }> {
	readonly tracker: OutlineTracker
	private isPreviewRunning = false
	private isScreenOpen = true
	/** The photo that waits for the user's consent to replace the unsaved scan. */
	private pendingPhoto: CameraPhoto | null = null

	constructor(
		private readonly services: Services,
		private readonly store: ScanStore,
		private readonly showNotice: ShowNotice
	) {
		super({ phase: 'idle' })
		this.tracker = new OutlineTracker(services)
	}

	/** Returns the function to call when the screen closes, after which no question can be asked. */
	readonly attachScreen = (): (() => void) => {
		this.isScreenOpen = true
		return () => {
			this.isScreenOpen = false
			this.cancelReplacement()
		}
	}

	setPreviewRunning(isPreviewRunning: boolean): void {
		this.isPreviewRunning = isPreviewRunning
		this.updateTracking()
		if (!isPreviewRunning) this.tracker.clearOutline()
	}

	takePhoto(): Promise<boolean> {
		return this.acquirePhoto('capturing', () =>
			this.services.camera.takePhoto().catch(error => {
				this.showError(scanText.capture.photoFailed, describeCameraError(error))
				return null
			})
		)
	}

	importPhoto(): Promise<boolean> {
		return this.acquirePhoto('picking', () =>
			this.services.imagePicker.pickImage('gallery').catch(error => {
				this.showError(scanText.capture.importFailed, describeImportError(error))
				return null
			})
		)
	}

	async confirmReplacement(): Promise<boolean> {
		const photo = this.pendingPhoto
		this.pendingPhoto = null
		return photo !== null && this.storePhoto(photo)
	}

	readonly cancelReplacement = (): void => {
		if (!this.pendingPhoto) return
		this.services.fileStorage.deleteTemporaryFile(this.pendingPhoto.uri)
		this.pendingPhoto = null
		this.setPhase('idle')
	}

	private async acquirePhoto(
		phase: Phase,
		getPhoto: () => Promise<CameraPhoto | null>
	): Promise<boolean> {
		if (this.getSnapshot().phase !== 'idle') return false
		this.setPhase(phase)
		const photo = await getPhoto()
		if (!photo) {
			this.setPhase('idle')
			return false
		}
		if (!isUnsavedScan(this.services.fileStorage, this.store.getSnapshot().record)) {
			return this.storePhoto(photo)
		}
		this.pendingPhoto = photo
		this.setPhase('confirming')
		if (!this.isScreenOpen) this.cancelReplacement()
		return false
	}

	private async storePhoto(photo: CameraPhoto): Promise<boolean> {
		this.setPhase('processing')
		try {
			const scan = await createScan(this.services, photo)
			// After leaving, the user may already be editing the previous scan or taking another.
			if (this.isScreenOpen) this.store.saveRecord(scan)
			else listScanFiles(scan).forEach(path => this.services.fileStorage.deleteFile(path))
			return this.isScreenOpen
		} catch (error) {
			this.showError(scanText.capture.importFailed, describeImportError(error))
			return false
		} finally {
			this.setPhase('idle')
		}
	}

	private setPhase(phase: Phase): void {
		this.updateSnapshot({ phase })
		this.updateTracking()
	}

	/** Sampling would delay the real photo, because the camera takes one picture at a time. */
	private updateTracking(): void {
		if (this.isPreviewRunning && this.getSnapshot().phase === 'idle') this.tracker.startTracking()
		else this.tracker.stopTracking()
	}

	private showError(title: string, detail: string): void {
		if (this.isScreenOpen) this.showNotice({ kind: 'error', title, detail })
	}
}
