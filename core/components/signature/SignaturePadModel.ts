import type { Point } from '../../geometry/point'
import { signatureText } from '../../i18n/signatureText'
import { withDisposalScope } from '../../imaging/disposalScope'
import { encodeImage } from '../../imaging/imageCodec'
import { describeImportError } from '../../imaging/import/describeImportError'
import { importImage } from '../../imaging/import/importImage'
import { loadImageInForeground } from '../../imaging/loadImageInForeground'
import { extractSignature } from '../../imaging/signature/extractSignature'
import { createStrokePath, renderStrokes } from '../../imaging/signature/strokePath'
import type { PickerSource } from '../../services/imagePicker'
import type { Services } from '../../services/services'
import { createId } from '../../storage/createId'
import { Store } from '../../store/Store'
import type { Stores } from '../../store/stores'
import type { ShowNotice } from '../toast/notice'
import { saveOrNotify } from '../toast/saveOrNotify'

const PHOTO_LONG_EDGE_PX = 2048

type ImportedInk = { pngBytes: Uint8Array; previewUri: string }

type Snapshot = {
	/** SVG path data, oldest stroke first. */
	strokePaths: string[]
	/** Replaces the strokes until it is undone. */
	imported: ImportedInk | null
	isImporting: boolean
}

/** A signature that is being drawn or imported. Nothing is stored before `saveSignature`. */
export class SignaturePadModel extends Store<Snapshot> {
	private strokePoints: Point[] = []
	private savedSnapshot: Snapshot | null = null

	constructor(
		private readonly services: Services,
		private readonly store: Stores['signature'],
		private readonly showNotice: ShowNotice
	) {
		super({ strokePaths: [], imported: null, isImporting: false })
	}

	startStroke(point: Point): void {
		this.strokePoints = [point]
		this.updateSnapshot({
			strokePaths: [...this.getSnapshot().strokePaths, createStrokePath(this.strokePoints)]
		})
	}

	extendStroke(point: Point): void {
		this.strokePoints.push(point)
		const earlierPaths = this.getSnapshot().strokePaths.slice(0, -1)
		this.updateSnapshot({ strokePaths: [...earlierPaths, createStrokePath(this.strokePoints)] })
	}

	undoEdit(): void {
		const { strokePaths, imported } = this.getSnapshot()
		this.updateSnapshot(imported ? { imported: null } : { strokePaths: strokePaths.slice(0, -1) })
	}

	clearPad(): void {
		this.updateSnapshot({ strokePaths: [], imported: null })
	}

	async importSignature(source: PickerSource): Promise<void> {
		if (this.getSnapshot().isImporting) return
		this.updateSnapshot({ isImporting: true })
		try {
			const picked = await this.services.imagePicker.pickImage(source)
			if (!picked) return
			const imported = await this.extractInk(picked.uri)
			if (imported) this.updateSnapshot({ imported })
			else this.reportImportFailure(signatureText.noInk)
		} catch (error) {
			this.reportImportFailure(describeImportError(error))
		} finally {
			this.updateSnapshot({ isImporting: false })
		}
	}

	/** Returns true if the signature was stored. Otherwise the previous one is intact. */
	saveSignature(): boolean {
		const snapshot = this.getSnapshot()
		// Saving again would delete the file that the screen behind the pad is loading.
		if (snapshot === this.savedSnapshot) return true
		const { imported } = snapshot
		const id = createId()
		const pngUri = `${this.store.fileDirectory}/${id}.png`
		return saveOrNotify(() => {
			this.services.fileStorage.writeBytes(pngUri, imported?.pngBytes ?? this.encodeStrokes())
			this.store.saveRecord({ id, source: imported ? 'imported' : 'drawn', pngUri })
			this.savedSnapshot = snapshot
		}, this.showNotice)
	}

	private encodeStrokes(): Uint8Array {
		const { strokePaths } = this.getSnapshot()
		return withDisposalScope(track =>
			encodeImage(track(renderStrokes(this.services.imageRenderer, strokePaths)), 'png')
		)
	}

	private async extractInk(uri: string): Promise<ImportedInk | null> {
		const { fileStorage, imageRenderer } = this.services
		const { path } = await importImage(this.services, uri, {
			directory: this.store.fileDirectory,
			maxLongEdge: PHOTO_LONG_EDGE_PX
		})
		const photo = await loadImageInForeground(fileStorage, path).finally(() =>
			fileStorage.deleteFile(path)
		)
		return withDisposalScope(track => {
			const ink = extractSignature(imageRenderer, track(photo))
			if (!ink) return null
			return {
				pngBytes: encodeImage(track(ink), 'png'),
				previewUri: `data:image/png;base64,${ink.encodeToBase64()}`
			}
		})
	}

	private reportImportFailure(detail: string): void {
		this.showNotice({ kind: 'error', title: signatureText.importFailed, detail })
	}
}
