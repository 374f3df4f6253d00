import { StyleSheet, View } from 'react-native'

import type { ColorToken } from '../theme/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

type Props = { icon: IconName; text: string; color: ColorToken }

/** A small icon and a status in the same color. */
export function StatusLine({ icon, text, color }: Props) {
	return (
		<View style={styles.row}>
			<Icon name={icon} size={16} color={color} />
			<AppText variant="captionStrong" color={color} style={styles.text}>
				{text}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	text: { flexShrink: 1 }
})
