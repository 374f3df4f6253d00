import type { ShowNotice } from '../../../core/components/toast/notice'
import { alignmentText } from '../../../core/i18n/alignmentText'
import type { OpenDrawing } from '../../../core/storage/schemas/drawing'
import { Store } from '../../../core/store/Store'
import { describeCaptureError } from '../photo/describeCaptureError'
import type { AnchorCamera } from '../recovery/AnchorCamera'
import type { DrawingDocument } from '../session/DrawingDocument'
import {
	searchPagePlacement,
	searchSavedPlacement,
	type SearchInput,
	type SearchResult
} from './placementSearch'

export type AlignmentKind = 'fitToPage' | 'realign' | 'autoAlign'

type Dependencies = Pick<SearchInput, 'services' | 'referenceSize'> & {
	drawing: DrawingDocument
	anchorCamera: AnchorCamera
	showNotice: ShowNotice
}

type Snapshot = {
	status: 'idle' | 'working' | 'succeeded' | 'declined'
	/** The last alignment, for as long as nothing else has moved, locked or unlocked the overlay. */
	undoable: { before: OpenDrawing; after: OpenDrawing } | null
}

type Search = (input: SearchInput) => Promise<SearchResult>

/** Moves the overlay to where the camera finds the sheet. Each action resolves true if it did. */
export class AlignmentModel extends Store<Snapshot> {
	constructor(private readonly dependencies: Dependencies) {
		super({ status: 'idle', undoable: null })
		dependencies.drawing.subscribe(() => this.clearOutdatedUndo())
	}

	fitToPage(): Promise<boolean> {
		return this.runAlignment('fitToPage', searchPagePlacement)
	}

	realignOverlay(): Promise<boolean> {
		const saved = this.dependencies.drawing.getSnapshot()
		return this.runAlignment('realign', input => searchSavedPlacement(input, saved))
	}

	alignToSaved(saved: OpenDrawing): Promise<boolean> {
		return this.runAlignment('autoAlign', input => searchSavedPlacement(input, saved))
	}

	undoAlignment(): void {
		const { undoable } = this.getSnapshot()
		if (!undoable) return
		this.updateSnapshot({ status: 'idle', undoable: null })
		this.dependencies.drawing.replacePlacement(undoable.before.overlay, undoable.before.anchor)
	}

	dismissResult(): void {
		if (this.getSnapshot().status !== 'working') this.updateSnapshot({ status: 'idle' })
	}

	private async runAlignment(kind: AlignmentKind, search: Search): Promise<boolean> {
		if (this.getSnapshot().status === 'working') return false
		const { services, referenceSize, drawing, anchorCamera } = this.dependencies
		const { advice } = alignmentText
		const before = drawing.getSnapshot()
		this.updateSnapshot({ status: 'working' })
		try {
			const anchor = await anchorCamera.captureAnchor()
			if (!anchor.anchorMatchesPreview) return this.declineAlignment(kind, advice.noFrame)

			const result = await search({ services, referenceSize, placement: before.overlay, anchor })
			if ('declineReason' in result)
				return this.declineAlignment(kind, advice[result.declineReason])
			if (!drawing.isUnmovedSince(before)) return this.declineAlignment(kind, advice.interrupted)

			drawing.replacePlacement(result.placement, anchor)
			this.updateSnapshot({
				status: 'succeeded',
				undoable: { before, after: drawing.getSnapshot() }
			})
			return true
		} catch (error) {
			return this.declineAlignment(kind, describeCaptureError(error))
		}
	}

	private declineAlignment(kind: AlignmentKind, advice: string): false {
		this.dependencies.showNotice({
			kind: 'info',
			title: alignmentText[kind].failed,
			detail: advice
		})
		this.updateSnapshot({ status: 'declined' })
		return false
	}

	private clearOutdatedUndo(): void {
		const { undoable } = this.getSnapshot()
		if (undoable && !this.dependencies.drawing.isUnmovedSince(undoable.after)) {
			this.updateSnapshot({ undoable: null })
			this.dismissResult()
		}
	}
}
