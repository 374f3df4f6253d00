import { awaitWithTimeout } from '../../async/timeout'
import { ServiceError } from '../../services/serviceError'

/** Covers a drive that spins up or a cloud provider that signs in. */
const BASE_TIMEOUT_MS = 20_000
/** 2 MB/s, the write speed of a slow USB flash drive. */
const MIN_BYTES_PER_MS = 2000

export function getCopyTimeoutMs(byteCount: number): number {
	return BASE_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS)
}

/** Runs the copies to one destination, one at a time. */
export class CopyQueue {
	private lastResult: Promise<unknown> = Promise.resolve()
	private isCopying = false

	/**
	 * Calls `copyFile` after the earlier copies and settles as it does, or rejects with
	 * `ServiceError('timeout')`. A copy that timed out keeps running, because it cannot be cancelled;
	 * until it settles, later copies reject with the same code without starting.
	 */
	enqueueCopy(copyFile: () => Promise<void>, byteCount: number): Promise<void> {
		const result = this.lastResult.then(() => this.runCopy(copyFile, byteCount))
		this.lastResult = result.catch(() => undefined)
		return result
	}

	private runCopy(copyFile: () => Promise<void>, byteCount: number): Promise<void> {
		if (this.isCopying) throw new ServiceError('timeout', 'An earlier copy has not settled')
		this.isCopying = true
		const copy = copyFile().finally(() => (this.isCopying = false))
		return awaitWithTimeout(copy, getCopyTimeoutMs(byteCount))
	}
}
