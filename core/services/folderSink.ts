export type PickedDirectory = { uri: string; displayName: string }

/** A directory that the user picked: on the device, on a drive or at a cloud provider. */
export interface FolderSink {
	/** Resolves null if the user cancels. */
	pickDirectory(): Promise<PickedDirectory | null>
	/**
	 * Returns false if the grant for `directoryUri` has expired, as on iOS after a relaunch. It does
	 * no I/O, so it returns true for a disconnected drive.
	 */
	hasAccess(directoryUri: string): boolean
	/**
	 * Copies the stored file at `path` into `directoryUri` under its own name, replacing a file of
	 * that name. The copy cannot be cancelled and can stall indefinitely. Rejects with `ServiceError`
	 * and the code `destinationUnavailable`, `storageFull` or `fileMissing`.
	 */
	write(path: string, directoryUri: string): Promise<void>
}
