import type { FileStorage } from '../services/fileStorage'
import type { FileOwner } from './FileOwner'

/**
 * Deletes the files that no record of `owners` uses, which a kill between a file write and its
 * record write leaves. Call it at launch only, while no write is in progress.
 */
export function deleteOrphanFiles(fileStorage: FileStorage, owners: readonly FileOwner[]): void {
	const usedPaths = new Set(owners.flatMap(owner => owner.listUsedFiles()))
	// Empty stores can mean that the record storage failed to load.
	if (usedPaths.size === 0 || owners.some(owner => owner.hasUnreadableRecords())) return

	for (const path of owners.flatMap(owner => fileStorage.listFiles(owner.fileDirectory))) {
		if (!usedPaths.has(path)) fileStorage.deleteFile(path)
	}
}
