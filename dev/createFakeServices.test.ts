import { createFakeServices, restartFakeServices } from './createFakeServices'

const BYTES = Uint8Array.of(1, 2, 3)

test('a stored file survives a restart under another URI', async () => {
	const services = createFakeServices()
	services.fileStorage.writeBytes('captures/a.jpg', BYTES)

	const { fileStorage } = restartFakeServices(services)

	const uri = fileStorage.getUri('captures/a.jpg')
	expect(uri).not.toBe(services.fileStorage.getUri('captures/a.jpg'))
	expect(await fileStorage.readBytes(uri)).toEqual(BYTES)
})

test('a stalled write completes when the drive reconnects', async () => {
	const { fileStorage, folderSink, settings } = createFakeServices({ driveState: 'stalled' })
	fileStorage.writeBytes('captures/a.jpg', BYTES)
	const write = folderSink.write('captures/a.jpg', 'content://drive')
	expect(folderSink.listSavedFiles()).toEqual([])

	settings.updateSettings({ driveState: 'connected' })
	await write

	expect(folderSink.listSavedFiles()).toMatchObject([{ name: 'a.jpg' }])
})

test('a rotated photo normalizes to a landscape image', async () => {
	const { camera, imageNormalizer } = createFakeServices({
		photoRotationDeg: 90,
		photoLongEdge: 400
	})
	camera.startPreview({ purpose: 'scan' })
	const photo = await camera.takePhoto()

	const image = await imageNormalizer.normalizeImage(photo.uri, { maxLongEdge: 200, format: 'jpg' })

	expect(image).toMatchObject({ width: 200, height: 150 })
})

test('the camera rejects overlapping pictures', async () => {
	const { camera } = createFakeServices()
	camera.startPreview()

	const results = await Promise.allSettled([camera.captureFrame(64), camera.captureFrame(64)])

	expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected'])
})

test.each([true, false])('a saved video reports hasAudio=%s as recorded', async withAudio => {
	const { camera, fileStorage, photoLibrary } = createFakeServices()
	camera.startPreview()
	const recording = camera.recordVideo({ withAudio, maxDurationSeconds: 60 })
	camera.stopRecording()
	fileStorage.moveTemporaryFile((await recording).uri, 'captures/a.webm')

	await photoLibrary.saveFile('captures/a.webm')

	expect(photoLibrary.listSavedFiles()).toMatchObject([{ hasAudio: withAudio }])
})
