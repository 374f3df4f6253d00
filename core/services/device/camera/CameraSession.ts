import type { CameraView } from 'expo-camera'
import { PixelRatio, Platform, type View } from 'react-native'

import { waitForDuration } from '../../../async/delay'
import { awaitWithTimeout } from '../../../async/timeout'
import type { Size } from '../../../geometry/size'
import { Store } from '../../../store/Store'
import { ServiceError } from '../../serviceError'
import type { CameraControls, RecordingSettings } from './cameraViewProps'

/** Android rebinds the camera in about a second. */
const REBIND_TIMEOUT_MS = 5000
/**
 * iOS adds the audio input asynchronously and sends no event. On Android a duplicate ready event
 * can precede the rebind.
 */
const RECONFIGURATION_DELAY_MS = 500

type CameraViews = { camera: CameraView; container: View }

/** The state of one mounted preview. The snapshot holds the settings that a recording imposes. */
export class CameraSession extends Store<{ recordingSettings: RecordingSettings | null }> {
	private views: CameraViews | null = null
	private layoutSize: Size = { width: 0, height: 0 }
	private controls: CameraControls = { torchOn: false, focusLocked: false }
	private isReady = false
	private resolveRebind: (() => void) | null = null
	private reconfiguration = Promise.resolve()

	constructor() {
		super({ recordingSettings: null })
	}

	setViews(views: CameraViews | null): void {
		this.views = views
	}

	setLayoutSize(layoutSize: Size): void {
		this.layoutSize = layoutSize
	}

	setControls(controls: CameraControls): void {
		this.controls = controls
	}

	markReady(): void {
		this.isReady = true
		this.resolveRebind?.()
	}

	/** Throws until the camera is ready, because Android never settles an earlier picture. */
	requireViews(): CameraViews {
		if (!this.views || !this.isReady) throw new ServiceError('unknown', 'The camera is not ready')
		return this.views
	}

	getPixelSize(): Size {
		return {
			width: PixelRatio.getPixelSizeForLayoutSize(this.layoutSize.width),
			height: PixelRatio.getPixelSizeForLayoutSize(this.layoutSize.height)
		}
	}

	isInRecordingMode(): boolean {
		return this.getSnapshot().recordingSettings !== null
	}

	/** Resolves when the native view can record with the given audio setting. */
	enterRecordingMode(withAudio: boolean): Promise<void> {
		const previousSettings = this.getSnapshot().recordingSettings
		if (previousSettings?.withAudio !== withAudio) {
			const changesMode = Platform.OS === 'android' && !previousSettings
			this.reconfiguration = this.waitForReconfiguration(changesMode)
			this.updateSnapshot({ recordingSettings: { ...this.controls, withAudio } })
		}
		return this.reconfiguration
	}

	leaveRecordingMode(): void {
		this.updateSnapshot({ recordingSettings: null })
	}

	private async waitForReconfiguration(changesMode: boolean): Promise<void> {
		if (changesMode) {
			const rebind = new Promise<void>(resolve => {
				this.resolveRebind = resolve
			})
			await awaitWithTimeout(rebind, REBIND_TIMEOUT_MS)
		}
		await waitForDuration(RECONFIGURATION_DELAY_MS)
	}
}
