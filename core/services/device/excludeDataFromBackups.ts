import { Directory, Paths } from 'expo-file-system'

import { loadBackupExclusionModule } from '../../../modules/backup-exclusion'

/** Runs at each launch, because iOS can reset the flag. MMKV must have created its directory. */
export async function excludeDataFromBackups(): Promise<void> {
	for (const directory of [Paths.document, new Directory(Paths.document, 'mmkv')]) {
		await loadBackupExclusionModule()?.excludeDirectory(directory.uri)
	}
}
