import { StyleSheet, Text, type TextProps } from 'react-native'

import type { ColorToken } from '../theme/theme'
import { useAppTheme } from '../theme/ThemeContext'
import { TEXT_STYLES, type TextVariant } from '../theme/typography'

/** Display text is already large, and the strong variants label controls of a fixed width. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
	display: 1.3,
	title: 1.5,
	label: 1.5,
	body: 2,
	caption: 2,
	captionStrong: 1.3,
	tool: 1.3
}

type Props = TextProps & {
	variant?: TextVariant
	color?: ColorToken
	centered?: boolean
	/** Gives every digit the same width, for numbers that change. */
	tabular?: boolean
}

export function AppText({
	variant = 'body',
	color = 'text',
	centered,
	tabular,
	style,
	...textProps
}: Props) {
	const { colors } = useAppTheme()
	const { lineHeight, ...fontStyle } = TEXT_STYLES[variant]
	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			{...textProps}
			style={[
				fontStyle,
				// With a fixed line height, iOS can shrink fitted text to its minimum size.
				!textProps.adjustsFontSizeToFit && { lineHeight },
				{ color: colors[color] },
				centered && styles.centered,
				tabular && styles.tabular,
				style
			]}
		/>
	)
}

const styles = StyleSheet.create({
	centered: { textAlign: 'center' },
	tabular: { fontVariant: ['tabular-nums'] }
})
