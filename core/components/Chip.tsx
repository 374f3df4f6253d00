import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

type Props = { label: string; selected: boolean; onPress: () => void }

/** One option of a group. Its parent has the `radiogroup` role. */
export function Chip({ label, selected, onPress }: Props) {
	const { colors } = useAppTheme()
	const colorStyle = selected
		? { backgroundColor: colors.accentMuted, borderColor: colors.accentText }
		: { borderColor: colors.border }
	return (
		<Touchable role="radio" aria-checked={selected} onPress={onPress} style={styles.target}>
			<View style={[styles.chip, colorStyle]}>
				<AppText variant="captionStrong" color={selected ? 'accentText' : 'text'}>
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
		paddingHorizontal: 12,
		borderRadius: RADIUS.round,
		borderWidth: 1.5,
		alignItems: 'center',
		justifyContent: 'center'
	}
})
