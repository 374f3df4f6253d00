// The package's root imports every weight, which would add the unused ones to the bundle.
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium'
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold'
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold'
import type { TextStyle } from 'react-native'

export const FONT_SOURCES = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold }

export const TEXT_STYLES = {
	display: {
		fontFamily: 'Manrope_800ExtraBold',
		fontSize: 28,
		lineHeight: 34,
		letterSpacing: -0.6
	},
	title: { fontFamily: 'Manrope_800ExtraBold', fontSize: 17, lineHeight: 24 },
	label: { fontFamily: 'Manrope_800ExtraBold', fontSize: 15, lineHeight: 24 },
	body: { fontFamily: 'Manrope_500Medium', fontSize: 15, lineHeight: 22 },
	caption: { fontFamily: 'Manrope_500Medium', fontSize: 13, lineHeight: 20 },
	captionStrong: { fontFamily: 'Manrope_700Bold', fontSize: 13, lineHeight: 20 },
	tool: { fontFamily: 'Manrope_700Bold', fontSize: 11, lineHeight: 14 }
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_SOURCES }>

export type TextVariant = keyof typeof TEXT_STYLES
