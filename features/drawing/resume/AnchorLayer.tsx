import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

import { useResumeOptions } from './useResumeOptions'

/** The saved anchor photo as a translucent layer that fills the camera view. */
export function AnchorLayer() {
	const { anchorUri } = useResumeOptions()
	return (
		<Image
			testID="anchor-layer"
			source={anchorUri}
			contentFit="fill"
			accessibilityLabel=""
			style={styles.layer}
		/>
	)
}

const styles = StyleSheet.create({
	layer: { ...StyleSheet.absoluteFill, opacity: 0.5 }
})
