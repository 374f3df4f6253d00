import { createSerialCamera, PICTURE_TIMEOUT_MS } from './serialCamera'

beforeEach(() => jest.useFakeTimers())

function createCameraWithStalledFrame() {
	const device = {
		captureFrame: () => new Promise(() => {}),
		takePhoto: jest.fn(async () => ({ uri: 'photo.jpg' }))
	}
	return { device, camera: createSerialCamera(device) }
}

test('a photo does not start while a frame is in progress', async () => {
	const { device, camera } = createCameraWithStalledFrame()

	camera.captureFrame(480).catch(() => {})
	camera.takePhoto()
	await jest.advanceTimersByTimeAsync(PICTURE_TIMEOUT_MS - 1)

	expect(device.takePhoto).not.toHaveBeenCalled()
})

test('a frame that never settles times out and releases the queue', async () => {
	const { camera } = createCameraWithStalledFrame()

	const results = Promise.allSettled([camera.captureFrame(480), camera.takePhoto()])
	await jest.advanceTimersByTimeAsync(PICTURE_TIMEOUT_MS)

	expect(await results).toMatchObject([
		{ reason: { code: 'timeout' } },
		{ value: { uri: 'photo.jpg' } }
	])
})
