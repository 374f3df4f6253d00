import { toOpenDrawing } from '../../core/storage/schemas/drawing'
import { openStores } from '../../core/store/stores'
import { createFakeServices } from '../../dev/createFakeServices'
import { storeSampleDraft } from '../../dev/jest/sampleRecords'
import { HomeModel } from './HomeModel'

function createFixture() {
	const services = createFakeServices()
	const stores = openStores(services)
	const createModel = () => new HomeModel(openStores(services), jest.fn())
	return { services, stores, createModel, ...storeSampleDraft(services.fileStorage, stores, 'a') }
}

test('a row shows the thumbnail, not the full image', () => {
	const { createModel, reference } = createFixture()

	expect(createModel().getSnapshot().rows).toMatchObject([
		{ thumbnailPath: reference.thumbnailUri }
	])
})

test('a draft whose reference file is missing is broken', () => {
	const { services, createModel, reference } = createFixture()

	services.fileStorage.deleteFile(reference.localUri)

	expect(createModel().getSnapshot().rows).toMatchObject([{ status: 'referenceMissing' }])
})

test('an unreadable record is listed after the readable drafts', () => {
	const { services, createModel } = createFixture()

	services.keyValueStorage.set('draft/b', 'corrupt')

	expect(createModel().getSnapshot().rows).toMatchObject([
		{ status: 'ready' },
		{ status: 'unreadable' }
	])
})

test('an unreadable record can be deleted', () => {
	const { services, createModel } = createFixture()
	services.keyValueStorage.set('draft/b', 'corrupt')

	createModel().deleteDraft('b')

	expect(services.keyValueStorage.getAllKeys()).not.toContain('draft/b')
})

test('opening another drawing asks before it discards a placement that no draft holds', () => {
	const { stores, createModel, draft } = createFixture()
	stores.drawings.saveOpenDrawing({ ...toOpenDrawing(draft), overlay: { ...draft.overlay, x: 10 } })
	const model = createModel()
	const openDrawing = jest.fn()

	model.confirmDrawingChange(openDrawing)

	expect(model.getSnapshot().sheet.kind).toBe('discard')
	expect(openDrawing).not.toHaveBeenCalled()
})

test('opening another drawing does not ask if a draft holds the placement', () => {
	const { stores, createModel, draft } = createFixture()
	stores.drawings.saveOpenDrawing(toOpenDrawing(draft))
	const openDrawing = jest.fn()

	createModel().confirmDrawingChange(openDrawing)

	expect(openDrawing).toHaveBeenCalled()
})

test('opening the draft of a moved open drawing asks about going back to its point', () => {
	const { stores, createModel, draft } = createFixture()
	stores.drawings.saveOpenDrawing({ ...toOpenDrawing(draft), overlay: { ...draft.overlay, x: 10 } })
	const model = createModel()

	model.confirmDrawingChange(jest.fn(), draft.id)

	expect(model.getSnapshot().sheet.kind).toBe('revert')
})

test('a failed rename keeps its sheet open', () => {
	const { services, createModel, draft } = createFixture()
	const model = createModel()
	model.openSheet({ kind: 'rename', draft })
	services.keyValueStorage.failWrites = true

	model.renameDraft(draft, 'Quince')

	expect(model.getSnapshot().sheet.kind).toBe('rename')
})
