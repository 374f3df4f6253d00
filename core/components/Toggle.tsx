import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { MIN_TOUCH_SIZE, RADIUS, SHORT_SPRING } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'
import { Touchable } from './Touchable'

const THUMB_SIZE = 26
const THUMB_TRAVEL = 20

type Props = {
	/** Read by screen readers; not displayed. */
	label: string
	value: boolean
	onChange: (value: boolean) => void
}

/** An on/off switch with a 44 pt touch target, which the system switches lack. */
export function Toggle({ label, value, onChange }: Props) {
	const { colors } = useAppTheme()
	const positionStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SHORT_SPRING) }]
	}))
	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={value}
			onPress={() => onChange(!value)}
			style={styles.target}
		>
			<View style={[styles.track, { backgroundColor: value ? colors.accent : colors.track }]}>
				<Animated.View
					style={[styles.thumb, { backgroundColor: colors.onAccent }, positionStyle]}
				/>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
	track: { width: THUMB_SIZE + THUMB_TRAVEL + 4, padding: 2, borderRadius: RADIUS.round },
	thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round }
})
