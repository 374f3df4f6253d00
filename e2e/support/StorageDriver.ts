import type { Page } from '@playwright/test'

import type { SavedFile, SavedFileDestination } from '../../dev/SavedFileLog'

/** Reads and changes the app's storage directly. The app reads changed records after a restart. */
export class StorageDriver {
	constructor(private readonly page: Page) {}

	/** Returns the text of every record whose key starts with `keyPrefix`, by key. */
	readRawRecords(keyPrefix = ''): Promise<Record<string, string>> {
		return this.page.evaluate(prefix => {
			const entries = [...window.fakeServices.disk.records]
			return Object.fromEntries(entries.filter(([key]) => key.startsWith(prefix)))
		}, keyPrefix)
	}

	/** Returns the `data` of every record in the `RecordTable` named `tableName`. */
	async readRecords<Data>(tableName: string): Promise<Data[]> {
		const textsByKey = await this.readRawRecords(`${tableName}/`)
		return Object.values(textsByKey).map(text => JSON.parse(text).data)
	}

	/** A null text removes the record. */
	writeRawRecords(textsByKey: Record<string, string | null>): Promise<void> {
		return this.page.evaluate(texts => {
			const { records } = window.fakeServices.disk
			for (const [key, text] of Object.entries(texts)) {
				if (text === null) records.delete(key)
				else records.set(key, text)
			}
		}, textsByKey)
	}

	/** Returns the sorted paths, relative to the document directory, that start with `pathPrefix`. */
	async listFiles(pathPrefix = ''): Promise<string[]> {
		const paths = await this.page.evaluate(() => window.fakeServices.fileStorage.listStoredFiles())
		return paths.filter(path => path.startsWith(pathPrefix)).sort()
	}

	listTemporaryFiles(): Promise<string[]> {
		return this.page.evaluate(() => window.fakeServices.fileStorage.listTemporaryFiles())
	}

	readFile(path: string): Promise<Uint8Array> {
		return this.page.evaluate(value => window.fakeServices.fileStorage.readStoredFile(value), path)
	}

	writeFile(path: string, bytes: Uint8Array): Promise<void> {
		return this.page.evaluate(
			file => window.fakeServices.fileStorage.writeBytes(file.path, file.bytes),
			{ path, bytes: new Uint8Array(bytes) }
		)
	}

	deleteFile(path: string): Promise<void> {
		return this.page.evaluate(value => window.fakeServices.fileStorage.deleteFile(value), path)
	}

	/** Returns the files that reached `destination`, oldest first. */
	listSavedFiles(destination: SavedFileDestination): Promise<SavedFile[]> {
		return this.page.evaluate(
			value => window.fakeServices.disk.savedFileLog.listFiles(value),
			destination
		)
	}

	/** Waits until `destination` has a file at `index`, counted from the oldest, and returns it. */
	async waitForSavedFile(destination: SavedFileDestination, index = 0): Promise<SavedFile> {
		const handle = await this.page.waitForFunction(
			query => window.fakeServices.disk.savedFileLog.listFiles(query.destination)[query.index],
			{ destination, index },
			{ polling: 100 }
		)
		return handle.jsonValue()
	}
}
