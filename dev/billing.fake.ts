import { waitForDuration } from '../core/async/delay'
import {
	StoreUnavailableError,
	type Billing,
	type Plan,
	type PlanId,
	type PurchaseResult,
	type StoreEntitlement
} from '../core/services/billing'
import type { FakeSettingsStore } from './FakeSettingsStore'

const TRIAL_DAY_COUNT = 7

export class FakeBilling implements Billing {
	purchaseCallCount = 0

	constructor(private readonly settings: FakeSettingsStore) {}

	async getPlans(): Promise<Plan[]> {
		await this.connectToStore()
		const { monthlyPrice, yearlyPrice, trialEligible } = this.settings.getSnapshot()
		const trialDayCount = trialEligible ? TRIAL_DAY_COUNT : null
		return [
			{ id: 'monthly', displayPrice: monthlyPrice, trialDayCount },
			{ id: 'yearly', displayPrice: yearlyPrice, trialDayCount }
		]
	}

	async purchase(plan: PlanId): Promise<PurchaseResult> {
		this.purchaseCallCount += 1
		await this.connectToStore()
		const { billingOutcome, trialEligible } = this.settings.getSnapshot()
		if (billingOutcome === 'cancel') return { status: 'cancelled' }
		if (billingOutcome === 'refuse') return { status: 'refused' }
		if (billingOutcome === 'pending') return { status: 'pending' }
		const entitlement = { active: true, plan, trial: trialEligible }
		this.settings.updateSettings({ storeEntitlement: entitlement, trialEligible: false })
		return { status: 'purchased', entitlement }
	}

	restore(): Promise<StoreEntitlement> {
		return this.getEntitlement()
	}

	/** A slow reply holds the entitlement at the time of the request, so it can be out of date. */
	async getEntitlement(): Promise<StoreEntitlement> {
		const { storeEntitlement } = this.settings.getSnapshot()
		await this.connectToStore()
		return storeEntitlement
	}

	addEntitlementListener(listener: (entitlement: StoreEntitlement) => void): () => void {
		let previousEntitlement = this.settings.getSnapshot().storeEntitlement
		return this.settings.subscribe(() => {
			const { storeEntitlement, billingOutcome } = this.settings.getSnapshot()
			if (storeEntitlement === previousEntitlement) return
			previousEntitlement = storeEntitlement
			if (billingOutcome === 'unreachable' || billingOutcome === 'unavailable') return
			listener(storeEntitlement)
		})
	}

	private async connectToStore(): Promise<void> {
		const { billingOutcome, billingDelayMs } = this.settings.getSnapshot()
		if (billingOutcome === 'unavailable') throw new StoreUnavailableError('There is no store')
		if (billingOutcome === 'unreachable') throw new Error('The store is unreachable')
		if (billingOutcome === 'slow') await waitForDuration(billingDelayMs)
	}
}
