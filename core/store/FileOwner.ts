/** A store whose records refer to files. Launch cleanup deletes the files that no owner lists. */
export interface FileOwner {
	/** The directory, relative to the document directory, that holds this store's files. */
	readonly fileDirectory: string
	listUsedFiles(): string[]
	hasUnreadableRecords(): boolean
}
