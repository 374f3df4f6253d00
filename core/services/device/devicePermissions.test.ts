import { Camera } from 'expo-camera'
import { requestPermissionsAsync } from 'expo-media-library'

import { PLATFORMS, setPlatform } from '../../../dev/jest/native/platform'
import { devicePermissions } from './devicePermissions'

jest.mock('expo-camera', () => ({
	Camera: { getCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() }
}))
jest.mock('expo-linking', () => ({}))
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }))

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }

beforeEach(() => requestPermissionsAsync.mockReset().mockResolvedValue(GRANTED))

describe.each(PLATFORMS)('on %s', platform => {
	beforeEach(() => setPlatform(platform))

	test.each([
		['granted', GRANTED],
		['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
		['denied', { status: 'denied', granted: false, canAskAgain: true }],
		['blocked', { status: 'denied', granted: false, canAskAgain: false }]
	])('getStatus reports %s', async (expectedStatus, response) => {
		Camera.getCameraPermissionsAsync.mockResolvedValue(response)

		expect(await devicePermissions.getStatus('camera')).toBe(expectedStatus)
	})

	test('requestAccess returns the answer to the prompt', async () => {
		Camera.requestMicrophonePermissionsAsync.mockResolvedValue(GRANTED)

		expect(await devicePermissions.requestAccess('microphone')).toBe('granted')
	})
})

test.each([
	['iOS', 'ios', undefined],
	['Android 10', 'android', 29]
])('%s requests add-only photo library access', async (_name, platform, apiLevel) => {
	setPlatform(platform, apiLevel)

	await devicePermissions.requestAccess('photoLibrary')

	expect(requestPermissionsAsync).toHaveBeenCalledWith(true, [])
})

test('Android 11 grants photo library access without a prompt', async () => {
	setPlatform('android', 30)

	expect(await devicePermissions.requestAccess('photoLibrary')).toBe('granted')
	expect(requestPermissionsAsync).not.toHaveBeenCalled()
})
