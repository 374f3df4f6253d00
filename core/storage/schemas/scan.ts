import * as z from 'zod'

import { filePathSchema, idSchema, pointSchema } from './fields'

export const scanSchema = z.object({
	id: idSchema,
	rawUri: filePathSchema,
	corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
	detected: z.boolean(),
	frameId: z.string().nullable(),
	signaturePlacement: pointSchema.extend({ scale: z.number(), angleDeg: z.number() }).nullable(),
	outputUri: filePathSchema.nullable(),
	thumbnailUri: filePathSchema
})

export type Scan = z.infer<typeof scanSchema>
