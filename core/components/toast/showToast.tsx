import { AccessibilityInfo, Platform } from 'react-native'
import { toast } from 'sonner-native'

import type { Notice } from './notice'
import { ToastCard } from './ToastCard'

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 6000

export function dismissToast(title: string): void {
	toast.dismiss(title)
}

export function showToast(notice: Notice): void {
	const defaultDurationMs = notice.detail || notice.action ? LONG_DURATION_MS : SHORT_DURATION_MS
	toast.custom(<ToastCard notice={notice} onDismiss={() => dismissToast(notice.title)} />, {
		// A repeated notice replaces its predecessor instead of stacking.
		id: notice.title,
		// This handler also receives a tap on the action, and would remove the button before its press.
		onPress: notice.action ? undefined : () => dismissToast(notice.title),
		duration: notice.durationMs ?? defaultDurationMs
	})
	// The toaster's live region is announced on Android only.
	if (Platform.OS === 'ios') {
		AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.detail ?? ''}`)
	}
}
