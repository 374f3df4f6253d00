export const resumeText = {
	steps: { align: '1 · Align', fineTune: '2 · Fine-Tune' },
	alignTitle: 'Line up with your drawing',
	alignMessage: 'Match the saved view, then move the reference until it sits on your pencil lines.',
	alignMessageWithoutAnchor: 'Move the reference until it sits on your pencil lines.',
	savedView: 'Saved view',
	aligned: 'Aligned',
	tilt: {
		remaining: 'to go',
		matchedTitle: 'Tilt matches',
		matched: 'The phone is at the saved angle',
		lowerTop: 'Tilt the top of the phone down',
		raiseTop: 'Tilt the top of the phone up',
		lowerLeft: 'Tilt the left side of the phone down',
		lowerRight: 'Tilt the right side of the phone down',
		unavailable: 'No tilt reading. Tap the saved view to lay it over the camera.'
	},
	fineTuneTitle: 'Fine-Tune',
	fineTuneMessage: 'Nudge until the lines meet.',
	checkTitle: 'Ready to draw',
	checkMessage: 'Auto-align can finish the job.',
	nudge: {
		up: 'Nudge up',
		down: 'Nudge down',
		left: 'Nudge left',
		right: 'Nudge right',
		step: '1 px'
	},
	offset: { x: 'X', y: 'Y', angle: 'Angle' },
	rotateLeft: 'Rotate left',
	rotateRight: 'Rotate right',
	start: 'Start drawing'
}
