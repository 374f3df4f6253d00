import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

type Props = { icon: IconName; text: string }

/** A tinted note. */
export function Banner({ icon, text }: Props) {
	const { colors } = useAppTheme()
	return (
		<View style={[styles.banner, { backgroundColor: colors.accentMuted }]}>
			<Icon name={icon} color="accentText" />
			<AppText variant="caption" style={styles.text}>
				{text}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	banner: {
		paddingHorizontal: 16,
		paddingVertical: 12,
		borderRadius: RADIUS.card,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 12
	},
	text: { flex: 1 }
})
