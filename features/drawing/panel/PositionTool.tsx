import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { playHaptic } from '../../../core/components/haptics'
import { IconButton } from '../../../core/components/IconButton'
import { ToolButton } from '../../../core/components/ToolButton'
import { clampValue, normalizeAngle } from '../../../core/geometry/scalar'
import { commonText } from '../../../core/i18n/commonText'
import { drawingText } from '../../../core/i18n/drawingText'
import { DRAWING_RANGES, type Placement } from '../../../core/storage/schemas/drawing'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { DEFAULT_PLACEMENT } from '../geometry/placement'
import { ControlRow } from './ControlRow'
import { LabeledSlider } from './LabeledSlider'
import { useOverlayEditing } from './useOverlayEditing'

const SCALE_STEP_FACTOR = 1.05

export function PositionTool() {
	const { colors } = useAppTheme()
	const { drawing, overlay, previewChanges } = useOverlayEditing()

	function snapPlacement(changes: Partial<Placement>) {
		playHaptic('snap')
		drawing.updatePlacement(changes)
	}

	function multiplyScale(factor: number) {
		const { min, max } = DRAWING_RANGES.scale
		snapPlacement({ scale: clampValue(overlay.scale * factor, min, max) })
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
			<ControlRow style={styles.row}>
				<View style={[styles.stepper, { backgroundColor: colors.surfaceMuted }]}>
					<IconButton
						icon="minus"
						label={drawingText.shrink}
						onPress={() => multiplyScale(1 / SCALE_STEP_FACTOR)}
					/>
					<AppText
						variant="captionStrong"
						centered
						tabular
						numberOfLines={1}
						adjustsFontSizeToFit
						style={styles.readout}
					>
						{Math.round(overlay.scale * 100)}%
					</AppText>
					<IconButton
						icon="plus"
						label={drawingText.enlarge}
						onPress={() => multiplyScale(SCALE_STEP_FACTOR)}
					/>
				</View>
				<ToolButton
					icon="rotate-right"
					label={drawingText.rotate}
					onPress={() => snapPlacement({ rotationDeg: normalizeAngle(overlay.rotationDeg + 90) })}
				/>
				<ToolButton
					icon="restore"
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
	row: { gap: 6 },
	stepper: { flex: 1, borderRadius: RADIUS.round, flexDirection: 'row', alignItems: 'center' },
	readout: { flex: 1 }
})
