import { StyleSheet, View } from 'react-native'

import type { ColorToken } from '../theme/theme'
import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

type Props = { icon: IconName; text: string; iconColor?: ColorToken; fill?: ColorToken }

/** A hint or status that floats over the camera or a photo. */
export function StatusPill({ icon, text, iconColor = 'accentText', fill = 'panel' }: Props) {
	const { colors } = useAppTheme()
	return (
		<View style={[styles.pill, { backgroundColor: colors[fill] }]}>
			<Icon name={icon} size={16} color={iconColor} />
			<AppText variant="captionStrong" tabular numberOfLines={2} style={styles.text}>
				{text}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	pill: {
		minHeight: 36,
		maxWidth: '100%',
		paddingHorizontal: 12,
		paddingVertical: 4,
		borderRadius: 22,
		flexDirection: 'row',
		alignItems: 'center',
		alignSelf: 'center',
		gap: 4
	},
	text: { flexShrink: 1, lineHeight: 16, letterSpacing: -0.2 }
})
