import type { ZodType } from 'zod'

import type { FileStorage } from '../services/fileStorage'
import type { Services } from '../services/services'
import { RecordTable, SINGLE_RECORD_ID } from '../storage/RecordTable'
import type { FileOwner } from './FileOwner'
import { Store } from './Store'

type Definition<Data> = {
	tableName: string
	schema: ZodType<Data>
	fileDirectory: string
	listFiles: (record: Data) => string[]
}

/** Holds at most one record, and deletes each file when the record stops referring to it. */
export class FileRecordStore<Data> extends Store<{ record: Data | null }> implements FileOwner {
	readonly fileDirectory: string
	private readonly fileStorage: FileStorage
	private readonly table: RecordTable<Data>
	private readonly listFiles: (record: Data) => string[]

	constructor(
		{ keyValueStorage, fileStorage }: Pick<Services, 'keyValueStorage' | 'fileStorage'>,
		definition: Definition<Data>
	) {
		const table = new RecordTable(keyValueStorage, definition.tableName, definition.schema)
		super({ record: table.readRecord(SINGLE_RECORD_ID) })
		this.fileDirectory = definition.fileDirectory
		this.fileStorage = fileStorage
		this.table = table
		this.listFiles = definition.listFiles
	}

	/** If the write fails, deletes the new files of `record`, keeps the previous record and throws. */
	saveRecord(record: Data): void {
		const affectedPaths = [...this.listUsedFiles(), ...this.listFiles(record)]
		try {
			this.table.writeRecord(SINGLE_RECORD_ID, record)
			this.updateSnapshot({ record })
		} finally {
			this.deleteUnusedFiles(affectedPaths)
		}
	}

	deleteRecord(): void {
		const affectedPaths = this.listUsedFiles()
		this.table.deleteRecord(SINGLE_RECORD_ID)
		this.updateSnapshot({ record: null })
		this.deleteUnusedFiles(affectedPaths)
	}

	listUsedFiles(): string[] {
		const { record } = this.getSnapshot()
		return record === null ? [] : this.listFiles(record)
	}

	hasUnreadableRecords(): boolean {
		return this.table.hasUnreadableRecords()
	}

	private deleteUnusedFiles(paths: string[]): void {
		const usedPaths = this.listUsedFiles()
		for (const path of paths) {
			if (!usedPaths.includes(path)) this.fileStorage.deleteFile(path)
		}
	}
}
