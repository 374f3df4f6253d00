import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'

type Props = { steps: readonly string[] }

/** Numbered instructions. */
export function StepList({ steps }: Props) {
	const { colors } = useAppTheme()
	return (
		<View style={[styles.list, { backgroundColor: colors.surface }]}>
			{steps.map((step, index) => (
				<View key={step} style={styles.row}>
					<View style={[styles.number, { backgroundColor: colors.accentMuted }]}>
						<AppText variant="captionStrong" color="accentText">
							{index + 1}
						</AppText>
					</View>
					<View style={[styles.step, index > 0 && styles.divider, { borderColor: colors.border }]}>
						<AppText>{step}</AppText>
					</View>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	list: { paddingHorizontal: 16, borderRadius: RADIUS.card },
	row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
	number: {
		width: 28,
		height: 28,
		borderRadius: RADIUS.round,
		alignItems: 'center',
		justifyContent: 'center'
	},
	step: { flex: 1, paddingVertical: 14 },
	divider: { borderTopWidth: 1 }
})
