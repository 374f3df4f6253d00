import type { ZodType } from 'zod'

import type { KeyValueStorage } from '../services/keyValueStorage'
import { ServiceError } from '../services/serviceError'
import { createId } from './createId'

const FORMAT_VERSION = 1

/** The ID of the record in a table that holds only one. */
export const SINGLE_RECORD_ID = 'current'

type TableContent<Data> = { records: Data[]; unreadableIds: string[] }

/**
 * Records of one type, each under the key `<name>/<id>` as `{ version, data }` JSON. A record that
 * is not valid JSON, has another version or fails `schema` is unreadable: it is reported and kept.
 */
export class RecordTable<Data> {
	constructor(
		private readonly storage: KeyValueStorage,
		private readonly name: string,
		private readonly schema: ZodType<Data>
	) {}

	/** Returns null if the record is absent or unreadable. */
	readRecord(id: string): Data | null {
		const text = this.storage.getString(this.getKey(id))
		return text === undefined ? null : this.parseRecord(text)
	}

	readAll(): TableContent<Data> {
		const content: TableContent<Data> = { records: [], unreadableIds: [] }
		for (const id of this.listIds()) {
			const record = this.readRecord(id)
			if (record === null) content.unreadableIds.push(id)
			else content.records.push(record)
		}
		return content
	}

	hasUnreadableRecords(): boolean {
		return this.readAll().unreadableIds.length > 0
	}

	/**
	 * Throws if `record` fails the schema or the write fails. An unreadable record under `id` is
	 * first copied to a new ID, so that it is never overwritten.
	 */
	writeRecord(id: string, record: Data): void {
		const text = JSON.stringify({ version: FORMAT_VERSION, data: this.schema.parse(record) })
		const previousText = this.storage.getString(this.getKey(id))
		if (previousText !== undefined && this.parseRecord(previousText) === null) {
			this.writeText(`${id}.unreadable.${createId()}`, previousText)
		}
		this.writeText(id, text)
	}

	deleteRecord(id: string): void {
		this.storage.remove(this.getKey(id))
	}

	private writeText(id: string, text: string): void {
		const key = this.getKey(id)
		try {
			this.storage.set(key, text)
		} catch (cause) {
			// With a valid key, MMKV fails when it cannot grow its file.
			throw new ServiceError('storageFull', `Cannot write the record with key=${key}`, { cause })
		}
	}

	private listIds(): string[] {
		const prefix = this.getKey('')
		return this.storage
			.getAllKeys()
			.filter(key => key.startsWith(prefix))
			.map(key => key.slice(prefix.length))
	}

	private getKey(id: string): string {
		return `${this.name}/${id}`
	}

	private parseRecord(text: string): Data | null {
		try {
			const { version, data } = JSON.parse(text)
			return version === FORMAT_VERSION ? this.schema.parse(data) : null
		} catch {
			return null
		}
	}
}
