import { commonText } from '../../../core/i18n/commonText'
import { importText } from '../../../core/i18n/importText'
import { openStores } from '../../../core/store/stores'
import { restartFakeServices } from '../../../dev/createFakeServices'
import type { FakeSettings } from '../../../dev/FakeSettingsStore'
import { countBackgroundRenders } from '../../../dev/jest/backgroundRenders'
import { createScanFixture, encodeSolidImage } from '../../../dev/jest/scanFixtures'
import { ScanCaptureModel } from './ScanCaptureModel'

function createModel(settings?: Partial<FakeSettings>) {
	const fixture = createScanFixture(settings)
	const model = new ScanCaptureModel(fixture.services, fixture.stores.scan, fixture.showNotice)
	return { ...fixture, model, closeScreen: model.attachScreen() }
}

async function createModelWithUnsavedScan() {
	const fixture = createModel()
	await fixture.model.takePhoto()
	const listAllFiles = () => [...fixture.services.disk.files.keys()]
	return { ...fixture, unsavedScan: fixture.getScan(), listAllFiles }
}

afterEach(() => jest.useRealTimers())

describe('a first photo', () => {
	test('of a sheet has detected corners', async () => {
		const { model, getScan } = createModel()

		expect(await model.takePhoto()).toBe(true)

		expect(getScan()).toMatchObject({ detected: true, rawSize: { width: 150, height: 200 } })
	})

	test('is not rendered in the background', async () => {
		const { model, services } = createModel()

		expect(await countBackgroundRenders(services, () => model.takePhoto())).toBe(0)
	})

	test('without a sheet has corners that are inset by 10%', async () => {
		const { model, getScan } = createModel({ scene: 'lowContrast' })

		await model.takePhoto()

		expect(getScan()).toMatchObject({
			detected: false,
			corners: [
				{ x: 0.1, y: 0.1 },
				{ x: 0.9, y: 0.1 },
				{ x: 0.9, y: 0.9 },
				{ x: 0.1, y: 0.9 }
			]
		})
	})

	test('survives a restart', async () => {
		const { model, services, getScan } = createModel()
		await model.takePhoto()

		const stores = openStores(restartFakeServices(services))

		expect(stores.scan.getSnapshot().record).toEqual(getScan())
	})

	test('is taken once by a double tap', async () => {
		const { model } = createModel()

		expect(await Promise.all([model.takePhoto(), model.takePhoto()])).toEqual([true, false])
	})

	test('on a full disk says so', async () => {
		const { model, notices } = createModel({ freeByteCount: 0 })

		await model.takePhoto()

		expect(notices).toMatchObject([{ kind: 'error', detail: commonText.storageFull }])
		expect(model.getSnapshot().phase).toBe('idle')
	})

	test('whose preview cannot be written leaves no file', async () => {
		const { model, services } = createModel()
		jest.spyOn(services.fileStorage, 'writeBytes').mockImplementation(() => {
			throw new Error('Write failed')
		})

		await model.takePhoto()

		expect(services.disk.files.size).toBe(0)
	})

	test('suspends the live outline', async () => {
		jest.useFakeTimers()
		const { model, services } = createModel()
		model.setPreviewRunning(true)
		await jest.advanceTimersByTimeAsync(300)
		jest.spyOn(services.camera, 'takePhoto').mockReturnValue(new Promise(() => {}))
		const captureFrame = jest.spyOn(services.camera, 'captureFrame')

		void model.takePhoto()
		await jest.advanceTimersByTimeAsync(2000)

		expect(captureFrame).not.toHaveBeenCalled()
	})
})

describe('an import', () => {
	test('keeps the focal length of the picked photo', async () => {
		const { model, services, getScan } = createModel()
		const bytes = encodeSolidImage({ width: 60, height: 80 }, 'white')
		services.imagePicker.nextFile = { bytes, focalLength35mm: 52 }

		await model.importPhoto()

		expect(getScan().focalLength35mm).toBe(52)
	})

	test('that is cancelled shows no notice', async () => {
		const { model, notices } = createModel({ pickerCancels: true })

		expect(await model.importPhoto()).toBe(false)

		expect(notices).toEqual([])
	})

	test('of a file that is not an image gives the reason', async () => {
		const { model, services, notices } = createModel()
		services.imagePicker.nextFile = { bytes: new Uint8Array(64) }

		await model.importPhoto()

		expect(notices).toMatchObject([{ kind: 'error', detail: importText.unsupported }])
	})
})

describe('with an unsaved scan', () => {
	test('a new photo asks before it replaces the scan', async () => {
		const { model, getScan, unsavedScan } = await createModelWithUnsavedScan()

		await model.takePhoto()

		expect(model.getSnapshot().phase).toBe('confirming')
		expect(getScan()).toBe(unsavedScan)
	})

	test('confirming leaves only the files of the new scan', async () => {
		const { model, stores, getScan, unsavedScan, listAllFiles } = await createModelWithUnsavedScan()
		await model.takePhoto()

		await model.confirmReplacement()

		expect(getScan().id).not.toBe(unsavedScan.id)
		expect(listAllFiles()).toEqual(stores.scan.listUsedFiles())
	})

	test('cancelling deletes the new photo', async () => {
		const { model, listAllFiles } = await createModelWithUnsavedScan()
		const expectedFiles = listAllFiles()
		await model.takePhoto()

		model.cancelReplacement()

		expect(listAllFiles()).toEqual(expectedFiles)
	})

	test('a replacement that fails keeps the scan', async () => {
		const { model, services, getScan, unsavedScan } = await createModelWithUnsavedScan()
		services.imagePicker.nextFile = { bytes: new Uint8Array(64) }
		await model.importPhoto()

		await model.confirmReplacement()

		expect(getScan()).toBe(unsavedScan)
	})

	test('leaving while a photo is taken deletes that photo', async () => {
		const { model, closeScreen, listAllFiles } = await createModelWithUnsavedScan()
		const expectedFiles = listAllFiles()

		const taking = model.takePhoto()
		closeScreen()
		await taking

		expect(listAllFiles()).toEqual(expectedFiles)
	})

	test('leaving while a photo is processed deletes that photo', async () => {
		const { model, closeScreen, listAllFiles } = await createModelWithUnsavedScan()
		const expectedFiles = listAllFiles()
		await model.takePhoto()

		const processing = model.confirmReplacement()
		closeScreen()
		await processing

		expect(listAllFiles()).toEqual(expectedFiles)
	})

	test('a new photo asks nothing if the photo of the scan is missing', async () => {
		const { model, services, unsavedScan } = await createModelWithUnsavedScan()
		services.fileStorage.deleteFile(unsavedScan.rawUri)

		expect(await model.takePhoto()).toBe(true)
	})
})

test('a new photo replaces a saved scan without a question', async () => {
	const { model, stores, unsavedScan } = await createModelWithUnsavedScan()
	stores.scan.saveRecord({ ...unsavedScan, outputUri: 'scans/output.jpg' })

	expect(await model.takePhoto()).toBe(true)
})
