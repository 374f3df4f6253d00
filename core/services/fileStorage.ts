/**
 * The app's files. A `path` is relative to the document directory, such as `captures/a.jpg`, and
 * is what records hold, because the absolute location changes when iOS updates the app. A `uri` is
 * absolute and valid for this process only. Temporary files are the output of the camera, the
 * pickers and the normalizer.
 *
 * Failures throw `ServiceError` with the code `storageFull`, `fileMissing` or `unknown`.
 */
export interface FileStorage {
	getUri(path: string): string
	hasFile(path: string): boolean
	/** Returns the paths of the files in `directory`; none if it does not exist. */
	listFiles(directory: string): string[]
	/** Creates parent directories. A failed write leaves no file. */
	writeBytes(path: string, bytes: Uint8Array): void
	/** Moves a temporary file to `path` synchronously and creates parent directories. */
	moveTemporaryFile(uri: string, path: string): void
	/** Does nothing if the file does not exist. */
	deleteFile(path: string): void

	/** Returns 0 if the file does not exist. */
	getByteCount(uri: string): number
	readBytes(uri: string): Promise<Uint8Array>
	/** Reads at most `length` bytes from `offset`, without loading the rest of the file. */
	readByteRange(uri: string, offset: number, length: number): Uint8Array
	/** Does nothing if the file does not exist or is not a temporary file. */
	deleteTemporaryFile(uri: string): void
	/** Deletes the temporary files that earlier launches left. */
	deleteStaleTemporaryFiles(): void

	getFreeByteCount(): number
}
