import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type ViewStyle
} from 'react-native'

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** The base of every pressable control: the button role, and pressed and disabled feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
	const isDimmed = pressableProps.disabled && !pressableProps['aria-busy']
	return (
		<Pressable
			role="button"
			{...pressableProps}
			style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
		/>
	)
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
	disabled: { opacity: 0.4 }
})
