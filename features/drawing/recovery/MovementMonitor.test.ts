import { createDraftFixture, runUntilSettled } from '../../../dev/jest/drawingFixture'

async function createKnockedFixture() {
	const fixture = await createDraftFixture({ scene: 'blankSheet' })
	fixture.services.tiltSensor.emitKnock()
	jest.advanceTimersByTime(2000)
	return fixture
}

test('a knock counts as a movement', async () => {
	const { session } = await createKnockedFixture()

	expect(session.movement.getSnapshot().hasMoved).toBe(true)
})

test.each([
	[1, false],
	[4, true]
])('a slow tilt of %d degrees gives hasMoved=%s', async (pitchDeg, expected) => {
	const { session, services } = await createDraftFixture()

	services.settings.updateSettings({ tilt: { pitchDeg, rollDeg: 0 } })
	jest.advanceTimersByTime(2000)

	expect(session.movement.getSnapshot().hasMoved).toBe(expected)
})

test.each([
	['successful', 'blankSheet', false],
	['declined', 'dark', true]
])('a %s realignment in scene %s gives hasMoved=%s', async (_, scene, expected) => {
	const { session, services } = await createKnockedFixture()
	services.settings.updateSettings({ scene })

	await runUntilSettled(session.alignment.realignOverlay())

	expect(session.movement.getSnapshot().hasMoved).toBe(expected)
})

test('a recovery point after a movement keeps the anchor from before it', async () => {
	const { session, getDraft } = await createKnockedFixture()
	const { anchorPhotoUri } = getDraft()

	await runUntilSettled(session.recovery.savePoint())

	expect(getDraft().anchorPhotoUri).toBe(anchorPhotoUri)
})
