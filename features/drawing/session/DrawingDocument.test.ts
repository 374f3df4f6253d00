import { createDraftFixture, createDrawingFixture } from '../../../dev/jest/drawingFixture'
import { DEFAULT_PLACEMENT } from '../geometry/placement'

test('a placement change is autosaved', () => {
	const { session, stores } = createDrawingFixture()

	session.drawing.updatePlacement({ x: 10 })

	expect(stores.drawings.getSnapshot().openDrawing.overlay.x).toBe(10)
})

test('a locked overlay ignores placement changes', () => {
	const { drawing } = createDrawingFixture().session
	drawing.setLocked(true)

	drawing.updatePlacement({ x: 10 })

	expect(drawing.getSnapshot().overlay).toMatchObject(DEFAULT_PLACEMENT)
})

test('a failed autosave is reported', () => {
	const { session, services, notices } = createDrawingFixture()
	services.keyValueStorage.failWrites = true

	session.drawing.updateViewSettings({ opacity: 0.2 })

	expect(notices).toMatchObject([{ kind: 'error', title: 'Couldn’t save that change' }])
})

test('edits after a recovery point are saved into the draft', async () => {
	const { session, getDraft } = await createDraftFixture()

	session.drawing.updateViewSettings({ valueMode: 5 })
	session.drawing.updateGuides({ gridOn: true })
	session.keyPoints.addPoint({ x: 0.2, y: 0.3 })

	expect(getDraft()).toMatchObject({
		overlay: { valueMode: 5 },
		guides: { gridOn: true },
		keyPoints: [{ x: 0.2 }]
	})
})

test('an edit after a move leaves the placement of the draft unchanged', async () => {
	const { session, getDraft } = await createDraftFixture()
	session.unlockOverlay()
	session.drawing.updatePlacement({ x: 10, flipped: true })

	session.drawing.updateViewSettings({ opacity: 0.2 })

	expect(getDraft().overlay).toMatchObject(DEFAULT_PLACEMENT)
})

test('a move discards the anchor of the open drawing', async () => {
	const { session } = await createDraftFixture()
	session.unlockOverlay()

	session.drawing.updatePlacement({ x: 10 })

	expect(session.drawing.getSnapshot().anchor).toBeNull()
})
