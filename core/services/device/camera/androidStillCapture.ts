import { MAX_IMAGE_EDGE } from '../../../imaging/imageRenderer'
import type { CameraFrame } from '../../camera'
import type { CameraSession } from './CameraSession'
import { capturePreviewSnapshot } from './previewSnapshot'
import { takeFullPhoto, type ImageServices, type StillCapture } from './stillCapture'

/**
 * An Android photo is not cropped to the preview and can have any quarter turn, so a frame is a
 * snapshot of the preview. In recording mode no photo can be taken at all.
 */
export function createAndroidStillCapture(
	session: CameraSession,
	services: ImageServices
): StillCapture {
	const { fileStorage, imageNormalizer } = services

	async function capturePhotoAsFrame(maxLongEdge: number): Promise<CameraFrame> {
		const { uri } = await takeFullPhoto(session)
		try {
			const frame = await imageNormalizer.normalizeImage(uri, { maxLongEdge, format: 'jpg' })
			return { ...frame, matchesPreview: false }
		} finally {
			fileStorage.deleteTemporaryFile(uri)
		}
	}

	return {
		async captureFrame(maxLongEdge) {
			try {
				return await capturePreviewSnapshot(session, services, maxLongEdge)
			} catch (error) {
				if (session.isInRecordingMode()) throw error
				return capturePhotoAsFrame(maxLongEdge)
			}
		},

		async takePhoto() {
			if (!session.isInRecordingMode()) return takeFullPhoto(session)
			const { uri } = await capturePreviewSnapshot(session, services, MAX_IMAGE_EDGE)
			return { uri, focalLength35mm: null }
		}
	}
}
