export const importText = {
	empty: 'This file is empty. Choose another image.',
	truncated: 'This image is incomplete. Download or copy it again, or choose another.',
	unsupported: 'This file isn’t a supported image. Choose a JPEG, PNG, HEIC or WebP.',
	undecodable: 'This image is damaged, or its format isn’t supported here. Try a JPEG or PNG copy.',
	svg: 'SVG files aren’t supported. Export it as a PNG and choose that.',
	tooManyBytes: (megabytes: number) =>
		`This file is larger than ${megabytes} MB. Choose a smaller copy.`,
	tooManyPixels: (megapixels: number) =>
		`This image is larger than ${megapixels} megapixels. Choose a smaller copy.`,
	storageFull: 'Your device’s storage is full. Free up some space and try again.',
	fileMissing: 'This image is no longer available. Choose it again.',
	cameraDenied: 'Allow camera access in your device’s settings to take a photo.',
	unknown: 'This image couldn’t be opened. Try again or choose another.'
}
