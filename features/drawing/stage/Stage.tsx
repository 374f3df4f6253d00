import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { useTouchGesture, type TouchHandlers } from '../../../core/hooks/useTouchGesture'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { KeyPointLabels } from '../keyPoints/KeyPointLabels'
import { useKeyPointTouches } from '../keyPoints/useKeyPointTouches'
import { useResumeOptions } from '../resume/useResumeOptions'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { CameraLayer } from './CameraLayer'
import { GuideHandles } from './GuideHandles'
import { OverlayCanvas } from './OverlayCanvas'
import { usePlacementTouches } from './usePlacementTouches'
import { useZoomTouches } from './useZoomTouches'

/** The camera, the overlay and its markers, under one gesture whose meaning depends on the mode. */
export function Stage() {
	const session = useDrawingSession()
	const { locked } = useSnapshot(session.drawing).overlay
	const { isZooming, isEditingKeyPoints, isOverlayHidden } = useSnapshot(session.view)
	const { step } = useSnapshot(session.resume)
	const isFineTuning = useResumeOptions().canFineTune && step === 'refine'
	const isPlacing =
		!locked && !isOverlayHidden && !isFineTuning && !isZooming && !isEditingKeyPoints
	const hasGuideHandles = isPlacing && step === 'finished'

	const zoomTouches = useZoomTouches()
	const keyPointTouches = useKeyPointTouches()
	const placementTouches = usePlacementTouches(isPlacing, hasGuideHandles)

	function selectTouchHandlers(): TouchHandlers {
		if (isZooming) return zoomTouches
		if (isEditingKeyPoints) return keyPointTouches
		return isPlacing ? placementTouches : {}
	}

	return (
		<GestureDetector gesture={useTouchGesture(selectTouchHandlers())}>
			<View collapsable={false} style={StyleSheet.absoluteFill}>
				<CameraLayer />
				<OverlayCanvas />
				{hasGuideHandles && <GuideHandles />}
				<KeyPointLabels />
			</View>
		</GestureDetector>
	)
}
