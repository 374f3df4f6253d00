import { ServiceError } from '../services/serviceError'

/**
 * Settles as `promise` does, or rejects with `ServiceError('timeout')` after `timeoutMs`. The
 * operation itself is not cancelled.
 */
export function awaitWithTimeout<Value>(
	promise: Promise<Value>,
	timeoutMs: number
): Promise<Value> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(
			() => reject(new ServiceError('timeout', `The operation exceeded timeoutMs=${timeoutMs}`)),
			timeoutMs
		)
		promise.then(resolve, reject).finally(() => clearTimeout(timer))
	})
}
