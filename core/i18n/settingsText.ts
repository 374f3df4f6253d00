export const settingsText = {
	title: 'Settings',
	destination: {
		title: 'Save location',
		hint: 'For captures. Scans always go to Photos.',
		photos: 'Photos',
		directory: 'Folder',
		change: 'Change',
		chooseAgain: 'Choose again',
		accessExpired:
			'Access ended when the app closed. Captures go to Photos until you choose the folder again.',
		directoryNote:
			'Keep a drive connected until saving ends. A file saved to a cloud folder may not have synced yet, and can still use space on this phone.'
	},
	appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
	permissions: {
		title: 'Permissions',
		names: { camera: 'Camera', microphone: 'Microphone', photoLibrary: 'Add to Photos' },
		granted: 'Allowed',
		undetermined: 'Not asked yet',
		denied: {
			camera: 'Off · can’t draw or scan',
			microphone: 'Off · videos are silent',
			photoLibrary: 'Off · can’t save to Photos'
		},
		allow: 'Allow',
		review: 'Review',
		reviewLabel: 'Review in system settings',
		actionLabel: (action: string, name: string) => `${action}: ${name}`
	},
	about: { title: 'About', hint: (version: string) => `${version} · Privacy · Credits` }
}
