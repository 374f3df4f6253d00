import type { ComponentType } from 'react'

import type { Size } from '../geometry/size'

export type CameraPreviewProps = {
	/** `drawing` expects a 9:16 parent and can record; `scan` expects a 3:4 parent. */
	purpose: 'drawing' | 'scan'
	torchOn: boolean
	/** Holds the current focus distance. Only iOS supports it. */
	focusLocked: boolean
	/** Called when the camera can take pictures. It can be called more than once. */
	onReady: () => void
	/** Called when the camera cannot start. */
	onError: () => void
}

/** A temporary JPEG file that Skia can decode. The caller moves or deletes it. */
export type CameraFrame = Size & {
	uri: string
	/** False if the frame's rotation or crop relative to the preview is unknown. */
	matchesPreview: boolean
}

/** A temporary file of any orientation that must be normalized before use. */
export type CameraPhoto = { uri: string; focalLength35mm: number | null }

export type RecordingOptions = {
	/** Requires the microphone permission. */
	withAudio: boolean
	maxDurationSeconds: number
}

/** A temporary video file. */
export type CameraVideo = { uri: string; extension: string }

/**
 * The back camera. At most one `Preview` is mounted at a time, and the methods reject without one.
 * `captureFrame` and `takePhoto` reject while another picture is in progress; the camera that
 * screens receive is wrapped by `createSerialCamera`, which queues these calls.
 */
export interface Camera {
	/** Fills its parent. */
	Preview: ComponentType<CameraPreviewProps>
	/** Silently captures what the preview shows, with a long edge of at most `maxLongEdge` px. */
	captureFrame(maxLongEdge: number): Promise<CameraFrame>
	/** Takes a full-resolution photo. */
	takePhoto(): Promise<CameraPhoto>
	/** Resolves when the recording ends: by `stopRecording`, the duration limit or the system. */
	recordVideo(options: RecordingOptions): Promise<CameraVideo>
	/** Ends the current `recordVideo` call, even if its recording has not started yet. */
	stopRecording(): void
}
