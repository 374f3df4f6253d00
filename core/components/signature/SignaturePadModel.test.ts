import { Skia } from '@shopify/react-native-skia'

import { createFakeServices } from '../../../dev/createFakeServices'
import { countBackgroundRenders } from '../../../dev/jest/backgroundRenders'
import { decodeImage, encodeImage } from '../../imaging/imageCodec'
import { readRgbaPixels } from '../../imaging/imagePixels'
import { createSignatureStore } from '../../store/signatureStore'
import { SignaturePadModel } from './SignaturePadModel'

function createFixture() {
	const services = createFakeServices()
	const store = createSignatureStore(services)
	const showNotice = jest.fn()
	const model = new SignaturePadModel(services, store, showNotice)
	const readSavedImage = () =>
		decodeImage(services.fileStorage.readStoredFile(store.getSnapshot().record.pngUri))
	return { services, store, showNotice, model, readSavedImage }
}

function drawHorizontalStroke(model, y = 100) {
	model.startStroke({ x: 50, y })
	for (let x = 60; x <= 250; x += 10) model.extendStroke({ x, y })
}

function setPaperPhoto(services, inkRects) {
	const photo = services.imageRenderer.renderImage({ width: 300, height: 200 }, canvas => {
		canvas.clear(Skia.Color('#e8e2d4'))
		for (const rect of inkRects) canvas.drawRect(rect, Skia.Paint())
	})
	services.imagePicker.nextFile = { bytes: encodeImage(photo, 'jpg') }
}

test('a drawn signature is trimmed to its strokes', () => {
	const { model, readSavedImage } = createFixture()
	drawHorizontalStroke(model)

	model.saveSignature()

	expect(readSavedImage().width() / readSavedImage().height()).toBeGreaterThan(10)
})

test('undo removes only the last stroke', () => {
	const { model } = createFixture()
	drawHorizontalStroke(model)
	const { strokePaths } = model.getSnapshot()
	drawHorizontalStroke(model, 150)

	model.undoEdit()

	expect(model.getSnapshot().strokePaths).toEqual(strokePaths)
})

test('a new signature deletes the file of the previous one', () => {
	const { model, services, store } = createFixture()
	drawHorizontalStroke(model)
	model.saveSignature()
	drawHorizontalStroke(model, 150)

	model.saveSignature()

	expect(services.fileStorage.listStoredFiles()).toEqual([store.getSnapshot().record.pngUri])
})

test('a double tap on Save stores the signature once', () => {
	const { model, store } = createFixture()
	drawHorizontalStroke(model)
	model.saveSignature()
	const { record } = store.getSnapshot()

	model.saveSignature()

	expect(store.getSnapshot().record).toBe(record)
})

test('a failed save keeps the previous signature and no other file', () => {
	const { model, services, store } = createFixture()
	drawHorizontalStroke(model)
	model.saveSignature()
	const { pngUri } = store.getSnapshot().record
	drawHorizontalStroke(model, 150)
	services.keyValueStorage.failWrites = true

	model.saveSignature()

	expect(services.fileStorage.listStoredFiles()).toEqual([pngUri])
})

test('an imported photo is saved without its paper', async () => {
	const { model, services, readSavedImage } = createFixture()
	setPaperPhoto(services, [{ x: 80, y: 100, width: 140, height: 4 }])

	await model.importSignature('gallery')
	model.saveSignature()

	const topLeftAlpha = readRgbaPixels(readSavedImage()).data[3]
	expect(topLeftAlpha).toBe(0)
})

test('a photo without ink is refused with the reason', async () => {
	const { model, services, showNotice } = createFixture()
	setPaperPhoto(services, [])

	await model.importSignature('gallery')

	expect(showNotice.mock.calls[0][0].detail).toContain('No ink')
})

test('an import renders nothing in the background', async () => {
	const { model, services } = createFixture()
	setPaperPhoto(services, [{ x: 80, y: 100, width: 140, height: 4 }])

	expect(await countBackgroundRenders(services, () => model.importSignature('gallery'))).toBe(0)
})
