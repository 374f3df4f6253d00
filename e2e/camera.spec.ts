import { getButton, lockOverlay, pickReference, startDrawing } from './drawingActions'
import { expect, test } from './support/fixtures'

test('the camera starts after its permission prompt is accepted', async ({ app, page }) => {
	await app.open({ cameraPermission: 'undetermined' })
	await pickReference({ app, page })

	await getButton(page, 'Continue').tap()

	await expect.poll(() => app.getCameraState()).not.toBeNull()
})

test('a permission granted in system settings is read on return', async ({ app, page }) => {
	await app.open({ cameraPermission: 'blocked' })
	await pickReference({ app, page })
	await getButton(page, 'Open settings').tap()

	await app.moveToBackground()
	await app.updateSettings({ cameraPermission: 'granted' })
	await app.moveToForeground()

	await expect.poll(() => app.getCameraState()).not.toBeNull()
})

test('a camera that failed to start can be tried again', async ({ app, page }) => {
	await app.open({ cameraFailsToStart: true })
	await pickReference({ app, page })
	await getButton(page, 'Try again').waitFor()
	await app.updateSettings({ cameraFailsToStart: false })

	await getButton(page, 'Try again').tap()

	await expect.poll(() => app.getCameraState()).not.toBeNull()
})

test('the torch button lights the torch', async ({ app, page }) => {
	await app.open()
	await startDrawing({ app, page })

	await page.getByRole('switch', { name: 'Torch' }).tap()

	await expect.poll(() => app.getCameraState()).toMatchObject({ torchOn: true })
})

test('locking the overlay locks the focus', async ({ app, page }) => {
	await app.open()
	await startDrawing({ app, page })

	await lockOverlay(page)

	expect(await app.getCameraState()).toMatchObject({ focusLocked: true })
})
