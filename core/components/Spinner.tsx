import { ActivityIndicator } from 'react-native'

import { commonText } from '../i18n/commonText'
import type { ColorToken } from '../theme/theme'
import { useAppTheme } from '../theme/ThemeContext'

type Props = { color?: ColorToken; size?: 'small' | 'large' }

export function Spinner({ color = 'accentText', size = 'small' }: Props) {
	const { colors } = useAppTheme()
	return (
		<ActivityIndicator color={colors[color]} size={size} accessibilityLabel={commonText.loading} />
	)
}
