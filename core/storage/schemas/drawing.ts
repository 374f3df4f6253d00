import * as z from 'zod'

import { filePathSchema, idSchema, pointSchema, timestampSchema } from './fields'

export type Range = { readonly min: number; readonly max: number }

export const DRAWING_RANGES = {
	scale: { min: 0.1, max: 10 },
	opacity: { min: 0, max: 1 },
	brightness: { min: -100, max: 100 },
	pageAngleDeg: { min: 0, max: 75 },
	simplify: { min: 0, max: 10 },
	lineThreshold: { min: 0, max: 255 },
	gridCells: { min: 2, max: 12 },
	horizonY: { min: 0, max: 1 }
} satisfies Record<string, Range>

export const LINE_COLOR_IDS = ['blue', 'red', 'green', 'magenta'] as const
export const VALUE_MODES = ['original', 2, 3, 5, 7] as const

function createRangeSchema({ min, max }: Range) {
	return z.number().min(min).max(max)
}

const entry = z.number()
const matrixSchema = z.tuple([entry, entry, entry, entry, entry, entry, entry, entry, entry])

const placementSchema = z.object({
	/** The center of the reference in the page plane, in camera units. */
	x: z.number(),
	y: z.number(),
	rotationDeg: z.number(),
	scale: createRangeSchema(DRAWING_RANGES.scale),
	flipped: z.boolean(),
	pageAngleDeg: createRangeSchema(DRAWING_RANGES.pageAngleDeg),
	/** The measured perspective of the sheet, from Fit to page, Auto-align or Realign. */
	pageHomography: matrixSchema.nullable()
})

const viewSettingsSchema = z.object({
	opacity: createRangeSchema(DRAWING_RANGES.opacity),
	brightness: createRangeSchema(DRAWING_RANGES.brightness).int(),
	valueMode: z.literal(VALUE_MODES),
	simplify: createRangeSchema(DRAWING_RANGES.simplify).int(),
	lineArt: z.boolean(),
	lineThreshold: createRangeSchema(DRAWING_RANGES.lineThreshold).int(),
	lineColor: z.enum(LINE_COLOR_IDS)
})

const overlayStateSchema = z.object({
	referenceId: idSchema,
	locked: z.boolean(),
	...placementSchema.shape,
	...viewSettingsSchema.shape
})

const guidesSchema = z.object({
	gridOn: z.boolean(),
	gridCells: createRangeSchema(DRAWING_RANGES.gridCells).int(),
	horizonOn: z.boolean(),
	horizonY: createRangeSchema(DRAWING_RANGES.horizonY),
	perspectiveOn: z.boolean(),
	/** In reference coordinates; they can lie outside 0-1. */
	vanishingPoints: z.array(pointSchema).min(1).max(2)
})

const keyPointSchema = z.object({ id: idSchema, draftId: idSchema, ...pointSchema.shape })

/** What the camera and the tilt sensor measured for one placement. */
const anchorSchema = z.object({
	anchorPhotoUri: filePathSchema,
	/** False if the photo is not in camera coordinates, so nothing can be registered against it. */
	anchorMatchesPreview: z.boolean(),
	tiltPitch: z.number().nullable(),
	tiltRoll: z.number().nullable()
})

const drawingSchema = z.object({
	/** A drawing and its draft have the same ID. */
	id: idSchema,
	name: z.string(),
	overlay: overlayStateSchema,
	guides: guidesSchema,
	keyPoints: z.array(keyPointSchema),
	updatedAt: timestampSchema
})

export const draftSchema = drawingSchema.extend(anchorSchema.shape)

export const openDrawingSchema = drawingSchema.extend({ anchor: anchorSchema.nullable() })

export type Placement = z.infer<typeof placementSchema>
export type ViewSettings = z.infer<typeof viewSettingsSchema>
export type OverlayState = z.infer<typeof overlayStateSchema>
export type Guides = z.infer<typeof guidesSchema>
export type KeyPoint = z.infer<typeof keyPointSchema>
export type Anchor = z.infer<typeof anchorSchema>
export type Draft = z.infer<typeof draftSchema>
export type OpenDrawing = z.infer<typeof openDrawingSchema>

/** Returns only the placement fields of `overlay`, in schema order. */
export function pickPlacement(overlay: Placement): Placement {
	return placementSchema.parse(overlay)
}

export function isSamePlacement(first: Placement, second: Placement): boolean {
	return JSON.stringify(pickPlacement(first)) === JSON.stringify(pickPlacement(second))
}

export function toOpenDrawing(draft: Draft): OpenDrawing {
	return { ...drawingSchema.parse(draft), anchor: anchorSchema.parse(draft) }
}

export function toDraft(drawing: OpenDrawing, anchor: Anchor): Draft {
	return { ...drawingSchema.parse(drawing), ...anchor }
}
