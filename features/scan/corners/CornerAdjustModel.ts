import { waitForRender } from '../../../core/async/delay'
import type { ShowNotice } from '../../../core/components/toast/notice'
import type { Quad } from '../../../core/geometry/quad'
import { limitLongEdge } from '../../../core/geometry/size'
import { scanText } from '../../../core/i18n/scanText'
import type { Services } from '../../../core/services/services'
import type { RatioPreset, Scan } from '../../../core/storage/schemas/scan'
import type { ScanStore } from '../../../core/store/scanStore'
import { Store } from '../../../core/store/Store'
import { describeScanError } from '../describeScanError'
import { PREVIEW_LONG_EDGE } from '../finish/previewImages'
import { rectifyPhoto } from '../rectifyPhoto'
import { ScanFileBatch } from '../ScanFileBatch'
import { getArtworkSize, rotateCorners } from '../scanGeometry'
import { editScan, isChangedBy } from '../scanRecord'
import { findQuadDefect } from './quadDefect'

export class CornerAdjustModel extends Store<{ isApplying: boolean }> {
	constructor(
		private readonly services: Pick<Services, 'fileStorage' | 'imageRenderer'>,
		private readonly store: ScanStore,
		private readonly showNotice: ShowNotice
	) {
		super({ isApplying: false })
	}

	/** `displayedCorners` is normalized over the rotated photo. Returns false if it was not stored. */
	setCorners(displayedCorners: Quad): boolean {
		return this.editGeometry(scan => ({
			corners: rotateCorners(displayedCorners, 4 - scan.quarterTurnCount)
		}))
	}

	resetCorners(): void {
		this.editGeometry(scan => ({ corners: scan.initialCorners }))
	}

	rotatePhoto(): void {
		this.editGeometry(scan => ({ quarterTurnCount: (scan.quarterTurnCount + 1) % 4 }))
	}

	setRatioPreset(ratioPreset: RatioPreset): void {
		this.editGeometry(() => ({ ratioPreset }))
	}

	/** Rectifies the preview-size photo. Resolves true if the scan is ready for Scan Finish. */
	async applyCorners(): Promise<boolean> {
		const scan = this.getEditableScan()
		if (!scan) return false
		const defect = findQuadDefect(scan.corners)
		if (defect) {
			this.showNotice({ kind: 'error', ...scanText.quadDefects[defect] })
			return false
		}
		if (scan.warpedUri !== null) return true

		this.updateSnapshot({ isApplying: true })
		try {
			await waitForRender()
			return await this.storeArtwork(scan)
		} catch (error) {
			const detail = describeScanError(error)
			this.showNotice({ kind: 'error', title: scanText.corners.applyFailed, detail })
			return false
		} finally {
			this.updateSnapshot({ isApplying: false })
		}
	}

	private async storeArtwork(scan: Scan): Promise<boolean> {
		const size = limitLongEdge(getArtworkSize(scan), PREVIEW_LONG_EDGE)
		const artwork = await rectifyPhoto(this.services, scan, scan.previewUri, size)
		const files = new ScanFileBatch(this.services)
		try {
			// The user can leave, and replace or edit the scan, while its photo loads.
			if (this.store.getSnapshot().record !== scan) return false
			const warpedUri = files.writeImage(artwork)
			this.store.saveRecord({ ...scan, warpedUri, thumbnailUri: files.writeThumbnail(artwork) })
			return true
		} catch (error) {
			files.deleteFiles()
			throw error
		} finally {
			artwork.dispose()
		}
	}

	private getEditableScan(): Scan | null {
		return this.getSnapshot().isApplying ? null : this.store.getSnapshot().record
	}

	private editGeometry(getChanges: (scan: Scan) => Partial<Scan>): boolean {
		const scan = this.getEditableScan()
		if (!scan) return false
		const changes = getChanges(scan)
		if (!isChangedBy(scan, changes)) return true
		return editScan(this.store, { ...changes, warpedUri: null }, this.showNotice)
	}
}
