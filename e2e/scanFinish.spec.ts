import { getButton } from './drawingActions'
import {
	applyCorners,
	chooseMenuItem,
	continueScan,
	getScanPreview,
	saveScan,
	scanArtwork,
	selectFrame,
	stallPhotoLibrary,
	waitForPreviews
} from './scanActions'
import { findPixels, matchColor } from './scanPixels'
import { listSecondTapTargets } from './secondTap'
import { expect, test } from './support/fixtures'
import { decodePixels, getPixel } from './support/pixels'

const LOGO_BLUE = [31, 111, 235]

test.beforeEach(async ({ app, page }) => {
	await app.open()
	await scanArtwork(page)
})

test('acceptance 8: a frame marked No logo saves an image without the logo', async ({
	page,
	storage
}) => {
	await page.getByRole('radio', { name: 'Oak, No logo' }).tap()

	const image = await saveScan(page, storage)

	const [red, , blue] = getPixel(image, { x: 12, y: image.height / 2 })
	expect(red - blue, 'the warmth of the oak frame').toBeGreaterThan(50)
	expect(findPixels(image, matchColor(LOGO_BLUE))).toHaveLength(0)
})

test('a frame marked Logo saves the logo below the artwork', async ({ page, storage }) => {
	await page.getByRole('radio', { name: 'Walnut, Logo' }).tap()

	const image = await saveScan(page, storage)

	const logoRows = findPixels(image, matchColor(LOGO_BLUE)).map(({ y }) => y / image.height)
	expect(logoRows.length).toBeGreaterThan(100)
	expect(Math.min(...logoRows)).toBeGreaterThan(0.87)
})

test('the carousel marks None and 5 of 15 frames as No logo', async ({ page }) => {
	await expect(page.getByRole('radio', { name: /, No logo$/ })).toHaveCount(6)
	await expect(page.getByRole('radio', { name: /, Logo$/ })).toHaveCount(10)
})

test('Even light saves tinted paper as neutral white', async ({ page, storage }) => {
	await page.getByRole('radio', { name: 'Even light' }).tap()

	const image = await saveScan(page, storage)

	const [red, , blue] = getPixel(image, { x: 0.93 * image.width, y: 0.95 * image.height })
	expect(blue).toBeGreaterThan(236)
	expect(Math.abs(red - blue)).toBeLessThan(5)
})

test('Save shows a toast', async ({ page }) => {
	await getButton(page, 'Save to Photos').tap()

	await expect(page.getByRole('alert')).toContainText('Saved to Photos')
})

test('Done returns to Home and leaves no file', async ({ page, storage }) => {
	await saveScan(page, storage)

	await getButton(page, 'Done').tap()

	await expect(getButton(page, 'New drawing')).toBeVisible()
	expect([...(await storage.listFiles()), ...(await storage.listTemporaryFiles())]).toEqual([])
})

test('a double tap on Apply does not reach Save', async ({ page }) => {
	await getButton(page, 'Back').tap()

	const targets = await listSecondTapTargets(getButton(page, 'Apply'))

	expect(targets).not.toContain('Save to Photos')
})

test('a double tap on Save does not reach Done', async ({ page, storage }) => {
	// Share renders the picture, so that Save can finish between the two taps.
	await getButton(page, 'Share').tap()
	await storage.waitForSavedFile('shareSheet')

	const targets = await listSecondTapTargets(getButton(page, 'Save to Photos'))

	expect(targets).not.toContain('Done')
})

test('a double tap on Discard scan does not reach its confirmation', async ({ page }) => {
	await waitForPreviews(page)
	await getButton(page, 'Scan options').tap()

	const targets = await listSecondTapTargets(getButton(page, 'Discard scan'))

	expect(targets).not.toContain('Discard')
})

test('leaving a saved scan with Back deletes its files', async ({ page, storage }) => {
	await saveScan(page, storage)

	for (const name of ['Frame and sign', 'Adjust corners', 'Scan artwork']) {
		await page.getByRole('heading', { name }).waitFor()
		await getButton(page, 'Back').tap()
	}

	await expect.poll(() => storage.listFiles()).toEqual([])
})

test('Share offers the picture at the resolution of the scan', async ({ page, storage }) => {
	await getButton(page, 'Share').tap()

	const { height } = await decodePixels((await storage.waitForSavedFile('shareSheet')).bytes)
	// The sheet is 831 px high in the photo.
	expect(Math.abs(height - 831)).toBeLessThan(8)
})

test('a scan can be saved after a refused permission is granted', async ({
	app,
	page,
	storage
}) => {
	await app.updateSettings({ photoLibraryPermission: 'blocked' })
	await getButton(page, 'Save to Photos').tap()
	await getButton(page, 'Open settings').waitFor()
	await app.updateSettings({ photoLibraryPermission: 'granted' })

	await saveScan(page, storage)

	expect(await storage.listSavedFiles('photoLibrary')).toHaveLength(1)
})

test('Back does not interrupt a save', async ({ page }) => {
	await stallPhotoLibrary(page)
	await getButton(page, 'Save to Photos').tap()

	await getButton(page, 'Back').tap()

	await expect(page.getByRole('alert')).toContainText('One moment')
	await expect(getScanPreview(page)).toBeVisible()
})

test('a save completes after the app returns from the background', async ({
	app,
	page,
	storage
}) => {
	await getButton(page, 'Save to Photos').tap()

	await app.moveToBackground()
	await app.moveToForeground()

	expect((await storage.waitForSavedFile('photoLibrary')).name).toMatch(/^Underdraw_scan_.+\.jpg$/)
})

test('an unsaved scan continues with its frame after a restart', async ({ app, page }) => {
	await selectFrame(page, 'Brass')

	await app.restart()
	await continueScan(page)

	await expect(page.getByRole('radio', { name: 'Brass', checked: true })).toBeInViewport()
})

test('a continued scan can return to its corners and keeps its frame', async ({ page }) => {
	await selectFrame(page, 'Gallery')
	await chooseMenuItem(page, 'Finish later')
	await continueScan(page)

	await chooseMenuItem(page, 'Adjust corners')
	await getButton(page, 'Rotate').tap()
	await applyCorners(page)

	await expect(page.getByRole('radio', { name: 'Gallery' })).toBeChecked()
})
