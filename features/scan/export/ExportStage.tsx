import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'

import { FramedScan } from '../composition/FramedScan'
import { DEFAULT_PLACEMENT } from '../composition/signatureLayout'
import type { CaptureRequest } from './ViewCapture'

/** Lays the picture of `request` out beside the screen, and reports when all of it is displayed. */
export function ExportStage({ request }: { request: CaptureRequest }) {
	const { frameUri, artworkUri, signature } = request.composition
	const viewRef = useRef<View>(null)
	const pendingUris = useRef(new Set([frameUri, artworkUri, signature?.uri].filter(Boolean)))
	const placement = useSharedValue(request.placement ?? DEFAULT_PLACEMENT)

	function handleImageDisplay(uri: string) {
		pendingUris.current.delete(uri)
		if (pendingUris.current.size === 0 && viewRef.current) request.onDisplayed(viewRef.current)
	}

	return (
		<View aria-hidden style={styles.stage}>
			<FramedScan
				ref={viewRef}
				composition={request.composition}
				width={request.viewSize.width}
				placement={placement}
				onImageDisplay={handleImageDisplay}
				onImageError={request.onError}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	stage: { position: 'absolute', left: '100%', top: 0 }
})
