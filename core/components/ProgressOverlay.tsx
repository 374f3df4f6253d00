import { StyleSheet, View } from 'react-native'

import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { Card } from './Card'
import { Spinner } from './Spinner'

/** Covers its parent and blocks touches while work is in progress. */
export function ProgressOverlay({ label }: { label: string }) {
	const { colors } = useAppTheme()
	return (
		<View aria-live="polite" style={[styles.overlay, { backgroundColor: colors.scrim }]}>
			<Card style={styles.card}>
				<Spinner size="large" />
				<AppText variant="label">{label}</AppText>
			</Card>
		</View>
	)
}

const styles = StyleSheet.create({
	overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
	card: { padding: 24, gap: 16 }
})
