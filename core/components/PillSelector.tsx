import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated'

import { MIN_TOUCH_SIZE, RADIUS, SHORT_SPRING, SOFT_SHADOW } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

type Props<Value> = {
	/** Names the group for screen readers. */
	label: string
	options: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: Value) => void
	/** Fills the selected segment with the accent color. */
	accented?: boolean
	style?: StyleProp<ViewStyle>
}

/** A segmented control with a sliding pill. */
export function PillSelector<Value extends string | number>({
	label,
	options,
	value,
	onChange,
	accented,
	style
}: Props<Value>) {
	const { colors } = useAppTheme()
	const segmentPercent = 100 / options.length
	const selectedIndex = options.findIndex(option => option.value === value)
	const animatedIndex = useDerivedValue(() => withSpring(selectedIndex, SHORT_SPRING))
	const positionStyle = useAnimatedStyle(() => ({
		left: `${animatedIndex.get() * segmentPercent}%`
	}))
	const selectedTextColor = accented ? 'onAccent' : 'accentText'

	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
		>
			<Animated.View style={[styles.pillSlot, { width: `${segmentPercent}%` }, positionStyle]}>
				<View
					style={[
						styles.pill,
						{ backgroundColor: accented ? colors.accent : colors.surfaceRaised }
					]}
				/>
			</Animated.View>
			{options.map(option => (
				<Touchable
					key={option.value}
					role="radio"
					aria-checked={option.value === value}
					onPress={() => onChange(option.value)}
					style={styles.segment}
				>
					<AppText
						variant="captionStrong"
						color={option.value === value ? selectedTextColor : 'textMuted'}
						numberOfLines={1}
						adjustsFontSizeToFit
					>
						{option.label}
					</AppText>
				</Touchable>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	track: { flexDirection: 'row', borderRadius: RADIUS.round },
	pillSlot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
	pill: { flex: 1, borderRadius: RADIUS.round, boxShadow: SOFT_SHADOW },
	segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' }
})
