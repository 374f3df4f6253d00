export const homeText = {
	wordmark: { start: 'Under', end: 'draw' },
	captureQueue: (captureCount: number) =>
		captureCount > 0 ? `Capture Queue, ${captureCount} waiting` : 'Capture Queue',
	settings: 'Settings',
	newDrawing: {
		title: 'New drawing',
		hint: 'Trace any picture onto real paper.',
		action: 'Pick a picture'
	},
	scan: { title: 'Scan artwork', hint: 'Straighten, frame and sign your work' },
	continueDrawing: 'Continue drawing',
	continueScan: { title: 'Continue scan', hint: 'Not saved to Photos yet' },
	drafts: 'Drafts',
	draftCount: (draftCount: number) => `${draftCount} on this device`,
	empty: {
		title: 'No saved drafts yet',
		message: 'Lock your reference and tap Save point to pick up a drawing later.',
		action: 'Start a drawing'
	},
	referenceMissing: 'Reference is missing',
	unreadableName: 'Damaged draft',
	unreadable: 'Can’t be opened',
	draftMenu: (name: string) => `Options for ${name}`,
	deleteDraft: (name: string) => `Delete ${name}`,
	rename: {
		action: 'Rename',
		title: 'Rename draft',
		field: 'Name',
		save: 'Save',
		empty: 'Type a name for this draft.'
	},
	confirmDelete: {
		title: (name: string) => `Delete “${name}”?`,
		message:
			'Its recovery point, guides and key points are removed from this phone. This can’t be undone.'
	},
	confirmRevert: {
		title: 'Go back to the recovery point?',
		message: (name: string) =>
			`You have moved “${name}” since then. To keep its newer position, use Continue drawing.`,
		action: 'Use the recovery point'
	},
	confirmDiscard: {
		title: 'Leave your current drawing?',
		message: (name: string) =>
			`The position of “${name}” isn’t saved in a draft. Starting on another drawing replaces it.`,
		action: 'Replace it'
	}
}
