import { useRef } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'

import { FramedScan } from '../composition/FramedScan'
import { DEFAULT_PLACEMENT } from '../composition/signatureLayout'
import type { CaptureRequest } from './ViewCapture'

/** Lays the picture of `request` out beside the screen, and reports when all of it is displayed. */
export function ExportStage({ request }: { request: CaptureRequest }) {
	const { layout, frameUri, artworkUri, signature } = request.composition
	const viewRef = useRef<View>(null)
	const pendingUris = useRef(new Set([frameUri, artworkUri, signature?.uri].filter(Boolean)))
	const placement = useSharedValue(request.placement ?? DEFAULT_PLACEMENT)
	// view-shot draws a view at its layout size, so only this size gives full detail.
	const width = layout.size.width / PixelRatio.get()
	const height = layout.size.height / PixelRatio.get()
	// `computeExportLayout` keeps the picture within half a pixel of this size.
	const captureSize = { width: Math.round(width), height: Math.round(height) }

	function handleImageDisplay(uri: string) {
		pendingUris.current.delete(uri)
		if (pendingUris.current.size === 0 && viewRef.current) request.onDisplayed(viewRef.current)
	}

	return (
		<View ref={viewRef} collapsable={false} aria-hidden style={[styles.stage, captureSize]}>
			<FramedScan
				composition={request.composition}
				width={width}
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
