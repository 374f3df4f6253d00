export const commonText = {
	back: 'Back',
	close: 'Close',
	cancel: 'Cancel',
	delete: 'Delete',
	done: 'Done',
	undo: 'Undo',
	reset: 'Reset',
	tryAgain: 'Try again',
	openSettings: 'Open settings',
	loading: 'Loading',
	torch: 'Torch',
	storageFull: 'This phone is out of storage. Free up some space, then try again.',
	storageLikelyFull: 'This phone may be out of storage. Free up some space, then try again.',
	changeNotSaved: 'Couldn’t save that change',
	dates: {
		justNow: 'Just now',
		minutesAgo: (minuteCount: number) => `${minuteCount} min ago`,
		today: (time: string) => `Today, ${time}`,
		yesterday: (time: string) => `Yesterday, ${time}`
	},
	crash: {
		title: 'Something went wrong',
		message: 'Your drafts, captures and scans are still on this phone.',
		action: 'Back to Home'
	}
}
