import type { ShowNotice } from '../../../core/components/toast/notice'
import { saveOrNotify } from '../../../core/components/toast/saveOrNotify'
import {
	isSamePlacement,
	pickPlacement,
	type Anchor,
	type Draft,
	type Guides,
	type KeyPoint,
	type OpenDrawing,
	type Placement,
	type ViewSettings
} from '../../../core/storage/schemas/drawing'
import type { DrawingStore } from '../../../core/store/DrawingStore'
import { Store } from '../../../core/store/Store'

/** Returns `draft` with the view settings, guides and key points of `drawing`. */
export function mergeEditsIntoDraft(
	draft: Draft,
	{ overlay, guides, keyPoints }: OpenDrawing
): Draft {
	return {
		...draft,
		overlay: { ...overlay, ...pickPlacement(draft.overlay), locked: true },
		guides,
		keyPoints
	}
}

/** The drawing on screen. After `startAutosave`, every change is written to the open drawing. */
export class DrawingDocument extends Store<OpenDrawing> {
	private isAutosaving = false

	constructor(
		drawing: OpenDrawing,
		private readonly drawings: DrawingStore,
		private readonly showNotice: ShowNotice
	) {
		super(drawing)
	}

	startAutosave(): void {
		this.isAutosaving = true
		this.applyChanges({})
	}

	stopAutosave(): void {
		this.isAutosaving = false
	}

	/** Does nothing while locked. A new placement invalidates the anchor. */
	updatePlacement(changes: Partial<Placement>): void {
		const { overlay } = this.getSnapshot()
		const placement = { ...overlay, ...changes }
		if (!overlay.locked && !isSamePlacement(placement, overlay))
			this.replacePlacement(placement, null)
	}

	/** Sets `placement` together with the `anchor` that was measured for it, even while locked. */
	replacePlacement(placement: Placement, anchor: Anchor | null): void {
		this.applyChanges({
			overlay: { ...this.getSnapshot().overlay, ...pickPlacement(placement) },
			anchor
		})
	}

	setLocked(locked: boolean): void {
		this.applyChanges({ overlay: { ...this.getSnapshot().overlay, locked } })
	}

	/** Returns true if the lock and the placement are still those of `earlier`. */
	isUnmovedSince(earlier: OpenDrawing): boolean {
		const { overlay } = this.getSnapshot()
		return overlay.locked === earlier.overlay.locked && isSamePlacement(overlay, earlier.overlay)
	}

	updateViewSettings(changes: Partial<ViewSettings>): void {
		this.applyEdit({ overlay: { ...this.getSnapshot().overlay, ...changes } })
	}

	updateGuides(changes: Partial<Guides>): void {
		this.applyEdit({ guides: { ...this.getSnapshot().guides, ...changes } })
	}

	setKeyPoints(keyPoints: KeyPoint[]): void {
		this.applyEdit({ keyPoints })
	}

	/** An edit leaves the placement alone, so it is also saved into the drawing's draft. */
	private applyEdit(changes: Partial<OpenDrawing>): void {
		this.applyChanges(changes)
		const drawing = this.getSnapshot()
		const draft = this.drawings.findDraft(drawing.id)
		if (!draft) return
		this.runAutosave(() =>
			this.drawings.saveDraft({
				...mergeEditsIntoDraft(draft, drawing),
				updatedAt: drawing.updatedAt
			})
		)
	}

	private applyChanges(changes: Partial<OpenDrawing>): void {
		this.updateSnapshot({ ...changes, updatedAt: new Date().toISOString() })
		this.runAutosave(() => this.drawings.saveOpenDrawing(this.getSnapshot()))
	}

	private runAutosave(writeRecord: () => void): void {
		if (this.isAutosaving) saveOrNotify(writeRecord, this.showNotice)
	}
}
