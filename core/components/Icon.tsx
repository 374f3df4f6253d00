import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import type { ColorToken } from '../theme/theme'
import { useAppTheme } from '../theme/ThemeContext'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

export const ICON_FONT_SOURCE = MaterialCommunityIcons.font

type Props = { name: IconName; size?: number; color?: ColorToken }

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
	const { colors } = useAppTheme()
	return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />
}
