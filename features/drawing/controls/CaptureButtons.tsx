import { useCameraStatus } from '../../../core/components/camera/CameraStatusContext'
import { playHaptic } from '../../../core/components/haptics'
import { saveOrNotify } from '../../../core/components/toast/saveOrNotify'
import { showToast } from '../../../core/components/toast/showToast'
import { ToolButton } from '../../../core/components/ToolButton'
import { drawingText } from '../../../core/i18n/drawingText'
import { useStores } from '../../../core/store/StoresContext'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { useDrawingSession } from '../session/DrawingSessionContext'

export function CaptureButtons() {
	const { settings } = useStores()
	const { videoMuted } = useSnapshot(settings)
	const { drawing, photo, recorder } = useDrawingSession()
	const { locked } = useSnapshot(drawing).overlay
	const { isTakingPhoto } = useSnapshot(photo)
	const isRecording = useSnapshot(recorder).phase !== 'idle'
	const isCameraReady = useCameraStatus().status === 'ready'

	function takePhoto() {
		playHaptic('capture')
		void photo.takePhoto()
	}

	function startRecording() {
		playHaptic('capture')
		void recorder.startRecording()
	}

	return (
		<>
			{/* While locked, the main button saves a recovery point instead. */}
			{locked && (
				<ToolButton
					icon="camera-outline"
					label={drawingText.rail.photo}
					busy={isTakingPhoto}
					disabled={!isCameraReady}
					onPress={takePhoto}
				/>
			)}
			{!isRecording && (
				<>
					<ToolButton
						icon="video-outline"
						label={drawingText.rail.record}
						disabled={!isCameraReady}
						onPress={startRecording}
					/>
					<ToolButton
						role="switch"
						aria-checked={!videoMuted}
						aria-label={drawingText.rail.sound}
						icon={videoMuted ? 'microphone-off' : 'microphone-outline'}
						label={videoMuted ? drawingText.rail.muted : drawingText.rail.sound}
						color={videoMuted ? 'warning' : 'text'}
						onPress={() =>
							saveOrNotify(() => settings.updateSettings({ videoMuted: !videoMuted }), showToast)
						}
					/>
				</>
			)}
		</>
	)
}
