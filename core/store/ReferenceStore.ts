import type { FileStorage } from '../services/fileStorage'
import type { Services } from '../services/services'
import { RecordTable } from '../storage/RecordTable'
import { referenceSchema, type Reference } from '../storage/schemas/reference'
import type { DrawingStore } from './DrawingStore'
import type { FileOwner } from './FileOwner'
import { Store } from './Store'

/** References and their files. A reference exists while it is listed as recent or a drawing uses it. */
export class ReferenceStore
	extends Store<{ references: ReadonlyMap<string, Reference> }>
	implements FileOwner
{
	readonly fileDirectory = 'references'
	private readonly fileStorage: FileStorage
	private readonly table: RecordTable<Reference>
	private readonly drawings: DrawingStore
	private readonly unreadableCount: number

	constructor(
		{ keyValueStorage, fileStorage }: Pick<Services, 'keyValueStorage' | 'fileStorage'>,
		drawings: DrawingStore
	) {
		const table = new RecordTable(keyValueStorage, 'reference', referenceSchema)
		const { records, unreadableIds } = table.readAll()
		super({ references: new Map(records.map(reference => [reference.id, reference])) })
		this.fileStorage = fileStorage
		this.table = table
		this.drawings = drawings
		this.unreadableCount = unreadableIds.length
		drawings.subscribe(() => this.deleteUnusedReferences())
	}

	/** Returns undefined if the record or its image file is missing. */
	findUsableReference(id: string): Reference | undefined {
		const reference = this.getSnapshot().references.get(id)
		return reference && this.fileStorage.hasFile(reference.localUri) ? reference : undefined
	}

	/** Throws and changes nothing if the write fails. */
	saveReference(reference: Reference): void {
		this.table.writeRecord(reference.id, reference)
		this.updateSnapshot({
			references: new Map(this.getSnapshot().references).set(reference.id, reference)
		})
	}

	removeFromRecents(reference: Reference): void {
		this.saveReference({ ...reference, lastUsedAt: null })
		this.deleteUnusedReferences()
	}

	listUsedFiles(): string[] {
		return [...this.getSnapshot().references.values()].flatMap(({ localUri, thumbnailUri }) => [
			localUri,
			thumbnailUri
		])
	}

	hasUnreadableRecords(): boolean {
		return this.unreadableCount > 0
	}

	private deleteUnusedReferences(): void {
		const references = new Map(this.getSnapshot().references)
		const usedIds = new Set(this.drawings.listUsedReferenceIds())
		const unused = [...references.values()].filter(
			({ id, lastUsedAt }) => lastUsedAt === null && !usedIds.has(id)
		)
		// An unreadable drawing can use any reference.
		if (unused.length === 0 || this.drawings.hasUnreadableRecords()) return

		for (const { id, localUri, thumbnailUri } of unused) {
			this.table.deleteRecord(id)
			references.delete(id)
			this.fileStorage.deleteFile(localUri)
			this.fileStorage.deleteFile(thumbnailUri)
		}
		this.updateSnapshot({ references })
	}
}
