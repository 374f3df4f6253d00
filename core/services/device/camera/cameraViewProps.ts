import type { CameraViewProps } from 'expo-camera'
import { Platform } from 'react-native'

import type { CameraPreviewProps } from '../../camera'

export type CameraControls = Pick<CameraPreviewProps, 'torchOn' | 'focusLocked'>

/** Holds the controls as they were at the start: a prop update can end an Android recording. */
export type RecordingSettings = CameraControls & { withAudio: boolean }

export function getCameraViewProps(
	purpose: CameraPreviewProps['purpose'],
	controls: CameraControls,
	recordingSettings: RecordingSettings | null
): CameraViewProps {
	const { torchOn, focusLocked } = recordingSettings ?? controls
	const sharedProps: CameraViewProps = {
		facing: 'back',
		enableTorch: torchOn,
		// Unmuted, iOS holds the microphone even while it is not recording.
		mute: !recordingSettings?.withAudio,
		// Android's animation whitens the whole window.
		animateShutter: false,
		// Stabilization crops and shifts the image under the overlay.
		videoStabilizationMode: 'off'
	}

	if (Platform.OS === 'ios') {
		// Photos work in video mode, so the field of view never changes under a drawing.
		const mode = purpose === 'drawing' ? 'video' : 'picture'
		// `on` focuses once and then holds; `off` focuses continuously.
		return { ...sharedProps, mode, autofocus: focusLocked ? 'on' : 'off' }
	}
	// A ratio makes Android fit the preview in the view instead of filling it.
	const ratio = purpose === 'scan' ? '4:3' : undefined
	return { ...sharedProps, mode: recordingSettings ? 'video' : 'picture', ratio }
}
