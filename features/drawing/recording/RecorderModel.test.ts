import { AppState } from 'react-native'

import { openStores } from '../../../core/store/stores'
import { createFakeServices } from '../../../dev/createFakeServices'
import {
	FREE_SPACE_INTERVAL_MS,
	START_FREE_BYTE_COUNT,
	STOP_FREE_BYTE_COUNT
} from './interruptions'
import { PART_DURATION_MS, RecorderModel } from './RecorderModel'

const PENDING_PROMISE = new Promise(() => {})

const appStateListeners = new Set()

beforeEach(() => {
	jest.useFakeTimers()
	appStateListeners.clear()
	AppState.currentState = 'active'
	jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
		appStateListeners.add(listener)
		return { remove: () => appStateListeners.delete(listener) }
	})
})

afterEach(() => jest.clearAllTimers())

async function changeAppState(state) {
	AppState.currentState = state
	appStateListeners.forEach(listener => listener(state))
	await jest.advanceTimersByTimeAsync(0)
}

/** By default the photo library fails, so that recorded parts stay in the queue for inspection. */
function createRecorder(fakeSettings) {
	const services = createFakeServices({ photoLibraryFails: true, ...fakeSettings })
	const stores = openStores(services)
	const notices = []
	const showNotice = notice => notices.push(notice)
	const recorder = new RecorderModel({ services, stores, showNotice, openQueue: jest.fn() })
	services.camera.startPreview()
	const listParts = () => stores.captures.getSnapshot().captures
	return { recorder, services, stores, notices, listParts }
}

async function recordVideo(recorder, durationMs, stopReason = 'user') {
	await recorder.startRecording()
	await jest.advanceTimersByTimeAsync(durationMs)
	await recorder.stopRecording(stopReason)
	await jest.advanceTimersByTimeAsync(0)
}

test('the last part is in app storage when stopRecording resolves', async () => {
	const { recorder, services, listParts } = createRecorder()
	await recorder.startRecording()

	await recorder.stopRecording('left')

	expect(services.fileStorage.hasFile(listParts()[0].localUri)).toBe(true)
})

test('a video has its duration, sound and a thumbnail', async () => {
	const { recorder, listParts } = createRecorder()

	await recordVideo(recorder, 48_000)

	expect(listParts()).toMatchObject([
		{ kind: 'video', durationMs: 48_000, hasAudio: true, thumbnailUri: expect.any(String) }
	])
})

test('a saved video leaves no stored or temporary file', async () => {
	const { recorder, services } = createRecorder({ photoLibraryFails: false })

	await recordVideo(recorder, 1000)

	expect([...services.disk.files.keys()]).toEqual([])
})

test('a long recording is saved in 10-minute parts', async () => {
	const { recorder, listParts } = createRecorder()

	await recordVideo(recorder, 2.5 * PART_DURATION_MS)

	expect(listParts().map(part => part.durationMs / 60_000)).toEqual([5, 10, 10])
})

test('a second start does not disturb the first', async () => {
	const { recorder } = createRecorder()

	await Promise.all([recorder.startRecording(), recorder.startRecording()])
	await jest.advanceTimersByTimeAsync(1000)

	expect(recorder.getSnapshot().phase).toBe('recording')
})

test('a stop during the start records nothing', async () => {
	const { recorder, listParts } = createRecorder()

	await Promise.all([recorder.startRecording(), recorder.stopRecording('left')])

	expect(listParts()).toEqual([])
	expect(recorder.getSnapshot().phase).toBe('idle')
})

test('a camera failure is reported and ends the recording', async () => {
	const { recorder, services, notices } = createRecorder()
	jest.spyOn(services.camera, 'recordVideo').mockRejectedValue(new Error('The encoder failed'))

	await recorder.startRecording()
	await jest.advanceTimersByTimeAsync(0)

	expect(notices).toMatchObject([{ title: 'Couldn’t record the video' }])
	expect(recorder.getSnapshot().phase).toBe('idle')
})

