import type { ShowNotice } from '../../core/components/toast/notice'
import { saveOrNotify } from '../../core/components/toast/saveOrNotify'
import type { Draft, OpenDrawing } from '../../core/storage/schemas/drawing'
import { Store } from '../../core/store/Store'
import type { Stores } from '../../core/store/stores'
import { listDraftRows, type DraftRowData } from './draftRows'

export type HomeSheet =
	| { kind: 'menu' | 'rename'; draft: Draft }
	| { kind: 'delete'; id: string; name: string }
	| { kind: 'discard' | 'revert'; name: string; onConfirm: () => void }

type Content = {
	rows: DraftRowData[]
	/** The open drawing, if its reference still exists. */
	continuation: { drawing: OpenDrawing; thumbnailPath: string } | null
}

type HomeStores = Pick<Stores, 'drawings' | 'references'>

function readContent(stores: HomeStores): Content {
	const drawing = stores.drawings.getSnapshot().openDrawing
	const reference = drawing && stores.references.findUsableReference(drawing.overlay.referenceId)
	return {
		rows: listDraftRows(stores),
		continuation: reference ? { drawing, thumbnailPath: reference.thumbnailUri } : null
	}
}

/**
 * Home stays mounted under the drawing screen. It reads the stores when it gains focus instead of
 * subscribing to them, so that an autosave does not check the files of every draft.
 */
export class HomeModel extends Store<Content & { sheet: HomeSheet | null }> {
	constructor(
		private readonly stores: HomeStores,
		private readonly showNotice: ShowNotice
	) {
		super({ ...readContent(stores), sheet: null })
	}

	readonly refreshContent = (): void => this.updateSnapshot(readContent(this.stores))

	readonly closeSheet = (): void => this.updateSnapshot({ sheet: null })

	openSheet(sheet: HomeSheet): void {
		this.updateSnapshot({ sheet })
	}

	/**
	 * Calls `onConfirm`, which opens a new drawing or the draft with `draftId`. It asks first if that
	 * would replace a placement that no draft holds.
	 */
	confirmDrawingChange(onConfirm: () => void, draftId?: string): void {
		const drawing = this.getSnapshot().continuation?.drawing
		if (!drawing || !this.stores.drawings.hasUnsavedPlacement()) return onConfirm()
		this.openSheet({
			kind: drawing.id === draftId ? 'revert' : 'discard',
			name: drawing.name,
			onConfirm
		})
	}

	/** Leaves the sheet open if the write fails, so that the typed name is not lost. */
	renameDraft(draft: Draft, name: string): void {
		const isSaved = saveOrNotify(
			() => this.stores.drawings.renameDraft(draft, name),
			this.showNotice
		)
		if (isSaved) this.closeSheet()
		this.refreshContent()
	}

	deleteDraft(id: string): void {
		this.closeSheet()
		saveOrNotify(() => this.stores.drawings.deleteDraft(id), this.showNotice)
		this.refreshContent()
	}
}
