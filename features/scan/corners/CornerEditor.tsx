import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'

import { scaleQuad, type Quad } from '../../../core/geometry/quad'
import type { Size } from '../../../core/geometry/size'
import { useServices } from '../../../core/services/ServicesContext'
import type { Scan } from '../../../core/storage/schemas/scan'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { fitWithMargin, rotateCorners, rotateSize } from '../scanGeometry'
import { CornerHandle } from './CornerHandle'
import { Magnifier } from './Magnifier'
import { findQuadDefect } from './quadDefect'
import { QuadOverlay } from './QuadOverlay'
import { RotatedPhoto } from './RotatedPhoto'
import { moveCorner, useCornerDrag } from './useCornerDrag'

/** Keeps a handle at the edge of the photo whole, in points. */
const PHOTO_MARGIN = 16

type Props = {
	scan: Scan
	stageSize: Size
	/** Receives corners normalized over the rotated photo. Returns false to reject them. */
	onChange: (corners: Quad) => boolean
}

/** The photo with its quad, handles and magnifier. It fills a parent of `stageSize`. */
export function CornerEditor({ scan, stageSize, onChange }: Props) {
	const { colors } = useAppTheme()
	const { fileStorage } = useServices()
	const { quarterTurnCount } = scan
	const photo = { uri: fileStorage.getUri(scan.previewUri), quarterTurnCount }
	const rect = fitWithMargin(rotateSize(scan.rawSize, quarterTurnCount), stageSize, PHOTO_MARGIN)
	const storedCorners = useMemo(
		() => rotateCorners(scan.corners, quarterTurnCount),
		[scan.corners, quarterTurnCount]
	)
	const { gesture, corners, drag } = useCornerDrag(storedCorners, rect, onChange)
	const quad = useDerivedValue(() => scaleQuad(corners.get(), rect.width, rect.height))
	const color = findQuadDefect(scan.corners) ? colors.danger : colors.accent

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={StyleSheet.absoluteFill}>
				<View testID="scan-photo" style={[styles.photo, { left: rect.x, top: rect.y }]}>
					<RotatedPhoto photo={photo} size={rect} />
					<QuadOverlay quad={quad} size={rect} color={color} />
				</View>
				{storedCorners.map((storedCorner, index) => (
					<CornerHandle
						key={index}
						index={index}
						storedCorner={storedCorner}
						corners={corners}
						drag={drag}
						photoRect={rect}
						color={color}
						onMove={point => onChange(moveCorner(storedCorners, index, point))}
					/>
				))}
				<Magnifier
					photo={photo}
					photoSize={rect}
					stageSize={stageSize}
					corners={corners}
					drag={drag}
					color={color}
				/>
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create({
	photo: { position: 'absolute' }
})
