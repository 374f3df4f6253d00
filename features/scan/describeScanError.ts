import { commonText } from '../../core/i18n/commonText'
import { scanText } from '../../core/i18n/scanText'
import { getErrorCode } from '../../core/services/serviceError'

/** Returns the user's explanation of a failure to rectify, save or share a scan. */
export function describeScanError(error: unknown): string {
	switch (getErrorCode(error)) {
		case 'storageFull':
			return commonText.storageFull
		case 'permissionDenied':
			return scanText.failures.permissionDenied
		case 'fileMissing':
			return scanText.failures.fileMissing
		default:
			return scanText.failures.unknown
	}
}
