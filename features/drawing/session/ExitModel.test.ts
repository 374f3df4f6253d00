import {
	createDraftFixture,
	createDrawingFixture,
	runUntilSettled
} from '../../../dev/jest/drawingFixture'

test('closing an unlocked drawing keeps it as the open drawing', async () => {
	const { session, stores } = createDrawingFixture()

	await session.exit.requestExit('closeButton')

	expect(session.exit.getSnapshot().isClosed).toBe(true)
	expect(stores.drawings.getSnapshot().openDrawing).not.toBeNull()
})

test('a back gesture asks first', async () => {
	const { exit } = createDrawingFixture().session

	await exit.requestExit('backGesture')

	expect(exit.getSnapshot()).toEqual({ prompt: 'confirmLeave', isClosed: false })
})

test('closing offers a new recovery point once the last one is a minute old', async () => {
	const { exit } = (await createDraftFixture()).session
	jest.advanceTimersByTime(60_000)

	await exit.requestExit('closeButton')

	expect(exit.getSnapshot().prompt).toBe('savePoint')
})

test('closing drops the open drawing if its draft holds the same placement', async () => {
	const { session, stores } = await createDraftFixture()

	await session.exit.requestExit('closeButton')

	expect(stores.drawings.getSnapshot().openDrawing).toBeNull()
})

test('the screen stays open if the recovery point fails', async () => {
	const { session } = createDrawingFixture({ cameraFailsToStart: true })
	session.drawing.setLocked(true)

	await runUntilSettled(session.exit.savePointAndClose())

	expect(session.exit.getSnapshot().isClosed).toBe(false)
})
