import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { RADIUS } from '../../../core/theme/layout'
import { DARK_THEME } from '../../../core/theme/theme'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from '../stage/LiveValues'
import { ProjectedMarker } from '../stage/ProjectedMarker'

const { colors } = DARK_THEME

/** The number beside each key point and the ring around the selected one. Skia draws the crosshairs. */
export function KeyPointLabels() {
	const session = useDrawingSession()
	const { keyPoints } = useSnapshot(session.drawing)
	const { selectedId } = useSnapshot(session.keyPoints)
	const live = useLiveValues()

	return keyPoints.map((point, index) => (
		<ProjectedMarker
			key={point.id}
			points={live.keyPoints}
			index={index}
			label={drawingText.keyPoints.label(index + 1)}
		>
			{point.id === selectedId && <View style={styles.ring} />}
			<View style={[styles.number, point.id === selectedId && styles.selectedNumber]}>
				<AppText variant="tool" maxFontSizeMultiplier={1}>
					{index + 1}
				</AppText>
			</View>
		</ProjectedMarker>
	))
}

const styles = StyleSheet.create({
	ring: {
		width: 36,
		height: 36,
		borderRadius: RADIUS.round,
		borderWidth: 2,
		borderColor: colors.accent,
		boxShadow: `0 0 0 1.5px ${colors.onAccent}`
	},
	number: {
		position: 'absolute',
		top: -2,
		right: -4,
		minWidth: 18,
		height: 18,
		paddingHorizontal: 3,
		borderRadius: RADIUS.round,
		borderWidth: 1,
		borderColor: colors.onAccent,
		backgroundColor: colors.panel,
		alignItems: 'center',
		justifyContent: 'center'
	},
	selectedNumber: { backgroundColor: colors.accent }
})
