import { ServiceError, type ServiceErrorCode } from '../serviceError'

/** Expo has no code for a full disk. It passes on the text of `errno` or of Cocoa's error 640. */
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|enough space|out of space/i

/** Expo derives codes from class names: `PickerCancelledException` has `ERR_PICKER_CANCELLED`. */
export function hasNativeCode(error: unknown, codes: string[]): boolean {
	return error instanceof Error && 'code' in error && codes.includes(String(error.code))
}

export function convertNativeError(error: unknown, fallbackCode: ServiceErrorCode): ServiceError {
	if (error instanceof ServiceError) return error
	const message = String(error)
	const code = STORAGE_FULL_PATTERN.test(message) ? 'storageFull' : fallbackCode
	return new ServiceError(code, message, { cause: error })
}
