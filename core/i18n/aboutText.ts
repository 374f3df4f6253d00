export const aboutText = {
	title: 'About',
	appName: 'Underdraw',
	version: (version: string) => `Version ${version}`,
	privacy: {
		title: 'Stays on this device',
		hint: 'No account. Nothing is uploaded.',
		facts: [
			'Your references, drafts, recovery points and signature are kept only in this app.',
			'Photos, videos and scans go only where you save or export them, with no location attached.',
			'App data is left out of cloud backups, so deleting the app removes it for good.',
			'Your app store handles the subscription. Underdraw never sees your payment details.'
		]
	},
	legal: { terms: 'Terms of Use', privacy: 'Privacy Policy' },
	credits: {
		title: 'Credits',
		hint: 'Made with the work of others.',
		fonts: [
			{ title: 'Manrope', detail: 'The Manrope Project Authors · SIL Open Font License 1.1' },
			{ title: 'Material Design Icons', detail: 'Pictogrammers · Apache License 2.0' }
		]
	}
}
