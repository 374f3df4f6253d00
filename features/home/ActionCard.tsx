import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Card } from '../../core/components/Card'
import type { IconName } from '../../core/components/Icon'
import { IconBadge } from '../../core/components/IconBadge'
import { Thumbnail } from '../../core/components/Thumbnail'
import { useServices } from '../../core/services/ServicesContext'

type Props = {
	title: string
	hint: string
	icon: IconName
	/** The picture of the unfinished work that the card continues. */
	thumbnailPath?: string
	onPress: () => void
}

export function ActionCard({ title, hint, icon, thumbnailPath, onPress }: Props) {
	const { fileStorage } = useServices()
	const hasThumbnail = thumbnailPath !== undefined
	return (
		<Card onPress={onPress} style={[styles.card, hasThumbnail && styles.thumbnailCard]}>
			{hasThumbnail && <Thumbnail uri={fileStorage.getUri(thumbnailPath)} />}
			<View style={styles.text}>
				<AppText variant="title">{title}</AppText>
				<AppText variant="caption" color="textMuted" numberOfLines={2}>
					{hint}
				</AppText>
			</View>
			<IconBadge icon={icon} size={44} filled={hasThumbnail} />
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
	thumbnailCard: { paddingVertical: 8, paddingLeft: 8 },
	text: { flex: 1 }
})
