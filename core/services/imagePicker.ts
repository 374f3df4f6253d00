export type PickerSource = 'gallery' | 'file' | 'camera'

/** A temporary copy of the picked file. Its content can be anything, whatever `fileName` says. */
export type PickedImage = {
	uri: string
	fileName: string | null
	/** The EXIF 35 mm-equivalent focal length, if the picker reports it. */
	focalLength35mm: number | null
}

export interface ImagePicker {
	/**
	 * Resolves null if the user cancels. The `camera` source requests the camera permission and
	 * rejects with `ServiceError('permissionDenied')` without it.
	 */
	pickImage(source: PickerSource): Promise<PickedImage | null>
	/** Returns, once, the result of a pick during which Android destroyed the app's activity. */
	takePendingImage(): Promise<PickedImage | null>
}
