import { awaitWithTimeout } from '../../core/async/timeout'
import {
	StoreUnavailableError,
	type Billing,
	type Plan,
	type PlanId
} from '../../core/services/billing'
import { BILLING_TIMEOUT_MS, type EntitlementStore } from '../../core/store/EntitlementStore'
import { Store } from '../../core/store/Store'

/** `unconfirmed`: a subscriber's offline grace period has ended, and the store does not answer. */
export type StoreProblem = 'unreachable' | 'unavailable' | 'unconfirmed'

type Offer =
	| { status: 'loading' }
	| { status: 'ready'; plans: Plan[]; selectedPlan: Plan }
	| { status: StoreProblem }

/** The display order. By default the first available plan is preselected. */
const PLAN_ORDER = ['yearly', 'monthly']

export class PaywallModel extends Store<{ offer: Offer }> {
	constructor(
		private readonly billing: Billing,
		private readonly entitlement: EntitlementStore,
		private readonly initialPlanId: PlanId | null
	) {
		super({ offer: { status: 'loading' } })
	}

	/** Offers no plan to a user who was last known to be subscribed. */
	async loadOffer(): Promise<void> {
		const offer: Offer = this.entitlement.needsConfirmation()
			? { status: 'unconfirmed' }
			: await this.fetchOffer()
		this.updateSnapshot({ offer })
	}

	/** Also checks the entitlement, since a subscriber gets here when the store is unreachable. */
	async retryLoad(): Promise<void> {
		if (this.getSnapshot().offer.status === 'loading') return
		this.updateSnapshot({ offer: { status: 'loading' } })
		const [offer] = await Promise.all([this.fetchOffer(), this.entitlement.refreshEntitlement()])
		const needsConfirmation = this.entitlement.needsConfirmation()
		this.updateSnapshot({ offer: needsConfirmation ? { status: 'unconfirmed' } : offer })
	}

	selectPlan(selectedPlan: Plan): void {
		const { offer } = this.getSnapshot()
		if (offer.status === 'ready') this.updateSnapshot({ offer: { ...offer, selectedPlan } })
	}

	private async fetchOffer(): Promise<Offer> {
		try {
			const storePlans = await awaitWithTimeout(this.billing.getPlans(), BILLING_TIMEOUT_MS)
			const plans = PLAN_ORDER.flatMap(id => storePlans.filter(plan => plan.id === id))
			if (plans.length === 0) return { status: 'unavailable' }
			const selectedPlan = plans.find(plan => plan.id === this.initialPlanId) ?? plans[0]
			return { status: 'ready', plans, selectedPlan }
		} catch (error) {
			return { status: error instanceof StoreUnavailableError ? 'unavailable' : 'unreachable' }
		}
	}
}
