import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'

export const SHEET_HANDLE_HEIGHT = 24

export function SheetHandle() {
	const { colors } = useAppTheme()
	return (
		<View style={styles.handle}>
			<View style={[styles.indicator, { backgroundColor: colors.track }]} />
		</View>
	)
}

const styles = StyleSheet.create({
	handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
	indicator: { width: 36, height: 4, borderRadius: RADIUS.round }
})
