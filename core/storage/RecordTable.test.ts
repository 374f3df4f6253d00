import * as z from 'zod'

import { FakeKeyValueStorage } from '../../dev/keyValueStorage.fake'
import { RecordTable } from './RecordTable'

function createTable() {
	const storage = new FakeKeyValueStorage()
	return { storage, table: new RecordTable(storage, 'item', z.object({ count: z.int().max(9) })) }
}

test('a written record is read back', () => {
	const { table } = createTable()

	table.writeRecord('a', { count: 1 })

	expect(table.readRecord('a')).toEqual({ count: 1 })
})

test('writeRecord refuses a record that fails the schema', () => {
	const { table } = createTable()

	expect(() => table.writeRecord('a', { count: 10 })).toThrow()
})

test.each([
	['invalid JSON', '{"version":1,"da'],
	['a later format version', '{"version":2,"data":{"count":1}}'],
	['a value out of range', '{"version":1,"data":{"count":10}}']
])('a record with %s is reported while its neighbor loads', (_, text) => {
	const { storage, table } = createTable()
	table.writeRecord('valid', { count: 1 })
	storage.set('item/invalid', text)

	expect(table.readAll()).toEqual({ records: [{ count: 1 }], unreadableIds: ['invalid'] })
})

test('writing over an unreadable record keeps its text under another key', () => {
	const { storage, table } = createTable()
	storage.set('item/a', 'corrupt')

	table.writeRecord('a', { count: 1 })

	expect(storage.getAllKeys().map(key => storage.getString(key))).toContain('corrupt')
})
