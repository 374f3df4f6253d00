export const captureText = {
	captureCount: (captureCount: number) => `${captureCount} captures`,
	photos: 'Photos',
	kinds: { photo: 'Photo', video: 'Video' },
	notices: {
		saved: (subject: string, destinationName: string) => `${subject} saved to ${destinationName}`,
		accessExpired: 'Access to your folder has ended. Choose it again in Settings.',
		notSaved: (subject: string) => `${subject} not saved yet`,
		keptInQueue: (cause: string) => `${cause} Kept in the queue.`,
		openQueue: 'View'
	},
	failures: {
		destinationUnavailable: {
			cause: 'The folder can’t be reached.',
			remedy: 'Check its drive or cloud app, then retry.'
		},
		directoryFull: { cause: 'The folder is out of space.', remedy: 'Make room, then retry.' },
		deviceFull: { cause: 'This phone is out of storage.', remedy: 'Make room, then retry.' },
		fileMissing: { cause: 'The file is no longer on this phone.', remedy: 'It can’t be saved.' },
		permissionDenied: {
			cause: 'Access to Photos is off.',
			remedy: 'Retry to allow it, or save to a folder.'
		},
		timeout: { cause: 'The save location didn’t respond.', remedy: 'Retry, or export a copy.' },
		interrupted: { cause: 'The app closed before saving finished.', remedy: 'Retry to finish.' },
		unknown: { cause: 'Something went wrong.', remedy: 'Retry, or export a copy.' }
	},
	queue: {
		title: 'Capture Queue',
		banner: 'Captures stay on this phone until they are saved. Keep your drive connected.',
		sections: { active: 'Saving', failed: 'Needs attention' },
		statuses: { pending: 'Waiting', saving: 'Saving…', failed: 'Couldn’t save' },
		destination: (destinationName: string) => `To ${destinationName}`,
		stalled: 'The save location isn’t responding. Reconnect it, or restart the app to retry.',
		accessExpired: 'Access to the folder has ended. Retry to choose where to save.',
		retry: 'Retry',
		retryAll: 'Retry all',
		export: 'Export',
		changeDestination: 'Change save location',
		exportFailed: 'Couldn’t export this capture',
		stillSaving: 'This capture is being saved, so it wasn’t deleted',
		unreadable: {
			title: 'Damaged entry',
			status: 'Can’t be read',
			detail: 'If its photo or video is still on this phone, it has its own row in this queue.'
		},
		empty: {
			title: 'Nothing waiting',
			message: 'If a photo or video can’t be saved, it stays safe here until you retry.'
		},
		destinationSheet: {
			title: (captureCount: number) =>
				captureCount === 1
					? 'Save this capture elsewhere'
					: `Save ${captureCount} captures elsewhere`,
			hint: (destinationName: string) =>
				`New captures still go to ${destinationName}. You can change that in Settings.`,
			photos: 'Save to Photos',
			directory: 'Choose a folder'
		},
		confirmDelete: {
			titles: { photo: 'Delete this photo?', video: 'Delete this video?' },
			message: 'It hasn’t been saved. Unless you exported a copy, it will be gone for good.',
			fileMissingMessage: 'Its file is already gone, so this only clears it from the queue.',
			entryTitle: 'Delete this entry?',
			entryMessage: 'Only the entry is removed. No photo or video is deleted.'
		}
	},
	preview: {
		hint: 'Opens a preview',
		label: (kindName: string) => `${kindName} preview`,
		failed: {
			title: 'Can’t show this capture',
			message: 'Its file may be damaged. You can still export it and try another app.'
		}
	},
	pickerFailed: { title: 'Couldn’t open that folder', detail: 'Try again, or choose another one.' },
	recording: {
		part: (partNumber: number) => `Part ${partNumber}`,
		silent: 'Microphone is off. Recording without sound.',
		noSpace: 'Not enough space to record',
		stopped: 'Recording stopped',
		stopReasons: {
			left: 'You left the drawing. Everything up to then is kept.',
			background: 'You left the app. Everything up to then is kept.',
			lowSpace: 'This phone is almost out of storage. Everything up to now is kept.',
			system: 'The camera was interrupted. Everything up to then is kept.'
		},
		tooShort: 'Stopped before anything was recorded',
		failed: 'Couldn’t record the video',
		tryAgain: 'Check the free space on this phone, then try again.',
		earlierPartsKept: 'The last part is lost. The earlier parts are kept.'
	}
}
