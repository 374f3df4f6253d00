export type Notice = {
	kind: 'success' | 'error' | 'info'
	title: string
	detail?: string
	action?: { label: string; onPress: () => void }
}

/** Models receive this function instead of importing `showToast`, so they stay free of React. */
export type ShowNotice = (notice: Notice) => void
