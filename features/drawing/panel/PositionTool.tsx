import { StyleSheet } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Button } from '../../../core/components/Button'
import { playHaptic } from '../../../core/components/haptics'
import { normalizeAngle } from '../../../core/geometry/scalar'
import { commonText } from '../../../core/i18n/commonText'
import { drawingText } from '../../../core/i18n/drawingText'
import { formatSigned } from '../../../core/i18n/formatSigned'
import { DRAWING_RANGES, type Placement } from '../../../core/storage/schemas/drawing'
import { DEFAULT_PLACEMENT } from '../geometry/placement'
import { ControlRow } from './ControlRow'
import { LabeledSlider } from './LabeledSlider'
import { useOverlayEditing } from './useOverlayEditing'

export function PositionTool() {
	const { drawing, overlay, previewChanges } = useOverlayEditing()

	function snapPlacement(changes: Partial<Placement>) {
		playHaptic('snap')
		drawing.updatePlacement(changes)
	}

	if (overlay.locked) {
		return (
			<AppText color="textMuted" centered>
				{drawingText.unlockToMove}
			</AppText>
		)
	}
	return (
		<>
			<ControlRow>
				<AppText variant="captionStrong" color="textMuted" tabular style={styles.readout}>
					{Math.round(overlay.scale * 100)}% · {formatSigned(Math.round(overlay.rotationDeg))}°
				</AppText>
				<Button
					variant="neutral"
					compact
					icon="rotate-right"
					label={drawingText.rotate}
					onPress={() => snapPlacement({ rotationDeg: normalizeAngle(overlay.rotationDeg + 90) })}
				/>
				<Button
					variant="neutral"
					compact
					label={commonText.reset}
					onPress={() => snapPlacement(DEFAULT_PLACEMENT)}
				/>
			</ControlRow>
			<LabeledSlider
				label={drawingText.pageAngle}
				value={Math.round(overlay.pageAngleDeg)}
				range={DRAWING_RANGES.pageAngleDeg}
				formatValue={angleDeg => `${angleDeg}°`}
				onPreview={pageAngleDeg => previewChanges({ pageAngleDeg })}
				onCommit={pageAngleDeg => drawing.updatePlacement({ pageAngleDeg })}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	readout: { flex: 1 }
})
