import { Canvas } from '@shopify/react-native-skia'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from './LiveValues'
import { OverlayScene } from './OverlayScene'
import { createSceneUniforms, listCrosshairLines, listGuideLines } from './sceneValues'

/** Covers the stage and applies the zoom in its own matrix, so that the overlay stays sharp. */
export function OverlayCanvas() {
	const { overlayImage, view, referenceSize } = useDrawingSession()
	const { status, source } = useSnapshot(overlayImage)
	const { isOverlayHidden } = useSnapshot(view)
	const { stageSize, overlay, guides, keyPoints, screenMatrix } = useLiveValues()
	const lineArt = source?.lineArt ?? false
	const uniforms = useDerivedValue(() => createSceneUniforms(overlay.get(), lineArt))
	const guideLines = useDerivedValue(() =>
		listGuideLines(screenMatrix.get(), guides.get(), referenceSize)
	)
	const crosshairLines = useDerivedValue(() =>
		listCrosshairLines(screenMatrix.get(), keyPoints.get())
	)

	return (
		<View
			accessible
			role="img"
			aria-label={drawingText.stage}
			aria-busy={status === 'rendering'}
			style={styles.layer}
		>
			<Canvas colorSpace="srgb" style={stageSize}>
				<OverlayScene
					image={source && !isOverlayHidden ? source.image : null}
					matrix={screenMatrix}
					uniforms={uniforms}
					guideLines={guideLines}
					crosshairLines={crosshairLines}
				/>
			</Canvas>
		</View>
	)
}

const styles = StyleSheet.create({
	layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
})
