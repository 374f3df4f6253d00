import * as z from 'zod'

import { filePathSchema, idSchema } from './fields'

export const signatureSchema = z.object({
	id: idSchema,
	source: z.enum(['drawn', 'imported']),
	/** Black ink on a transparent background, trimmed. */
	pngUri: filePathSchema
})

export type Signature = z.infer<typeof signatureSchema>
