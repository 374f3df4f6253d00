import type { FileStorage } from '../services/fileStorage'
import type { Services } from '../services/services'
import { RecordTable, SINGLE_RECORD_ID } from '../storage/RecordTable'
import {
	draftSchema,
	isSamePlacement,
	openDrawingSchema,
	type Draft,
	type OpenDrawing
} from '../storage/schemas/drawing'
import type { FileOwner } from './FileOwner'
import { Store } from './Store'

type Snapshot = {
	/** Newest first. */
	drafts: Draft[]
	unreadableDraftIds: string[]
	/** The autosaved drawing that "Continue drawing" opens. */
	openDrawing: OpenDrawing | null
}

function sortNewestFirst(drafts: Draft[]): Draft[] {
	return drafts.sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
}

/** Drafts, the open drawing and their anchor photos. A failed write throws and changes nothing. */
export class DrawingStore extends Store<Snapshot> implements FileOwner {
	readonly fileDirectory = 'anchors'
	private readonly fileStorage: FileStorage
	private readonly draftTable: RecordTable<Draft>
	private readonly openDrawingTable: RecordTable<OpenDrawing>

	constructor({ keyValueStorage, fileStorage }: Pick<Services, 'keyValueStorage' | 'fileStorage'>) {
		const draftTable = new RecordTable(keyValueStorage, 'draft', draftSchema)
		const openDrawingTable = new RecordTable(keyValueStorage, 'openDrawing', openDrawingSchema)
		const { records, unreadableIds } = draftTable.readAll()
		super({
			drafts: sortNewestFirst(records),
			unreadableDraftIds: unreadableIds,
			openDrawing: openDrawingTable.readRecord(SINGLE_RECORD_ID)
		})
		this.fileStorage = fileStorage
		this.draftTable = draftTable
		this.openDrawingTable = openDrawingTable
	}

	findDraft(id: string): Draft | undefined {
		return this.getSnapshot().drafts.find(draft => draft.id === id)
	}

	/** Keeps a replaced anchor photo for Undo; the caller releases it with `deleteUnusedAnchors`. */
	saveDraft(draft: Draft): void {
		this.draftTable.writeRecord(draft.id, draft)
		const otherDrafts = this.getSnapshot().drafts.filter(({ id }) => id !== draft.id)
		this.updateSnapshot({ drafts: sortNewestFirst([draft, ...otherDrafts]) })
	}

	renameDraft(draft: Draft, name: string): void {
		this.saveDraft({ ...draft, name })
		const { openDrawing } = this.getSnapshot()
		if (openDrawing?.id === draft.id) this.saveOpenDrawing({ ...openDrawing, name })
	}

	/** Deletes a readable or unreadable draft, and the open drawing if it is the same drawing. */
	deleteDraft(id: string): void {
		const previousFiles = this.listUsedFiles()
		const { drafts, unreadableDraftIds, openDrawing } = this.getSnapshot()
		this.draftTable.deleteRecord(id)
		this.updateSnapshot({
			drafts: drafts.filter(draft => draft.id !== id),
			unreadableDraftIds: unreadableDraftIds.filter(unreadableId => unreadableId !== id)
		})
		if (openDrawing?.id === id) this.deleteOpenDrawing()
		this.deleteUnusedAnchors(previousFiles)
	}

	/** Releases the previous anchor photo only if `openDrawing` is a different drawing. */
	saveOpenDrawing(openDrawing: OpenDrawing): void {
		const previous = this.getSnapshot().openDrawing
		this.openDrawingTable.writeRecord(SINGLE_RECORD_ID, openDrawing)
		this.updateSnapshot({ openDrawing })
		if (previous?.anchor && previous.id !== openDrawing.id) {
			this.deleteUnusedAnchors([previous.anchor.anchorPhotoUri])
		}
	}

	deleteOpenDrawing(): void {
		const previousFiles = this.listUsedFiles()
		this.openDrawingTable.deleteRecord(SINGLE_RECORD_ID)
		this.updateSnapshot({ openDrawing: null })
		this.deleteUnusedAnchors(previousFiles)
	}

	/** Returns true if the open drawing has a placement that no draft holds. */
	hasUnsavedPlacement(): boolean {
		const { openDrawing } = this.getSnapshot()
		if (!openDrawing) return false
		const draft = this.findDraft(openDrawing.id)
		return !draft || !isSamePlacement(draft.overlay, openDrawing.overlay)
	}

	listUsedReferenceIds(): string[] {
		const { drafts, openDrawing } = this.getSnapshot()
		const drawings = openDrawing ? [...drafts, openDrawing] : drafts
		return drawings.map(drawing => drawing.overlay.referenceId)
	}

	/** Deletes those of `paths` that no draft and no open drawing uses. */
	deleteUnusedAnchors(paths: Iterable<string>): void {
		const usedPaths = new Set(this.listUsedFiles())
		for (const path of paths) {
			if (!usedPaths.has(path)) this.fileStorage.deleteFile(path)
		}
	}

	listUsedFiles(): string[] {
		const { drafts, openDrawing } = this.getSnapshot()
		const anchors = openDrawing?.anchor ? [...drafts, openDrawing.anchor] : drafts
		return anchors.map(anchor => anchor.anchorPhotoUri)
	}

	hasUnreadableRecords(): boolean {
		return (
			this.getSnapshot().unreadableDraftIds.length > 0 ||
			this.openDrawingTable.hasUnreadableRecords()
		)
	}
}
