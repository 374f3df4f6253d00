import type { OverlayState } from '../../../core/storage/schemas/drawing'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from '../stage/LiveValues'

/** Gives a tool the overlay, its document, and a way to show a change without committing it. */
export function useOverlayEditing() {
	const { drawing } = useDrawingSession()
	const { overlay } = useSnapshot(drawing)
	const live = useLiveValues()
	const previewChanges = (changes: Partial<OverlayState>) =>
		live.overlay.set({ ...overlay, ...changes })
	return { drawing, overlay, previewChanges }
}
