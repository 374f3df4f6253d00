import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../../../core/components/AppText'
import { Button } from '../../../core/components/Button'
import { ToolButton } from '../../../core/components/ToolButton'
import { commonText } from '../../../core/i18n/commonText'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { CENTERED_COLUMN, RADIUS, SCREEN_MARGIN } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'

export function KeyPointBar() {
	const { colors } = useAppTheme()
	const insets = useSafeAreaInsets()
	const session = useDrawingSession()
	const editor = session.keyPoints
	const { keyPoints } = useSnapshot(session.drawing)
	const { selectedId, undoStack } = useSnapshot(editor)
	const selectedIndex = keyPoints.findIndex(point => point.id === selectedId)
	const summary =
		selectedIndex < 0
			? drawingText.keyPoints.count(keyPoints.length)
			: drawingText.keyPoints.selection(selectedIndex + 1, keyPoints.length)

	return (
		<View style={[styles.container, { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }]}>
			<View style={[styles.bar, { backgroundColor: colors.panel }]}>
				<ToolButton
					icon="undo"
					label={commonText.undo}
					disabled={undoStack.length === 0}
					onPress={() => editor.undoEdit()}
				/>
				<ToolButton
					icon="trash-can-outline"
					color="danger"
					label={commonText.delete}
					disabled={selectedIndex < 0}
					onPress={() => editor.deleteSelectedPoint()}
				/>
				<View style={[styles.summary, { borderColor: colors.border }]}>
					<AppText
						variant="caption"
						color="textMuted"
						centered
						tabular
						accessibilityLiveRegion="polite"
					>
						{summary}
					</AppText>
				</View>
				<Button label={commonText.done} onPress={() => session.setEditingKeyPoints(false)} />
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	container: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
	bar: {
		padding: 10,
		borderRadius: RADIUS.sheet,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6
	},
	summary: { flex: 1, minHeight: 32, borderLeftWidth: 1, justifyContent: 'center' }
})
