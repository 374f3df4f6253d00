import type { Services } from '../services/services'
import { scanSchema, type Scan } from '../storage/schemas/scan'
import { FileRecordStore } from './FileRecordStore'

export const SCAN_DIRECTORY = 'scans'

export type ScanStore = FileRecordStore<Scan>

export function listScanFiles(scan: Scan): string[] {
	const { rawUri, previewUri, thumbnailUri, warpedUri, outputUri } = scan
	return [rawUri, previewUri, thumbnailUri, warpedUri, outputUri].filter(path => path !== null)
}

/** Holds the scan in progress. */
export function createScanStore(services: Services): ScanStore {
	return new FileRecordStore(services, {
		tableName: 'scan',
		schema: scanSchema,
		fileDirectory: SCAN_DIRECTORY,
		listFiles: listScanFiles
	})
}
