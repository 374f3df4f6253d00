import * as z from 'zod'

import { filePathSchema, idSchema, pointSchema } from './fields'

export const RATIO_PRESETS = ['auto', 'aSeries', 'letter', 'fourByFive', 'square'] as const
export const SIGNATURE_INKS = ['dark', 'light'] as const

/** Normalized to 0-1 over the photo as it is stored, before `quarterTurnCount` is applied. */
const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema])

/** The center is normalized to 0-1 over the artwork. A positive angle is clockwise. */
const signaturePlacementSchema = pointSchema.extend({
	scale: z.number().positive(),
	angleDeg: z.number()
})

export const scanSchema = z.object({
	id: idSchema,
	/** The full-size photo, which only the export reads. */
	rawUri: filePathSchema,
	rawSize: z.object({ width: z.int().positive(), height: z.int().positive() }),
	focalLength35mm: z.number().positive().nullable(),
	/** The photo at preview size. */
	previewUri: filePathSchema,
	thumbnailUri: filePathSchema,
	corners: cornersSchema,
	/** The detected corners, or the default inset. Reset restores them. */
	initialCorners: cornersSchema,
	detected: z.boolean(),
	/** The clockwise rotation of the photo. */
	quarterTurnCount: z.int().min(0).max(3),
	ratioPreset: z.enum(RATIO_PRESETS),
	/** The rectified artwork at preview size. Null until the current corners are applied. */
	warpedUri: filePathSchema.nullable(),
	evenLight: z.boolean(),
	frameId: z.string().nullable(),
	signaturePlacement: signaturePlacementSchema.nullable(),
	signatureInk: z.enum(SIGNATURE_INKS),
	/** The image that reached the photo library. Null if the scan has changed since. */
	outputUri: filePathSchema.nullable()
})

export type Scan = z.infer<typeof scanSchema>
export type RatioPreset = Scan['ratioPreset']
export type SignatureInk = Scan['signatureInk']
export type SignaturePlacement = z.infer<typeof signaturePlacementSchema>
