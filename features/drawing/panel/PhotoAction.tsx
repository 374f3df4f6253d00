import { useCameraStatus } from '../../../core/components/camera/CameraStatusContext'
import { ShutterButton } from '../../../core/components/camera/ShutterButton'
import { playHaptic } from '../../../core/components/haptics'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { CaptionedAction } from './CaptionedAction'
import { usePanelLayout } from './usePanelLayout'

const { takePhoto, photoHint, savePoint, stop, stopRecording } = drawingText.actions

/** The photo button: a photo, a recovery point while locked, a video when held, then Stop. */
export function PhotoAction() {
	const { drawing, photo, recovery, recorder, alignment } = useDrawingSession()
	const { locked } = useSnapshot(drawing).overlay
	const { isTakingPhoto } = useSnapshot(photo)
	const { isSaving } = useSnapshot(recovery)
	const { phase } = useSnapshot(recorder)
	// A point saved now would pair the new view with the placement that is about to change.
	const isAligning = useSnapshot(alignment).status === 'working'
	const { shutterSize } = usePanelLayout()
	const isCameraReady = useCameraStatus().status === 'ready'

	function handlePress() {
		playHaptic('capture')
		if (phase !== 'idle') void recorder.stopRecording('user')
		else if (locked) void recovery.savePoint()
		else void photo.takePhoto()
	}

	function handleLongPress() {
		playHaptic('capture')
		if (phase === 'idle') void recorder.startRecording()
		else void recorder.stopRecording('user')
	}

	function getAppearance() {
		if (phase !== 'idle') {
			return {
				caption: stop,
				label: stopRecording,
				icon: 'stop',
				color: 'danger',
				busy: phase !== 'recording'
			} as const
		}
		if (locked) {
			return {
				caption: savePoint,
				label: savePoint,
				icon: 'bookmark-plus',
				color: 'accent',
				busy: isSaving || isAligning
			} as const
		}
		return {
			caption: photoHint,
			label: takePhoto,
			icon: 'camera',
			color: 'text',
			busy: isTakingPhoto
		} as const
	}

	const { caption, ...appearance } = getAppearance()
	return (
		<CaptionedAction caption={caption}>
			<ShutterButton
				{...appearance}
				size={shutterSize}
				disabled={!isCameraReady}
				onPress={handlePress}
				onLongPress={handleLongPress}
			/>
		</CaptionedAction>
	)
}
