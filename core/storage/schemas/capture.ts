import * as z from 'zod'

import { filePathSchema, idSchema, timestampSchema } from './fields'

export const captureErrorSchema = z.enum([
	'destinationUnavailable',
	'storageFull',
	'fileMissing',
	'permissionDenied',
	'timeout',
	'interrupted',
	'recordNotWritten',
	'unknown'
])

export const captureSchema = z.object({
	id: idSchema,
	kind: z.enum(['photo', 'video']),
	localUri: filePathSchema,
	/** `photos`, or the URI of a picked directory. */
	destination: z.string(),
	hasAudio: z.boolean(),
	status: z.enum(['pending', 'saving', 'saved', 'failed']),
	error: captureErrorSchema.nullable(),
	createdAt: timestampSchema,
	destinationName: z.string(),
	byteCount: z.int().nonnegative(),
	/** Null for a photo, and for a video that was recovered without its record. */
	durationMs: z.number().nonnegative().nullable(),
	thumbnailUri: filePathSchema.nullable()
})

export type Capture = z.infer<typeof captureSchema>
export type CaptureError = z.infer<typeof captureErrorSchema>
