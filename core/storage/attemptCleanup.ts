/** Runs a cleanup of leftover files. A failure must not stop the launch; the next one retries. */
export function attemptCleanup(deleteFiles: () => void): void {
	try {
		deleteFiles()
	} catch (error) {
		console.warn('Cannot delete leftover files', error)
	}
}
