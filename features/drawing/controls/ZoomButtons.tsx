import { ToolButton } from '../../../core/components/ToolButton'
import { commonText } from '../../../core/i18n/commonText'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { getBaseViewport } from '../geometry/viewport'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from '../stage/LiveValues'

/** Leaving the zoom mode keeps the magnification, so that details can be traced. */
export function ZoomButtons() {
	const { view } = useDrawingSession()
	const { isZooming, zoomFactor } = useSnapshot(view)
	const { stageSize, viewport } = useLiveValues()
	const isMagnified = zoomFactor !== 1

	function resetZoom() {
		viewport.set(getBaseViewport(stageSize))
		view.updateState({ zoomFactor: 1, isZooming: false })
	}

	return (
		<>
			<ToolButton
				role="switch"
				aria-checked={isZooming}
				aria-label={drawingText.rail.zoom}
				icon="magnify-plus-outline"
				label={isMagnified ? `${zoomFactor.toFixed(1)}×` : drawingText.rail.zoom}
				color={isZooming ? 'accentText' : 'text'}
				onPress={() => view.updateState({ isZooming: !isZooming })}
			/>
			{isMagnified && (
				<ToolButton
					icon="magnify-close"
					label={commonText.reset}
					aria-label={drawingText.rail.resetZoom}
					onPress={resetZoom}
				/>
			)}
		</>
	)
}
