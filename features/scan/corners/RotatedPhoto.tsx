import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import type { Size } from '../../../core/geometry/size'
import { LIGHT_THEME } from '../../../core/theme/theme'
import { rotateSize } from '../scanGeometry'

export type Photo = { uri: string; quarterTurnCount: number }

/** Shows `photo` at `size`, which has the proportions of the rotated photo. */
export function RotatedPhoto({ photo, size }: { photo: Photo; size: Size }) {
	const { width, height } = rotateSize(size, photo.quarterTurnCount)
	const transform = [{ rotate: `${photo.quarterTurnCount * 90}deg` }]
	return (
		<View style={[styles.container, { width: size.width, height: size.height }]}>
			<Image
				source={{ uri: photo.uri }}
				accessibilityLabel=""
				contentFit="fill"
				cachePolicy="memory"
				style={[styles.image, { width, height, transform }]}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
	// A transparent picture is rectified on white.
	image: { position: 'absolute', backgroundColor: LIGHT_THEME.colors.background }
})
