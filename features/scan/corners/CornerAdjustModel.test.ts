import { createRectQuad } from '../../../core/geometry/quad'
import { commonText } from '../../../core/i18n/commonText'
import { scanText } from '../../../core/i18n/scanText'
import { countBackgroundRenders } from '../../../dev/jest/backgroundRenders'
import { createPhotographedScan, readEncodedSize } from '../../../dev/jest/scanFixtures'
import { rotateCorners } from '../scanGeometry'
import { CornerAdjustModel } from './CornerAdjustModel'

const CORNERS = createRectQuad({ x: 0.125, y: 0.25, width: 0.5, height: 0.625 })

async function createModel() {
	const fixture = await createPhotographedScan()
	const { services, stores, showNotice, getScan } = fixture

	function readWarpedRatio() {
		const size = readEncodedSize(services.fileStorage.readStoredFile(getScan().warpedUri ?? ''))
		return size.width / size.height
	}

	const model = new CornerAdjustModel(services, stores.scan, showNotice)
	return { ...fixture, model, readWarpedRatio }
}

test('Apply stores the sheet at its true proportions', async () => {
	const { model, readWarpedRatio } = await createModel()

	expect(await model.applyCorners()).toBe(true)

	expect(readWarpedRatio()).toBeCloseTo(Math.SQRT1_2, 1)
})

test('Rotate turns the artwork', async () => {
	const { model, readWarpedRatio } = await createModel()

	model.rotatePhoto()
	await model.applyCorners()

	expect(readWarpedRatio()).toBeCloseTo(Math.SQRT2, 1)
})

test('a ratio preset overrides the estimate', async () => {
	const { model, readWarpedRatio } = await createModel()

	model.setRatioPreset('square')
	await model.applyCorners()

	expect(readWarpedRatio()).toBe(1)
})

test('corners that are set on a rotated photo are displayed at the same points', async () => {
	const { model, getScan } = await createModel()
	model.rotatePhoto()

	model.setCorners(CORNERS)

	expect(rotateCorners(getScan().corners, 1)).toEqual(CORNERS)
})

test('Reset restores the detected corners', async () => {
	const { model, getScan } = await createModel()
	const detectedCorners = getScan().corners
	model.setCorners(CORNERS)

	model.resetCorners()

	expect(getScan().corners).toEqual(detectedCorners)
})

test('Apply refuses a self-intersecting quad with the reason', async () => {
	const { model, notices } = await createModel()
	model.setCorners([CORNERS[1], CORNERS[0], CORNERS[2], CORNERS[3]])

	expect(await model.applyCorners()).toBe(false)

	expect(notices).toEqual([{ kind: 'error', ...scanText.quadDefects.selfIntersecting }])
})

test('a second Apply during the first is ignored', async () => {
	const { model } = await createModel()

	expect(await Promise.all([model.applyCorners(), model.applyCorners()])).toEqual([true, false])
})

test('the corners cannot change during Apply', async () => {
	const { model } = await createModel()
	const applying = model.applyCorners()

	expect(model.setCorners(CORNERS)).toBe(false)

	await applying
})

test('moving a corner after Apply deletes the outdated artwork', async () => {
	const { model, services, getScan } = await createModel()
	await model.applyCorners()
	const { warpedUri } = getScan()

	model.setCorners(CORNERS)

	expect(getScan().warpedUri).toBeNull()
	expect(services.fileStorage.listStoredFiles()).not.toContain(warpedUri)
})

test('Apply does not restore a scan that was deleted meanwhile', async () => {
	const { model, services, stores } = await createModel()
	const readBytes = services.fileStorage.readBytes.bind(services.fileStorage)
	services.fileStorage.readBytes = uri => readBytes(uri).finally(() => stores.scan.deleteRecord())

	await model.applyCorners()

	expect(stores.scan.getSnapshot().record).toBeNull()
	expect(services.fileStorage.listStoredFiles()).toEqual([])
})

test('Apply on a full disk says so and keeps the scan', async () => {
	const { model, services, notices, getScan } = await createModel()
	const scan = getScan()
	services.settings.updateSettings({ freeByteCount: 0 })

	await model.applyCorners()

	expect(notices).toMatchObject([{ kind: 'error', detail: commonText.storageFull }])
	expect(getScan()).toBe(scan)
})

test('Apply renders nothing in the background', async () => {
	const { model, services } = await createModel()

	expect(await countBackgroundRenders(services, () => model.applyCorners())).toBe(0)
})

test('Reset without a moved corner keeps the applied artwork', async () => {
	const { model, getScan } = await createModel()
	await model.applyCorners()
	const appliedScan = getScan()

	model.resetCorners()

	expect(getScan()).toBe(appliedScan)
})
