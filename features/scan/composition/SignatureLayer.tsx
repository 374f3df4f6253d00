import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import type { Size } from '../../../core/geometry/size'
import type { SignaturePlacement } from '../../../core/storage/schemas/scan'
import { constrainPlacement, getSignatureSize } from './signatureLayout'

type Props = {
	placement: SharedValue<SignaturePlacement>
	aspectRatio: number
	artworkSize: Size
	children: ReactNode
}

/** Positions the signature's image in a parent of `artworkSize`. */
export function SignatureLayer({ placement, aspectRatio, artworkSize, children }: Props) {
	const size = getSignatureSize(aspectRatio, artworkSize)
	const transformStyle = useAnimatedStyle(() => {
		const { x, y, scale, angleDeg } = constrainPlacement(placement.get(), aspectRatio, artworkSize)
		return {
			transform: [
				{ translateX: x * artworkSize.width - size.width / 2 },
				{ translateY: y * artworkSize.height - size.height / 2 },
				{ rotate: `${angleDeg}deg` },
				{ scale }
			]
		}
	})
	return <Animated.View style={[styles.layer, size, transformStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
	layer: { position: 'absolute', left: 0, top: 0 }
})
