import { PillSelector } from '../../../core/components/PillSelector'
import { drawingText } from '../../../core/i18n/drawingText'
import { DRAWING_RANGES, VALUE_MODES } from '../../../core/storage/schemas/drawing'
import { LabeledSlider } from './LabeledSlider'
import { useOverlayEditing } from './useOverlayEditing'

const VALUE_OPTIONS = VALUE_MODES.map(value => ({
	value,
	label: value === 'original' ? drawingText.original : String(value)
}))

export function ValuesTool() {
	const { drawing, overlay } = useOverlayEditing()
	return (
		<>
			<PillSelector
				accented
				label={drawingText.valueLevels}
				options={VALUE_OPTIONS}
				value={overlay.valueMode}
				// Line art replaces the tones, so it would hide the result of this choice.
				onChange={valueMode => drawing.updateViewSettings({ valueMode, lineArt: false })}
			/>
			<LabeledSlider
				label={drawingText.simplify}
				value={overlay.simplify}
				range={DRAWING_RANGES.simplify}
				onCommit={simplify => drawing.updateViewSettings({ simplify })}
			/>
		</>
	)
}
