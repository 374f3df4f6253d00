import { z } from 'zod'

// These schemas mirror the dictionaries of StoreBillingModule.swift.

const offerSchema = z.object({
	isEligible: z.boolean(),
	isFreeTrial: z.boolean(),
	periodUnit: z.enum(['day', 'week', 'month', 'year']),
	periodValue: z.int().positive()
})

const transactionSchema = z.object({
	productId: z.string(),
	isFreeTrial: z.boolean(),
	isUpgraded: z.boolean()
})

export const productsReplySchema = z.array(
	z.object({
		id: z.string(),
		displayPrice: z.string().min(1),
		introductoryOffer: offerSchema.optional()
	})
)

export const entitlementsReplySchema = z.array(transactionSchema)

export const purchaseReplySchema = z.discriminatedUnion('status', [
	z.object({ status: z.literal('verified'), transaction: transactionSchema }),
	z.object({
		status: z.enum(['userCancelled', 'pending', 'unverified', 'purchaseError', 'productNotFound'])
	})
])

export const syncReplySchema = z.enum(['synced', 'userCancelled'])

export type StoreOffer = z.infer<typeof offerSchema>
export type StoreTransaction = z.infer<typeof transactionSchema>
