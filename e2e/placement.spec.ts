import {
	answerSheet,
	dragSlider,
	getButton,
	lockOverlay,
	OVERLAY_CENTER,
	readOpenDrawing,
	selectTool,
	startDrawing,
	waitForOverlay
} from './drawingActions'
import { createMarkerFile, findMarkerOnScreen, measureMarkerError } from './overlayProbes'
import { expect, test } from './support/fixtures'
import { getBounds } from './support/TouchDriver'

const TOLERANCE_PT = 1.5

let marker

async function expectMarkerAt(page, expected) {
	await expect.poll(() => measureMarkerError(page, expected)).toBeLessThan(TOLERANCE_PT)
}

function offsetPoint({ x, y }, offsetX, offsetY) {
	return { x: x + offsetX, y: y + offsetY }
}

test.beforeEach(async ({ app, page }) => {
	await app.open({ scene: 'blankSheet' })
	await startDrawing({ app, page }, await createMarkerFile())
	marker = await findMarkerOnScreen(page)
})

test('acceptance 1: a locked reference does not move when dragged', async ({ page, touch }) => {
	await touch.dragBy(marker, { x: 30, y: 40 })
	await expectMarkerAt(page, offsetPoint(marker, 30, 40))
	await lockOverlay(page)

	await touch.dragBy(OVERLAY_CENTER, { x: -60, y: 80 })
	await touch.pinch(OVERLAY_CENTER, { scale: 1.5, rotationDeg: 30 })

	await expectMarkerAt(page, offsetPoint(marker, 30, 40))
})

test('a flipped reference follows a finger while a second one lands, twists and lifts', async ({
	page,
	touch
}) => {
	await page.getByRole('switch', { name: 'Flip' }).tap()
	const mirrored = { x: 2 * OVERLAY_CENTER.x - marker.x, y: marker.y }
	await expectMarkerAt(page, mirrored)

	await touch.pressFinger(0, mirrored)
	await touch.moveFingers({ 0: offsetPoint(mirrored, -20, 10) }, 2)
	await touch.pressFinger(1, { x: 120, y: 380 })
	await touch.moveFingers({ 0: offsetPoint(mirrored, 0, -30), 1: { x: 190, y: 440 } }, 4)
	await touch.liftFinger(1)
	await touch.moveFingers({ 0: offsetPoint(mirrored, -40, -20) }, 2)
	await touch.liftFinger(0)

	await expectMarkerAt(page, offsetPoint(mirrored, -40, -20))
})

test('a pinch scales and rotates at once', async ({ storage, touch }) => {
	await touch.pinch(OVERLAY_CENTER, { scale: 1.5, rotationDeg: 30 })

	const { overlay } = await readOpenDrawing(storage)
	expect(overlay).toMatchObject({
		scale: expect.closeTo(1.5, 1),
		rotationDeg: expect.closeTo(30, 0)
	})
})

test('a gesture causes no React commit and no storage write until it ends', async ({
	app,
	touch
}) => {
	const work = await app.countWork(async () => {
		await touch.pressFinger(0, marker)
		await touch.pressFinger(1, { x: 220, y: 400 })
		await touch.moveFingers({ 0: { x: 100, y: 250 }, 1: { x: 280, y: 380 } })
	})

	expect(work).toEqual({ commitCount: 0, writeCount: 0 })
})

test('Rotate 90° turns the reference clockwise about its center', async ({ page }) => {
	await selectTool(page, 'Position')

	await getButton(page, 'Rotate 90°').tap()

	await expectMarkerAt(
		page,
		offsetPoint(OVERLAY_CENTER, OVERLAY_CENTER.y - marker.y, marker.x - OVERLAY_CENTER.x)
	)
})

test('the reference can be enlarged without a pinch', async ({ page, storage }) => {
	await selectTool(page, 'Position')

	await getButton(page, 'Make larger').tap()

	expect((await readOpenDrawing(storage)).overlay.scale).toBeCloseTo(1.05)
})

test('Reset undoes a drag and a page angle', async ({ page, touch }) => {
	await touch.dragBy(marker, { x: 30, y: 40 })
	await selectTool(page, 'Position')
	await dragSlider({ page, touch }, 'Page angle', 1)

	await getButton(page, 'Reset').tap()

	await expectMarkerAt(page, marker)
})

test('zoom magnifies the camera and the overlay together and keeps the placement', async ({
	page,
	storage,
	touch
}) => {
	const { overlay } = await readOpenDrawing(storage)
	const cameraBefore = await getBounds(page.getByTestId('camera-view'))
	await page.getByRole('switch', { name: 'Zoom' }).tap()

	await touch.pinch(OVERLAY_CENTER, { scale: 2 })

	const camera = await getBounds(page.getByTestId('camera-view'))
	expect(camera.width / cameraBefore.width).toBeCloseTo(2, 1)
	await expectMarkerAt(
		page,
		offsetPoint(camera, 2 * (marker.x - cameraBefore.x), 2 * (marker.y - cameraBefore.y))
	)
	expect((await readOpenDrawing(storage)).overlay).toEqual(overlay)
})

test('Hide removes the overlay', async ({ page }) => {
	await getButton(page, 'Hide').tap()

	await expect.poll(() => findMarkerOnScreen(page)).toBeNull()
})

test('Continue drawing restores the placement after a kill', async ({ app, page, touch }) => {
	await touch.dragBy(marker, { x: 30, y: 40 })
	await app.restart()

	await page.getByRole('button', { name: 'Continue drawing' }).tap()
	await waitForOverlay(page)

	await expectMarkerAt(page, offsetPoint(marker, 30, 40))
})

test('cancelling the question before a new drawing keeps the open one', async ({ page }) => {
	await getButton(page, 'Close drawing').tap()
	await getButton(page, 'New drawing').tap()

	await answerSheet(page, 'Cancel')

	await expect(page.getByRole('button', { name: 'Continue drawing' })).toBeVisible()
})
