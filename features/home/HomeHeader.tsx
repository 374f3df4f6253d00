import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../../core/components/AppText'
import { IconButton } from '../../core/components/IconButton'
import { homeText } from '../../core/i18n/homeText'
import { useAppNavigation } from '../../core/navigation/routes'
import { CENTERED_COLUMN, HEADER_HEIGHT, SCREEN_MARGIN } from '../../core/theme/layout'
import { QueueButton } from './QueueButton'

export function HomeHeader() {
	const navigation = useAppNavigation()
	const insets = useSafeAreaInsets()
	return (
		<View style={[styles.header, { marginTop: insets.top }]}>
			<Image
				source={require('../../assets/brand/logo.png')}
				accessibilityLabel=""
				style={styles.logo}
			/>
			<AppText
				role="heading"
				variant="display"
				numberOfLines={1}
				maxFontSizeMultiplier={1}
				style={styles.wordmark}
			>
				{homeText.wordmark.start}
				<AppText variant="display" color="accentText" maxFontSizeMultiplier={1}>
					{homeText.wordmark.end}
				</AppText>
			</AppText>
			<QueueButton />
			<IconButton
				icon="cog-outline"
				label={homeText.settings}
				onPress={() => navigation.navigate('Settings')}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	header: {
		...CENTERED_COLUMN,
		height: HEADER_HEIGHT,
		paddingLeft: SCREEN_MARGIN,
		paddingRight: 6,
		flexDirection: 'row',
		alignItems: 'center'
	},
	logo: { width: 32, height: 32, borderRadius: 8 },
	wordmark: { flex: 1, marginLeft: 8 }
})
