import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import type { Size } from '../../../core/geometry/size'
import { scanText } from '../../../core/i18n/scanText'
import type { SignaturePlacement } from '../../../core/storage/schemas/scan'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { scaleArtworkRect, type Composition } from '../composition/composition'
import { FramedScan } from '../composition/FramedScan'
import { fitWithMargin } from '../scanGeometry'
import { SignatureSelection } from './SignatureSelection'
import { useSignatureGesture } from './useSignatureGesture'

/** The wall that stays visible around the picture, as a fraction of the wall's short edge. */
const WALL_MARGIN = 0.055

type Props = {
	composition: Composition
	storedPlacement: SignaturePlacement
	wallSize: Size
	/** Returns false to reject the placement. */
	onPlacementChange: (placement: SignaturePlacement) => boolean
}

/** The picture in the middle of the wall. A gesture anywhere on the wall edits the signature. */
export function ScanPreview({ composition, storedPlacement, wallSize, onPlacementChange }: Props) {
	const { colors } = useAppTheme()
	const { layout, signature } = composition
	const margin = WALL_MARGIN * Math.min(wallSize.width, wallSize.height)
	const { x: left, y: top, width } = fitWithMargin(layout.size, wallSize, margin)
	const artworkRect = scaleArtworkRect(layout, width)
	const { gesture, placement, commitPlacement } = useSignatureGesture({
		storedPlacement,
		aspectRatio: signature?.aspectRatio ?? null,
		artworkSize: artworkRect,
		onChange: onPlacementChange
	})

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={StyleSheet.absoluteFill}>
				<View style={[styles.picture, { left, top, boxShadow: `0 8px 18px -6px ${colors.scrim}` }]}>
					<View accessible role="img" aria-label={scanText.finish.preview}>
						<FramedScan composition={composition} width={width} placement={placement} />
					</View>
					{signature && (
						<SignatureSelection
							storedPlacement={storedPlacement}
							placement={placement}
							aspectRatio={signature.aspectRatio}
							artworkRect={artworkRect}
							onChange={commitPlacement}
						/>
					)}
				</View>
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create({
	picture: { position: 'absolute' }
})
