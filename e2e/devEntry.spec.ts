import { interpolatePoints } from '../core/geometry/point'
import { BUNDLE_TIMEOUT_MS } from './support/baseConfig'
import { expect, test } from './support/fixtures'
import { decodePixels, getPixel } from './support/pixels'

test.describe('phone bundles', () => {
	// One build at a time leaves CPU time for the tests of other workers.
	test.describe.configure({ mode: 'default', timeout: BUNDLE_TIMEOUT_MS })

	for (const platform of ['ios', 'android']) {
		test(`the dev server builds the ${platform} bundle`, async ({ request }) => {
			const headers = { 'expo-platform': platform, accept: 'application/expo+json' }
			const manifest = await (await request.get('/', { headers })).json()
			const { pathname, search } = new URL(manifest.launchAsset.url)

			const response = await request.get(pathname + search, { timeout: BUNDLE_TIMEOUT_MS })

			await expect(response).toBeOK()
			expect((await response.body()).includes('createDeviceServices')).toBe(true)
		})
	}
})

test('the first launch has no entitlement and no permission', async ({ app, page }) => {
	await page.goto('/')
	await page.waitForFunction(() => window.fakeServices)

	expect(await app.getSettings()).toMatchObject({
		storeEntitlement: { active: false },
		cameraPermission: 'undetermined',
		microphonePermission: 'undetermined',
		photoLibraryPermission: 'undetermined'
	})
})

test('records, files and settings survive a restart', async ({ app, storage }) => {
	await app.open()
	await storage.writeRawRecords({ 'sample/a': 'text' })
	await storage.writeFile('sample/a.bin', Uint8Array.of(1, 2, 3))
	await app.updateSettings({ driveState: 'stalled' })

	await app.restart()

	expect(await storage.readRawRecords('sample/')).toEqual({ 'sample/a': 'text' })
	expect([...(await storage.readFile('sample/a.bin'))]).toEqual([1, 2, 3])
	expect(await app.getSettings()).toMatchObject({ driveState: 'stalled' })
})

test('the dev panel of a wide window changes the settings', async ({ app, page }) => {
	await page.setViewportSize({ width: 1280, height: 900 })
	await app.open()

	await page.getByRole('complementary').getByLabel('Outcome').selectOption('unreachable')

	expect(await app.getSettings()).toMatchObject({ billingOutcome: 'unreachable' })
})

test('a pitched frame shows the sheet at the reported corners', async ({ app, page }) => {
	await app.open({ sheetPose: { offsetX: 20, offsetY: -10, rotationDeg: 8, pitchDeg: 30 } })
	const corners = await app.getSheetCorners()

	const bytes = await page.evaluate(async () => {
		const { camera, fileStorage } = window.fakeServices
		camera.startPreview()
		return fileStorage.readBytes((await camera.captureFrame(1280)).uri)
	})

	const frame = await decodePixels(bytes)
	const countPaperCorners = diagonalFraction =>
		corners
			.map((corner, index) => interpolatePoints(corner, corners[(index + 2) % 4], diagonalFraction))
			.filter(point => getPixel(frame, point)[2] > 150).length
	expect(countPaperCorners(0.003)).toBe(4)
	expect(countPaperCorners(-0.003)).toBe(0)
})
