import { REST_POSE } from '../../../dev/FakeSettingsStore'
import {
	createDraftFixture,
	createDrawingFixture,
	runUntilSettled
} from '../../../dev/jest/drawingFixture'
import { DEFAULT_PLACEMENT } from '../geometry/placement'

async function createRealignedFixture() {
	const fixture = await createDraftFixture({ scene: 'blankSheet' })
	const draftBefore = fixture.getDraft()
	fixture.services.settings.updateSettings({ sheetPose: { ...REST_POSE, offsetX: 20 } })
	expect(await runUntilSettled(fixture.session.alignment.realignOverlay())).toBe(true)
	return { ...fixture, draftBefore }
}

test('Realign renews the anchor of the open drawing', async () => {
	const { session, draftBefore } = await createRealignedFixture()

	expect(session.drawing.getSnapshot().anchor.anchorPhotoUri).not.toBe(draftBefore.anchorPhotoUri)
})

test('Realign leaves the draft unchanged', async () => {
	const { getDraft, draftBefore } = await createRealignedFixture()

	expect(getDraft()).toEqual(draftBefore)
})

test('Undo restores the placement together with its anchor', async () => {
	const { session, draftBefore } = await createRealignedFixture()

	session.alignment.undoAlignment()

	expect(session.drawing.getSnapshot()).toMatchObject({
		overlay: DEFAULT_PLACEMENT,
		anchor: { anchorPhotoUri: draftBefore.anchorPhotoUri }
	})
})

test('a move by hand ends the Undo of Fit to page', async () => {
	const { session } = createDrawingFixture({ scene: 'blankSheet' })
	expect(await runUntilSettled(session.alignment.fitToPage())).toBe(true)

	session.drawing.updatePlacement({ x: 10 })

	expect(session.alignment.getSnapshot().undoable).toBeNull()
})

test('locking clears the result of Fit to page, so that it is not shown as a realignment', async () => {
	const { session } = createDrawingFixture({ scene: 'blankSheet' })
	expect(await runUntilSettled(session.alignment.fitToPage())).toBe(true)

	session.drawing.setLocked(true)

	expect(session.alignment.getSnapshot().status).toBe('idle')
})

test.each([
	['a dark frame', { scene: 'dark' }, 'Add light'],
	['a frame of unknown rotation', { snapshotFails: true }, 'usable picture']
])('Realign declines %s with advice', async (_, settings, expectedAdvice) => {
	const { session, services, notices } = await createDraftFixture()
	services.settings.updateSettings(settings)

	await runUntilSettled(session.alignment.realignOverlay())

	expect(session.drawing.getSnapshot().overlay).toMatchObject(DEFAULT_PLACEMENT)
	expect(notices.at(-1).detail).toContain(expectedAdvice)
})

test('Fit to page does not move an overlay that was locked meanwhile', async () => {
	const { session } = createDrawingFixture({ scene: 'blankSheet' })

	const fitting = session.alignment.fitToPage()
	session.drawing.setLocked(true)
	await runUntilSettled(fitting)

	expect(session.drawing.getSnapshot().overlay).toMatchObject(DEFAULT_PLACEMENT)
})
