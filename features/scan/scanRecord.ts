import type { ShowNotice } from '../../core/components/toast/notice'
import { saveOrNotify } from '../../core/components/toast/saveOrNotify'
import type { FileStorage } from '../../core/services/fileStorage'
import type { Scan } from '../../core/storage/schemas/scan'
import type { Signature } from '../../core/storage/schemas/signature'
import type { ScanStore } from '../../core/store/scanStore'
import type { Stores } from '../../core/store/stores'

export function hasScanFiles(fileStorage: FileStorage, scan: Scan): boolean {
	const paths = [scan.rawUri, scan.previewUri, scan.warpedUri]
	return paths.every(path => path === null || fileStorage.hasFile(path))
}

/** Returns true if `scan` can be continued and has not reached the photo library as it is. */
export function isUnsavedScan(fileStorage: FileStorage, scan: Scan | null): scan is Scan {
	return scan !== null && scan.outputUri === null && hasScanFiles(fileStorage, scan)
}

export function isChangedBy(scan: Scan, changes: Partial<Scan>): boolean {
	return JSON.stringify({ ...scan, ...changes }) !== JSON.stringify(scan)
}

/** Stores `changes`, which make the scan unsaved. Returns false if they were not stored. */
export function editScan(
	store: ScanStore,
	changes: Partial<Scan>,
	showNotice: ShowNotice
): boolean {
	const { record } = store.getSnapshot()
	if (!record) return false
	if (!isChangedBy(record, changes)) return true
	return saveOrNotify(
		() => store.saveRecord({ ...record, ...changes, outputUri: null }),
		showNotice
	)
}

/** Returns null if there is no signature or its file is missing. */
export function findUsableSignature(
	fileStorage: FileStorage,
	store: Stores['signature']
): Signature | null {
	const { record } = store.getSnapshot()
	return record && fileStorage.hasFile(record.pngUri) ? record : null
}
