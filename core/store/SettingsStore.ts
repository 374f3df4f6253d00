import type { KeyValueStorage } from '../services/keyValueStorage'
import { RecordTable, SINGLE_RECORD_ID } from '../storage/RecordTable'
import { settingsSchema, type Settings } from '../storage/schemas/settings'
import { Store } from './Store'

const DEFAULT_SETTINGS: Settings = {
	captureDestination: { type: 'photos', folderUri: null, folderName: null },
	scanDestination: 'photos',
	appearance: 'system',
	videoMuted: false,
	supportTipSeen: false
}

export class SettingsStore extends Store<Settings> {
	private readonly table: RecordTable<Settings>

	constructor(storage: KeyValueStorage) {
		const table = new RecordTable(storage, 'settings', settingsSchema)
		super(table.readRecord(SINGLE_RECORD_ID) ?? DEFAULT_SETTINGS)
		this.table = table
	}

	/** Throws and changes nothing if the write fails. */
	updateSettings(changes: Partial<Settings>): void {
		this.table.writeRecord(SINGLE_RECORD_ID, { ...this.getSnapshot(), ...changes })
		this.updateSnapshot(changes)
	}
}
