import * as z from 'zod'

import { filePathSchema, idSchema, timestampSchema } from './fields'

export const referenceSchema = z.object({
	id: idSchema,
	source: z.enum(['gallery', 'file', 'camera', 'builtin']),
	localUri: filePathSchema,
	width: z.int().positive(),
	height: z.int().positive(),
	createdAt: timestampSchema,
	/** The default name of drawings that use this reference. */
	name: z.string(),
	thumbnailUri: filePathSchema,
	/** When it was last chosen; null if it is not listed and exists only for its drawings. */
	lastUsedAt: timestampSchema.nullable()
})

export type Reference = z.infer<typeof referenceSchema>
