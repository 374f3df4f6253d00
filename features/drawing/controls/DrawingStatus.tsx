import { StatusPill } from '../../../core/components/StatusPill'
import { drawingText } from '../../../core/i18n/drawingText'
import type { OpenDrawing } from '../../../core/storage/schemas/drawing'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { RealignmentOffer } from '../alignment/RealignmentOffer'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { RecordingStatus } from './RecordingStatus'

const { status: text } = drawingText

/** Returns a summary such as "3 tones · 4-cell grid"; empty for the plain reference. */
function summarizeView({ overlay, guides }: OpenDrawing): string {
	const parts: string[] = []
	if (overlay.lineArt) parts.push(text.lineArt)
	else if (overlay.valueMode !== 'original') parts.push(text.tones(overlay.valueMode))
	if (guides.gridOn) parts.push(text.grid(guides.gridCells))
	return parts.join(' · ')
}

/** Shows the first status that applies, in order of importance. */
export function DrawingStatus() {
	const session = useDrawingSession()
	const drawing = useSnapshot(session.drawing)
	const view = useSnapshot(session.view)
	const { startedAtMs, withAudio } = useSnapshot(session.recorder)
	const { hasMoved } = useSnapshot(session.movement)
	const isRendering = useSnapshot(session.overlayImage).status === 'rendering'
	const summary = summarizeView(drawing)

	if (startedAtMs !== null)
		return <RecordingStatus startedAtMs={startedAtMs} withAudio={withAudio} />
	if (hasMoved && drawing.overlay.locked && !view.isEditingKeyPoints) return <RealignmentOffer />
	if (isRendering) return <StatusPill icon="timer-sand" text={text.preparing} />
	if (view.isZooming) return <StatusPill icon="magnify-plus-outline" text={text.zoom} />
	if (view.isEditingKeyPoints) return <StatusPill icon="gesture-tap" text={text.keyPoints} />
	if (view.isOverlayHidden) return <StatusPill icon="eye-off-outline" text={text.hidden} />
	if (drawing.overlay.locked)
		return <StatusPill icon="lock" iconColor="onAccent" fill="accent" text={text.locked} />
	if (summary) return <StatusPill icon="circle-half-full" text={summary} />
	return <StatusPill icon="arrow-all" text={text.place} />
}
