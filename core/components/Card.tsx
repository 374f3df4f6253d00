import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { RADIUS, SOFT_SHADOW } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'
import { Touchable } from './Touchable'

type Props = {
	children: ReactNode
	/** Makes the whole card one button. */
	onPress?: () => void
	style?: StyleProp<ViewStyle>
}

export function Card({ children, onPress, style }: Props) {
	const { colors } = useAppTheme()
	const cardStyle = [styles.card, { backgroundColor: colors.surface }, style]
	if (!onPress) return <View style={cardStyle}>{children}</View>
	return (
		<Touchable onPress={onPress} style={cardStyle}>
			{children}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	card: { padding: 16, borderRadius: RADIUS.card, boxShadow: SOFT_SHADOW }
})
