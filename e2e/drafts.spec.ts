import {
	answerSheet,
	dragSlider,
	getButton,
	lockOverlay,
	OVERLAY_CENTER,
	readDrafts,
	readOpenDrawing,
	resumeFirstDraft,
	saveDraftAndClose,
	selectTool,
	startDrawing
} from './drawingActions'
import { createMarkerFile, findMarkerOnScreen, measureMarkerError } from './overlayProbes'
import { expect, test } from './support/fixtures'
import { capturePixels } from './support/pixels'

test.beforeEach(async ({ app, page }) => {
	await app.open()
	await startDrawing({ app, page }, await createMarkerFile())
})

test('acceptance 2: the photo button saves no draft while unlocked', async ({ page, storage }) => {
	await getButton(page, 'Take photo').tap()

	await expect(page.getByText('Lock the reference first')).toBeVisible()
	expect(await readDrafts(storage)).toEqual([])
})

test('acceptance 3: a recovery point appears on Home with a thumbnail', async ({ page }) => {
	await saveDraftAndClose(page)

	await expect(page.getByTestId('draft-row').locator('img')).toHaveJSProperty('naturalHeight', 400)
})

test('acceptance 4: Resume shows the reference, and Fine-Tune only after Aligned', async ({
	page
}) => {
	const fineTuneTab = page.getByRole('tab', { name: 'Fine-Tune' })
	await saveDraftAndClose(page)
	await resumeFirstDraft(page)
	await expect.poll(() => findMarkerOnScreen(page)).not.toBeNull()
	await expect(fineTuneTab).toBeDisabled()

	await getButton(page, 'Aligned').tap()

	await expect(fineTuneTab).toBeEnabled()
	await expect(getButton(page, 'Nudge right')).toBeEnabled()
})

test('each Fine-Tune step moves the reference by one point', async ({ page }) => {
	const marker = await findMarkerOnScreen(page)
	await saveDraftAndClose(page)
	await resumeFirstDraft(page)
	await getButton(page, 'Aligned').tap()

	for (let index = 0; index < 3; index++) await getButton(page, 'Nudge right').tap()

	await expect
		.poll(() => measureMarkerError(page, { x: marker.x + 3, y: marker.y }))
		.toBeLessThan(0.4)
})

test('without a tilt sensor, Resume has no Fine-Tune and continues locked', async ({
	app,
	page
}) => {
	await saveDraftAndClose(page)
	await app.updateSettings({ tilt: null })
	await resumeFirstDraft(page)

	await getButton(page, 'Aligned').tap()
	await expect(page.getByText('Fine-Tune')).toHaveCount(0)
	await getButton(page, 'Start drawing').tap()

	await expect(getButton(page, 'Unlock')).toBeVisible()
})

test('a double tap on Aligned does not also start drawing', async ({ page, touch }) => {
	await saveDraftAndClose(page)
	await resumeFirstDraft(page)

	await touch.doubleTap(getButton(page, 'Aligned'))

	await expect(getButton(page, 'Start drawing')).toBeVisible()
})

test('the level says how to return to the saved tilt', async ({ app, page }) => {
	await saveDraftAndClose(page)
	await app.updateSettings({ tilt: { pitchDeg: 6, rollDeg: 0 } })

	await resumeFirstDraft(page)

	await expect(page.getByText('Tilt the top of the phone down')).toBeVisible()
})

test('the saved view is laid over the camera on request', async ({ page }) => {
	await saveDraftAndClose(page)
	await resumeFirstDraft(page)

	await page.getByRole('switch', { name: 'Saved view' }).tap()

	await expect(page.getByTestId('camera-view').locator('img')).toBeVisible()
})

test('a draft looks the same after a restart', async ({ app, page, touch }) => {
	const captureStage = async () =>
		(await capturePixels(page, { x: 20, y: 160, width: 290, height: 300 })).data
	await touch.pinch(OVERLAY_CENTER, { scale: 0.8, rotationDeg: 20 })
	await dragSlider({ page, touch }, 'Brightness', 0.2)
	await selectTool(page, 'Guides')
	await page.getByRole('switch', { name: 'Grid' }).tap()
	await getButton(page, 'Key Points').tap()
	await getButton(page, 'Done').waitFor()
	await touch.tap(OVERLAY_CENTER)
	await getButton(page, 'Done').tap()
	const expectedPixels = await captureStage()
	await saveDraftAndClose(page)

	await app.restart()
	await resumeFirstDraft(page)

	await expect.poll(async () => Buffer.compare(await captureStage(), expectedPixels)).toBe(0)
})

test('closing a locked drawing offers to save a recovery point', async ({ page, storage }) => {
	await lockOverlay(page)
	const { id } = await readOpenDrawing(storage)

	await getButton(page, 'Close drawing').tap()
	await answerSheet(page, 'Save point and close')

	await expect(page.getByTestId('draft-row')).toBeVisible()
	expect(await readDrafts(storage)).toMatchObject([{ id }])
})

test('a draft can be renamed with any text', async ({ page }) => {
	const name = '<b>Étude</b> 100% / 猫'
	await saveDraftAndClose(page)
	await getButton(page, 'Options for photo').tap()
	await answerSheet(page, 'Rename')

	await page.getByRole('textbox', { name: 'Name' }).fill(name)
	await answerSheet(page, 'Save')

	await expect(page.getByTestId('draft-row')).toContainText(name)
})

test('the name field and Save fit above the keyboard of a small phone', async ({ page }) => {
	const keyboardHeight = 253
	await saveDraftAndClose(page)
	await getButton(page, 'Options for photo').tap()
	await answerSheet(page, 'Rename')

	await page.setViewportSize({ width: 320, height: 568 - keyboardHeight })

	await expect(page.getByRole('textbox', { name: 'Name' })).toBeInViewport({ ratio: 1 })
	await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 })
})

test('a draft whose reference file is missing can be deleted', async ({ app, page, storage }) => {
	await saveDraftAndClose(page)
	const [{ localUri }] = await storage.readRecords('reference')
	await storage.deleteFile(localUri)
	await app.restart()
	await expect(page.getByText('Reference is missing')).toBeVisible()

	await getButton(page, 'Delete photo').tap()
	await answerSheet(page, 'Delete')

	await expect(page.getByText('No saved drafts yet')).toBeVisible()
})
