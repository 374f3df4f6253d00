import { getButton, startDrawing } from './drawingActions'
import { createMarkerFile, findMarkerOnScreen, measureMarkerError } from './overlayProbes'
import { expect, test } from './support/fixtures'
import { capturePixels, getPixel } from './support/pixels'
import { getCenter } from './support/TouchDriver'

const POINTS = [
	{ x: 120, y: 220 },
	{ x: 240, y: 300 },
	{ x: 160, y: 420 }
]

function getKeyPoints(page) {
	return page.getByRole('img', { name: /^Key point/ })
}

test.beforeEach(async ({ app, page }) => {
	await app.open({ scene: 'blankSheet' })
	await startDrawing({ app, page }, await createMarkerFile())
	await getButton(page, 'Key Points').tap()
	await getButton(page, 'Done').waitFor()
})

test('acceptance 6: undo restores a deleted key point', async ({ page, touch }) => {
	for (const point of POINTS) await touch.tap(point)
	await touch.tap(POINTS[1])
	await expect(page.getByText('Point 2 of 3')).toBeVisible()
	await getButton(page, 'Delete').tap()
	await expect(getKeyPoints(page)).toHaveCount(2)

	await getButton(page, 'Undo').tap()

	await expect(getKeyPoints(page)).toHaveCount(3)
})

test('one undo reverts a whole drag', async ({ page, touch }) => {
	const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) })
	await touch.tap(POINTS[0])
	await touch.drag(POINTS[0], POINTS[1])
	await expect.poll(() => getCenter(getKeyPoints(page))).toEqual(matchPoint(POINTS[1]))

	await getButton(page, 'Undo').tap()

	await expect.poll(() => getCenter(getKeyPoints(page))).toEqual(matchPoint(POINTS[0]))
})

test('a key point stays on its feature when the reference is flipped and pinched', async ({
	page,
	touch
}) => {
	await touch.tap(await findMarkerOnScreen(page))
	await getButton(page, 'Done').tap()

	await page.getByRole('switch', { name: 'Flip' }).tap()
	await touch.pinch({ x: 180, y: 330 }, { scale: 1.3, rotationDeg: -50 })

	expect(await measureMarkerError(page, await getCenter(getKeyPoints(page)))).toBeLessThan(2)
})

test('a crosshair stays visible while the reference is hidden', async ({ page, touch }) => {
	await touch.tap(POINTS[2])

	await getButton(page, 'Hide').tap()

	const [red, , blue] = getPixel(await capturePixels(page), { x: POINTS[2].x - 7, y: POINTS[2].y })
	expect(blue - red).toBeGreaterThan(100)
})
