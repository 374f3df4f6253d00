import { waitForDuration } from '../../core/async/delay'
import { decodeImage } from '../../core/imaging/imageCodec'
import { THUMBNAIL_LONG_EDGE } from '../../core/store/captures/CaptureStore'
import { openStores } from '../../core/store/stores'
import { createFakeServices } from '../../dev/createFakeServices'
import { startThumbnailCreation } from './photoThumbnails'

async function queuePhoto() {
	const services = createFakeServices({ photoLibraryFails: true })
	const { captures } = openStores(services)
	services.camera.startPreview()
	const frame = await services.camera.captureFrame(2 * THUMBNAIL_LONG_EDGE)
	await captures.addPhoto(await services.fileStorage.readBytes(frame.uri))
	return { services, captures, id: captures.getSnapshot().captures[0].id }
}

test('a queued photo gets a downscaled thumbnail', async () => {
	const { services, captures, id } = await queuePhoto()

	startThumbnailCreation(services, captures)
	await waitForDuration(0)

	const bytes = services.fileStorage.readStoredFile(captures.findCapture(id).thumbnailUri)
	expect(decodeImage(bytes).height()).toBe(THUMBNAIL_LONG_EDGE)
})

test('an undecodable photo does not prevent the next thumbnail', async () => {
	const { services, captures, id } = await queuePhoto()
	await captures.addPhoto(Uint8Array.of(1, 2, 3))

	startThumbnailCreation(services, captures)
	await waitForDuration(0)

	expect(captures.findCapture(id).thumbnailUri).not.toBeNull()
})
