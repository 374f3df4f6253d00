import { createFakeServices, restartFakeServices } from '../../dev/createFakeServices'
import version1 from '../storage/fixtures/version1.json'
import { openStores } from './stores'

// version1.json is what released apps hold. Never edit it: a format change adds a new fixture.
const RECORD_KEYS = Object.keys(version1.records)

function createServicesWithFixture() {
	const services = createFakeServices()
	for (const key of RECORD_KEYS)
		services.keyValueStorage.set(key, JSON.stringify(version1.records[key]))
	for (const path of version1.filePaths) services.fileStorage.writeBytes(path, Uint8Array.of(1))
	// A restart also changes the absolute location of the document directory.
	return restartFakeServices(services)
}

function loadRecords(services) {
	const stores = openStores(services)
	const { references } = stores.references.getSnapshot()
	return {
		'reference/r1': references.get('r1'),
		'reference/builtin-pears': references.get('builtin-pears'),
		'draft/d1': stores.drawings.findDraft('d1'),
		'openDrawing/current': stores.drawings.getSnapshot().openDrawing,
		'capture/c1': stores.captures.getSnapshot().captures[0],
		'scan/current': stores.scan.getSnapshot().record,
		'signature/current': stores.signature.getSnapshot().record,
		'settings/current': stores.settings.getSnapshot(),
		'entitlement/current': stores.entitlement.getSnapshot().entitlement
	}
}

function getFixtureRecords(keys) {
	return Object.fromEntries(keys.map(key => [key, version1.records[key].data]))
}

test('everything that format version 1 stores opens whole', () => {
	expect(loadRecords(createServicesWithFixture())).toEqual(getFixtureRecords(RECORD_KEYS))
})

test('opening keeps every stored file', () => {
	const services = createServicesWithFixture()

	openStores(services)

	expect(services.fileStorage.listStoredFiles()).toEqual(version1.filePaths)
})

test('everything opens on a full disk', () => {
	const services = createServicesWithFixture()

	services.settings.updateSettings({ freeByteCount: 0 })

	expect(loadRecords(services)).toEqual(getFixtureRecords(RECORD_KEYS))
})

test('everything opens although leftover files cannot be deleted', () => {
	jest.spyOn(console, 'warn').mockImplementation(() => {})
	const services = createServicesWithFixture()
	for (const path of version1.filePaths.filter(path => !path.startsWith('captures/')))
		services.fileStorage.writeBytes(`${path}.orphan`, Uint8Array.of(1))

	services.fileStorage.deleteFile = () => {
		throw new Error('Operation not permitted')
	}

	expect(loadRecords(services)).toEqual(getFixtureRecords(RECORD_KEYS))
})

test('missing files cause no record to be deleted', () => {
	const services = createServicesWithFixture()
	services.disk.files.clear()

	openStores(services)

	expect(services.keyValueStorage.getAllKeys()).toEqual(RECORD_KEYS)
})

describe.each(RECORD_KEYS)('with a corrupt %s record', corruptKey => {
	function createCorruptServices() {
		const services = createServicesWithFixture()
		services.keyValueStorage.set(corruptKey, '{"version":1,"da')
		return services
	}

	test('the other records open', () => {
		const otherKeys = RECORD_KEYS.filter(key => key !== corruptKey)

		expect(loadRecords(createCorruptServices())).toMatchObject(getFixtureRecords(otherKeys))
	})

	test('no record or file is deleted', () => {
		const services = createCorruptServices()

		openStores(services)

		expect(services.keyValueStorage.getAllKeys()).toEqual(RECORD_KEYS)
		expect(services.fileStorage.listStoredFiles()).toEqual(version1.filePaths)
	})
})
