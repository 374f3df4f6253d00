import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Icon } from '../../core/components/Icon'
import { Thumbnail } from '../../core/components/Thumbnail'
import { formatDuration } from '../../core/i18n/formatQuantity'
import { useServices } from '../../core/services/ServicesContext'
import type { Capture } from '../../core/storage/schemas/capture'
import { RADIUS } from '../../core/theme/layout'
import { DARK_THEME } from '../../core/theme/theme'
import { hasFile } from './queueItems'

const KIND_ICONS = { photo: 'image-outline', video: 'video-outline' } as const

export function CaptureThumbnail({ capture }: { capture: Capture }) {
	const { fileStorage } = useServices()
	const { kind, thumbnailUri, durationMs } = capture
	if (!hasFile(capture)) return <Thumbnail uri={null} />

	return (
		<View>
			<Thumbnail
				uri={thumbnailUri && fileStorage.getUri(thumbnailUri)}
				fallbackIcon={KIND_ICONS[kind]}
			/>
			{durationMs !== null && (
				<View style={styles.duration}>
					<Icon name="play" size={14} color="onAccent" />
					<AppText variant="tool" color="onAccent" tabular>
						{formatDuration(durationMs)}
					</AppText>
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	duration: {
		position: 'absolute',
		right: 4,
		bottom: 4,
		paddingVertical: 2,
		paddingLeft: 2,
		paddingRight: 7,
		borderRadius: RADIUS.round,
		backgroundColor: DARK_THEME.colors.panel,
		flexDirection: 'row',
		alignItems: 'center'
	}
})
