export const signatureText = {
	cardTitle: 'Signature',
	cardHint: 'Draw or import',
	title: 'Your signature',
	hint: 'Sign with a finger. It stays on this device.',
	pad: 'Signature pad',
	placeholder: 'Sign here',
	clear: 'Clear',
	importPhoto: 'Import photo',
	importFile: 'Import file',
	save: 'Save signature',
	remove: 'Remove saved signature',
	confirmRemove: 'Tap again to remove it for good',
	importFailed: 'Couldn’t import the signature',
	noInk: 'No ink was found. Use a photo of dark ink on plain, light paper.'
}
