import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type ViewStyle
} from 'react-native'

export type TouchableProps = Omit<PressableProps, 'style'> & {
	/** Ignores presses without looking disabled. The kit's buttons also show a spinner. */
	busy?: boolean
	style?: StyleProp<ViewStyle>
}

/** The base of every pressable control: the button role, and pressed and disabled feedback. */
export function Touchable({ busy, disabled, style, ...pressableProps }: TouchableProps) {
	const isDimmed = disabled && !busy
	return (
		<Pressable
			role="button"
			aria-busy={busy}
			disabled={disabled || busy}
			{...pressableProps}
			style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
		/>
	)
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
	disabled: { opacity: 0.4 }
})
