import type { Notice } from '../../core/components/toast/notice'
import { createSettingsAction } from '../../core/components/toast/settingsAction'
import { captureText } from '../../core/i18n/captureText'
import { describeFailure } from '../../core/store/captures/captureNotice'
import type { SaveOutcome } from '../../core/store/captures/CaptureStore'

function getSubject(outcomes: SaveOutcome[]): string {
	if (outcomes.length === 1) return captureText.kinds[outcomes[0].kind]
	return captureText.captureCount(outcomes.length)
}

/** Summarizes the `outcomes` of one retry, at least one. A failure takes precedence. */
export function createRetryNotice(outcomes: SaveOutcome[], openSystemSettings: () => void): Notice {
	const { notices } = captureText
	const failures = outcomes.filter(outcome => outcome.error !== null)
	const firstError = failures.at(0)?.error
	if (!firstError) {
		const destinationNames = [...new Set(outcomes.map(outcome => outcome.destinationName))]
		return {
			kind: 'success',
			title: notices.saved(getSubject(outcomes), destinationNames.join(', '))
		}
	}

	return {
		kind: 'error',
		title: notices.notSaved(getSubject(failures)),
		detail: describeFailure(firstError, failures[0]).cause,
		action: createSettingsAction(firstError, openSystemSettings)
	}
}
