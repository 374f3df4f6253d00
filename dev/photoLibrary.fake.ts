import type { PhotoLibrary } from '../core/services/photoLibrary'
import { ServiceError } from '../core/services/serviceError'
import type { FakeSettingsStore } from './FakeSettingsStore'
import type { FakeFileStorage } from './fileStorage.fake'
import type { SavedFile, SavedFileLog } from './SavedFileLog'

export class FakePhotoLibrary implements PhotoLibrary {
	constructor(
		private readonly settings: FakeSettingsStore,
		private readonly fileStorage: FakeFileStorage,
		private readonly savedFileLog: SavedFileLog
	) {}

	async saveFile(path: string): Promise<void> {
		const { photoLibraryPermission, photoLibraryFails } = this.settings.getSnapshot()
		if (photoLibraryPermission !== 'granted') {
			throw new ServiceError('permissionDenied', `photoLibraryPermission=${photoLibraryPermission}`)
		}
		if (photoLibraryFails) throw new ServiceError('unknown', `Cannot create an asset from ${path}`)
		const bytes = this.fileStorage.readStoredFile(path)
		this.fileStorage.assertFreeSpace(bytes.length)
		this.savedFileLog.addFile('photoLibrary', path, bytes)
	}

	listSavedFiles(): SavedFile[] {
		return this.savedFileLog.listFiles('photoLibrary')
	}
}
