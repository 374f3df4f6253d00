import { ScrollView, StyleSheet } from 'react-native'

import { ToolButton } from '../../../core/components/ToolButton'
import { useIsShortWindow } from '../../../core/hooks/useIsShortWindow'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { CaptureButtons } from './CaptureButtons'
import { ZoomButtons } from './ZoomButtons'

export function SideRail() {
	const { colors } = useAppTheme()
	const { drawing, view, resume } = useDrawingSession()
	const { locked, flipped } = useSnapshot(drawing).overlay
	const { isOverlayHidden, isEditingKeyPoints, isPanelExpanded } = useSnapshot(view)
	const isDrawing = useSnapshot(resume).step === 'finished' && !isEditingKeyPoints
	// Above the expanded panel, a small phone has room for three buttons.
	const isCompact = useIsShortWindow() && isPanelExpanded

	return (
		<ScrollView
			bounces={false}
			style={[styles.rail, { backgroundColor: colors.panel }]}
			contentContainerStyle={[styles.buttons, isCompact && styles.compactButtons]}
		>
			<ZoomButtons />
			{isDrawing && !locked && (
				<ToolButton
					role="switch"
					aria-checked={flipped}
					icon="flip-horizontal"
					label={drawingText.rail.flip}
					color={flipped ? 'accentText' : 'text'}
					onPress={() => drawing.updatePlacement({ flipped: !flipped })}
				/>
			)}
			<ToolButton
				icon={isOverlayHidden ? 'eye-outline' : 'eye-off-outline'}
				label={isOverlayHidden ? drawingText.rail.show : drawingText.rail.hide}
				color={isOverlayHidden ? 'accentText' : 'text'}
				onPress={() => view.updateState({ isOverlayHidden: !isOverlayHidden })}
			/>
			{isDrawing && !isCompact && <CaptureButtons />}
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	rail: { position: 'absolute', top: 4, right: 12, maxHeight: '100%', borderRadius: RADIUS.sheet },
	buttons: { paddingVertical: 12, paddingHorizontal: 2, gap: 6 },
	compactButtons: { paddingVertical: 6, gap: 0 }
})
