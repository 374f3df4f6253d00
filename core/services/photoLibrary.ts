export interface PhotoLibrary {
	/**
	 * Copies the stored photo or video at `path` to the photo library. It never prompts: request the
	 * `photoLibrary` permission first. Rejects with `ServiceError` and the code `permissionDenied`,
	 * `storageFull`, `fileMissing` or `unknown`.
	 */
	saveFile(path: string): Promise<void>
}
