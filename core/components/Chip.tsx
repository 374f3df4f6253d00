import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { Touchable, type TouchableProps } from './Touchable'

type Props = Omit<TouchableProps, 'children'> & { label: string; selected: boolean }

/** One option of a `radiogroup`, or an independent toggle if `role` is `switch`. */
export function Chip({ label, selected, style, ...touchableProps }: Props) {
	const { colors } = useAppTheme()
	const colorStyle = selected
		? { backgroundColor: colors.accentMuted, borderColor: colors.accentText }
		: { borderColor: colors.border }
	return (
		<Touchable
			role="radio"
			aria-checked={selected}
			{...touchableProps}
			style={[styles.target, style]}
		>
			<View style={[styles.chip, colorStyle]}>
				<AppText
					variant="captionStrong"
					numberOfLines={1}
					adjustsFontSizeToFit
					color={selected ? 'accentText' : 'text'}
				>
					{label}
				</AppText>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
	chip: {
		minWidth: 52,
		minHeight: 36,
		paddingHorizontal: 10,
		borderRadius: RADIUS.round,
		borderWidth: 1.5,
		alignItems: 'center',
		justifyContent: 'center'
	}
})
