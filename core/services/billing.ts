export type PlanId = 'monthly' | 'yearly'

export type Plan = {
	id: PlanId
	/** The store's localized price string. */
	displayPrice: string
	/** The length of the free trial, or null if this user is not eligible for one. */
	trialDayCount: number | null
}

export type StoreEntitlement = { active: boolean; plan: PlanId | 'none'; trial: boolean }

export type PurchaseResult =
	| { status: 'purchased'; entitlement: StoreEntitlement }
	| { status: 'cancelled' | 'refused' | 'pending' }

/** This build has no store to sell through. Any other rejection means the store is unreachable. */
export class StoreUnavailableError extends Error {
	override readonly name = 'StoreUnavailableError'
}

export interface Billing {
	getPlans(): Promise<Plan[]>
	purchase(plan: PlanId): Promise<PurchaseResult>
	/** Can prompt the user to sign in to the store. Resolves null if they dismiss the prompt. */
	restore(): Promise<StoreEntitlement | null>
	getEntitlement(): Promise<StoreEntitlement>
	/** Reports approvals, renewals and refunds. Returns the unsubscriber. */
	addEntitlementListener(listener: (entitlement: StoreEntitlement) => void): () => void
}
