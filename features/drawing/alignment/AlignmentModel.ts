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
	isRealignmentOffered: boolean
}

type Search = (input: SearchInput) => Promise<SearchResult>

/** Moves the overlay to where the camera finds the sheet. Each action resolves true if it did. */
export class AlignmentModel extends Store<Snapshot> {
	constructor(private readonly dependencies: Dependencies) {
		super({ status: 'idle', undoable: null, isRealignmentOffered: false })
		dependencies.drawing.subscribe(() => this.clearOutdatedState())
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

	/** Only offers: a locked overlay never moves without a tap. */
	offerRealignment(): void {
		if (this.dependencies.drawing.getSnapshot().overlay.locked)
			this.updateSnapshot({ isRealignmentOffered: true })
	}

	dismissResult(): void {
		if (this.getSnapshot().status !== 'working') this.updateSnapshot({ status: 'idle' })
	}

	private async runAlignment(kind: AlignmentKind, search: Search): Promise<boolean> {
		if (this.getSnapshot().status === 'working') return false
		this.updateSnapshot({ status: 'working', isRealignmentOffered: false })
		const advice = await this.applySearch(search).catch(describeCaptureError)
		if (advice)
			this.dependencies.showNotice({
				kind: 'info',
				title: alignmentText[kind].failed,
				detail: advice
			})
		this.updateSnapshot({ status: advice ? 'declined' : 'succeeded' })
		return !advice
	}

	/** Returns null after moving the overlay. Otherwise returns the advice for the user. */
	private async applySearch(search: Search): Promise<string | null> {
		const { services, referenceSize, drawing, anchorCamera } = this.dependencies
		const before = drawing.getSnapshot()
		const anchor = await anchorCamera.captureAnchor()
		if (!anchor.anchorMatchesPreview) return alignmentText.advice.noFrame

		const result = await search({ services, referenceSize, placement: before.overlay, anchor })
		if ('declineReason' in result) return alignmentText.advice[result.declineReason]
		if (!drawing.isUnmovedSince(before)) return alignmentText.advice.interrupted

		drawing.replacePlacement(result.placement, anchor)
		this.updateSnapshot({ undoable: { before, after: drawing.getSnapshot() } })
		return null
	}

	private clearOutdatedState(): void {
		const { drawing } = this.dependencies
		const { undoable, isRealignmentOffered } = this.getSnapshot()
		if (undoable && !drawing.isUnmovedSince(undoable.after)) this.updateSnapshot({ undoable: null })
		if (isRealignmentOffered && !drawing.getSnapshot().overlay.locked)
			this.updateSnapshot({ isRealignmentOffered: false })
	}
}
