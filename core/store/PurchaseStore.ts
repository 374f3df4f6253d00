import type { Notice, ShowNotice } from '../components/toast/notice'
import { purchaseNotices } from '../i18n/paywallText'
import { StoreUnavailableError, type Billing, type PlanId } from '../services/billing'
import { BILLING_TIMEOUT_MS, type EntitlementStore } from './EntitlementStore'
import { Store } from './Store'

type RequestKind = 'purchase' | 'restore'

/** A `timedOut` request is still awaited, because the store's sheets wait for the user. */
type RequestStatus = 'idle' | 'busy' | 'timedOut'

type Snapshot = Record<RequestKind, RequestStatus> & {
	/** True if the last purchase awaits approval. The store reports an approval but no denial. */
	isApprovalPending: boolean
	/** The plan of the last purchase that was started. */
	lastPlanId: PlanId | null
}

/** The purchase and the restore in progress. Each outlives the screen that started it. */
export class PurchaseStore extends Store<Snapshot> {
	constructor(
		private readonly billing: Billing,
		private readonly entitlement: EntitlementStore
	) {
		super({ purchase: 'idle', restore: 'idle', isApprovalPending: false, lastPlanId: null })
		entitlement.subscribe(() => {
			if (entitlement.isEntitled()) this.updateSnapshot({ isApprovalPending: false })
		})
	}

	/** A request blocks its own kind until it settles, and the other kind until its timeout. */
	canStartRequest(kind: RequestKind): boolean {
		const snapshot = this.getSnapshot()
		return snapshot[kind] === 'idle' && snapshot.purchase !== 'busy' && snapshot.restore !== 'busy'
	}

	purchasePlan(planId: PlanId, showNotice: ShowNotice): Promise<void> {
		return this.runRequest('purchase', showNotice, async () => {
			this.updateSnapshot({ lastPlanId: planId })
			const result = await this.billing.purchase(planId)
			if (result.status === 'pending') {
				this.updateSnapshot({ isApprovalPending: true })
				return null
			}
			if (result.status !== 'purchased') return purchaseNotices[result.status]

			this.entitlement.applyChange(result.entitlement)
			return result.entitlement.trial ? purchaseNotices.trialStarted : purchaseNotices.subscribed
		})
	}

	restorePurchases(showNotice: ShowNotice): Promise<void> {
		return this.runRequest('restore', showNotice, async () => {
			const status = await this.entitlement.restoreEntitlement()
			if (status === 'cancelled') return purchaseNotices.restoreCancelled
			return this.entitlement.isEntitled()
				? purchaseNotices.restored
				: purchaseNotices.nothingToRestore
		})
	}

	private async runRequest(
		kind: RequestKind,
		showNotice: ShowNotice,
		sendRequest: () => Promise<Notice | null>
	): Promise<void> {
		if (!this.canStartRequest(kind)) return
		this.updateSnapshot({ [kind]: 'busy' })
		const timer = setTimeout(() => this.updateSnapshot({ [kind]: 'timedOut' }), BILLING_TIMEOUT_MS)
		const notice = await sendRequest().catch(createFailureNotice)
		clearTimeout(timer)
		this.updateSnapshot({ [kind]: 'idle' })
		if (notice) showNotice(notice)
	}
}

function createFailureNotice(error: unknown): Notice {
	return error instanceof StoreUnavailableError
		? purchaseNotices.unavailable
		: purchaseNotices.unreachable
}
