import { act, screen } from '@testing-library/react-native'
import { captureRef } from 'react-native-view-shot'

import { cpuImageRenderer } from '../../../../dev/imageRenderer.fake'
import { encodeMarkedImage, findMarkedQuadrant } from '../../../../dev/jest/markedImage'
import {
	addMockFile,
	File,
	mockDisk,
	Paths,
	resetMockDisk
} from '../../../../dev/jest/native/expoFileSystem.mock'
import {
	advanceTime,
	mountDeviceCamera,
	renderDeviceCamera
} from '../../../../dev/jest/native/mountDeviceCamera'
import { PLATFORMS, setPlatform } from '../../../../dev/jest/native/platform'
import { encodeImage } from '../../../imaging/imageCodec'

jest.mock('expo-image', () => jest.requireActual('../../../../dev/jest/native/expoImage.mock'))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

/** view-shot resolves with a black image unless it copies the camera's surface. */
function mockSnapshot({ copySucceeds }) {
	captureRef.mockImplementation(async (_view, options) => {
		const bytes =
			copySucceeds && options.handleGLSurfaceViewOnAndroid
				? encodeMarkedImage(options, 'jpg')
				: encodeImage(cpuImageRenderer.renderImage(options, jest.fn()), 'jpg')
		return addMockFile(Paths.cache, 'ReactNative-snapshot-image.jpg', bytes)
	})
}

function resetDevice(platform) {
	jest.useFakeTimers()
	jest.clearAllTimers()
	setPlatform(platform)
	resetMockDisk()
	mockSnapshot({ copySucceeds: platform === 'android' })
}

describe.each(PLATFORMS)('on %s', platform => {
	beforeEach(() => resetDevice(platform))

	test.each([1, 3, 6, 8])(
		'a frame matches the preview at EXIF orientation %i',
		async orientation => {
			const { camera, nativeView } = await mountDeviceCamera()
			nativeView.exifOrientation = orientation

			const frame = await camera.captureFrame(64)

			expect(frame).toMatchObject({ width: 36, height: 64, matchesPreview: true })
			expect(findMarkedQuadrant(new File(frame.uri).bytesSync())).toBe('topLeft')
		}
	)

	test('a frame makes no shutter sound', async () => {
		const { camera, nativeView } = await mountDeviceCamera()

		await camera.captureFrame(64)

		expect(nativeView.shutterSoundCount).toBe(0)
	})

	test('a frame leaves no other temporary file', async () => {
		const { camera } = await mountDeviceCamera()

		const frame = await camera.captureFrame(64)

		expect([...mockDisk.files.keys()]).toEqual([frame.uri])
	})

	test('a photo has its focal length', async () => {
		const { camera } = await mountDeviceCamera({ purpose: 'scan' })

		expect(await camera.takePhoto()).toMatchObject({ focalLength35mm: 26 })
	})

	test('a photo on a full disk rejects with storageFull', async () => {
		const { camera } = await mountDeviceCamera({ purpose: 'scan' })
		mockDisk.freeByteCount = 0

		await expect(camera.takePhoto()).rejects.toMatchObject({ code: 'storageFull' })
	})

	test('a photo rejects before the camera is ready', async () => {
		const { camera } = renderDeviceCamera()

		await expect(camera.takePhoto()).rejects.toThrow('The camera is not ready')
	})

	test('a photo rejects after the preview unmounts', async () => {
		const { camera } = await mountDeviceCamera()

		screen.unmount()

		await expect(camera.takePhoto()).rejects.toThrow('No camera preview is mounted')
	})

	test.each(['captureFrame', 'takePhoto'])('%s works without ending a recording', async method => {
		const { camera, nativeView } = await mountDeviceCamera()
		act(() => void camera.recordVideo({ withAudio: false, maxDurationSeconds: 600 }))
		await advanceTime(2000)

		const { uri } = await camera[method](64)

		expect(new File(uri).exists).toBe(true)
		expect(nativeView.recording).not.toBeNull()
	})
})

describe('on android with a black snapshot', () => {
	beforeEach(() => {
		resetDevice('android')
		mockSnapshot({ copySucceeds: false })
	})

	test('a frame is a bounded photo that does not match the preview', async () => {
		const { camera } = await mountDeviceCamera()

		expect(await camera.captureFrame(64)).toMatchObject({ height: 64, matchesPreview: false })
	})

	test('the snapshot and the full photo are deleted', async () => {
		const { camera } = await mountDeviceCamera()

		const frame = await camera.captureFrame(64)

		expect([...mockDisk.files.keys()]).toEqual([frame.uri])
	})
})
