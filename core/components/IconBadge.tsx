import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'
import { Icon, type IconName } from './Icon'

type Props = { icon: IconName; size?: number; filled?: boolean }

/** An icon on a round accent background. */
export function IconBadge({ icon, size = 40, filled }: Props) {
	const { colors } = useAppTheme()
	const backgroundColor = filled ? colors.accent : colors.accentMuted
	return (
		<View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
			<Icon name={icon} size={Math.round(size * 0.55)} color={filled ? 'onAccent' : 'accentText'} />
		</View>
	)
}

const styles = StyleSheet.create({
	badge: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' }
})
