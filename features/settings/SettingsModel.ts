import type { ShowNotice } from '../../core/components/toast/notice'
import { saveOrNotify } from '../../core/components/toast/saveOrNotify'
import type { FolderSink } from '../../core/services/folderSink'
import type { Settings } from '../../core/storage/schemas/settings'
import { isAccessExpired } from '../../core/store/captures/destination'
import { pickDirectoryOrNotify } from '../../core/store/captures/pickDirectory'
import type { SettingsStore } from '../../core/store/SettingsStore'
import { Store } from '../../core/store/Store'

type Snapshot = Pick<Settings, 'appearance' | 'captureDestination'> & { isAccessExpired: boolean }

function readSnapshot(store: SettingsStore, folderSink: FolderSink): Snapshot {
	const settings = store.getSnapshot()
	const { appearance, captureDestination } = settings
	return { appearance, captureDestination, isAccessExpired: isAccessExpired(settings, folderSink) }
}

export class SettingsModel extends Store<Snapshot> {
	private isPickerOpen = false

	constructor(
		private readonly settings: SettingsStore,
		private readonly folderSink: FolderSink,
		private readonly showNotice: ShowNotice
	) {
		super(readSnapshot(settings, folderSink))
	}

	selectAppearance(appearance: Settings['appearance']): void {
		this.saveSettings({ appearance })
	}

	/** `folder` returns to the last directory, or opens the picker if none is accessible. */
	async selectDestinationType(type: Settings['captureDestination']['type']): Promise<void> {
		const { captureDestination } = this.getSnapshot()
		const { folderUri } = captureDestination
		const hasDirectory = folderUri !== null && this.folderSink.hasAccess(folderUri)
		if (type === 'folder' && !hasDirectory) await this.pickDirectory()
		else this.saveSettings({ captureDestination: { ...captureDestination, type } })
	}

	/** Leaves the destination unchanged if the user cancels. */
	async pickDirectory(): Promise<void> {
		if (this.isPickerOpen) return
		this.isPickerOpen = true
		const directory = await pickDirectoryOrNotify(this.folderSink, this.showNotice)
		this.isPickerOpen = false
		if (!directory) return

		const { uri: folderUri, displayName: folderName } = directory
		this.saveSettings({ captureDestination: { type: 'folder', folderUri, folderName } })
	}

	private saveSettings(changes: Partial<Settings>): void {
		saveOrNotify(() => this.settings.updateSettings(changes), this.showNotice)
		this.updateSnapshot(readSnapshot(this.settings, this.folderSink))
	}
}
