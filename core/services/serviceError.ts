/** The failure causes that the app explains to the user. */
export type ServiceErrorCode =
	| 'storageFull'
	| 'fileMissing'
	| 'permissionDenied'
	| 'destinationUnavailable'
	| 'imageUndecodable'
	| 'timeout'
	| 'unknown'

export class ServiceError extends Error {
	override readonly name = 'ServiceError'

	constructor(
		readonly code: ServiceErrorCode,
		message: string,
		options?: ErrorOptions
	) {
		super(message, options)
	}
}

export function getErrorCode(error: unknown): ServiceErrorCode {
	return error instanceof ServiceError ? error.code : 'unknown'
}
