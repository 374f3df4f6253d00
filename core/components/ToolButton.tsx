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
}

/** An icon above a short label. */
export function ToolButton({
	icon,
	label,
	color = 'text',
	fill,
	busy,
	style,
	...touchableProps
}: Props) {
	const { colors } = useAppTheme()
	return (
		<Touchable
			aria-label={label}
			busy={busy}
			{...touchableProps}
			style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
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
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: 4,
		borderRadius: RADIUS.button,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 2
	},
	filled: { minHeight: 52 },
	icon: { height: 24, justifyContent: 'center' }
})
