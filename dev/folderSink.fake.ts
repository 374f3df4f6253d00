import type { FolderSink, PickedDirectory } from '../core/services/folderSink'
import { ServiceError } from '../core/services/serviceError'
import type { FakeSettingsStore } from './FakeSettingsStore'
import type { FakeFileStorage } from './fileStorage.fake'
import type { SavedFile, SavedFileLog } from './SavedFileLog'

export class FakeFolderSink implements FolderSink {
	private readonly urisPickedInThisLaunch = new Set<string>()

	constructor(
		private readonly settings: FakeSettingsStore,
		private readonly fileStorage: FakeFileStorage,
		private readonly savedFileLog: SavedFileLog
	) {}

	async pickDirectory(): Promise<PickedDirectory | null> {
		const { pickerCancels, directoryName } = this.settings.getSnapshot()
		if (pickerCancels) return null
		const uri = `content://directories/${encodeURIComponent(directoryName)}`
		this.urisPickedInThisLaunch.add(uri)
		return { uri, displayName: directoryName }
	}

	hasAccess(directoryUri: string): boolean {
		const { directoryAccessExpires } = this.settings.getSnapshot()
		return !directoryAccessExpires || this.urisPickedInThisLaunch.has(directoryUri)
	}

	async write(path: string, directoryUri: string): Promise<void> {
		const bytes = this.fileStorage.readStoredFile(path)
		while (this.settings.getSnapshot().driveState === 'stalled') await this.waitForSettingsChange()
		const { driveState } = this.settings.getSnapshot()
		if (driveState === 'disconnected' || !this.hasAccess(directoryUri)) {
			throw new ServiceError('destinationUnavailable', `Cannot open directoryUri=${directoryUri}`)
		}
		if (driveState === 'full') {
			throw new ServiceError('storageFull', `No space is left in directoryUri=${directoryUri}`)
		}
		this.savedFileLog.addFile('directory', path, bytes, directoryUri)
	}

	/** Returns the files in `directoryUri`, or in every directory if it is omitted. */
	listSavedFiles(directoryUri?: string): SavedFile[] {
		return this.savedFileLog
			.listFiles('directory')
			.filter(file => directoryUri === undefined || file.directoryUri === directoryUri)
	}

	private waitForSettingsChange(): Promise<void> {
		return new Promise(resolve => {
			const unsubscribe = this.settings.subscribe(() => {
				unsubscribe()
				resolve()
			})
		})
	}
}
