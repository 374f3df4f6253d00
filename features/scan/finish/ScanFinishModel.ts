import type { ShowNotice } from '../../../core/components/toast/notice'
import type { Services } from '../../../core/services/services'
import type { Scan } from '../../../core/storage/schemas/scan'
import { Store } from '../../../core/store/Store'
import type { Stores } from '../../../core/store/stores'
import { findFrame } from '../composition/composition'
import { DEFAULT_PLACEMENT } from '../composition/signatureLayout'
import type { CaptureView } from '../export/exportScan'
import { ScanExporter } from '../export/ScanExporter'
import { getArtworkAspectRatio } from '../scanGeometry'
import { editScan, findUsableSignature } from '../scanRecord'
import { PreviewCache } from './PreviewCache'

type FinishOptions = Pick<Scan, 'frameId' | 'evenLight' | 'signaturePlacement' | 'signatureInk'>

export class ScanFinishModel extends Store<{ isSignaturePadOpen: boolean }> {
	readonly previews: PreviewCache
	readonly exporter: ScanExporter

	constructor(
		private readonly services: Services,
		private readonly stores: Pick<Stores, 'scan' | 'signature' | 'permissions'>,
		captureView: CaptureView,
		private readonly showNotice: ShowNotice
	) {
		super({ isSignaturePadOpen: false })
		this.previews = new PreviewCache(services)
		this.exporter = new ScanExporter(services, stores, captureView, showNotice)
	}

	/** Keeps the preview images up to date. Returns the function to call when the screen closes. */
	attachScreen(): () => void {
		// The signature can have been removed in Settings since the scan was last open.
		if (!this.findSignature()) this.setOptions({ signaturePlacement: null })
		this.refreshPreviews()
		const unsubscribeFromScan = this.stores.scan.subscribe(this.refreshPreviews)
		const unsubscribeFromExporter = this.exporter.subscribe(this.refreshPreviews)
		return () => {
			unsubscribeFromScan()
			unsubscribeFromExporter()
			this.previews.requestImages(null)
			this.exporter.deleteUnsavedExport()
		}
	}

	/** Preview work pauses during an export, which it would slow down. */
	readonly refreshPreviews = (): void => {
		const scan = this.stores.scan.getSnapshot().record
		if (!scan?.warpedUri || this.isExporting()) return this.previews.requestImages(null)
		this.previews.requestImages({
			artworkPath: scan.warpedUri,
			aspectRatio: getArtworkAspectRatio(scan),
			frame: findFrame(scan),
			evenLight: scan.evenLight,
			signaturePath: (scan.signaturePlacement && this.findSignature()?.pngUri) ?? null
		})
	}

	/** Returns false if `changes` were not stored. The scan cannot change during its export. */
	setOptions(changes: Partial<FinishOptions>): boolean {
		return !this.isExporting() && editScan(this.stores.scan, changes, this.showNotice)
	}

	setSignatureEnabled(isEnabled: boolean): void {
		if (this.isExporting()) return
		if (isEnabled && !this.findSignature()) this.updateSnapshot({ isSignaturePadOpen: true })
		else this.setOptions({ signaturePlacement: isEnabled ? DEFAULT_PLACEMENT : null })
	}

	readonly closeSignaturePad = (): void => {
		this.updateSnapshot({ isSignaturePadOpen: false })
		if (this.findSignature()) this.setSignatureEnabled(true)
	}

	private isExporting(): boolean {
		return this.exporter.getSnapshot().activity !== null
	}

	private findSignature() {
		return findUsableSignature(this.services.fileStorage, this.stores.signature)
	}
}
