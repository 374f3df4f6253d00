import type { ShareSheet } from '../core/services/shareSheet'
import type { FakeFileStorage } from './fileStorage.fake'
import type { SavedFile, SavedFileLog } from './SavedFileLog'

export class FakeShareSheet implements ShareSheet {
	constructor(
		private readonly fileStorage: FakeFileStorage,
		private readonly savedFileLog: SavedFileLog
	) {}

	async shareFile(path: string): Promise<void> {
		this.savedFileLog.addFile('shareSheet', path, this.fileStorage.readStoredFile(path))
	}

	listSharedFiles(): SavedFile[] {
		return this.savedFileLog.listFiles('shareSheet')
	}
}
