import * as z from 'zod'

export const settingsSchema = z.object({
	captureDestination: z.object({
		type: z.enum(['photos', 'folder']),
		/** The last picked directory. It is kept while `type` is `photos`. */
		folderUri: z.string().nullable(),
		folderName: z.string().nullable()
	}),
	scanDestination: z.literal('photos'),
	appearance: z.enum(['system', 'light', 'dark']),
	videoMuted: z.boolean(),
	supportTipSeen: z.boolean()
})

export type Settings = z.infer<typeof settingsSchema>
