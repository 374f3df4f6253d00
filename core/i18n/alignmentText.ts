export const alignmentText = {
	fitToPage: { action: 'Fit to page', succeeded: 'Fitted', failed: 'Couldn’t find the page' },
	realign: { action: 'Realign', succeeded: 'Realigned', failed: 'Couldn’t realign' },
	autoAlign: { action: 'Auto-align', succeeded: 'Matched', failed: 'Couldn’t auto-align' },
	working: 'Looking…',
	declined: 'Not moved',
	undo: 'Undo alignment',
	offer: 'Phone moved? Tap to realign',
	dismissOffer: 'It’s still lined up',
	advice: {
		tooDark: 'It’s too dark. Add light or turn on the torch, then try again.',
		tooFewFeatures:
			'There’s too little to go on. Line up by hand, and save a point once there are more lines on the paper.',
		noMatch: 'Move your hand away, check that it’s the same sheet, and line it up roughly first.',
		noSheet: 'Move your hand away, add light, and keep all four corners of the sheet in view.',
		noAnchor: 'There’s no saved view to compare with. Line up by hand, then lock again.',
		interrupted: 'The reference was moved or locked meanwhile, so it was left where it is.',
		noFrame: 'The camera didn’t give a usable picture. Try again, or line up by hand.'
	}
}
