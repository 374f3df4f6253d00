import { lockOverlay, readOpenDrawing, selectTool, startDrawing } from './drawingActions'
import { expect, test } from './support/fixtures'
import { getCenter } from './support/TouchDriver'

test.beforeEach(async ({ app, page }) => {
	await app.open({ scene: 'blankSheet' })
	await startDrawing({ app, page })
	await selectTool(page, 'Guides')
	await page.getByRole('switch', { name: 'Horizon' }).tap()
	await page.getByRole('switch', { name: '2-point perspective' }).tap()
})

test('a vanishing point is dragged outside the reference without moving it', async ({
	page,
	storage,
	touch
}) => {
	const { overlay } = await readOpenDrawing(storage)

	await touch.drag(page.getByRole('img', { name: 'Vanishing point 1' }), { x: 20, y: 300 })

	const drawing = await readOpenDrawing(storage)
	expect(drawing.guides.vanishingPoints[0].x).toBeLessThan(0)
	expect(drawing.overlay).toEqual(overlay)
})

test('the horizon is dragged only while unlocked', async ({ page, storage, touch }) => {
	const handle = page.getByRole('img', { name: 'Horizon handle' })
	await touch.dragBy(handle, { x: 0, y: -74 })
	const handleCenter = await getCenter(handle)
	await lockOverlay(page)

	await touch.dragBy(handleCenter, { x: 0, y: 150 })

	expect((await readOpenDrawing(storage)).guides.horizonY).toBeCloseTo(0.3)
})

test('a pinch that starts on a guide handle scales the reference', async ({
	page,
	storage,
	touch
}) => {
	const { x, y } = await getCenter(page.getByRole('img', { name: 'Horizon handle' }))

	await touch.pinch({ x: x + 50, y }, { scale: 1.5, radius: 50 })

	expect((await readOpenDrawing(storage)).overlay.scale).toBeCloseTo(1.5, 1)
})
