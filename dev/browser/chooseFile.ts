import type { ChosenFile } from '../mediaBackend'

function showFileDialog(): Promise<File | null> {
	const input = document.createElement('input')
	input.type = 'file'
	input.hidden = true
	// A detached input can be garbage-collected while its dialog is open.
	document.body.append(input)
	return new Promise<File | null>(resolve => {
		input.addEventListener('change', () => resolve(input.files?.[0] ?? null))
		input.addEventListener('cancel', () => resolve(null))
		input.click()
	}).finally(() => input.remove())
}

export async function chooseFile(): Promise<ChosenFile | null> {
	const file = await showFileDialog()
	if (!file) return null
	const bytes = new Uint8Array(await file.arrayBuffer())
	// exifr rejects a file that is not an image, which a phone's picker still returns.
	const tags = await window.exifr.parse(bytes).catch(() => undefined)
	return { bytes, fileName: file.name, focalLength35mm: tags?.FocalLengthIn35mmFormat }
}
