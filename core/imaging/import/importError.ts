export const MAX_IMPORT_MEGABYTES = 100
export const MAX_IMPORT_MEGAPIXELS = 250

/** The causes of rejection that the content of a file reveals before it is decoded. */
export type ImportErrorCode =
	'empty' | 'truncated' | 'unsupported' | 'svg' | 'tooManyBytes' | 'tooManyPixels'

export class ImportError extends Error {
	override readonly name = 'ImportError'

	constructor(
		readonly code: ImportErrorCode,
		message: string,
		options?: ErrorOptions
	) {
		super(message, options)
	}
}
