import { getDistance } from '../core/geometry/point'
import { createRectQuad, type Quad } from '../core/geometry/quad'
import { answerSheet, getButton } from './drawingActions'
import {
	applyCorners,
	chooseMenuItem,
	continueScan,
	CORNER_NAMES,
	dragCorner,
	getCornerHandle,
	getPhotoPoint,
	matchPoints,
	photographArtwork,
	readHandlePositions,
	readScanRecord,
	saveScan
} from './scanActions'
import { createPagePhoto, locatePageMarks, PAGE_MARKS } from './scanPixels'
import { expect, test } from './support/fixtures'
import { getCenter } from './support/TouchDriver'

const PAGE_CORNERS: Quad = [
	{ x: 0.28, y: 0.2 },
	{ x: 0.76, y: 0.23 },
	{ x: 0.86, y: 0.8 },
	{ x: 0.16, y: 0.76 }
]

async function createPageScene(deskColor: string) {
	const { buffer } = await createPagePhoto({ width: 600, height: 800 }, PAGE_CORNERS, deskColor)
	const sceneImageUri = `data:image/jpeg;base64,${buffer.toString('base64')}`
	return { scene: 'imageFile', sceneImageUri, photoLongEdge: 800 } as const
}

test('acceptance 7: a low-contrast page gets inset corners, and dragging them warps it', async ({
	app,
	page,
	storage,
	touch
}) => {
	await app.open(await createPageScene('#e7e1d1'))

	await photographArtwork(page)

	await expect(page.getByText('Corners not found — drag to adjust')).toBeVisible()
	const insetCorners = createRectQuad({ x: 0.1, y: 0.1, width: 0.8, height: 0.8 })
	expect(await readHandlePositions(page)).toEqual(matchPoints(insetCorners))

	for (const [index, name] of CORNER_NAMES.entries()) {
		await dragCorner(page, touch, name, PAGE_CORNERS[index])
	}
	await applyCorners(page)
	const image = await saveScan(page, storage)

	expect(locatePageMarks(image)).toEqual(matchPoints(PAGE_MARKS.map(mark => mark.center)))
})

test('Rotate turns the saved image clockwise', async ({ app, page, storage }) => {
	await app.open(await createPageScene('#4a3524'))
	await photographArtwork(page)

	await getButton(page, 'Rotate').tap()
	await applyCorners(page)

	const expectedCenters = PAGE_MARKS.map(({ center }) => ({ x: 1 - center.y, y: center.x }))
	expect(locatePageMarks(await saveScan(page, storage))).toEqual(matchPoints(expectedCenters))
})

test('an A4 sheet at a pitch of 30 degrees keeps its ratio', async ({ app, page, storage }) => {
	await app.open({ sheetPose: { offsetX: 0, offsetY: 150, rotationDeg: 5, pitchDeg: 30 } })
	await photographArtwork(page)

	await applyCorners(page)

	const { width, height } = await saveScan(page, storage)
	expect(Math.abs(height / width / Math.SQRT2 - 1)).toBeLessThan(0.02)
})

test.describe('on Corner Adjust', () => {
	test.beforeEach(async ({ app, page }) => {
		await app.open({ photoLongEdge: 800 })
		await photographArtwork(page)
	})

	test('the Square preset gives a square image', async ({ page, storage }) => {
		await page.getByRole('radio', { name: 'Square' }).tap()
		await applyCorners(page)

		const { width, height } = await saveScan(page, storage)
		expect(width).toBe(height)
	})

	test('Apply refuses crossed edges with the reason', async ({ page, touch }) => {
		await dragCorner(page, touch, 'Top left', { x: 0.95, y: 0.4 })

		await getButton(page, 'Apply').tap()

		await expect(page.getByRole('alert')).toContainText('The edges cross each other')
		await expect(page.getByRole('heading', { name: 'Adjust corners' })).toBeVisible()
	})

	test('Reset restores the detected corners', async ({ page, touch }) => {
		const detectedCorners = await readHandlePositions(page)
		await dragCorner(page, touch, 'Bottom left', { x: 0.05, y: 0.95 })
		await page.getByText('Corners adjusted').waitFor()

		await getButton(page, 'Reset').tap()

		await expect.poll(() => readHandlePositions(page)).toEqual(matchPoints(detectedCorners))
	})

	test('the magnifier shows during a drag, clear of the finger', async ({ page, touch }) => {
		const magnifier = page.getByTestId('magnifier')
		const finger = await getPhotoPoint(page, { x: 0.05, y: 0.02 })

		await touch.pressFinger(0, getCornerHandle(page, 'Top left'))
		await touch.moveFingers({ 0: finger })

		await expect(magnifier).toHaveCSS('opacity', '1')
		await expect
			.poll(async () => getDistance(await getCenter(magnifier), finger))
			.toBeGreaterThan(100)
	})

	test('a drag neither renders nor writes before the finger lifts', async ({
		app,
		page,
		touch
	}) => {
		await touch.pressFinger(0, getCornerHandle(page, 'Top left'))

		const work = await app.countWork(() => touch.moveFingers({ 0: { x: 60, y: 400 } }))

		expect(work).toEqual({ commitCount: 0, writeCount: 0 })
	})

	test('adjusted corners survive a restart', async ({ app, page, touch }) => {
		await dragCorner(page, touch, 'Bottom left', { x: 0.05, y: 0.95 })
		const expectedCorners = await readHandlePositions(page)

		await app.restart()
		await continueScan(page)

		expect(await readHandlePositions(page)).toEqual(matchPoints(expectedCorners))
	})

	test('discarding the scan deletes its files', async ({ page, storage }) => {
		await chooseMenuItem(page, 'Discard scan')

		await answerSheet(page, 'Discard')

		await expect(getButton(page, 'New drawing')).toBeVisible()
		expect(await storage.listFiles('scans/')).toEqual([])
	})

	test('a scan whose photo is missing offers a new scan', async ({ app, page, storage }) => {
		await storage.deleteFile((await readScanRecord(storage)).rawUri)
		await app.restart()
		await continueScan(page)

		await getButton(page, 'Scan again').tap()

		await expect(getButton(page, 'Take photo')).toBeVisible()
	})
})
