import { pickPlacement } from '../core/storage/schemas/drawing'
import {
	dragSlider,
	getButton,
	readOpenDrawing,
	selectTool,
	startDrawing,
	waitForOverlay
} from './drawingActions'
import { createMarkerFile, findMarker } from './overlayProbes'
import { expect, test } from './support/fixtures'
import { capturePixels, createImageFile, decodePixels, getPixel } from './support/pixels'

/** Inside the default placement of a 3:4 reference, and clear of every control. */
const OVERLAY_REGION = { x: 62, y: 140, width: 260, height: 320 }

async function listOverlayColors(page) {
	const { data } = await capturePixels(page, OVERLAY_REGION)
	const colors = new Set()
	for (let offset = 0; offset < data.length; offset += 4)
		colors.add(data.subarray(offset, offset + 3).join())
	return [...colors]
}

async function showOpaqueLevels({ page, touch }, levelCount) {
	await dragSlider({ page, touch }, 'Opacity', 1)
	await selectTool(page, 'Values')
	await page.getByRole('radio', { name: String(levelCount) }).tap()
}

test('acceptance 5: 3 levels show exactly three gray tones and keep the position', async ({
	app,
	page,
	storage,
	touch
}) => {
	await app.open()
	await startDrawing({ app, page })
	const placement = pickPlacement((await readOpenDrawing(storage)).overlay)

	await showOpaqueLevels({ page, touch }, 3)

	const anyGray = expect.stringMatching(/^(\d+),\1,\1$/)
	await expect.poll(() => listOverlayColors(page)).toEqual([anyGray, anyGray, anyGray])
	expect((await readOpenDrawing(storage)).overlay).toMatchObject(placement)
})

test('Simplify removes fine detail, on the GPU surfaces that a phone uses', async ({
	app,
	page,
	touch
}) => {
	await app.open({ usesDeviceRenderer: true })
	await startDrawing(
		{ app, page },
		await createImageFile(undefined, '<rect x="298" width="5" height="800" />')
	)
	await showOpaqueLevels({ page, touch }, 2)
	await expect.poll(() => listOverlayColors(page)).toHaveLength(2)

	await dragSlider({ page, touch }, 'Simplify', 1)

	await expect.poll(() => listOverlayColors(page)).toEqual(['255,255,255'])
})

test('line art draws an ink stroke in the chosen color and leaves the paper clear', async ({
	app,
	page
}) => {
	const strokePoint = { x: 195, y: 300 }
	const paperPoint = { x: 120, y: 300 }
	await app.open({ scene: 'blankSheet' })
	await startDrawing(
		{ app, page },
		await createImageFile(undefined, '<rect x="297" width="6" height="800" />')
	)
	await selectTool(page, 'Lines')

	await page.getByRole('radio', { name: 'Red' }).tap()
	await waitForOverlay(page)

	const shown = await capturePixels(page)
	await getButton(page, 'Hide').tap()
	const [red, green] = getPixel(shown, strokePoint)
	expect(red - green).toBeGreaterThan(80)
	expect(getPixel(shown, paperPoint)).toEqual(getPixel(await capturePixels(page), paperPoint))
})

test('a photo holds the overlay where the camera view shows it', async ({ app, page, storage }) => {
	await app.open()
	await startDrawing({ app, page }, await createMarkerFile())

	await getButton(page, 'Take photo').tap()

	const photo = await decodePixels((await storage.waitForSavedFile('photoLibrary')).bytes)
	const { x, y } = findMarker(photo)
	const unitsPerPixel = 720 / photo.width
	expect([x * unitsPerPixel, y * unitsPerPixel]).toEqual([
		expect.closeTo(290, 0),
		expect.closeTo(400, 0)
	])
})
