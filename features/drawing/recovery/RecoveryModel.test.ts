import {
	createDraftFixture,
	createDrawingFixture,
	runUntilSettled
} from '../../../dev/jest/drawingFixture'

async function savePointAt(session, x) {
	session.unlockOverlay()
	session.drawing.updatePlacement({ x })
	session.drawing.setLocked(true)
	await runUntilSettled(session.recovery.savePoint())
}

test('an unlocked overlay gets no recovery point', async () => {
	const { session, stores, notices } = createDrawingFixture()

	await session.recovery.savePoint()

	expect(notices).toMatchObject([{ title: 'Lock the reference first' }])
	expect(stores.drawings.getSnapshot().drafts).toEqual([])
})

test('a recovery point records the tilt', async () => {
	const { getDraft } = await createDraftFixture({ tilt: { pitchDeg: 20, rollDeg: -5 } })

	expect(getDraft()).toMatchObject({ tiltPitch: 20, tiltRoll: -5 })
})

test('the tilt is null without a sensor', async () => {
	const { getDraft } = await createDraftFixture({ tilt: null })

	expect(getDraft()).toMatchObject({ tiltPitch: null, tiltRoll: null })
})

test('a second point replaces the placement and the anchor photo of the one draft', async () => {
	const { session, stores, getDraft } = await createDraftFixture()
	const first = getDraft()

	await savePointAt(session, 10)

	expect(stores.drawings.getSnapshot().drafts).toMatchObject([{ overlay: { x: 10 } }])
	expect(getDraft().anchorPhotoUri).not.toBe(first.anchorPhotoUri)
})

test('Undo restores the previous point with its photo', async () => {
	const { session, services, notices, getDraft, endSession } = await createDraftFixture()
	const first = getDraft()
	await savePointAt(session, 10)

	notices.at(-1).action.onPress()
	endSession()

	expect(getDraft()).toEqual(first)
	expect(services.fileStorage.hasFile(first.anchorPhotoUri)).toBe(true)
})

test('Undo restores the anchor that Realign compares with', async () => {
	const { session, notices } = await createDraftFixture()
	const { anchor } = session.drawing.getSnapshot()
	await runUntilSettled(session.recovery.savePoint())

	notices.at(-1).action.onPress()

	expect(session.drawing.getSnapshot().anchor).toEqual(anchor)
})

test.each([
	['photo', services => services.settings.updateSettings({ freeByteCount: 2000 })],
	['record', services => (services.keyValueStorage.failWrites = true)]
])('the previous point stays intact if the new %s cannot be written', async (_, breakStorage) => {
	const { session, services, getDraft, endSession } = await createDraftFixture()
	const first = getDraft()
	breakStorage(services)

	await savePointAt(session, 10)
	endSession()

	expect(getDraft()).toEqual(first)
	expect(services.fileStorage.hasFile(first.anchorPhotoUri)).toBe(true)
})

test('unlocking while the photo is taken cancels the point', async () => {
	const { session } = createDrawingFixture()
	session.drawing.setLocked(true)

	const saving = session.recovery.savePoint()
	session.unlockOverlay()

	expect(await runUntilSettled(saving)).toBe(false)
})

test('the end of the session deletes replaced anchor photos', async () => {
	const { session, services, getDraft, endSession } = await createDraftFixture()
	await savePointAt(session, 10)

	endSession()

	expect(services.fileStorage.listFiles('anchors')).toEqual([getDraft().anchorPhotoUri])
})

test('an anchor that arrives after the session ended is not stored', async () => {
	const { session, services, endSession } = createDrawingFixture()

	const locking = session.lockOverlay()
	endSession()
	await runUntilSettled(locking)

	expect(services.fileStorage.listFiles('anchors')).toEqual([])
})
