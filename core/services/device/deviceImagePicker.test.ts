import { getDocumentAsync } from 'expo-document-picker'
import {
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync
} from 'expo-image-picker'

import {
	createCodedError,
	createStorageFullError,
	PLATFORMS,
	setPlatform
} from '../../../dev/jest/native/platform'
import { deviceImagePicker as picker } from './deviceImagePicker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({
	getPendingResultAsync: jest.fn(),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn()
}))

const URI = 'file:///cache/ImagePicker/1.jpeg'
const FOCAL_LENGTH_TAGS = { ios: 'FocalLenIn35mmFilm', android: 'FocalLengthIn35mmFilm' }

function createResult(assetFields) {
	return { canceled: false, assets: [{ uri: URI, ...assetFields }] }
}

beforeEach(() => requestCameraPermissionsAsync.mockResolvedValue({ granted: true }))

describe.each(PLATFORMS)('on %s', platform => {
	beforeEach(() => setPlatform(platform))

	test('a gallery image has its name and focal length', async () => {
		const exif = { [FOCAL_LENGTH_TAGS[platform]]: 26 }
		launchImageLibraryAsync.mockResolvedValue(createResult({ fileName: 'Cat.heic', exif }))

		expect(await picker.pickImage('gallery')).toEqual({
			uri: URI,
			fileName: 'Cat.heic',
			focalLength35mm: 26
		})
	})

	test('a focal length of 0 is unknown', async () => {
		launchCameraAsync.mockResolvedValue(
			createResult({ exif: { [FOCAL_LENGTH_TAGS[platform]]: 0 } })
		)

		expect(await picker.pickImage('camera')).toMatchObject({ focalLength35mm: null })
	})

	test('a picked file has its name', async () => {
		getDocumentAsync.mockResolvedValue(createResult({ name: 'Cat.png' }))

		expect(await picker.pickImage('file')).toMatchObject({ uri: URI, fileName: 'Cat.png' })
	})

	test.each([
		['gallery', launchImageLibraryAsync],
		['file', getDocumentAsync],
		['camera', launchCameraAsync]
	])('cancelling the %s picker resolves null', async (source, launchPicker) => {
		launchPicker.mockResolvedValue({ canceled: true, assets: null })

		expect(await picker.pickImage(source)).toBeNull()
	})

	test('a refused camera permission rejects with permissionDenied', async () => {
		requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

		await expect(picker.pickImage('camera')).rejects.toMatchObject({ code: 'permissionDenied' })
	})

	test('a copy to a full disk rejects with storageFull', async () => {
		getDocumentAsync.mockRejectedValue(createStorageFullError())

		await expect(picker.pickImage('file')).rejects.toMatchObject({ code: 'storageFull' })
	})
})

test('a refused storage permission on Android 9 rejects with permissionDenied', async () => {
	launchCameraAsync.mockRejectedValue(createCodedError('ERR_USER_REJECTED_PERMISSIONS'))

	await expect(picker.pickImage('camera')).rejects.toMatchObject({ code: 'permissionDenied' })
})

test('takePendingImage returns the pick that outlived the Android activity', async () => {
	getPendingResultAsync.mockResolvedValue(createResult())

	expect(await picker.takePendingImage()).toEqual({
		uri: URI,
		fileName: null,
		focalLength35mm: null
	})
})

test('takePendingImage resolves null without a pending pick', async () => {
	getPendingResultAsync.mockResolvedValue(null)

	expect(await picker.takePendingImage()).toBeNull()
})
