import { act } from '@testing-library/react-native'

import { resetMockDisk } from '../../../../dev/jest/native/expoFileSystem.mock'
import { advanceTime, mountDeviceCamera } from '../../../../dev/jest/native/mountDeviceCamera'
import { PLATFORMS, setPlatform } from '../../../../dev/jest/native/platform'

jest.mock('expo-image', () => jest.requireActual('../../../../dev/jest/native/expoImage.mock'))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

/** Longer than any native start or reconfiguration. */
const SETTLE_DURATION_MS = 2000
const EXTENSIONS = { ios: 'mov', android: 'mp4' }

let camera, nativeView, updateProps

async function mountOnPlatform(platform) {
	jest.useFakeTimers()
	jest.clearAllTimers()
	setPlatform(platform)
	resetMockDisk()
	const mounted = await mountDeviceCamera()
	camera = mounted.camera
	nativeView = mounted.nativeView
	updateProps = mounted.updateProps
}

/** Returns an object that receives the `video` or the `error` of the call. */
function requestRecording(options) {
	const outcome = {}
	act(() => {
		camera.recordVideo({ withAudio: true, maxDurationSeconds: 600, ...options }).then(
			video => Object.assign(outcome, { video }),
			error => Object.assign(outcome, { error })
		)
	})
	return outcome
}

async function startRecording(options) {
	const outcome = requestRecording(options)
	await advanceTime(SETTLE_DURATION_MS)
	return outcome
}

async function stopRecording() {
	camera.stopRecording()
	await advanceTime(SETTLE_DURATION_MS)
}

describe.each(PLATFORMS)('on %s', platform => {
	beforeEach(() => mountOnPlatform(platform))

	test('stopping resolves with the video and its extension', async () => {
		const outcome = await startRecording()

		await stopRecording()

		expect(outcome.video).toEqual({ uri: expect.any(String), extension: EXTENSIONS[platform] })
	})

	test.each([true, false])('the recording follows withAudio=%s', async withAudio => {
		await startRecording({ withAudio })

		expect(nativeView.recording.hasAudio).toBe(withAudio)
	})

	test('the microphone is released after a recording', async () => {
		await startRecording()

		await stopRecording()

		expect(nativeView.props.mute).toBe(true)
	})

	test('the duration limit ends the recording', async () => {
		const outcome = await startRecording({ maxDurationSeconds: 3 })

		await advanceTime(3000)

		expect(outcome.video).toBeDefined()
	})

	test('the next part starts without reconfiguring the camera', async () => {
		await startRecording()
		nativeView.stopRecording()
		await advanceTime(50)

		requestRecording()
		await advanceTime(200)

		expect(nativeView.recording).toMatchObject({ hasAudio: true })
	})

	test('a stop that the native view misses is repeated', async () => {
		const outcome = requestRecording()
		await advanceTime({ ios: 550, android: 1350 }[platform])
		expect(nativeView.isStartPending).toBe(true)

		await stopRecording()

		expect(outcome.video).toBeDefined()
	})

	test('a stop during reconfiguration rejects and records nothing', async () => {
		const outcome = requestRecording()

		await stopRecording()

		expect(outcome.error.message).toBe('The recording was stopped before it started')
		expect(nativeView.recording).toBeNull()
	})

	test('a second recording rejects and leaves the first running', async () => {
		await startRecording()

		const secondOutcome = await startRecording({ withAudio: false })

		expect(secondOutcome.error.message).toBe('A recording is in progress')
		expect(nativeView.recording).toMatchObject({ hasAudio: true })
	})

	test('a change of torch and focus does not end the recording', async () => {
		await startRecording()

		updateProps({ torchOn: true, focusLocked: true })

		expect(nativeView.recording).not.toBeNull()
	})

	test('a torch change during a recording applies after it', async () => {
		await startRecording()
		updateProps({ torchOn: true })

		await stopRecording()

		expect(nativeView.props.enableTorch).toBe(true)
	})

	test('the torch stays on when a recording starts', async () => {
		updateProps({ torchOn: true })

		await startRecording()

		expect(nativeView.props.enableTorch).toBe(true)
	})
})

test('iOS keeps one mode before and during a recording', async () => {
	await mountOnPlatform('ios')
	const idleMode = nativeView.props.mode

	await startRecording()

	expect([idleMode, nativeView.props.mode]).toEqual(['video', 'video'])
})

test('Android returns to picture mode after a recording', async () => {
	await mountOnPlatform('android')
	await startRecording()

	await stopRecording()

	expect(nativeView.props.mode).toBe('picture')
})

test('Android rejects with timeout if video mode never becomes ready', async () => {
	await mountOnPlatform('android')
	nativeView.canBind = false

	const outcome = requestRecording()
	await advanceTime(6000)

	expect(outcome.error.code).toBe('timeout')
})
