import { StyleSheet, View } from 'react-native'

import { IconButton } from '../../../core/components/IconButton'
import { StatusLine } from '../../../core/components/StatusLine'
import { Touchable } from '../../../core/components/Touchable'
import { alignmentText } from '../../../core/i18n/alignmentText'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'

/** The status pill after the phone moved. It only offers: a locked overlay never moves by itself. */
export function RealignmentOffer() {
	const { colors } = useAppTheme()
	const { alignment, movement } = useDrawingSession()
	return (
		<View style={[styles.pill, { backgroundColor: colors.panel }]}>
			<Touchable onPress={() => alignment.realignOverlay()} style={styles.offer}>
				<StatusLine icon="vibrate" color="warning" text={alignmentText.offer} />
			</Touchable>
			<IconButton
				icon="close-circle"
				color="textMuted"
				label={alignmentText.dismissOffer}
				onPress={() => movement.acceptPosition()}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	pill: {
		maxWidth: '100%',
		borderRadius: RADIUS.round,
		flexDirection: 'row',
		alignItems: 'center'
	},
	offer: { flexShrink: 1, alignSelf: 'stretch', paddingLeft: 12, justifyContent: 'center' }
})
