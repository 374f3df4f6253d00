import { createFakeServices } from '../../dev/createFakeServices'
import { storeSampleDraft } from '../../dev/jest/sampleRecords'
import { openStores } from './stores'

const ORPHAN_PATH = 'anchors/orphan.jpg'

function createServicesWithOrphan() {
	const services = createFakeServices()
	storeSampleDraft(services.fileStorage, openStores(services), 'a')
	const usedPaths = services.fileStorage.listStoredFiles()
	services.fileStorage.writeBytes(ORPHAN_PATH, Uint8Array.of(1))
	return { services, usedPaths }
}

test('a launch deletes only the files that no record uses', () => {
	const { services, usedPaths } = createServicesWithOrphan()

	openStores(services)

	expect(services.fileStorage.listStoredFiles()).toEqual(usedPaths)
})

test('a launch deletes nothing while a record is unreadable', () => {
	const { services } = createServicesWithOrphan()
	services.keyValueStorage.set('draft/b', 'corrupt')

	openStores(services)

	expect(services.fileStorage.hasFile(ORPHAN_PATH)).toBe(true)
})

test('a launch deletes nothing if the record storage is empty', () => {
	const { services } = createServicesWithOrphan()
	services.disk.records.clear()

	openStores(services)

	expect(services.fileStorage.hasFile(ORPHAN_PATH)).toBe(true)
})
