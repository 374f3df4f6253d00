import type { RgbaImage } from '../core/vision/rgbaImage'
import { getButton } from './drawingActions'
import {
	getScanPreview,
	getSignatureBox,
	readScanRecord,
	saveScan,
	scanArtwork,
	selectFrame,
	toggleSignature,
	waitForPreviews
} from './scanActions'
import { findPixels, matchColor, measureAxisAngleDeg, measureCoarseDifference } from './scanPixels'
import { listSecondTapTargets } from './secondTap'
import { drawSignature } from './signatureActions'
import { expect, test } from './support/fixtures'
import { decodePixels } from './support/pixels'

const DARK_INK = [27, 27, 32]
const WHITE = [255, 255, 255]

const findDarkInk = (image: RgbaImage) => findPixels(image, matchColor(DARK_INK, 60))

test('acceptance 9: a signature rotated by 15 degrees is saved at that angle', async ({
	app,
	page,
	storage,
	touch
}) => {
	await app.open({ scene: 'blankSheet' })
	await getButton(page, 'Settings').tap()
	await page.getByRole('button', { name: 'Signature' }).tap()
	await drawSignature({ page, touch })
	await getButton(page, 'Back').tap()
	await scanArtwork(page)
	await toggleSignature(page)
	await touch.drag(getSignatureBox(page), getScanPreview(page))

	await touch.pinch(getSignatureBox(page), { scale: 2, rotationDeg: 15 })

	await expect(page.getByText('15°')).toBeVisible()
	const angleDeg = measureAxisAngleDeg(findDarkInk(await saveScan(page, storage)))
	expect(Math.abs(angleDeg - 15)).toBeLessThan(1)
})

test('a double tap does not remove the saved signature', async ({ app, page, touch }) => {
	await app.open()
	await getButton(page, 'Settings').tap()
	await page.getByRole('button', { name: 'Draw or import' }).tap()
	await drawSignature({ page, touch })
	await page.getByRole('button', { name: 'Draw or import' }).tap()

	const targets = await listSecondTapTargets(getButton(page, 'Remove saved signature'))

	expect(targets).not.toContain('Tap again to remove it for good')
})

test.describe('with a signature drawn on Scan Finish', () => {
	// A fractional pixel ratio, as on many Android phones.
	test.use({ deviceScaleFactor: 1.75 })

	test.beforeEach(async ({ app, page, touch }) => {
		await app.open({ scene: 'blankSheet' })
		await scanArtwork(page)
		await toggleSignature(page)
		await drawSignature({ page, touch })
		await getSignatureBox(page).waitFor()
	})

	test('a pinch scales the signature', async ({ page, storage, touch }) => {
		await touch.pinch(getScanPreview(page), { scale: 1.5 })

		expect((await readScanRecord(storage)).signaturePlacement?.scale).toBeCloseTo(1.5, 1)
	})

	test('light ink saves a white signature', async ({ page, storage, touch }) => {
		await touch.pinch(getScanPreview(page), { scale: 2.5 })

		await page.getByRole('radio', { name: 'Light ink' }).tap()

		const image = await saveScan(page, storage)
		expect(findDarkInk(image)).toHaveLength(0)
		expect(findPixels(image, matchColor(WHITE, 12)).length).toBeGreaterThan(300)
	})

	test('the saved image matches the preview', async ({ page, storage, touch }) => {
		await selectFrame(page, 'Gallery')
		await waitForPreviews(page)
		await touch.pinch(getScanPreview(page), { scale: 2.5, rotationDeg: -30 })
		await touch.dragBy(getSignatureBox(page), { x: -20, y: -70 })
		const preview = await getScanPreview(page).screenshot({
			// Hides the selection box and the angle readout.
			style: '[aria-label="Your finished artwork"] ~ * { visibility: hidden }'
		})

		const image = await saveScan(page, storage)

		expect(await measureCoarseDifference(image, await decodePixels(preview))).toBeLessThan(20)
	})
})
