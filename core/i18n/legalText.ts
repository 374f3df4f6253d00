import { aboutText } from './aboutText'

export const legalText = {
	terms: {
		title: aboutText.legal.terms,
		summary:
			'Your work is yours. The subscription renews until you cancel it in your store account.',
		sections: [
			{
				heading: 'What you get',
				body: 'A monthly or yearly subscription unlocks drawing with the camera, key points and scanning. Both plans have the same features.'
			},
			{
				heading: 'Payment and renewal',
				body: 'Your app store charges the price it shows when you confirm. The subscription renews automatically each month or year unless you cancel at least 24 hours before the period ends.'
			},
			{
				heading: 'Free trial',
				body: 'If the store offers you a free trial, its length is shown before you subscribe. It becomes a paid subscription unless you cancel at least 24 hours before it ends.'
			},
			{
				heading: 'Cancelling and refunds',
				body: 'Cancel any time in your store account. Manage, in Underdraw’s Settings, takes you there. You keep access until the end of the period you paid for. Deleting the app does not cancel a subscription. The store decides on refunds.'
			},
			{
				heading: 'Offline use',
				body: 'When the store can’t be reached, your subscription keeps working for 72 hours from the last time it was confirmed.'
			},
			{
				heading: 'When a subscription ends',
				body: 'Your drafts stay on this device, and open again when you subscribe again. The Capture Queue, Settings and everything you saved outside the app stay available.'
			},
			{
				heading: 'Your pictures',
				body: 'Underdraw claims no rights to what you import, draw or scan. Make sure you may use a picture before you trace it or share the result.'
			},
			{
				heading: 'What the app can’t promise',
				body: 'Finding corners and realigning depend on light, contrast and position, and can fail. Nothing in the app is backed up, so save the work you want to keep.'
			}
		]
	},
	privacy: {
		title: aboutText.legal.privacy,
		summary: 'Underdraw has no account, ads or analytics, and uploads nothing.',
		sections: [
			{
				heading: 'What stays on this device',
				body: 'Your references, drafts, recovery points, scans, signature, settings and captures that are waiting to be saved are kept only in the app’s own storage. They are left out of cloud backups.'
			},
			{
				heading: 'Camera, microphone and motion',
				body: 'The camera shows your paper, keeps the reference aligned, and takes your photos, videos, recovery points and scans. The microphone records sound only for your videos. The motion sensor tells the app how the phone is tilted and when it has moved.'
			},
			{
				heading: 'Photos and files',
				body: 'Underdraw imports only the pictures you choose. It saves only to Photos or to a folder you pick, with no location attached. If Photos or that folder syncs to a cloud service, or you export to another app, that service’s own policy applies.'
			},
			{
				heading: 'Purchases',
				body: 'Your app store handles payment under its own privacy policy. Underdraw never sees your name or payment details. It keeps, on this device, your plan, whether it is active or a trial, and when that was last checked.'
			},
			{
				heading: 'Your choices',
				body: 'You can turn off camera, microphone and Photos access in your phone’s settings. Deleting the app removes everything it stored. What you saved to Photos or a folder stays there.'
			}
		]
	}
}
