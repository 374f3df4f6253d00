import { getOrientationDegrees } from '../exifTags'
import { manipulateImage } from '../manipulateImage'
import type { CameraSession } from './CameraSession'
import {
	takeFullPhoto,
	takeSilentPicture,
	type ImageServices,
	type StillCapture
} from './stillCapture'

/** The clockwise rotation from the back camera's sensor to a portrait preview. */
const PREVIEW_ROTATION_DEGREES = 90

/**
 * iOS crops each photo to the preview, but orients it by how the phone is held, despite the
 * portrait lock. A frame is a photo with that orientation undone.
 */
export function createIosStillCapture(
	session: CameraSession,
	{ fileStorage }: ImageServices
): StillCapture {
	return {
		async captureFrame(maxLongEdge) {
			const { uri, exif } = await takeSilentPicture(session)
			try {
				const clockwiseDegrees = PREVIEW_ROTATION_DEGREES - getOrientationDegrees(exif)
				const frame = await manipulateImage(uri, { maxLongEdge, format: 'jpg', clockwiseDegrees })
				return { ...frame, matchesPreview: true }
			} finally {
				fileStorage.deleteTemporaryFile(uri)
			}
		},

		takePhoto: () => takeFullPhoto(session)
	}
}
