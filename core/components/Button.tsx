import { StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout'
import type { ColorToken } from '../theme/theme'
import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Touchable, type TouchableProps } from './Touchable'

const VARIANT_COLORS = {
	primary: { fill: 'accent', content: 'onAccent' },
	tinted: { fill: 'accentMuted', content: 'accentText' },
	neutral: { fill: 'surfaceMuted', content: 'text' },
	danger: { fill: 'surfaceMuted', content: 'danger' },
	link: { fill: null, content: 'accentText' }
} satisfies Record<string, { fill: ColorToken | null; content: ColorToken }>

type Props = Omit<TouchableProps, 'children'> & {
	label: string
	variant?: keyof typeof VARIANT_COLORS
	icon?: IconName
	/** 44 pt high instead of 52 pt, for buttons inside cards and rows. */
	compact?: boolean
}

export function Button({
	label,
	variant = 'primary',
	icon,
	compact,
	busy,
	style,
	...touchableProps
}: Props) {
	const { colors } = useAppTheme()
	const { fill, content } = VARIANT_COLORS[variant]
	return (
		<Touchable
			aria-label={label}
			busy={busy}
			{...touchableProps}
			style={[
				styles.button,
				compact && styles.compact,
				fill ? { backgroundColor: colors[fill] } : styles.link,
				style
			]}
		>
			{busy && <Spinner color={content} />}
			{icon && !busy && <Icon name={icon} size={20} color={content} />}
			<AppText variant="label" color={content} centered style={styles.label}>
				{label}
			</AppText>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		minHeight: 52,
		paddingHorizontal: 20,
		borderRadius: RADIUS.button,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 8
	},
	compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12, gap: 4 },
	link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
	label: { flexShrink: 1 }
})
