import sharp from 'sharp'

import {
	answerSheet,
	chooseBuiltin,
	getButton,
	pickReference,
	startDrawing,
	waitForOverlay
} from './drawingActions'
import { expect, test } from './support/fixtures'
import { createImageFile, decodePixels } from './support/pixels'

test.beforeEach(({ app }) => app.open())

test('a photo with an EXIF rotation is stored upright and size-bounded', async ({
	app,
	page,
	storage
}) => {
	const file = await createImageFile({ width: 4096, height: 1024 })
	const buffer = await sharp(file.buffer).withMetadata({ orientation: 6 }).toBuffer()

	await pickReference({ app, page }, { ...file, buffer })
	await waitForOverlay(page)

	expect(await storage.readRecords('reference')).toMatchObject([{ width: 512, height: 2048 }])
})

test('a PNG named .jpg keeps its transparency when it comes from Files', async ({
	app,
	page,
	storage
}) => {
	const create = { width: 40, height: 40, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } }
	const buffer = await sharp({ create }).png().toBuffer()
	await getButton(page, 'New drawing').tap()
	await page.getByRole('radio', { name: 'Files' }).tap()

	await app.pickFile(getButton(page, 'Browse files'), {
		name: 'a.jpg',
		mimeType: 'image/jpeg',
		buffer
	})
	await waitForOverlay(page)

	const [{ localUri }] = await storage.readRecords('reference')
	expect((await decodePixels(await storage.readFile(localUri))).data[3]).toBe(0)
})

test('a new photo opens as the reference', async ({ page, storage }) => {
	await getButton(page, 'New drawing').tap()
	await page.getByRole('radio', { name: 'Camera' }).tap()

	await getButton(page, 'Take a photo').tap()
	await waitForOverlay(page)

	expect(await storage.readRecords('reference')).toMatchObject([{ source: 'camera' }])
})

test('a built-in picture opens as the reference', async ({ page, storage }) => {
	await chooseBuiltin(page, 'Hummingbird')
	await waitForOverlay(page)

	expect(await storage.readRecords('reference')).toMatchObject([
		{ source: 'builtin', name: 'Hummingbird' }
	])
})

test('a truncated file is refused with its cause and leaves nothing behind', async ({
	app,
	page,
	storage
}) => {
	const file = await createImageFile()

	await pickReference({ app, page }, { ...file, buffer: file.buffer.subarray(0, 4000) })

	await expect(page.getByRole('alert')).toContainText('incomplete')
	expect([...(await storage.listFiles()), ...(await storage.listTemporaryFiles())]).toEqual([])
})

test.describe('a recent reference', () => {
	test.beforeEach(async ({ app, page }) => {
		await startDrawing({ app, page })
		await getButton(page, 'Close drawing').tap()
		await getButton(page, 'New drawing').tap()
		await answerSheet(page, 'Replace it')
	})

	test('opens again without another copy', async ({ page, storage }) => {
		await getButton(page, 'photo').tap()
		await waitForOverlay(page)

		expect(await storage.readRecords('reference')).toHaveLength(1)
	})

	test('can be removed', async ({ page }) => {
		await getButton(page, 'Remove photo').tap()
		await answerSheet(page, 'Remove')

		await expect(page.getByText('Pictures you trace will appear here.')).toBeVisible()
	})
})
