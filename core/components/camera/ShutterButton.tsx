import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../../theme/layout'
import { LIGHT_THEME, type ColorToken } from '../../theme/theme'
import { ThemeContext } from '../../theme/ThemeContext'
import { Icon, type IconName } from '../Icon'
import { Spinner } from '../Spinner'
import { Touchable, type TouchableProps } from '../Touchable'

type Props = Omit<TouchableProps, 'children' | 'style'> & {
	icon: IconName
	/** Read by screen readers; not displayed. */
	label: string
	color?: ColorToken
	size?: number
}

export function ShutterButton({ icon, label, color, size = 64, busy, ...touchableProps }: Props) {
	return (
		<Touchable
			aria-label={label}
			busy={busy}
			{...touchableProps}
			style={[styles.ring, { width: size, height: size }]}
		>
			<ThemeContext value={LIGHT_THEME}>
				<View style={styles.disc}>{busy ? <Spinner /> : <Icon name={icon} color={color} />}</View>
			</ThemeContext>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	ring: {
		padding: 3,
		borderWidth: 3,
		borderRadius: RADIUS.round,
		borderColor: LIGHT_THEME.colors.surface
	},
	disc: {
		// A long press replaces the icon, and a touch whose target unmounts never reports its end.
		pointerEvents: 'none',
		flex: 1,
		borderRadius: RADIUS.round,
		backgroundColor: LIGHT_THEME.colors.surface,
		alignItems: 'center',
		justifyContent: 'center'
	}
})
