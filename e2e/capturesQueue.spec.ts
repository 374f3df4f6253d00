import {
	FAILED_VIDEO,
	getCaptureRows,
	getToast,
	openFirstPreview,
	openQueue,
	openSeededQueue,
	seedCaptures
} from './captureActions'
import { answerSheet, getButton } from './drawingActions'
import { expect, test } from './support/fixtures'

test.beforeEach(({ app }) => app.open())

test('Home shows the number of queued captures', async ({ app, page, storage }) => {
	await seedCaptures({ app, page, storage }, [{}, {}])

	await app.restart()

	await expect(getButton(page, 'Capture Queue, 2 waiting')).toBeVisible()
})

test('a row loads a thumbnail, not the full photo', async ({ app, page, storage }) => {
	await openSeededQueue({ app, page, storage })

	await expect(getCaptureRows(page).locator('img')).toHaveJSProperty('naturalHeight', 384)
})

test('Retry all saves every capture', async ({ app, page, storage }) => {
	await openSeededQueue({ app, page, storage }, [{}, FAILED_VIDEO])

	await getButton(page, 'Retry all').tap()

	await expect(page.getByText('Nothing waiting')).toBeVisible()
	expect(await storage.listSavedFiles('directory')).toHaveLength(2)
})

test('failed captures can be saved to Photos instead', async ({ app, page, storage }) => {
	await openSeededQueue({ app, page, storage }, [{}, {}])

	await getButton(page, 'Change save location').tap()
	await answerSheet(page, 'Save to Photos')

	await expect(page.getByText('Nothing waiting')).toBeVisible()
	expect(await storage.listSavedFiles('photoLibrary')).toHaveLength(2)
})

test('Retry offers a new directory after access has expired', async ({ app, page, storage }) => {
	await app.updateSettings({ directoryAccessExpires: true, directoryName: 'Cloud' })
	await openSeededQueue({ app, page, storage })

	await getButton(page, 'Retry').tap()
	await answerSheet(page, 'Choose a folder')

	expect((await storage.waitForSavedFile('directory')).directoryUri).toContain('Cloud')
})

test('Export shares the file and keeps the capture', async ({ app, page, storage }) => {
	await openSeededQueue({ app, page, storage })

	await getButton(page, 'Export').tap()

	expect((await storage.waitForSavedFile('shareSheet')).name).toBe('seed0.jpg')
	await expect(getCaptureRows(page)).toHaveCount(1)
})

test('a confirmed Delete removes the capture and its files', async ({ app, page, storage }) => {
	await openSeededQueue({ app, page, storage })

	await getButton(page, 'Delete').tap()
	await answerSheet(page, 'Delete')

	await expect(page.getByText('Nothing waiting')).toBeVisible()
	expect(await storage.listFiles('capture')).toEqual([])
})

test('a cancelled Delete keeps the capture', async ({ app, page, storage }) => {
	await openSeededQueue({ app, page, storage })

	await getButton(page, 'Delete').tap()
	await answerSheet(page, 'Cancel')

	expect(await storage.listFiles('captures/')).toEqual(['captures/seed0.jpg'])
})

test('a stalled copy fails visibly and leaves only Export enabled', async ({
	app,
	page,
	storage
}) => {
	await app.updateSettings({ driveState: 'stalled' })
	await page.clock.install()
	await openSeededQueue({ app, page, storage })
	await getButton(page, 'Retry').tap()
	await page.getByText('Saving…').waitFor()

	await page.clock.fastForward('01:00')

	await expect(getCaptureRows(page)).toContainText('isn’t responding')
	await expect(getButton(page, 'Retry')).toBeDisabled()
	await expect(getButton(page, 'Delete')).toBeDisabled()
	await expect(getButton(page, 'Export')).toBeEnabled()
})

test('a copy that succeeds after its timeout is announced', async ({ app, page, storage }) => {
	await app.updateSettings({ driveState: 'stalled' })
	await page.clock.install()
	await openSeededQueue({ app, page, storage })
	await getButton(page, 'Retry').tap()
	await page.getByText('Saving…').waitFor()
	await page.clock.fastForward('01:00')
	await getToast(page, 'Photo not saved yet').waitFor()

	await app.updateSettings({ driveState: 'connected' })

	await expect(getToast(page, 'Photo saved to USB drive')).toBeVisible()
})

test('a capture whose file is missing offers only Delete', async ({ app, page, storage }) => {
	await seedCaptures({ app, page, storage }, [{}])
	await storage.deleteFile('captures/seed0.jpg')

	await app.restart()
	await openQueue(page)

	await expect(getCaptureRows(page).getByRole('button')).toHaveAccessibleName('Delete')
})

test('deleting an unreadable record keeps its recovered photo', async ({ app, page, storage }) => {
	await seedCaptures({ app, page, storage }, [{}])
	await storage.writeRawRecords({ 'capture/seed0': '{' })
	await app.restart()
	await openQueue(page)

	await page.getByTestId('unreadable-row').getByRole('button', { name: 'Delete' }).tap()
	await answerSheet(page, 'Delete')
	await getButton(page, 'Retry').tap()

	await expect(page.getByText('Nothing waiting')).toBeVisible()
	expect(await storage.listSavedFiles('photoLibrary')).toHaveLength(1)
})

test('the preview shows the full photo', async ({ app, page, storage }) => {
	await openSeededQueue({ app, page, storage })

	await openFirstPreview(page)

	await expect(page.getByAltText('Photo preview')).toHaveJSProperty('naturalHeight', 1920)
})

test('the preview plays a video', async ({ app, page, storage }) => {
	await openSeededQueue({ app, page, storage }, [FAILED_VIDEO])

	await openFirstPreview(page)

	await expect(page.locator('video')).toHaveJSProperty('ended', true)
})

test('the preview saves one capture elsewhere and returns to the queue', async ({
	app,
	page,
	storage
}) => {
	await openSeededQueue({ app, page, storage }, [{}, {}])
	await openFirstPreview(page)

	await getButton(page, 'Change save location').tap()
	await answerSheet(page, 'Save to Photos')

	await expect(page.getByRole('heading', { name: 'Capture Queue' })).toBeVisible()
	await expect(getCaptureRows(page)).toHaveCount(1)
})
