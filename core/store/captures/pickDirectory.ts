import type { ShowNotice } from '../../components/toast/notice'
import { captureText } from '../../i18n/captureText'
import type { FolderSink, PickedDirectory } from '../../services/folderSink'

/** Resolves null if the user cancels, or if the picker fails, which it tells the user. */
export async function pickDirectoryOrNotify(
	folderSink: FolderSink,
	showNotice: ShowNotice
): Promise<PickedDirectory | null> {
	try {
		return await folderSink.pickDirectory()
	} catch {
		showNotice({ kind: 'error', ...captureText.pickerFailed })
		return null
	}
}
