import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Card } from '../../core/components/Card'
import { Icon, type IconName } from '../../core/components/Icon'
import { IconBadge } from '../../core/components/IconBadge'

export const CARD_ICON_SIZE = 40
export const CARD_ICON_GAP = 12

type Props = {
	icon: IconName
	title: string
	/** One line under the title: a string, or nested `AppText` for mixed colors. */
	hint?: ReactNode
	/** At the end of the header row, such as a link button or a preview. */
	accessory?: ReactNode
	/** Makes the whole card one button with a chevron. It must then contain no other control. */
	onPress?: () => void
	/** The controls below the header row. */
	children?: ReactNode
}

export function SettingsCard({ icon, title, hint, accessory, onPress, children }: Props) {
	return (
		<Card onPress={onPress} style={styles.card}>
			<View style={styles.header}>
				<IconBadge icon={icon} size={CARD_ICON_SIZE} />
				<View style={styles.text}>
					<AppText role={onPress ? undefined : 'heading'} variant="label">
						{title}
					</AppText>
					{hint !== undefined && (
						<AppText variant="caption" color="textMuted">
							{hint}
						</AppText>
					)}
				</View>
				{accessory}
				{onPress && (
					<View style={styles.chevron}>
						<Icon name="chevron-right" size={22} color="textMuted" />
					</View>
				)}
			</View>
			{children}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingVertical: 12, gap: 8 },
	header: { flexDirection: 'row', alignItems: 'center', gap: CARD_ICON_GAP },
	text: { flex: 1 },
	// The glyph has blank margins of its own.
	chevron: { marginHorizontal: -6 }
})
