import { createDrawingFixture, runUntilSettled } from '../../../dev/jest/drawingFixture'

test('a locked photo does not ask for a lock', async () => {
	const { session, notices } = createDrawingFixture()
	session.drawing.setLocked(true)

	await runUntilSettled(session.photo.takePhoto())

	expect(notices).toEqual([{ kind: 'success', title: 'Photo saved to Photos' }])
})

test('a frame of unknown rotation is saved with a note that it lacks the reference', async () => {
	const { session, notices } = createDrawingFixture({ snapshotFails: true })

	await runUntilSettled(session.photo.takePhoto())

	expect(notices).toMatchObject([
		{ kind: 'success', detail: expect.stringContaining('doesn’t include the reference') }
	])
})

test('a failure toast opens the queue only after a running recording has ended', async () => {
	const { session, notices, openQueue } = createDrawingFixture({ photoLibraryFails: true })
	openQueue.mockImplementation(() => session.recorder.getSnapshot().phase)
	await runUntilSettled(session.recorder.startRecording())
	await runUntilSettled(session.photo.takePhoto())

	await runUntilSettled(notices.at(-1).action.onPress())

	expect(openQueue).toHaveReturnedWith('idle')
})
