export type Notice = {
	kind: 'success' | 'error' | 'info'
	title: string
	detail?: string
	/** Replaces the default duration, which depends on the notice's content. */
	durationMs?: number
	action?: { label: string; onPress: () => void }
}

/** Models receive this function instead of importing `showToast`, so they stay free of React. */
export type ShowNotice = (notice: Notice) => void
