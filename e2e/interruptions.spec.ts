import {
	getButton,
	lockOverlay,
	readDrafts,
	readOpenDrawing,
	resumeFirstDraft,
	saveDraftAndClose,
	startDrawing
} from './drawingActions'
import { expect, test } from './support/fixtures'

test.beforeEach(({ app }) => app.open())

for (const entryName of ['New drawing', 'Capture Queue', 'Settings']) {
	test(`after a double tap on ${entryName}, one Back returns to Home`, async ({ page, touch }) => {
		await touch.doubleTap(getButton(page, entryName))

		await getButton(page, 'Back').tap()

		await expect(page.getByText('No saved drafts yet')).toBeVisible()
	})
}

test('a double tap on Save point makes one draft', async ({ app, page, storage, touch }) => {
	await startDrawing({ app, page })
	await lockOverlay(page)

	await touch.doubleTap(getButton(page, 'Save point'))

	await page.getByText('Find it under Drafts on Home.').waitFor()
	expect(await readDrafts(storage)).toHaveLength(1)
})

test('a locked drawing is unchanged after the app was in the background', async ({
	app,
	page,
	storage
}) => {
	await startDrawing({ app, page })
	await lockOverlay(page)
	const drawing = await readOpenDrawing(storage)

	await app.moveToBackground()
	await app.moveToForeground()

	await expect(getButton(page, 'Save point')).toBeEnabled()
	expect(await readOpenDrawing(storage)).toEqual(drawing)
})

test('Fine-Tune keeps its offset after the app was in the background', async ({ app, page }) => {
	await startDrawing({ app, page })
	await saveDraftAndClose(page)
	await resumeFirstDraft(page)
	await getButton(page, 'Aligned').tap()
	await getButton(page, 'Nudge right').tap()

	await app.moveToBackground()
	await app.moveToForeground()

	await expect(page.getByText('+1 px')).toBeVisible()
})

test('a sheet that is closed before it has appeared does not stay open', async ({ page }) => {
	await getButton(page, 'Settings').tap()
	const closing = page.evaluate(
		() =>
			new Promise(resolve => {
				new MutationObserver((_, observer) => {
					const closeButton = document.querySelector('[role="dialog"] [aria-label="Close"]')
					if (!closeButton) return
					observer.disconnect()
					resolve(closeButton.click())
				}).observe(document.body, { subtree: true, childList: true })
			})
	)

	await page.getByRole('button', { name: 'Draw or import' }).tap()
	await closing

	await expect(page.getByRole('dialog')).toHaveCount(0)
})
