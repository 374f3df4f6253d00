import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { CameraPreview } from '../../../core/components/camera/CameraPreview'
import { CAMERA_SIZE } from '../../../core/geometry/cameraSpace'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { getBaseViewport } from '../geometry/viewport'
import { AnchorLayer } from '../resume/AnchorLayer'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from './LiveValues'

/** The 9:16 camera view. Zoom is a transform, because the camera's own zoom factor is unknown. */
export function CameraLayer() {
	const { drawing, view } = useDrawingSession()
	const { locked } = useSnapshot(drawing).overlay
	const { torchOn, isAnchorShown } = useSnapshot(view)
	const { stageSize, viewport } = useLiveValues()
	const baseScale = getBaseViewport(stageSize).scale
	const size = { width: CAMERA_SIZE.width * baseScale, height: CAMERA_SIZE.height * baseScale }
	const zoomStyle = useAnimatedStyle(() => {
		const { x, y, scale } = viewport.get()
		return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / baseScale }] }
	})

	return (
		<Animated.View testID="camera-view" style={[styles.camera, size, zoomStyle]}>
			<CameraPreview purpose="drawing" torchOn={torchOn} focusLocked={locked} />
			{isAnchorShown && <AnchorLayer />}
		</Animated.View>
	)
}

const styles = StyleSheet.create({
	camera: {
		position: 'absolute',
		top: 0,
		left: 0,
		transformOrigin: 'top left',
		pointerEvents: 'none'
	}
})
