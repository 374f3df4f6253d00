import { awaitWithTimeout } from '../async/timeout'
import type { Camera } from './camera'

/** On Android, a picture requested before the camera is bound never settles. */
export const PICTURE_TIMEOUT_MS = 15_000

/** Wraps `camera` so that its pictures are taken one at a time and always settle. */
export function createSerialCamera(camera: Camera): Camera {
	let lastPicture: Promise<unknown> = Promise.resolve()

	function enqueuePicture<Picture>(takePicture: () => Promise<Picture>): Promise<Picture> {
		const picture = lastPicture.then(() => awaitWithTimeout(takePicture(), PICTURE_TIMEOUT_MS))
		lastPicture = picture.catch(() => undefined)
		return picture
	}

	return {
		Preview: camera.Preview,
		captureFrame: maxLongEdge => enqueuePicture(() => camera.captureFrame(maxLongEdge)),
		takePhoto: () => enqueuePicture(() => camera.takePhoto()),
		recordVideo: options => camera.recordVideo(options),
		stopRecording: () => camera.stopRecording()
	}
}
