import * as z from 'zod'

export const idSchema = z.string().min(1)

export const timestampSchema = z.iso.datetime()

/** A path relative to the document directory, such as `references/a.jpg`. */
export const filePathSchema = z.string().regex(/^[\w-]+\/[^/]+$/)

export const pointSchema = z.object({ x: z.number(), y: z.number() })
