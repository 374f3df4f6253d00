import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'

import type { SignaturePlacement } from '../../../core/storage/schemas/scan'
import { scaleArtworkRect, type Composition } from './composition'
import { SignatureLayer } from './SignatureLayer'

type Props = {
	composition: Composition
	/** In points. */
	width: number
	/** Required to show the signature of `composition`. */
	placement?: SharedValue<SignaturePlacement>
	/** Can be called more than once for the same `uri`. */
	onImageDisplay?: (uri: string) => void
	onImageError?: (error: Error) => void
}

/**
 * The finished picture, for the preview, the carousel and the export. view-shot loses Skia
 * canvases, `contentFit` and tints, so it holds only exactly sized images and plain views.
 */
export function FramedScan({ composition, width, placement, onImageDisplay, onImageError }: Props) {
	const { layout, frameUri, artworkUri, signature } = composition
	const { x: left, y: top, ...artworkSize } = scaleArtworkRect(layout, width)
	const height = (width * layout.size.height) / layout.size.width

	const renderImage = (uri: string) => (
		<Image
			source={{ uri }}
			accessibilityLabel=""
			contentFit="fill"
			cachePolicy="none"
			loading="eager"
			allowDownscaling={false}
			onDisplay={() => onImageDisplay?.(uri)}
			onError={({ error }) => onImageError?.(new Error(error))}
			style={StyleSheet.absoluteFill}
		/>
	)

	return (
		<View style={[styles.picture, { width, height }]}>
			{frameUri !== null && renderImage(frameUri)}
			<View style={[styles.artwork, { left, top }, artworkSize]}>
				{renderImage(artworkUri)}
				{signature && placement && (
					<SignatureLayer
						placement={placement}
						aspectRatio={signature.aspectRatio}
						artworkSize={artworkSize}
					>
						{renderImage(signature.uri)}
					</SignatureLayer>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	picture: { pointerEvents: 'none' },
	artwork: { position: 'absolute' }
})
