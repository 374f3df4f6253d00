import type { ShowNotice } from '../../../core/components/toast/notice'
import { saveOrNotify } from '../../../core/components/toast/saveOrNotify'
import { commonText } from '../../../core/i18n/commonText'
import { drawingText } from '../../../core/i18n/drawingText'
import {
	toDraft,
	type Anchor,
	type Draft,
	type OpenDrawing
} from '../../../core/storage/schemas/drawing'
import type { DrawingStore } from '../../../core/store/DrawingStore'
import { Store } from '../../../core/store/Store'
import { describeCaptureError } from '../photo/describeCaptureError'
import { mergeEditsIntoDraft, type DrawingDocument } from '../session/DrawingDocument'
import type { AnchorCamera } from './AnchorCamera'
import type { MovementMonitor } from './MovementMonitor'

/** For this long, a recovery point still shows what is on the paper. */
const RECENT_POINT_DURATION_MS = 60_000

type Dependencies = {
	drawing: DrawingDocument
	drawings: DrawingStore
	anchorCamera: AnchorCamera
	movement: MovementMonitor
	showNotice: ShowNotice
}

/** Keeps the anchor of a locked drawing current, and saves it to the draft as a recovery point. */
export class RecoveryModel extends Store<{ isRenewing: boolean; isSaving: boolean }> {
	private savedAtMs = -Infinity

	constructor(private readonly dependencies: Dependencies) {
		super({ isRenewing: false, isSaving: false })
	}

	/** If the camera fails, the drawing has no anchor, which Realign explains when it is tapped. */
	async renewAnchor(): Promise<void> {
		const { drawing } = this.dependencies
		this.updateSnapshot({ isRenewing: true })
		drawing.replacePlacement(drawing.getSnapshot().overlay, null)
		await this.attachAnchor().catch(() => null)
		this.updateSnapshot({ isRenewing: false })
	}

	/** Returns true if the point was saved. Otherwise the previous point is intact. */
	async savePoint(): Promise<boolean> {
		const { drawing, showNotice } = this.dependencies
		if (this.getSnapshot().isSaving) return false
		const before = drawing.getSnapshot()
		this.updateSnapshot({ isSaving: true })
		try {
			const anchor = before.overlay.locked ? await this.chooseAnchor() : null
			if (anchor) return this.writeDraft(anchor, before)
			showNotice({ kind: 'info', title: drawingText.recovery.lockFirst })
		} catch (error) {
			showNotice({
				kind: 'error',
				title: drawingText.recovery.failed,
				detail: describeCaptureError(error)
			})
		} finally {
			this.updateSnapshot({ isSaving: false })
		}
		return false
	}

	hasRecentPoint(): boolean {
		return (
			Date.now() - this.savedAtMs < RECENT_POINT_DURATION_MS &&
			!this.dependencies.drawings.hasUnsavedPlacement()
		)
	}

	/** After the phone has moved, a new photo would not match the placement; the last one does. */
	private async chooseAnchor(): Promise<Anchor | null> {
		const { drawing, movement } = this.dependencies
		return movement.getSnapshot().hasMoved ? drawing.getSnapshot().anchor : this.attachAnchor()
	}

	/** Returns null if the overlay was unlocked or moved while the camera was working. */
	private async attachAnchor(): Promise<Anchor | null> {
		const { drawing, anchorCamera } = this.dependencies
		const before = drawing.getSnapshot()
		const anchor = await anchorCamera.captureAnchor()
		if (!drawing.isUnmovedSince(before)) return null
		drawing.replacePlacement(before.overlay, anchor)
		return anchor
	}

	private writeDraft(anchor: Anchor, before: OpenDrawing): boolean {
		const { drawing, drawings, showNotice } = this.dependencies
		const draft = toDraft(drawing.getSnapshot(), anchor)
		const previous = drawings.findDraft(draft.id)
		if (!saveOrNotify(() => drawings.saveDraft(draft), showNotice)) return false

		this.savedAtMs = Date.now()
		const { saved, savedDetail, replacedDetail, movedDetail } = drawingText.recovery
		const newPhotoDetail = previous ? replacedDetail : savedDetail
		showNotice({
			kind: 'success',
			title: saved,
			detail: anchor === before.anchor ? movedDetail : newPhotoDetail,
			action: previous && {
				label: commonText.undo,
				onPress: () => this.restorePoint(previous, before)
			}
		})
		return true
	}

	private restorePoint(previous: Draft, before: OpenDrawing): void {
		const { drawing, drawings, showNotice } = this.dependencies
		const restored = mergeEditsIntoDraft(previous, drawing.getSnapshot())
		if (!saveOrNotify(() => drawings.saveDraft(restored), showNotice)) return
		if (drawing.isUnmovedSince(before)) drawing.replacePlacement(before.overlay, before.anchor)
		this.savedAtMs = -Infinity
		showNotice({ kind: 'info', title: drawingText.recovery.restored })
	}
}
