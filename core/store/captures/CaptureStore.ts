import type { Services } from '../../services/services'
import { RecordTable } from '../../storage/RecordTable'
import { captureSchema, type Capture } from '../../storage/schemas/capture'
import type { PermissionStore } from '../PermissionStore'
import type { SettingsStore } from '../SettingsStore'
import { Store } from '../Store'

export class CaptureStore extends Store<{ captures: Capture[] }> {
	constructor(
		services: Services,
		private readonly settings: SettingsStore,
		private readonly permissions: PermissionStore
	) {
		const table = new RecordTable(services.keyValueStorage, 'capture', captureSchema)
		super({ captures: table.readAll().records })
	}
}
