import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Icon } from '../../core/components/Icon'
import { Touchable } from '../../core/components/Touchable'
import { referenceText } from '../../core/i18n/referenceText'
import { MIN_TOUCH_SIZE, RADIUS } from '../../core/theme/layout'
import { DARK_THEME, LIGHT_THEME } from '../../core/theme/theme'

export const TILE_PADDING = 6

export type Tile = {
	id: string
	name: string
	/** A file URI or a bundled asset's module ID. */
	thumbnail: string | number
	onPress: () => void
	onRemove?: () => void
}

export function ReferenceTile({
	tile: { id, name, thumbnail, onPress, onRemove }
}: {
	tile: Tile
}) {
	return (
		<View style={styles.cell}>
			<Touchable aria-label={name} onPress={onPress} style={styles.tile}>
				<Image source={thumbnail} recyclingKey={id} accessibilityLabel="" style={styles.image} />
				<AppText variant="captionStrong" centered numberOfLines={2}>
					{name}
				</AppText>
			</Touchable>
			{onRemove && (
				<Touchable
					aria-label={referenceText.remove.label(name)}
					onPress={onRemove}
					style={styles.remove}
				>
					<View style={styles.removeBadge}>
						<Icon name="close" size={16} color="onAccent" />
					</View>
				</Touchable>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	cell: { padding: TILE_PADDING },
	tile: { gap: 4 },
	// Dark lines on a transparent image need a light background in both themes.
	image: {
		aspectRatio: 1,
		borderRadius: RADIUS.card,
		backgroundColor: LIGHT_THEME.colors.surfaceMuted
	},
	remove: {
		position: 'absolute',
		top: 2,
		right: 2,
		width: MIN_TOUCH_SIZE,
		height: MIN_TOUCH_SIZE,
		padding: 10
	},
	removeBadge: {
		flex: 1,
		borderRadius: RADIUS.round,
		backgroundColor: DARK_THEME.colors.scrim,
		alignItems: 'center',
		justifyContent: 'center'
	}
})
