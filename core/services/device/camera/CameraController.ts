import { Platform } from 'react-native'

import type { CameraFrame, CameraPhoto, CameraVideo, RecordingOptions } from '../../camera'
import { ServiceError } from '../../serviceError'
import { convertNativeError } from '../nativeError'
import { createAndroidStillCapture } from './androidStillCapture'
import type { CameraSession } from './CameraSession'
import { createIosStillCapture } from './iosStillCapture'
import type { ImageServices, StillCapture } from './stillCapture'
import { VideoRecorder } from './VideoRecorder'

type CameraOutputs = { stillCapture: StillCapture; recorder: VideoRecorder }

/** Routes each call to the mounted preview. A call that hangs never affects a later preview. */
export class CameraController {
	private outputs: CameraOutputs | null = null

	constructor(private readonly services: ImageServices) {}

	/** Returns the function that detaches `session`. */
	attachSession(session: CameraSession): () => void {
		const createStillCapture =
			Platform.OS === 'ios' ? createIosStillCapture : createAndroidStillCapture
		const outputs = {
			stillCapture: createStillCapture(session, this.services),
			recorder: new VideoRecorder(session)
		}
		this.outputs = outputs

		return () => {
			outputs.recorder.clearTimers()
			if (this.outputs === outputs) this.outputs = null
		}
	}

	captureFrame(maxLongEdge: number): Promise<CameraFrame> {
		return this.runOperation(({ stillCapture }) => stillCapture.captureFrame(maxLongEdge))
	}

	takePhoto(): Promise<CameraPhoto> {
		return this.runOperation(({ stillCapture }) => stillCapture.takePhoto())
	}

	recordVideo(options: RecordingOptions): Promise<CameraVideo> {
		return this.runOperation(({ recorder }) => recorder.recordVideo(options))
	}

	stopRecording(): void {
		this.outputs?.recorder.stopRecording()
	}

	private async runOperation<Result>(
		operation: (outputs: CameraOutputs) => Promise<Result>
	): Promise<Result> {
		if (!this.outputs) throw new ServiceError('unknown', 'No camera preview is mounted')
		try {
			return await operation(this.outputs)
		} catch (error) {
			throw convertNativeError(error, 'unknown')
		}
	}
}
