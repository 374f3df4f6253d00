import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native'

const LIGHT_COLORS = {
	background: '#FFFFFF',
	surface: '#FFFFFF',
	surfaceMuted: '#F3F4F6',
	/** The selected segment on a `surfaceMuted` track. */
	surfaceRaised: '#FFFFFF',
	/** Controls that float over the camera or a photo. */
	panel: '#FFFFFFF0',
	/** The background of a framed scan. */
	wall: '#ECEBE7',
	border: '#E3E5EA',
	track: '#C9CCD6',
	scrim: '#00000080',
	text: '#2E3143',
	textMuted: '#686A7C',
	accent: '#1F6FEB',
	accentText: '#1A63D6',
	accentMuted: '#E8F1FF',
	onAccent: '#FFFFFF',
	danger: '#CF222E',
	success: '#1A7F37',
	warning: '#9A6700'
}

export type ColorToken = keyof typeof LIGHT_COLORS

const DARK_COLORS: Record<ColorToken, string> = {
	background: '#1C1C1E',
	surface: '#2C2C2E',
	surfaceMuted: '#3A3A3C',
	surfaceRaised: '#1C1C1E',
	panel: '#1C1C1EF0',
	wall: '#3A3A3C',
	border: '#454548',
	track: '#58585C',
	scrim: '#00000099',
	text: '#FFFFFF',
	textMuted: '#C1C1C1',
	accent: '#1F6FEB',
	accentText: '#7DB0FF',
	accentMuted: '#22344F',
	onAccent: '#FFFFFF',
	danger: '#FF8A80',
	success: '#56D364',
	warning: '#E3B341'
}

export type AppTheme = Theme & { colors: Record<ColorToken, string> }

function extendTheme(base: Theme, colors: Record<ColorToken, string>): AppTheme {
	return {
		...base,
		colors: { ...base.colors, ...colors, primary: colors.accent, card: colors.background }
	}
}

export const LIGHT_THEME = extendTheme(DefaultTheme, LIGHT_COLORS)
export const DARK_THEME = extendTheme(DarkTheme, DARK_COLORS)
