import type { Capture } from '../core/storage/schemas/capture'
import {
	getCaptureRows,
	getToast,
	openQueue,
	selectDirectory,
	type CaptureDrivers
} from './captureActions'
import { getButton, startDrawing } from './drawingActions'
import { expect, test } from './support/fixtures'
import { decodePixels } from './support/pixels'

async function takePhotoForDrive(
	{ app, page }: Pick<CaptureDrivers, 'app' | 'page'>,
	driveState: 'disconnected' | 'stalled'
) {
	await app.open()
	await selectDirectory(page)
	await getButton(page, 'Back').tap()
	await startDrawing({ app, page })
	await app.updateSettings({ driveState })
	await getButton(page, 'Take photo').tap()
}

async function startRecording({ app, page }: Pick<CaptureDrivers, 'app' | 'page'>) {
	await startDrawing({ app, page })
	await getButton(page, 'Record').tap()
	await waitUntilRecording(page)
}

function waitUntilRecording(page: CaptureDrivers['page']) {
	return page.waitForFunction(() => window.fakeServices.camera.isRecording())
}

test('acceptance 10: a photo that failed on a removed drive is saved by Retry', async ({
	app,
	page,
	storage
}) => {
	await takePhotoForDrive({ app, page }, 'disconnected')
	await getButton(page, 'View').tap()
	await expect(getCaptureRows(page)).toContainText('Couldn’t save')
	expect(await storage.listSavedFiles('directory')).toEqual([])

	await app.updateSettings({ driveState: 'connected' })
	await getButton(page, 'Retry').tap()

	await expect(page.getByText('Nothing waiting')).toBeVisible()
	const photo = await decodePixels((await storage.waitForSavedFile('directory')).bytes)
	expect(photo.height / photo.width).toBeCloseTo(16 / 9)
	expect(await storage.listFiles('capture')).toEqual([])
})

test('acceptance 11: with the microphone denied, a video is saved without sound', async ({
	app,
	page,
	storage,
	touch
}) => {
	await app.open({ microphonePermission: 'blocked' })
	await startDrawing({ app, page })

	await touch.longPress(getButton(page, 'Take photo'))
	await waitUntilRecording(page)
	await getButton(page, 'Stop recording').tap()

	const { name, hasAudio } = await storage.waitForSavedFile('photoLibrary')
	expect(name).toMatch(/\.webm$/)
	expect(hasAudio).toBe(false)
})

test('a video has sound by default', async ({ app, page, storage }) => {
	await app.open()
	await startRecording({ app, page })

	await getButton(page, 'Stop recording').tap()

	expect((await storage.waitForSavedFile('photoLibrary')).hasAudio).toBe(true)
})

test('the Sound switch mutes the next video', async ({ app, page, storage }) => {
	await app.open()
	await startDrawing({ app, page })

	await page.getByRole('switch', { name: 'Sound' }).tap()
	await getButton(page, 'Record').tap()
	await waitUntilRecording(page)
	await getButton(page, 'Stop recording').tap()

	expect((await storage.waitForSavedFile('photoLibrary')).hasAudio).toBe(false)
})

test('leaving the app keeps the recording and says so on return', async ({
	app,
	page,
	storage
}) => {
	await app.open()
	await startRecording({ app, page })

	await app.moveToBackground()
	await storage.waitForSavedFile('photoLibrary')
	await app.moveToForeground()

	await expect(getToast(page, 'Recording stopped')).toBeVisible()
})

test('closing the drawing keeps the recording and says so', async ({ app, page, storage }) => {
	await app.open()
	await startRecording({ app, page })

	await getButton(page, 'Close drawing').tap()

	await expect(getToast(page, 'You left the drawing')).toBeVisible()
	expect((await storage.waitForSavedFile('photoLibrary')).name).toMatch(/\.webm$/)
})

test('a video that could not be saved is queued with a thumbnail', async ({
	app,
	page,
	storage
}) => {
	await app.open({ photoLibraryFails: true })
	await startRecording({ app, page })

	await getButton(page, 'Stop recording').tap()

	await expect
		.poll(() => storage.readRecords<Capture>('capture'))
		.toMatchObject([{ kind: 'video', status: 'failed', thumbnailUri: expect.any(String) }])
})

test('a save that a kill interrupted reappears in the queue', async ({ app, page, storage }) => {
	await takePhotoForDrive({ app, page }, 'stalled')
	await expect.poll(() => storage.readRecords('capture')).toMatchObject([{ status: 'saving' }])

	await app.restart()
	await openQueue(page)

	await expect(getCaptureRows(page)).toContainText('The app closed before saving finished')
})

test('a photo goes to Photos, with a notice, after directory access has expired', async ({
	app,
	page,
	storage
}) => {
	await app.open({ directoryAccessExpires: true })
	await selectDirectory(page)
	await app.restart()
	await startDrawing({ app, page })

	await getButton(page, 'Take photo').tap()

	await expect(getToast(page, 'Access to your folder has ended')).toBeVisible()
	expect(await storage.listSavedFiles('photoLibrary')).toHaveLength(1)
})
