import { homeText } from '../../core/i18n/homeText'
import type { Draft } from '../../core/storage/schemas/drawing'
import type { Stores } from '../../core/store/stores'

export type DraftRowData = { id: string; name: string } & (
	| { status: 'ready'; draft: Draft; thumbnailPath: string }
	| { status: 'referenceMissing' | 'unreadable' }
)

/** Returns a row for each draft, newest first, followed by the unreadable records. */
export function listDraftRows({
	drawings,
	references
}: Pick<Stores, 'drawings' | 'references'>): DraftRowData[] {
	const { drafts, unreadableDraftIds } = drawings.getSnapshot()
	const readableRows = drafts.map((draft): DraftRowData => {
		const { id, name } = draft
		const reference = references.findUsableReference(draft.overlay.referenceId)
		if (!reference) return { id, name, status: 'referenceMissing' }
		return { id, name, status: 'ready', draft, thumbnailPath: reference.thumbnailUri }
	})
	const unreadableRows = unreadableDraftIds.map((id): DraftRowData => ({
		id,
		name: homeText.unreadableName,
		status: 'unreadable'
	}))
	return [...readableRows, ...unreadableRows]
}
