import { scaleQuad } from '../core/geometry/quad'
import { answerSheet, getButton } from './drawingActions'
import {
	chooseMenuItem,
	getCornerHandle,
	matchPoints,
	openScanCapture,
	photographArtwork,
	readHandlePositions,
	readScanRecord
} from './scanActions'
import { expect, test } from './support/fixtures'
import { createImageFile } from './support/pixels'
import { getBounds } from './support/TouchDriver'

test('the live outline follows the sheet', async ({ app, page }) => {
	await app.open()
	await openScanCapture(page)
	await page.getByText('Artwork found').waitFor()

	await app.moveSheet({ offsetX: 120, offsetY: 260, rotationDeg: 8 })

	const [topLeft] = await app.getSheetCorners(await getBounds(page.getByTestId('viewfinder')))
	async function measureCornerError() {
		const path = await page.getByTestId('live-outline').locator('path').getAttribute('d')
		const [x, y] = path?.match(/[\d.]+/g)?.map(Number) ?? []
		return Math.hypot(x - topLeft.x, y - topLeft.y)
	}
	await expect.poll(measureCornerError).toBeLessThan(4)
})

test('the live outline pauses in the background', async ({ app, page }) => {
	await app.open()
	await openScanCapture(page)
	await page.getByTestId('live-outline').waitFor()

	await app.moveToBackground()
	await expect(page.getByTestId('live-outline')).toBeHidden()

	await app.moveToForeground()
	await expect(page.getByTestId('live-outline')).toBeVisible()
})

test('the torch switch lights the torch', async ({ app, page }) => {
	await app.open()
	await openScanCapture(page)

	await page.getByRole('switch', { name: 'Torch' }).tap()

	await expect.poll(() => app.getCameraState()).toMatchObject({ torchOn: true })
})

test('corners are detected again on a photo that the camera rotated', async ({ app, page }) => {
	await app.open({ photoRotationDeg: 180 })

	await photographArtwork(page)

	const corners = scaleQuad(await app.getSheetCorners({ width: 3, height: 4 }), 1 / 3, 1 / 4)
	const expectedCorners = [2, 3, 0, 1].map(index => ({
		x: 1 - corners[index].x,
		y: 1 - corners[index].y
	}))
	expect(await readHandlePositions(page)).toEqual(matchPoints(expectedCorners))
})

test('a double tap on the shutter takes one photo', async ({ app, page, storage }) => {
	await app.open()
	await openScanCapture(page)

	await getButton(page, 'Take photo').dblclick()

	await getCornerHandle(page, 'Top left').waitFor()
	expect(await storage.listFiles('scans/')).toHaveLength(3)
	await expect.poll(() => storage.listTemporaryFiles()).toEqual([])
})

test('a photo can be imported without camera access', async ({ app, page }) => {
	await app.open({ cameraPermission: 'blocked' })
	await openScanCapture(page)

	await app.pickFile(getButton(page, 'Import a photo'), await createImageFile())

	await expect(getCornerHandle(page, 'Top left')).toBeVisible()
})

test('a retake replaces the unsaved scan only after a question', async ({ app, page, storage }) => {
	await app.open({ photoLongEdge: 800 })
	await photographArtwork(page)
	const { id } = await readScanRecord(storage)

	await chooseMenuItem(page, 'Retake photo')
	await getButton(page, 'Take photo').tap()
	await page.getByRole('dialog', { name: 'Replace your unsaved scan?' }).waitFor()
	expect(await readScanRecord(storage)).toMatchObject({ id })

	await answerSheet(page, 'Replace it')
	await getCornerHandle(page, 'Top left').waitFor()
	expect(await readScanRecord(storage)).not.toMatchObject({ id })
})

test('the thumbnail on the camera screen reopens the unsaved scan', async ({ app, page }) => {
	await app.open({ photoLongEdge: 800 })
	await photographArtwork(page)
	await getButton(page, 'Back').tap()

	await getButton(page, 'Continue scan').tap()

	await expect(getCornerHandle(page, 'Top left')).toBeVisible()
})
