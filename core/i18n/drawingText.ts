export const drawingText = {
	close: 'Close drawing',
	stage: 'Reference over the camera',
	status: {
		place: 'Drag, pinch and rotate',
		locked: 'Locked · keep the phone supported',
		hidden: 'Reference hidden',
		zoom: 'Pinch and drag to zoom',
		preparing: 'Preparing the reference…',
		keyPoints: 'Tap to add · drag to move',
		align: 'Line it up with your drawing',
		tones: (toneCount: number) => `${toneCount} tones`,
		lineArt: 'Line art',
		grid: (cellCount: number) => `Grid of ${cellCount} across`,
		recording: (elapsed: string) => `Recording ${elapsed}`,
		recordingSilent: (elapsed: string) => `Recording ${elapsed} · no sound`
	},
	rail: {
		zoom: 'Zoom',
		resetZoom: 'Reset zoom',
		flip: 'Flip',
		hide: 'Hide',
		show: 'Show',
		photo: 'Photo',
		record: 'Record',
		sound: 'Sound',
		muted: 'Muted'
	},
	actions: {
		keyPoints: 'Key Points',
		takePhoto: 'Take photo',
		photoHint: 'Photo · hold for video',
		savePoint: 'Save point',
		stop: 'Stop',
		stopRecording: 'Stop recording',
		lock: 'Lock',
		unlock: 'Unlock'
	},
	panel: { show: 'Show tools', hide: 'Hide tools' },
	tools: {
		adjust: 'Adjust',
		position: 'Position',
		values: 'Values',
		lines: 'Lines',
		guides: 'Guides'
	},
	opacity: 'Opacity',
	brightness: 'Brightness',
	pageAngle: 'Page angle',
	shrink: 'Make smaller',
	enlarge: 'Make larger',
	rotate: 'Rotate 90°',
	unlockToMove: 'Unlock the reference to change its position.',
	valueLevels: 'Value levels',
	original: 'Original',
	simplify: 'Simplify',
	lineArt: 'Line art',
	threshold: 'Threshold',
	lineColor: 'Line color',
	lineColors: { blue: 'Blue', red: 'Red', green: 'Green', magenta: 'Magenta' },
	guides: {
		grid: 'Grid',
		horizon: 'Horizon',
		perspective: (pointCount: number) => `${pointCount}-point`,
		perspectiveLabel: (pointCount: number) => `${pointCount}-point perspective`,
		cells: 'Grid cells',
		horizonHandle: 'Horizon handle',
		vanishingPoint: (number: number) => `Vanishing point ${number}`
	},
	keyPoints: {
		label: (number: number) => `Key point ${number}`,
		outside: 'Tap on the reference to add a point',
		count: (pointCount: number) => (pointCount === 1 ? '1 point' : `${pointCount} points`),
		selection: (number: number, pointCount: number) => `Point ${number} of ${pointCount}`
	},
	photo: {
		lockFirst: 'Lock the reference first to save a recovery point.',
		failed: 'Couldn’t take the photo',
		withoutOverlay: 'This photo doesn’t include the reference.'
	},
	effectFailed: {
		title: 'Couldn’t apply that effect',
		detail: 'Line art and Simplify are off. Close other apps, then try again.'
	},
	cameraFailed: 'The camera didn’t answer. Try again.',
	recovery: {
		saved: 'Recovery point saved',
		savedDetail: 'Find it under Drafts on Home.',
		replacedDetail: 'It replaces the previous one.',
		movedDetail: 'The phone has moved, so it keeps the view from before the move.',
		restored: 'Previous recovery point restored',
		lockFirst: 'Lock the reference first',
		failed: 'Couldn’t save the recovery point'
	},
	exit: {
		saveTitle: 'Save a recovery point?',
		saveMessage: 'Save before you move the phone, so you can line everything up again later.',
		save: 'Save point and close',
		skip: 'Close without saving',
		leaveTitle: 'Leave this drawing?',
		leaveMessage: 'You can pick it up again from Home.',
		stay: 'Keep drawing',
		leave: 'Leave'
	},
	supportTip: {
		title: 'Set up your phone',
		message:
			'Rest it on a stand, a tall glass or a stack of books, with the camera looking down at the paper.',
		heights: [
			{ paper: 'A4 or Letter', height: 'About 35 cm up' },
			{ paper: 'A3', height: 'About 50 cm up' }
		],
		dismiss: 'Got it'
	},
	missing: {
		title: 'This reference can’t be opened',
		message: 'Its picture is missing or damaged. Choose it again to start a new drawing.',
		action: 'Back to Home'
	}
}
