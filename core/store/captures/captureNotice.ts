import type { Notice } from '../../components/toast/notice'
import { captureText } from '../../i18n/captureText'
import type { CaptureError } from '../../storage/schemas/capture'
import type { SaveOutcome } from './CaptureStore'
import { isPhotoLibrary, type Destination } from './destination'

/** Returns the user's words for why a copy to `destination` failed, and for what to do next. */
export function describeFailure(
	error: CaptureError,
	destination: Destination
): { cause: string; remedy: string } {
	const { failures } = captureText
	if (error === 'recordNotWritten') return failures.deviceFull
	if (error === 'storageFull') {
		return isPhotoLibrary(destination) ? failures.deviceFull : failures.directoryFull
	}
	return failures[error]
}

/** `subject` names the capture in the title, such as "Photo" or "Part 2". */
export function createCaptureNotice(
	outcome: SaveOutcome,
	openQueue: () => void,
	subject = captureText.kinds[outcome.kind]
): Notice {
	const { notices } = captureText
	if (outcome.error !== null) {
		return {
			kind: 'error',
			title: notices.notSaved(subject),
			detail: notices.keptInQueue(describeFailure(outcome.error, outcome).cause),
			action: { label: notices.openQueue, onPress: openQueue }
		}
	}

	const title = notices.saved(subject, outcome.destinationName)
	if (outcome.isFallback) return { kind: 'info', title, detail: notices.accessExpired }
	return { kind: 'success', title }
}