describe('permissions', () => {
	test('a denied microphone gives a silent video and a notice', async () => {
		const { recorder, notices, listParts } = createRecorder({ microphonePermission: 'blocked' })

		await recordVideo(recorder, 1000)

		expect(listParts()).toMatchObject([{ hasAudio: false }])
		expect(notices[0].title).toContain('without sound')
	})

	test('a muted recording does not ask for the microphone', async () => {
		const { recorder, services, stores } = createRecorder({ microphonePermission: 'undetermined' })
		stores.settings.updateSettings({ videoMuted: true })

		await recordVideo(recorder, 1000)

		expect(services.permissions.shownPrompts).toEqual([])
	})

	test('a finished part and a photo show no prompt during the recording', async () => {
		const { recorder, services, stores } = createRecorder({
			photoLibraryPermission: 'undetermined',
			photoLibraryPromptAnswer: 'denied'
		})
		await recorder.startRecording()
		const requestAccess = jest.spyOn(services.permissions, 'requestAccess')

		await jest.advanceTimersByTimeAsync(PART_DURATION_MS)
		await stores.captures.addPhoto(Uint8Array.of(1))

		expect(requestAccess).not.toHaveBeenCalled()
	})

	test('the recording starts while a copy blocks permission requests', async () => {
		const { recorder, services, stores } = createRecorder()
		await stores.permissions.refreshStatuses()
		jest.spyOn(services.photoLibrary, 'saveFile').mockReturnValue(PENDING_PROMISE)
		jest.spyOn(services.permissions, 'requestAccess').mockReturnValue(PENDING_PROMISE)
		stores.captures.addPhoto(Uint8Array.of(1))
		await jest.advanceTimersByTimeAsync(0)

		recorder.startRecording()
		await jest.advanceTimersByTimeAsync(1000)

		expect(recorder.getSnapshot().phase).toBe('recording')
	})

	test('leaving the drawing does not wait for a pending permission request', async () => {
		const { recorder, services } = createRecorder()
		jest.spyOn(services.permissions, 'requestAccess').mockReturnValue(PENDING_PROMISE)
		const handleStopped = jest.fn()
		recorder.startRecording()

		recorder.stopRecording('left').then(handleStopped)
		await jest.advanceTimersByTimeAsync(0)

		expect(handleStopped).toHaveBeenCalledTimes(1)
	})

	test('the recording does not start while a prompt keeps the app inactive', async () => {
		const { recorder } = createRecorder()
		await changeAppState('inactive')

		recorder.startRecording()
		await jest.advanceTimersByTimeAsync(500)

		expect(recorder.getSnapshot().phase).toBe('starting')
	})
})

describe('interruptions', () => {
	async function leaveAndReturn() {
		await changeAppState('inactive')
		await changeAppState('active')
	}

	function fillDisk({ services }) {
		services.settings.updateSettings({ freeByteCount: STOP_FREE_BYTE_COUNT - 1 })
	}

	test.each([
		['You left the app', leaveAndReturn],
		['You left the drawing', ({ recorder }) => recorder.stopRecording('left')],
		['This phone is almost out of storage', fillDisk],
		['The camera was interrupted', ({ services }) => services.camera.stopRecording()]
	])('the video is kept and the notice says "%s"', async (expectedText, interruptRecording) => {
		const context = createRecorder()
		await context.recorder.startRecording()

		await interruptRecording(context)
		await jest.advanceTimersByTimeAsync(FREE_SPACE_INTERVAL_MS)

		expect(context.listParts()).toHaveLength(1)
		expect(context.notices[0].detail).toContain(expectedText)
	})

	test('leaving the app while the thumbnail is taken starts no recording', async () => {
		const { recorder, services } = createRecorder()
		jest.spyOn(services.camera, 'captureFrame').mockReturnValue(PENDING_PROMISE)
		recorder.startRecording()
		await jest.advanceTimersByTimeAsync(500)

		await changeAppState('background')
		await jest.advanceTimersByTimeAsync(1000)

		expect(services.camera.isRecording()).toBe(false)
	})

	test('the duration excludes the time that the app was suspended', async () => {
		const { recorder, services, listParts } = createRecorder()
		jest.spyOn(services.camera, 'stopRecording').mockImplementationOnce(() => {})
		await recorder.startRecording()
		await jest.advanceTimersByTimeAsync(5000)

		await changeAppState('background')
		await jest.advanceTimersByTimeAsync(60_000)
		services.camera.stopRecording()
		await changeAppState('active')

		expect(listParts()).toMatchObject([{ durationMs: 5000 }])
	})

	test('no notice appears while the app is in the background', async () => {
		const { recorder, notices } = createRecorder()
		await recorder.startRecording()

		await changeAppState('background')

		expect(notices).toEqual([])
	})

	test('a recording does not start on a nearly full phone', async () => {
		const { recorder, notices } = createRecorder({ freeByteCount: START_FREE_BYTE_COUNT - 1 })

		await recorder.startRecording()

		expect(notices).toMatchObject([{ title: 'Not enough space to record' }])
	})
})
