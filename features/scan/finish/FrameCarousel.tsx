import { useCallback, useRef } from 'react'
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native'

import { useIsShortWindow } from '../../../core/hooks/useIsShortWindow'
import { scanText } from '../../../core/i18n/scanText'
import { useServices } from '../../../core/services/ServicesContext'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { SCREEN_MARGIN } from '../../../core/theme/layout'
import { findFrame } from '../composition/composition'
import { FRAMES } from '../frames/frameCatalog'
import { getArtworkAspectRatio } from '../scanGeometry'
import { FrameTile } from './FrameTile'
import { getArtworkUris, type WarpedScan } from './previewComposition'
import type { ScanFinishModel } from './ScanFinishModel'

const OPTIONS = [null, ...FRAMES]
const TILE_SIZE = { width: 72, height: 84 }
const COMPACT_TILE_SIZE = { width: 60, height: 52 }
const TILE_GAP = 8

type Props = { scan: WarpedScan; model: ScanFinishModel }

/** None and every frame, each around the user's own scan. */
export function FrameCarousel({ scan, model }: Props) {
	const { fileStorage } = useServices()
	const images = useSnapshot(model.previews)
	const scrollRef = useRef<ScrollView>(null)
	const tileSize = useIsShortWindow() ? COMPACT_TILE_SIZE : TILE_SIZE
	const selectFrame = useCallback(
		(frameId: string | null) => model.setOptions({ frameId }),
		[model]
	)
	const selectedFrame = findFrame(scan)
	const aspectRatio = getArtworkAspectRatio(scan)
	const { thumbnailUri } = getArtworkUris(fileStorage, scan, images)

	/** A continued scan can have a frame that is beyond the edge of the screen. */
	function centerSelectedTile({ nativeEvent }: LayoutChangeEvent) {
		const tileX = SCREEN_MARGIN + OPTIONS.indexOf(selectedFrame) * (tileSize.width + TILE_GAP)
		const x = Math.max(0, tileX + (tileSize.width - nativeEvent.layout.width) / 2)
		scrollRef.current?.scrollTo({ x, animated: false })
	}

	return (
		<ScrollView
			ref={scrollRef}
			horizontal
			showsHorizontalScrollIndicator={false}
			onLayout={centerSelectedTile}
		>
			<View role="radiogroup" aria-label={scanText.finish.frames} style={styles.tiles}>
				{OPTIONS.map((frame, index) => (
					<FrameTile
						key={index}
						frame={frame}
						frameUri={(frame && images.frameThumbnailUris[frame.id]) ?? null}
						artworkUri={thumbnailUri}
						aspectRatio={aspectRatio}
						size={tileSize}
						selected={frame === selectedFrame}
						onSelect={selectFrame}
					/>
				))}
			</View>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	tiles: { paddingHorizontal: SCREEN_MARGIN, flexDirection: 'row', gap: TILE_GAP }
})
