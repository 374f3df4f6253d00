import { commonText } from '../../i18n/commonText'
import type { Notice } from './notice'

/** Returns the "Open settings" action if the failure with `errorCode` is a missing permission. */
export function createSettingsAction(
	errorCode: string,
	openSystemSettings: () => void
): Notice['action'] {
	if (errorCode !== 'permissionDenied') return undefined
	return { label: commonText.openSettings, onPress: openSystemSettings }
}
