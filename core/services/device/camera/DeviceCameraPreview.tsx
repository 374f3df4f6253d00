import { CameraView } from 'expo-camera'
import { useLayoutEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useSnapshot } from '../../../store/useSnapshot'
import type { CameraPreviewProps } from '../../camera'
import type { CameraController } from './CameraController'
import { CameraSession } from './CameraSession'
import { getCameraViewProps } from './cameraViewProps'

type Props = CameraPreviewProps & { controller: CameraController }

export function DeviceCameraPreview({
	controller,
	purpose,
	torchOn,
	focusLocked,
	onReady,
	onError
}: Props) {
	const [session] = useState(() => new CameraSession())
	const { recordingSettings } = useSnapshot(session)
	const cameraRef = useRef<CameraView>(null)
	const containerRef = useRef<View>(null)

	useLayoutEffect(() => {
		const camera = cameraRef.current
		const container = containerRef.current
		if (camera && container) session.setViews({ camera, container })
		return () => session.setViews(null)
	}, [session])

	useLayoutEffect(() => controller.attachSession(session), [controller, session])

	useLayoutEffect(() => {
		session.setControls({ torchOn, focusLocked })
	}, [session, torchOn, focusLocked])

	function handleCameraReady() {
		session.markReady()
		onReady()
	}

	// The preview snapshot needs a native container that holds only the camera.
	return (
		<View
			ref={containerRef}
			collapsable={false}
			style={StyleSheet.absoluteFill}
			onLayout={event => session.setLayoutSize(event.nativeEvent.layout)}
		>
			<CameraView
				ref={cameraRef}
				style={StyleSheet.absoluteFill}
				{...getCameraViewProps(purpose, { torchOn, focusLocked }, recordingSettings)}
				onCameraReady={handleCameraReady}
				onMountError={onError}
			/>
		</View>
	)
}
