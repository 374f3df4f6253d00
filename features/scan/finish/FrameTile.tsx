import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Touchable } from '../../../core/components/Touchable'
import type { Size } from '../../../core/geometry/size'
import { scanText } from '../../../core/i18n/scanText'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { FramedScan } from '../composition/FramedScan'
import type { Frame } from '../frames/frameCatalog'
import { THUMBNAIL_LONG_EDGE } from '../ScanFileBatch'
import { fitWithMargin } from '../scanGeometry'
import { computePreviewLayout } from './previewImages'

/** As a fraction of the tile's height. */
const PICTURE_MARGIN = 0.13

type Props = {
	frame: Frame | null
	/** Null for no frame, and until the frame's thumbnail is rendered. */
	frameUri: string | null
	artworkUri: string
	aspectRatio: number
	size: Size
	selected: boolean
	onSelect: (frameId: string | null) => void
}

/** One option of the carousel. It is memoized, because each new thumbnail renders the carousel. */
export const FrameTile = memo(function FrameTile(props: Props) {
	const { frame, frameUri, artworkUri, aspectRatio, size, selected, onSelect } = props
	const { colors } = useAppTheme()
	const layout = computePreviewLayout(frame, aspectRatio, THUMBNAIL_LONG_EDGE)
	const { width } = fitWithMargin(layout.size, size, PICTURE_MARGIN * size.height)
	const name = frame?.name ?? scanText.finish.noFrame
	const logoText = frame?.hasLogo ? scanText.finish.logo : scanText.finish.noLogo
	const colorStyle = selected
		? { backgroundColor: colors.accentMuted, borderColor: colors.accentText }
		: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted }

	return (
		<Touchable
			role="radio"
			aria-checked={selected}
			aria-label={`${name}, ${logoText}`}
			onPress={() => onSelect(frame?.id ?? null)}
			style={{ width: size.width }}
		>
			<View style={[styles.tile, size, colorStyle]}>
				<View style={{ boxShadow: `0 2px 5px -2px ${colors.scrim}` }}>
					<FramedScan
						composition={{ layout, frameUri, artworkUri, signature: null }}
						width={width}
					/>
				</View>
			</View>
			<AppText
				variant="captionStrong"
				color={selected ? 'accentText' : 'text'}
				centered
				numberOfLines={1}
			>
				{name}
			</AppText>
			<AppText variant="tool" color="textMuted" centered numberOfLines={1}>
				{logoText}
			</AppText>
		</Touchable>
	)
})

const styles = StyleSheet.create({
	tile: {
		marginBottom: 4,
		borderRadius: RADIUS.card,
		borderWidth: 2,
		alignItems: 'center',
		justifyContent: 'center'
	}
})
