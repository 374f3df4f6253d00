import type { CameraCapturedPicture } from 'expo-camera'

import type { Camera, CameraPhoto } from '../../camera'
import { ServiceError } from '../../serviceError'
import type { Services } from '../../services'
import { getFocalLength35mm } from '../exifTags'
import type { CameraSession } from './CameraSession'

export type ImageServices = Pick<Services, 'fileStorage' | 'imageNormalizer' | 'imageRenderer'>

/** The part of the camera that each platform implements in its own way. */
export type StillCapture = Pick<Camera, 'captureFrame' | 'takePhoto'>

const JPEG_QUALITY = 0.95

/** Returns a temporary JPEG file with its pixels in sensor order and an EXIF orientation. */
export async function takeSilentPicture(session: CameraSession): Promise<CameraCapturedPicture> {
	const picture = await session.requireViews().camera.takePictureAsync({
		shutterSound: false,
		exif: true,
		quality: JPEG_QUALITY,
		// Android would otherwise decode the whole photo, which can exhaust its memory.
		skipProcessing: true
	})
	// Despite the types, the result is undefined without a native view, and iOS omits `uri` when
	// it cannot write the file.
	if (!picture) throw new ServiceError('unknown', 'takePictureAsync returned no picture')
	if (!picture.uri) throw new ServiceError('storageFull', 'takePictureAsync wrote no file')
	return picture
}

export async function takeFullPhoto(session: CameraSession): Promise<CameraPhoto> {
	const { uri, exif } = await takeSilentPicture(session)
	return { uri, focalLength35mm: getFocalLength35mm(exif) }
}
