import type { Services } from '../services/services'
import { attemptCleanup } from '../storage/attemptCleanup'
import { CaptureStore } from './captures/CaptureStore'
import { DrawingStore } from './DrawingStore'
import { EntitlementStore } from './EntitlementStore'
import { deleteOrphanFiles } from './orphanFiles'
import { PermissionStore } from './PermissionStore'
import { PurchaseStore } from './PurchaseStore'
import { ReferenceStore } from './ReferenceStore'
import { createScanStore } from './scanStore'
import { SettingsStore } from './SettingsStore'
import { createSignatureStore } from './signatureStore'

export type Stores = ReturnType<typeof openStores>

/** Loads the stored records and deletes the files that an earlier launch left behind. */
export function openStores(services: Services) {
	const settings = new SettingsStore(services.keyValueStorage)
	const permissions = new PermissionStore(services.permissions)
	const drawings = new DrawingStore(services)
	const entitlement = new EntitlementStore(services)
	const stores = {
		settings,
		permissions,
		drawings,
		references: new ReferenceStore(services, drawings),
		captures: new CaptureStore(services, settings, permissions),
		scan: createScanStore(services),
		signature: createSignatureStore(services),
		entitlement,
		purchases: new PurchaseStore(services.billing, entitlement)
	}

	const fileOwners = [stores.drawings, stores.references, stores.scan, stores.signature]
	attemptCleanup(() => deleteOrphanFiles(services.fileStorage, fileOwners))
	attemptCleanup(() => services.fileStorage.deleteStaleTemporaryFiles())
	return stores
}
