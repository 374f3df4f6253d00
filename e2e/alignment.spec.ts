import { computeHomography } from '../core/geometry/homography'
import { getDistance } from '../core/geometry/point'
import { createRectQuad, projectQuad } from '../core/geometry/quad'
import { SHEET_SIZE } from '../dev/scene/sceneGeometry'
import {
	getButton,
	lockOverlay,
	OVERLAY_CENTER,
	resumeFirstDraft,
	saveDraftAndClose,
	startDrawing
} from './drawingActions'
import {
	createMarkerFile,
	findMarkerOnScreen,
	measureMarkerError,
	readOverlayCorners
} from './overlayProbes'
import { expect, test } from './support/fixtures'

const POINTS_PER_CAMERA_UNIT = 844 / 1280

/** Returns the overlay's corners in the sheet's own coordinates, which the pencil lines share. */
async function readCornersOnSheet({ app, storage }) {
	const cameraToSheet = computeHomography(
		await app.getSheetCorners(),
		createRectQuad({ x: 0, y: 0, ...SHEET_SIZE })
	)
	return projectQuad(cameraToSheet, await readOverlayCorners(storage))
}

function getMaxCornerError(actual, expected) {
	return Math.max(...actual.map((corner, index) => getDistance(corner, expected[index])))
}

async function runAlignment(page, buttonName) {
	await page.getByRole('button', { name: buttonName }).tap()
	await getButton(page, 'Undo alignment').waitFor()
}

test.beforeEach(async ({ app, page }) => {
	await app.open()
	await startDrawing({ app, page }, await createMarkerFile())
})

test('Realign puts the overlay back on a sheet that slid and turned', async ({
	app,
	page,
	storage
}) => {
	await lockOverlay(page)
	const expectedCorners = await readCornersOnSheet({ app, storage })
	await app.moveSheet({ offsetX: 30, offsetY: 22, rotationDeg: 3 })

	await runAlignment(page, 'Realign')

	expect(
		getMaxCornerError(await readCornersOnSheet({ app, storage }), expectedCorners)
	).toBeLessThan(2)
})

test('Auto-align finishes a rough alignment by hand from a new viewpoint', async ({
	app,
	page,
	storage,
	touch
}) => {
	const expectedCorners = await readCornersOnSheet({ app, storage })
	await saveDraftAndClose(page)
	await app.moveSheet({ offsetX: 50, offsetY: 170, rotationDeg: -2, pitchDeg: 6 })
	await resumeFirstDraft(page)
	await touch.dragBy(OVERLAY_CENTER, { x: 25, y: 105 })
	await getButton(page, 'Aligned').tap()

	await runAlignment(page, 'Auto-align')
	await getButton(page, 'Start drawing').tap()

	expect(
		getMaxCornerError(await readCornersOnSheet({ app, storage }), expectedCorners)
	).toBeLessThan(2)
})

test('Realign declines another drawing and changes nothing', async ({ app, page, storage }) => {
	await lockOverlay(page)
	const expectedCorners = await readOverlayCorners(storage)
	await app.updateSettings({ scene: 'otherDrawing' })
	await app.moveSheet({ offsetX: 15 })

	await getButton(page, 'Realign').tap()

	await expect(page.getByText('Couldn’t realign')).toBeVisible()
	expect(await readOverlayCorners(storage)).toEqual(expectedCorners)
})

test('after a knock the overlay moves only when the offer is tapped', async ({ app, page }) => {
	await lockOverlay(page)
	const marker = await findMarkerOnScreen(page)
	await app.moveSheet({ offsetX: 30 })
	await app.knockPhone()
	await page.getByText('Phone moved?').waitFor()
	expect(await measureMarkerError(page, marker)).toBeLessThan(1)

	await runAlignment(page, 'Phone moved?')

	const expected = { x: marker.x + 30 * POINTS_PER_CAMERA_UNIT, y: marker.y }
	await expect.poll(() => measureMarkerError(page, expected)).toBeLessThan(1.5)
})

test('Fit to page lays the reference centered and undistorted on a tilted sheet', async ({
	app,
	page,
	storage
}) => {
	await app.moveSheet({ offsetY: 60, rotationDeg: 6, pitchDeg: 30 })

	await runAlignment(page, 'Fit to page')

	const width = 0.9 * SHEET_SIZE.width
	const height = (width * 4) / 3
	const expectedCorners = createRectQuad({
		x: (SHEET_SIZE.width - width) / 2,
		y: (SHEET_SIZE.height - height) / 2,
		width,
		height
	})
	expect(
		getMaxCornerError(await readCornersOnSheet({ app, storage }), expectedCorners)
	).toBeLessThan(4)
})

test('an alignment can be undone', async ({ page, storage }) => {
	const expectedCorners = await readOverlayCorners(storage)
	await runAlignment(page, 'Fit to page')

	await getButton(page, 'Undo alignment').tap()

	expect(await readOverlayCorners(storage)).toEqual(expectedCorners)
})
