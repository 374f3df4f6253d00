import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useSnapshot } from '../../../core/store/useSnapshot'
import { CENTERED_COLUMN, RADIUS, SCREEN_MARGIN } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { AlignStep } from './AlignStep'
import { RefineStep } from './RefineStep'

export function ResumeCard() {
	const { colors } = useAppTheme()
	const insets = useSafeAreaInsets()
	const { step } = useSnapshot(useDrawingSession().resume)
	return (
		<View
			style={[
				styles.card,
				{ backgroundColor: colors.panel, paddingBottom: Math.max(insets.bottom, 12) }
			]}
		>
			{step === 'align' ? <AlignStep /> : <RefineStep />}
		</View>
	)
}

const styles = StyleSheet.create({
	card: {
		...CENTERED_COLUMN,
		padding: SCREEN_MARGIN,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		gap: 12
	}
})
