type ExifTags = Record<string, unknown> | null | undefined

/** Returns the 35 mm-equivalent focal length. EXIF uses 0 for unknown. */
export function getFocalLength35mm(tags: ExifTags): number | null {
	// The tag's name on iOS, then on Android.
	const focalLength = Number(tags?.FocalLenIn35mmFilm ?? tags?.FocalLengthIn35mmFilm)
	return focalLength > 0 ? focalLength : null
}

/** Returns the clockwise rotation, in degrees, that a decoder applies to the stored pixels. */
export function getOrientationDegrees(tags: ExifTags): number {
	switch (tags?.Orientation) {
		case 6:
			return 90
		case 3:
			return 180
		case 8:
			return 270
		default:
			return 0
	}
}
