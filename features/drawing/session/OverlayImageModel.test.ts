import { createDrawingFixture } from '../../../dev/jest/drawingFixture'
import { encodeMarkedImage } from '../../../dev/jest/markedImage'
import { createSampleReference } from '../../../dev/jest/sampleRecords'

const RENDER_DURATION_MS = 200

async function createRenderedFixture() {
	const fixture = createDrawingFixture()
	const { services } = fixture
	fixture.endSession()
	services.fileStorage.writeBytes(
		createSampleReference().localUri,
		encodeMarkedImage({ width: 60, height: 80 }, 'jpg')
	)
	const { session } = fixture.openSession({ kind: 'openDrawing' })
	await jest.advanceTimersByTimeAsync(RENDER_DURATION_MS)
	return { ...fixture, session, renderImage: jest.spyOn(services.imageRenderer, 'renderImage') }
}

afterEach(() => jest.restoreAllMocks())

test('opacity, brightness, levels and threshold render no new image', async () => {
	const { session, renderImage } = await createRenderedFixture()

	session.drawing.updateViewSettings({
		opacity: 0.1,
		brightness: 50,
		valueMode: 3,
		lineThreshold: 9
	})
	await jest.advanceTimersByTimeAsync(RENDER_DURATION_MS)

	expect(renderImage).not.toHaveBeenCalled()
})

test('an effect that cannot be rendered is turned off and the overlay stays usable', async () => {
	const { session, renderImage } = await createRenderedFixture()
	renderImage.mockImplementationOnce(() => {
		throw new Error('Cannot allocate a surface')
	})

	session.drawing.updateViewSettings({ lineArt: true })
	await jest.advanceTimersByTimeAsync(RENDER_DURATION_MS)

	expect(session.drawing.getSnapshot().overlay.lineArt).toBe(false)
	expect(session.overlayImage.getSnapshot().status).toBe('ready')
})

test('a reference that cannot be decoded fails', async () => {
	const { session } = createDrawingFixture()

	await jest.advanceTimersByTimeAsync(RENDER_DURATION_MS)

	expect(session.overlayImage.getSnapshot().status).toBe('failed')
})
