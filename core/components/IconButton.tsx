import { StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout'
import type { ColorToken } from '../theme/theme'
import { useAppTheme } from '../theme/ThemeContext'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

type Props = Omit<TouchableProps, 'children'> & {
	icon: IconName
	/** Read by screen readers; not displayed. */
	label: string
	fill?: ColorToken
	color?: ColorToken
}

export function IconButton({ icon, label, fill, color, style, ...touchableProps }: Props) {
	const { colors } = useAppTheme()
	return (
		<Touchable
			aria-label={label}
			{...touchableProps}
			style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
		>
			<Icon name={icon} color={color} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		width: MIN_TOUCH_SIZE,
		height: MIN_TOUCH_SIZE,
		borderRadius: RADIUS.round,
		alignItems: 'center',
		justifyContent: 'center'
	}
})
