import type { CameraView } from 'expo-camera'

import type { CameraVideo, RecordingOptions } from '../../camera'
import { ServiceError } from '../../serviceError'
import type { CameraSession } from './CameraSession'

/** The native view ignores a stop that precedes its start, and does not report the start. */
const STOP_RETRY_INTERVAL_MS = 250
/** Lets the next part of a long recording start without reconfiguring the camera. */
const RECORDING_MODE_EXIT_DELAY_MS = 1000

type RecorderState =
	| { phase: 'idle' | 'preparing' | 'cancelled' | 'stopping' }
	| { phase: 'recording'; camera: CameraView }

export class VideoRecorder {
	private state: RecorderState = { phase: 'idle' }
	private stopTimer?: ReturnType<typeof setInterval>
	private exitTimer?: ReturnType<typeof setTimeout>

	constructor(private readonly session: CameraSession) {}

	async recordVideo({ withAudio, maxDurationSeconds }: RecordingOptions): Promise<CameraVideo> {
		// iOS never settles a second concurrent recording.
		if (this.state.phase !== 'idle') throw new ServiceError('unknown', 'A recording is in progress')

		clearTimeout(this.exitTimer)
		this.state = { phase: 'preparing' }
		try {
			await this.session.enterRecordingMode(withAudio)
			return await this.runRecording(maxDurationSeconds)
		} finally {
			this.state = { phase: 'idle' }
			clearInterval(this.stopTimer)
			this.exitTimer = setTimeout(
				() => this.session.leaveRecordingMode(),
				RECORDING_MODE_EXIT_DELAY_MS
			)
		}
	}

	stopRecording(): void {
		if (this.state.phase === 'preparing') this.state = { phase: 'cancelled' }
		if (this.state.phase !== 'recording') return

		const { camera } = this.state
		this.state = { phase: 'stopping' }
		this.stopTimer = setInterval(() => camera.stopRecording(), STOP_RETRY_INTERVAL_MS)
		camera.stopRecording()
	}

	clearTimers(): void {
		clearInterval(this.stopTimer)
		clearTimeout(this.exitTimer)
	}

	private async runRecording(maxDuration: number): Promise<CameraVideo> {
		// An early stop often means that the app left the foreground, where the camera cannot start.
		if (this.state.phase === 'cancelled') {
			throw new ServiceError('unknown', 'The recording was stopped before it started')
		}
		const { camera } = this.session.requireViews()
		this.state = { phase: 'recording', camera }

		const video = await camera.recordAsync({ maxDuration })
		if (!video) throw new ServiceError('unknown', 'recordAsync returned no video')
		return { uri: video.uri, extension: video.uri.slice(video.uri.lastIndexOf('.') + 1) }
	}
}
