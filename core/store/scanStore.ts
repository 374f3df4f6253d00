import type { Services } from '../services/services'
import { scanSchema, type Scan } from '../storage/schemas/scan'
import { FileRecordStore } from './FileRecordStore'

/** Holds the scan in progress. */
export function createScanStore(services: Services): FileRecordStore<Scan> {
	return new FileRecordStore(services, {
		tableName: 'scan',
		schema: scanSchema,
		fileDirectory: 'scans',
		listFiles: scan =>
			[scan.rawUri, scan.thumbnailUri, scan.outputUri].filter(path => path !== null)
	})
}
