import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../theme/layout'
import { LIGHT_THEME } from '../theme/theme'
import { useAppTheme } from '../theme/ThemeContext'
import { Icon, type IconName } from './Icon'

type Props = { uri: string | null; fallbackIcon?: IconName }

/** The 80 pt picture of a list row. */
export function Thumbnail({ uri, fallbackIcon = 'image-broken-variant' }: Props) {
	const { colors } = useAppTheme()
	if (uri) {
		return (
			<Image
				source={{ uri }}
				recyclingKey={uri}
				accessibilityLabel=""
				style={[styles.thumbnail, styles.image]}
			/>
		)
	}
	return (
		<View style={[styles.thumbnail, styles.fallback, { backgroundColor: colors.surfaceMuted }]}>
			<Icon name={fallbackIcon} size={28} color="textMuted" />
		</View>
	)
}

const styles = StyleSheet.create({
	thumbnail: { width: 80, height: 80, borderRadius: RADIUS.card },
	// Dark lines on a transparent image need a light background in both themes.
	image: { backgroundColor: LIGHT_THEME.colors.surfaceMuted },
	fallback: { alignItems: 'center', justifyContent: 'center' }
})
