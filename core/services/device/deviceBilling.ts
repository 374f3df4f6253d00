import { loadStoreBillingModule, type StoreBillingModule } from '../../../modules/store-billing'
import { StoreUnavailableError, type Billing, type PlanId, type StoreEntitlement } from '../billing'
import {
	entitlementsReplySchema,
	productsReplySchema,
	purchaseReplySchema,
	syncReplySchema,
	type StoreOffer,
	type StoreTransaction
} from './storeReplies'

const PLAN_IDS: PlanId[] = ['monthly', 'yearly']
const PRODUCT_IDS: Record<PlanId, string> = {
	monthly: 'app.underdraw.monthly',
	yearly: 'app.underdraw.yearly'
}
const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 }

function requireStore(): StoreBillingModule {
	const store = loadStoreBillingModule()
	if (!store) throw new StoreUnavailableError('This build has no StoreBilling module')
	return store
}

function getTrialDayCount(offer: StoreOffer | undefined): number | null {
	if (!offer?.isFreeTrial || !offer.isEligible) return null
	return offer.periodValue * DAYS_PER_UNIT[offer.periodUnit]
}

function deriveEntitlement(transactions: StoreTransaction[]): StoreEntitlement {
	for (const { productId, isFreeTrial, isUpgraded } of transactions) {
		const plan = PLAN_IDS.find(id => PRODUCT_IDS[id] === productId)
		if (plan && !isUpgraded) return { active: true, plan, trial: isFreeTrial }
	}
	return { active: false, plan: 'none', trial: false }
}

async function getEntitlement(): Promise<StoreEntitlement> {
	const reply = await requireStore().getCurrentEntitlements()
	return deriveEntitlement(entitlementsReplySchema.parse(reply))
}

/** Counts transaction updates and purchases, each of which outdates the reads that precede it. */
let storeEventCount = 0

/** An update can be a refund or an old renewal, so the current state is read again. */
async function reportUpdate(listener: (entitlement: StoreEntitlement) => void): Promise<void> {
	storeEventCount += 1
	const countAtRequest = storeEventCount
	const entitlement = await getEntitlement()
	if (storeEventCount === countAtRequest) listener(entitlement)
}

export const deviceBilling: Billing = {
	async getPlans() {
		const reply = await requireStore().getProducts(Object.values(PRODUCT_IDS))
		const products = productsReplySchema.parse(reply)
		if (products.length === 0) throw new StoreUnavailableError('The store lists no products')

		return PLAN_IDS.flatMap(id => {
			const product = products.find(candidate => candidate.id === PRODUCT_IDS[id])
			if (!product) return []
			const trialDayCount = getTrialDayCount(product.introductoryOffer)
			return { id, displayPrice: product.displayPrice, trialDayCount }
		})
	},

	async purchase(plan) {
		const reply = purchaseReplySchema.parse(await requireStore().purchaseProduct(PRODUCT_IDS[plan]))
		switch (reply.status) {
			case 'verified':
				storeEventCount += 1
				return { status: 'purchased', entitlement: deriveEntitlement([reply.transaction]) }
			case 'userCancelled':
				return { status: 'cancelled' }
			case 'pending':
				return { status: 'pending' }
			case 'unverified':
			case 'purchaseError':
			case 'productNotFound':
				return { status: 'refused' }
		}
	},

	async restore() {
		const status = syncReplySchema.parse(await requireStore().syncTransactions())
		return status === 'userCancelled' ? null : getEntitlement()
	},

	getEntitlement,

	addEntitlementListener(listener) {
		const subscription = loadStoreBillingModule()?.addListener('onTransactionUpdate', () => {
			reportUpdate(listener).catch(error => console.warn('Cannot read the entitlement', error))
		})
		return () => subscription?.remove()
	}
}
