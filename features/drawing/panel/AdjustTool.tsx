import { drawingText } from '../../../core/i18n/drawingText'
import { formatSigned } from '../../../core/i18n/formatSigned'
import { DRAWING_RANGES } from '../../../core/storage/schemas/drawing'
import { LabeledSlider } from './LabeledSlider'
import { useOverlayEditing } from './useOverlayEditing'

const PERCENT_RANGE = { min: 0, max: 100 }

export function AdjustTool() {
	const { drawing, overlay, previewChanges } = useOverlayEditing()
	return (
		<>
			<LabeledSlider
				label={drawingText.opacity}
				value={Math.round(overlay.opacity * 100)}
				range={PERCENT_RANGE}
				formatValue={percent => `${percent}%`}
				onPreview={percent => previewChanges({ opacity: percent / 100 })}
				onCommit={percent => drawing.updateViewSettings({ opacity: percent / 100 })}
			/>
			<LabeledSlider
				label={drawingText.brightness}
				value={overlay.brightness}
				range={DRAWING_RANGES.brightness}
				formatValue={formatSigned}
				onPreview={brightness => previewChanges({ brightness })}
				onCommit={brightness => drawing.updateViewSettings({ brightness })}
			/>
		</>
	)
}
