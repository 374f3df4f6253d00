import { commonText } from '../../i18n/commonText'
import type { ShowNotice } from './notice'

/** Runs `writeRecord`, a store write. If it throws, tells the user and returns false. */
export function saveOrNotify(writeRecord: () => void, showNotice: ShowNotice): boolean {
	try {
		writeRecord()
		return true
	} catch {
		showNotice({
			kind: 'error',
			title: commonText.changeNotSaved,
			detail: commonText.storageLikelyFull
		})
		return false
	}
}
