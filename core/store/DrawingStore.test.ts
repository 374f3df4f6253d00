import { createFakeServices, restartFakeServices } from '../../dev/createFakeServices'
import { createSampleDraft, storeSampleDraft } from '../../dev/jest/sampleRecords'
import { toOpenDrawing } from '../storage/schemas/drawing'
import { openStores } from './stores'

function createStoresWithDraft() {
	const services = createFakeServices()
	const stores = openStores(services)
	return { services, ...stores, ...storeSampleDraft(services.fileStorage, stores, 'a') }
}

test('a draft survives a restart whole', () => {
	const { services, draft } = createStoresWithDraft()

	expect(openStores(restartFakeServices(services)).drawings.getSnapshot().drafts).toEqual([draft])
})

test('drafts are listed newest first', () => {
	const { drawings } = createStoresWithDraft()

	drawings.saveDraft({ ...createSampleDraft('newer'), updatedAt: '2027-02-01T00:00:00.000Z' })
	drawings.saveDraft({ ...createSampleDraft('older'), updatedAt: '2026-02-01T00:00:00.000Z' })

	expect(drawings.getSnapshot().drafts.map(draft => draft.id)).toEqual(['newer', 'a', 'older'])
})

test('saving one draft writes one record', () => {
	const { services, drawings } = createStoresWithDraft()
	services.keyValueStorage.writeCount = 0

	drawings.saveDraft(createSampleDraft('b'))

	expect(services.keyValueStorage.writeCount).toBe(1)
})

test('renaming a draft renames its open drawing', () => {
	const { drawings, draft } = createStoresWithDraft()
	drawings.saveOpenDrawing(toOpenDrawing(draft))

	drawings.renameDraft(draft, 'Quince')

	expect(drawings.getSnapshot().openDrawing.name).toBe('Quince')
})

test('a reference removed from the recents stays while a draft uses it', () => {
	const { references, reference } = createStoresWithDraft()

	references.removeFromRecents(reference)

	expect(references.findUsableReference(reference.id)).toBeDefined()
})

test('deleting the last draft of a removed reference frees every file', () => {
	const { services, drawings, references, reference } = createStoresWithDraft()
	references.removeFromRecents(reference)

	drawings.deleteDraft('a')

	expect(services.fileStorage.listStoredFiles()).toEqual([])
})

test('deleting a draft keeps a recent reference', () => {
	const { services, drawings, reference } = createStoresWithDraft()

	drawings.deleteDraft('a')

	expect(services.fileStorage.listStoredFiles()).toEqual([
		reference.localUri,
		reference.thumbnailUri
	])
})

test('a removed reference stays while any draft is unreadable', () => {
	const { services, reference } = createStoresWithDraft()
	services.keyValueStorage.set('draft/a', 'corrupt')
	const { references } = openStores(services)

	references.removeFromRecents(reference)

	expect(services.fileStorage.hasFile(reference.localUri)).toBe(true)
})
