import { StatusBar } from 'expo-status-bar'
import { StyleSheet, View } from 'react-native'

import { Button } from '../core/components/Button'
import { EmptyState } from '../core/components/EmptyState'
import { commonText } from '../core/i18n/commonText'
import { useAppTheme } from '../core/theme/ThemeContext'

export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
	const { colors, dark } = useAppTheme()
	return (
		<View style={[styles.screen, { backgroundColor: colors.background }]}>
			<StatusBar style={dark ? 'light' : 'dark'} />
			<EmptyState
				illustration="error"
				title={commonText.crash.title}
				message={commonText.crash.message}
			>
				<Button label={commonText.crash.action} onPress={onRestart} />
			</EmptyState>
		</View>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1 }
})
