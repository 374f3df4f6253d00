export const scanText = {
	capture: {
		title: 'Scan artwork',
		searching: 'Looking for your artwork',
		found: 'Artwork found',
		processing: 'Finding the corners…',
		hint: 'Keep all four corners in view.',
		shutter: 'Take photo',
		import: 'Import',
		importInstead: 'Import a photo',
		continue: 'Continue scan',
		photoFailed: 'Couldn’t take the photo',
		photoFailedDetail: 'Hold the phone steady and try again.',
		importFailed: 'Couldn’t use this photo'
	},
	confirmReplace: {
		title: 'Replace your unsaved scan?',
		message: 'Your last scan isn’t in Photos yet. Using this new photo replaces it.',
		action: 'Replace it'
	},
	corners: {
		title: 'Adjust corners',
		found: 'Corners found',
		notFound: 'Corners not found — drag to adjust',
		adjusted: 'Corners adjusted',
		hint: 'Drag each ring to a corner of your artwork.',
		names: ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'],
		rotate: 'Rotate',
		apply: 'Apply',
		applyFailed: 'Couldn’t straighten the photo'
	},
	quadDefects: {
		selfIntersecting: {
			title: 'The edges cross each other',
			detail: 'Drag the rings until the outline is untwisted.'
		},
		concave: {
			title: 'One corner points inward',
			detail: 'Drag that ring out to the corner of your artwork.'
		},
		collapsed: {
			title: 'The outline is too small or too thin',
			detail: 'Spread the rings out to the four corners of your artwork.'
		}
	},
	ratio: {
		label: 'Proportions',
		auto: 'Auto',
		aSeries: 'A series',
		letter: 'Letter',
		fourByFive: '4:5',
		square: 'Square'
	},
	finish: {
		title: 'Frame and sign',
		preview: 'Your finished artwork',
		frames: 'Frame',
		noFrame: 'None',
		logo: 'Logo',
		noLogo: 'No logo',
		color: 'Color',
		original: 'Original',
		evenLight: 'Even light',
		save: 'Save to Photos',
		share: 'Share',
		exporting: 'Preparing your picture…',
		wait: 'One moment, your picture is almost ready',
		previewFailed: 'Couldn’t show the preview',
		saved: 'Saved to Photos',
		saveFailed: 'Couldn’t save',
		shareFailed: 'Couldn’t share the scan'
	},
	signature: {
		label: 'Signature',
		element: 'Your signature',
		offHint: 'Sign your work',
		onHint: 'Drag, pinch or rotate it',
		ink: 'Ink',
		inks: { dark: 'Dark ink', light: 'Light ink' },
		angle: (angleDeg: number) => `${angleDeg < 0 ? '−' : ''}${Math.abs(angleDeg)}°`,
		enlarge: 'Make larger',
		shrink: 'Make smaller',
		rotateLeft: 'Rotate left',
		rotateRight: 'Rotate right'
	},
	move: { left: 'Move left', right: 'Move right', up: 'Move up', down: 'Move down' },
	position: (x: number, y: number) =>
		`${Math.round(x * 100)}% from the left, ${Math.round(y * 100)}% from the top`,
	menu: {
		title: 'Scan options',
		retake: 'Retake photo',
		finishLater: 'Finish later',
		discard: 'Discard scan'
	},
	confirmDiscard: {
		title: 'Discard this scan?',
		message: 'It isn’t in Photos yet. This can’t be undone.',
		action: 'Discard'
	},
	missing: {
		title: 'This scan’s photo is missing',
		message: 'It’s no longer on this phone. Take a new photo of your artwork.',
		action: 'Scan again'
	},
	failures: {
		permissionDenied: 'Allow access to Photos, then save again.',
		fileMissing: 'Its photo is no longer on this phone. Retake the photo.',
		unknown: 'Your scan is kept. Please try again.'
	}
}
