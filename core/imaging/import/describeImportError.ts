import { importText } from '../../i18n/importText'
import { getErrorCode } from '../../services/serviceError'
import {
	ImportError,
	MAX_IMPORT_MEGABYTES,
	MAX_IMPORT_MEGAPIXELS,
	type ImportErrorCode
} from './importError'

const CONTENT_MESSAGES: Record<ImportErrorCode, string> = {
	empty: importText.empty,
	truncated: importText.truncated,
	unsupported: importText.unsupported,
	svg: importText.svg,
	tooManyBytes: importText.tooManyBytes(MAX_IMPORT_MEGABYTES),
	tooManyPixels: importText.tooManyPixels(MAX_IMPORT_MEGAPIXELS)
}

/** Returns the user's message for a rejection of `importImage` or `ImagePicker.pickImage`. */
export function describeImportError(error: unknown): string {
	if (error instanceof ImportError) return CONTENT_MESSAGES[error.code]

	switch (getErrorCode(error)) {
		case 'imageUndecodable':
			return importText.undecodable
		case 'storageFull':
			return importText.storageFull
		case 'fileMissing':
			return importText.fileMissing
		case 'permissionDenied':
			return importText.cameraDenied
		default:
			return importText.unknown
	}
}
