import * as z from 'zod'

import { timestampSchema } from './fields'

export const entitlementSchema = z.object({
	active: z.boolean(),
	plan: z.enum(['monthly', 'yearly', 'none']),
	trial: z.boolean(),
	checkedAt: timestampSchema
})

export type Entitlement = z.infer<typeof entitlementSchema>
