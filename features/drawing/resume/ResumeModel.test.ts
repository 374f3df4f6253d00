import { createDraftFixture, runUntilSettled } from '../../../dev/jest/drawingFixture'
import { DEFAULT_PLACEMENT } from '../geometry/placement'

const UNITS_PER_PIXEL = 1.5

async function createResumeFixture() {
	const fixture = await createDraftFixture()
	await fixture.session.exit.closeDrawing()
	fixture.endSession()
	return { ...fixture, ...fixture.openSession({ kind: 'draft', draftId: fixture.getDraft().id }) }
}

function nudgeRepeatedly({ resume }, axis, nudgeCount) {
	for (let index = 0; index < nudgeCount; index++) resume.nudgeOverlay(axis, 1, UNITS_PER_PIXEL)
}

test('Fine-Tune does nothing before the alignment is confirmed', async () => {
	const { session } = await createResumeFixture()

	nudgeRepeatedly(session, 'x', 1)

	expect(session.drawing.getSnapshot().overlay).toMatchObject(DEFAULT_PLACEMENT)
})

test('Fine-Tune moves at most 10 px', async () => {
	const { session } = await createResumeFixture()
	session.resume.setStep('refine')

	nudgeRepeatedly(session, 'x', 12)

	expect(session.drawing.getSnapshot().overlay.x).toBeCloseTo(
		DEFAULT_PLACEMENT.x + 10 * UNITS_PER_PIXEL
	)
})

test('Fine-Tune rotates at most 3 degrees', async () => {
	const { session } = await createResumeFixture()
	session.resume.setStep('refine')

	nudgeRepeatedly(session, 'rotation', 35)

	expect(session.drawing.getSnapshot().overlay.rotationDeg).toBeCloseTo(3)
})

test('leaving Resume early changes no record', async () => {
	const { session, services, endSession } = await createResumeFixture()
	const recordsBefore = new Map(services.disk.records)
	session.drawing.updatePlacement({ x: 10 })

	await session.exit.requestExit('closeButton')
	endSession()

	expect(services.disk.records).toEqual(recordsBefore)
})

test('drawing continues locked at the new placement', async () => {
	const { session, stores } = await createResumeFixture()
	session.drawing.updatePlacement({ x: 10 })

	await runUntilSettled(session.finishResume())

	expect(stores.drawings.getSnapshot().openDrawing.overlay).toMatchObject({ x: 10, locked: true })
})
