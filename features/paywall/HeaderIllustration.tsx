import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { useAppTheme } from '../../core/theme/ThemeContext'

/** Takes the height that the rest of the Paywall leaves free. */
export function HeaderIllustration() {
	const { colors } = useAppTheme()
	return (
		<View aria-hidden style={[styles.header, { backgroundColor: colors.accentMuted }]}>
			<Image
				source={require('../../assets/illustrations/paywall.png')}
				contentFit="contain"
				style={styles.image}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	header: { flexGrow: 1, minHeight: 72, maxHeight: 480 },
	image: { position: 'absolute', top: 4, bottom: 4, left: '8%', right: '8%' }
})
