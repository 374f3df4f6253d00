import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Icon } from '../../../core/components/Icon'
import { Toggle } from '../../../core/components/Toggle'
import { Touchable } from '../../../core/components/Touchable'
import { drawingText } from '../../../core/i18n/drawingText'
import { LINE_COLORS } from '../../../core/imaging/overlay/lineColors'
import { DRAWING_RANGES, LINE_COLOR_IDS } from '../../../core/storage/schemas/drawing'
import { MIN_TOUCH_SIZE, RADIUS } from '../../../core/theme/layout'
import { ControlRow } from './ControlRow'
import { LabeledSlider } from './LabeledSlider'
import { useOverlayEditing } from './useOverlayEditing'

export function LinesTool() {
	const { drawing, overlay, previewChanges } = useOverlayEditing()
	return (
		<>
			<ControlRow style={styles.row}>
				<AppText
					variant="captionStrong"
					numberOfLines={1}
					adjustsFontSizeToFit
					style={styles.label}
				>
					{drawingText.lineArt}
				</AppText>
				<Toggle
					label={drawingText.lineArt}
					value={overlay.lineArt}
					onChange={lineArt => drawing.updateViewSettings({ lineArt })}
				/>
				<View role="radiogroup" aria-label={drawingText.lineColor} style={styles.swatches}>
					{LINE_COLOR_IDS.map(lineColor => (
						<Touchable
							key={lineColor}
							role="radio"
							aria-label={drawingText.lineColors[lineColor]}
							aria-checked={lineColor === overlay.lineColor}
							onPress={() => drawing.updateViewSettings({ lineColor, lineArt: true })}
							style={styles.target}
						>
							<View style={[styles.swatch, { backgroundColor: LINE_COLORS[lineColor] }]}>
								{lineColor === overlay.lineColor && <Icon name="check-bold" size={18} />}
							</View>
						</Touchable>
					))}
				</View>
			</ControlRow>
			<LabeledSlider
				label={drawingText.threshold}
				value={overlay.lineThreshold}
				range={DRAWING_RANGES.lineThreshold}
				disabled={!overlay.lineArt}
				onPreview={lineThreshold => previewChanges({ lineThreshold })}
				onCommit={lineThreshold => drawing.updateViewSettings({ lineThreshold })}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	row: { gap: 4 },
	label: { width: 76, flexShrink: 1 },
	swatches: { marginLeft: 'auto', marginRight: -6, flexDirection: 'row' },
	target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 6 },
	swatch: { flex: 1, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' }
})
