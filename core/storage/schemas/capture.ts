import * as z from 'zod'

import { filePathSchema, idSchema, timestampSchema } from './fields'

export const captureSchema = z.object({
	id: idSchema,
	kind: z.enum(['photo', 'video']),
	localUri: filePathSchema,
	destination: z.string(),
	hasAudio: z.boolean(),
	status: z.enum(['pending', 'saving', 'saved', 'failed']),
	error: z.string().nullable(),
	createdAt: timestampSchema
})

export type Capture = z.infer<typeof captureSchema>
