import { expo } from '../app.json'
import { selectDirectory } from './captureActions'
import { getButton } from './drawingActions'
import { expect, test } from './support/fixtures'
import { capturePixels, getPixel } from './support/pixels'

const DARK_BACKGROUND = [0x1c, 0x1c, 0x1e, 0xff]

test('the chosen directory survives a restart', async ({ app, page }) => {
	await app.open({ directoryName: 'Sketches' })
	await selectDirectory(page)

	await app.restart()
	await getButton(page, 'Settings').tap()

	await expect(page.getByRole('radio', { name: 'Folder' })).toBeChecked()
	await expect(page.getByText('Sketches')).toBeVisible()
})

test('a directory comes with the note on drives and cloud sync', async ({ app, page }) => {
	await app.open()

	await selectDirectory(page)

	await expect(page.getByText(/Keep a drive connected.*may not have synced/)).toBeVisible()
})

test('expired directory access is renewed by choosing again', async ({ app, page }) => {
	await app.open({ directoryAccessExpires: true })
	await selectDirectory(page)
	await app.restart()
	await getButton(page, 'Settings').tap()
	await page.getByText('Access ended').waitFor()

	await getButton(page, 'Choose again').tap()

	await expect(page.getByText('Access ended')).toBeHidden()
})

test('the dark appearance applies after a restart', async ({ app, page }) => {
	await app.open()
	await getButton(page, 'Settings').tap()

	await page.getByRole('radio', { name: 'Dark' }).tap()
	await app.restart()

	expect(getPixel(await capturePixels(page), { x: 2, y: 2 })).toEqual(DARK_BACKGROUND)
})

test('Allow requests a permission that was never asked for', async ({ app, page }) => {
	await app.open({ cameraPermission: 'undetermined' })
	await getButton(page, 'Settings').tap()

	await getButton(page, 'Allow: Camera').tap()

	await expect(page.getByTestId('camera-permission')).toContainText('Allowed')
})

test('a blocked permission links to system settings', async ({ app, page }) => {
	await app.open({ microphonePermission: 'blocked' })
	await getButton(page, 'Settings').tap()

	await getButton(page, 'Open settings: Microphone').tap()

	expect(await page.evaluate(() => window.fakeServices.permissions.systemSettingsOpenCount)).toBe(1)
})

test('a permission changed in system settings shows on return', async ({ app, page }) => {
	await app.open()
	await getButton(page, 'Settings').tap()

	await app.moveToBackground()
	await app.updateSettings({ microphonePermission: 'blocked' })
	await app.moveToForeground()

	await expect(page.getByTestId('microphone-permission')).toContainText('Off · videos are silent')
})

test('About shows the version from the app config', async ({ app, page }) => {
	await app.open()
	await getButton(page, 'Settings').tap()

	await page.getByRole('button', { name: 'About' }).tap()

	await expect(page.getByText(`Version ${expo.version}`, { exact: true })).toBeVisible()
})
