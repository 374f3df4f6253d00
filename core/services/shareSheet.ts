export interface ShareSheet {
	/** Offers the stored file at `path`. Resolves when the sheet closes, shared or not. */
	shareFile(path: string): Promise<void>
}
