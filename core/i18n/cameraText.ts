export const cameraText = {
	requestTitle: 'Let’s use your camera',
	deniedTitle: 'Camera access is off',
	reason: 'Underdraw needs the camera to show your reference on paper and to scan your work.',
	privacy: 'What the camera sees stays on this phone.',
	request: 'Continue',
	askAgain: 'Ask me again',
	notNow: 'Not now',
	settingsSteps: ['Open settings for Underdraw', 'Turn on Camera', 'Come back and carry on'],
	failedTitle: 'The camera didn’t start',
	failedMessage: 'Another app may be using it. Close that app, then try again.'
}
