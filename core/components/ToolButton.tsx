import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout'
import type { ColorToken } from '../theme/theme'
import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Touchable, type TouchableProps } from './Touchable'

type Props = Omit<TouchableProps, 'children'> & {
	icon: IconName
	label: string
	color?: ColorToken
	fill?: ColorToken
	/** Shows a spinner and ignores presses. */
	busy?: boolean
}

/** An icon above a short label. */
export function ToolButton({
	icon,
	label,
	color = 'text',
	fill,
	busy,
	disabled,
	style,
	...touchableProps
}: Props) {
	const { colors } = useAppTheme()
	return (
		<Touchable
			aria-label={label}
			aria-busy={busy}
			disabled={disabled || busy}
			{...touchableProps}
			style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
		>
			<View style={styles.icon}>
				{busy ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
			</View>
			<AppText variant="tool" color={color} centered numberOfLines={1} adjustsFontSizeToFit>
				{label}
			</AppText>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		minWidth: MIN_TOUCH_SIZE,
		minHeight: 52,
		paddingHorizontal: 4,
		borderRadius: RADIUS.button,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 2
	},
	icon: { height: 24, justifyContent: 'center' }
})
