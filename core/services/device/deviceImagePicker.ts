import { getDocumentAsync } from 'expo-document-picker'
import {
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
	type ImagePickerOptions,
	type ImagePickerResult
} from 'expo-image-picker'

import type { ImagePicker, PickedImage } from '../imagePicker'
import { ServiceError } from '../serviceError'
import { getFocalLength35mm } from './exifTags'
import { convertNativeError, hasNativeCode } from './nativeError'

/** At full quality and without editing, the picker copies the file and keeps its transparency. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true }
/** Below Android 10 the camera picker also requests the storage permission by itself. */
const PERMISSION_ERROR_CODES = ['ERR_USER_REJECTED_PERMISSIONS']

function convertResult(result: ImagePickerResult): PickedImage | null {
	if (result.canceled) return null
	const [{ uri, fileName, exif }] = result.assets
	return { uri, fileName: fileName ?? null, focalLength35mm: getFocalLength35mm(exif) }
}

async function pickFromGallery(): Promise<PickedImage | null> {
	return convertResult(await launchImageLibraryAsync(PICKER_OPTIONS))
}

async function pickFromFiles(): Promise<PickedImage | null> {
	const result = await getDocumentAsync({ type: 'image/*', copyToCacheDirectory: true })
	if (result.canceled) return null
	const [{ uri, name }] = result.assets
	return { uri, fileName: name, focalLength35mm: null }
}

async function pickFromCamera(): Promise<PickedImage | null> {
	const { granted } = await requestCameraPermissionsAsync()
	if (!granted) throw new ServiceError('permissionDenied', 'The camera permission is not granted')
	return convertResult(await launchCameraAsync(PICKER_OPTIONS))
}

const PICKERS = { gallery: pickFromGallery, file: pickFromFiles, camera: pickFromCamera }

export const deviceImagePicker: ImagePicker = {
	async pickImage(source) {
		try {
			return await PICKERS[source]()
		} catch (error) {
			const isDenied = hasNativeCode(error, PERMISSION_ERROR_CODES)
			throw convertNativeError(error, isDenied ? 'permissionDenied' : 'unknown')
		}
	},

	async takePendingImage() {
		const result = await getPendingResultAsync()
		return result && 'assets' in result ? convertResult(result) : null
	}
}
