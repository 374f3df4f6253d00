export const captureText = {
	photos: 'Photos',
	kinds: { photo: 'Photo', video: 'Video' },
	notices: {
		saved: (subject: string, destinationName: string) => `${subject} saved to ${destinationName}`,
		accessExpired: 'Access to your folder has ended. Choose it again in Settings.',
		notSaved: (subject: string) => `${subject} not saved yet`,
		keptInQueue: (cause: string) => `${cause} Your capture is safe in the queue.`,
		openQueue: 'Open queue'
	},
	failures: {
		destinationUnavailable: {
			cause: 'The folder can’t be reached.',
			remedy: 'Reconnect your drive, then retry.'
		},
		directoryFull: { cause: 'The folder is out of space.', remedy: 'Make room, then retry.' },
		deviceFull: { cause: 'This phone is out of storage.', remedy: 'Make room, then retry.' },
		fileMissing: { cause: 'The file is no longer on this phone.', remedy: 'It can’t be saved.' },
		permissionDenied: {
			cause: 'Access to Photos is off.',
			remedy: 'Allow it, or save to a folder.'
		},
		timeout: { cause: 'The save location didn’t respond.', remedy: 'Retry, or export a copy.' },
		interrupted: { cause: 'The app closed before saving finished.', remedy: 'Retry to finish.' },
		unknown: { cause: 'Something went wrong.', remedy: 'Retry, or export a copy.' }
	},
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
