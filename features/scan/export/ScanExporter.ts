import { waitForRender } from '../../../core/async/delay'
import type { ShowNotice } from '../../../core/components/toast/notice'
import { createSettingsAction } from '../../../core/components/toast/settingsAction'
import { saveOrNotify } from '../../../core/components/toast/saveOrNotify'
import { scanText } from '../../../core/i18n/scanText'
import { getErrorCode, ServiceError } from '../../../core/services/serviceError'
import type { Services } from '../../../core/services/services'
import type { Scan } from '../../../core/storage/schemas/scan'
import { Store } from '../../../core/store/Store'
import type { Stores } from '../../../core/store/stores'
import { describeScanError } from '../describeScanError'
import { findUsableSignature } from '../scanRecord'
import { exportScan, type CaptureView } from './exportScan'

type Activity = 'saving' | 'sharing'

/** Saves and shares the stored scan, one action at a time. No failure changes the scan. */
export class ScanExporter extends Store<{ activity: Activity | null }> {
	/**
	 * The last picture, unless the record holds it as `outputUri`. It is kept for the next action,
	 * and because an Android share target can read it after the share sheet has closed.
	 */
	private unsavedExport: { scan: Scan; path: string } | null = null
	/** Unlike `activity`, this lasts until the share sheet has closed. */
	private isSharing = false

	constructor(
		private readonly services: Services,
		private readonly stores: Pick<Stores, 'scan' | 'signature' | 'permissions'>,
		private readonly captureView: CaptureView,
		private readonly showNotice: ShowNotice
	) {
		super({ activity: null })
	}

	async saveToPhotos(): Promise<void> {
		try {
			await this.runExclusively('saving', scan => this.addToPhotoLibrary(scan))
		} catch (error) {
			this.showFailure(scanText.finish.saveFailed, error)
		}
	}

	async shareScan(): Promise<void> {
		if (this.isSharing) return
		this.isSharing = true
		try {
			const path = await this.runExclusively('sharing', scan => this.prepareExport(scan))
			if (path !== null) await this.services.shareSheet.shareFile(path)
		} catch (error) {
			this.showFailure(scanText.finish.shareFailed, error)
		} finally {
			this.isSharing = false
		}
	}

	deleteUnsavedExport(): void {
		if (this.unsavedExport) this.services.fileStorage.deleteFile(this.unsavedExport.path)
		this.unsavedExport = null
	}

	/** Resolves null, without calling `action`, if another action is running. */
	private async runExclusively<Result>(
		activity: Activity,
		action: (scan: Scan) => Promise<Result>
	): Promise<Result | null> {
		const scan = this.stores.scan.getSnapshot().record
		if (!scan || this.getSnapshot().activity) return null
		this.updateSnapshot({ activity })
		try {
			return await action(scan)
		} finally {
			this.updateSnapshot({ activity: null })
		}
	}

	private async addToPhotoLibrary(scan: Scan): Promise<void> {
		const status = await this.stores.permissions.requestAccess('photoLibrary')
		if (status !== 'granted') {
			throw new ServiceError('permissionDenied', `The photoLibrary permission is ${status}`)
		}
		const outputUri = await this.prepareExport(scan)
		await this.services.photoLibrary.saveFile(outputUri)
		this.unsavedExport = null
		this.showNotice({ kind: 'success', title: scanText.finish.saved })
		saveOrNotify(() => this.stores.scan.saveRecord({ ...scan, outputUri }), this.showNotice)
	}

	/** Returns the path of the picture of `scan`, and renders it only if there is none yet. */
	private async prepareExport(scan: Scan): Promise<string> {
		if (scan.outputUri !== null) return scan.outputUri
		if (this.unsavedExport?.scan === scan) return this.unsavedExport.path
		this.deleteUnsavedExport()
		await waitForRender()
		const signature = findUsableSignature(this.services.fileStorage, this.stores.signature)
		const path = await exportScan(this.services, scan, signature, this.captureView)
		this.unsavedExport = { scan, path }
		return path
	}

	private showFailure(title: string, error: unknown): void {
		const action = createSettingsAction(getErrorCode(error), () =>
			this.services.permissions.openSystemSettings()
		)
		this.showNotice({ kind: 'error', title, detail: describeScanError(error), action })
	}
}
