import { awaitWithTimeout } from '../async/timeout'
import type { Billing, StoreEntitlement } from '../services/billing'
import type { Services } from '../services/services'
import { RecordTable, SINGLE_RECORD_ID } from '../storage/RecordTable'
import { entitlementSchema, type Entitlement } from '../storage/schemas/entitlement'
import { Store } from './Store'

const BILLING_TIMEOUT_MS = 15_000
const OFFLINE_GRACE_PERIOD_MS = 72 * 60 * 60 * 1000

export class EntitlementStore extends Store<{ entitlement: Entitlement | null }> {
	private readonly billing: Billing
	private readonly table: RecordTable<Entitlement>
	private pendingRefresh: Promise<void> | null = null

	constructor({ billing, keyValueStorage }: Pick<Services, 'billing' | 'keyValueStorage'>) {
		const table = new RecordTable(keyValueStorage, 'entitlement', entitlementSchema)
		super({ entitlement: table.readRecord(SINGLE_RECORD_ID) })
		this.billing = billing
		this.table = table
	}

	/** Returns true if the cached entitlement is active and `checkedAt` is 0 to 72 h in the past. */
	isEntitled(): boolean {
		const { entitlement } = this.getSnapshot()
		if (!entitlement?.active) return false
		const ageMs = Date.now() - Date.parse(entitlement.checkedAt)
		return ageMs >= 0 && ageMs <= OFFLINE_GRACE_PERIOD_MS
	}

	/** Asks the store. A failure leaves the cached entitlement and its `checkedAt` unchanged. */
	refreshEntitlement(): Promise<void> {
		this.pendingRefresh ??= awaitWithTimeout(this.billing.getEntitlement(), BILLING_TIMEOUT_MS)
			.then(reply => this.acceptEntitlement(reply))
			.catch(() => undefined)
			.finally(() => (this.pendingRefresh = null))
		return this.pendingRefresh
	}

	/** Waits for the store if a check is in progress or an active entitlement needs one. */
	async waitUntilChecked(): Promise<void> {
		await (this.getSnapshot().entitlement?.active ? this.refreshEntitlement() : this.pendingRefresh)
	}

	private acceptEntitlement(reply: StoreEntitlement): void {
		const entitlement = { ...reply, checkedAt: new Date().toISOString() }
		this.updateSnapshot({ entitlement })
		this.table.writeRecord(SINGLE_RECORD_ID, entitlement)
	}
}
