const DATABASE_NAME = 'underdraw-dev'
const STORE_NAME = 'entries'

type MapKey = string | number
type WriteOperation = (store: IDBObjectStore) => void

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
	return new Promise((resolve, reject) => {
		request.onsuccess = () => resolve(request.result)
		request.onerror = () => reject(request.error)
	})
}

/** A map that is read from memory and copies each change to the key `[name, key]` of the store. */
class PersistentMap<Key extends MapKey, Value> extends Map<Key, Value> {
	constructor(
		private readonly name: string,
		entries: [Key, Value][],
		private readonly write: (operation: WriteOperation) => void
	) {
		super()
		for (const [key, value] of entries) super.set(key, value)
	}

	override set(key: Key, value: Value): this {
		this.write(store => store.put([key, value], [this.name, key]))
		return super.set(key, value)
	}

	override delete(key: Key): boolean {
		this.write(store => store.delete([this.name, key]))
		return super.delete(key)
	}
}

/** Maps that survive a reload. They share one IndexedDB store, so writes commit in call order. */
export class BrowserDatabase {
	private isClosed = false

	private constructor(private readonly database: IDBDatabase) {}

	static async open(): Promise<BrowserDatabase> {
		const request = indexedDB.open(DATABASE_NAME)
		request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME)
		return new BrowserDatabase(await awaitRequest(request))
	}

	async loadMap<Key extends MapKey, Value>(name: string): Promise<Map<Key, Value>> {
		// IndexedDB sorts an array after every string and number.
		const keyRange = IDBKeyRange.bound([name], [name, []])
		const entries = await awaitRequest(this.openStore('readonly').getAll(keyRange))
		return new PersistentMap<Key, Value>(name, entries, operation => this.commitWrite(operation))
	}

	/** Discards later writes and resolves when the earlier ones are committed. */
	async close(): Promise<void> {
		this.isClosed = true
		// A read starts only after every earlier write to its store has finished.
		await awaitRequest(this.openStore('readonly').count())
	}

	private commitWrite(operation: WriteOperation): void {
		if (this.isClosed) return
		const store = this.openStore('readwrite')
		operation(store)
		store.transaction.commit()
	}

	private openStore(mode: IDBTransactionMode): IDBObjectStore {
		return this.database.transaction(STORE_NAME, mode).objectStore(STORE_NAME)
	}
}
