import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { IconButton } from '../../core/components/IconButton'
import { homeText } from '../../core/i18n/homeText'
import { useAppNavigation } from '../../core/navigation/routes'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { RADIUS } from '../../core/theme/layout'
import { useAppTheme } from '../../core/theme/ThemeContext'

/** Opens the Capture Queue, and shows how many captures wait in it. */
export function QueueButton() {
	const { colors } = useAppTheme()
	const navigation = useAppNavigation()
	const captureCount = useSnapshot(useStores().captures).captures.length
	return (
		<View>
			<IconButton
				icon="tray-arrow-down"
				label={homeText.captureQueue(captureCount)}
				onPress={() => navigation.navigate('CaptureQueue')}
			/>
			{captureCount > 0 && (
				<View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
					<AppText variant="tool" color="onAccent" centered maxFontSizeMultiplier={1}>
						{captureCount}
					</AppText>
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	badge: {
		position: 'absolute',
		top: 3,
		right: 1,
		minWidth: 18,
		paddingHorizontal: 4,
		paddingVertical: 2,
		borderRadius: RADIUS.round,
		pointerEvents: 'none'
	}
})
