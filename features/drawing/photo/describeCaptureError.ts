import { commonText } from '../../../core/i18n/commonText'
import { drawingText } from '../../../core/i18n/drawingText'
import { getErrorCode } from '../../../core/services/serviceError'

/** Returns the user's message for a failure to take or store a camera frame. */
export function describeCaptureError(error: unknown): string {
	return getErrorCode(error) === 'storageFull' ? commonText.storageFull : drawingText.cameraFailed
}
