import { awaitWithTimeout } from '../async/timeout'
import type { Billing, StoreEntitlement } from '../services/billing'
import type { Services } from '../services/services'
import { RecordTable, SINGLE_RECORD_ID } from '../storage/RecordTable'
import { entitlementSchema, type Entitlement } from '../storage/schemas/entitlement'
import { Store } from './Store'

export const BILLING_TIMEOUT_MS = 15_000
const OFFLINE_GRACE_PERIOD_MS = 72 * 60 * 60 * 1000

type Snapshot = { entitlement: Entitlement | null; isChecking: boolean }

/** The cached entitlement, and the checks and events that update it. */
export class EntitlementStore extends Store<Snapshot> {
	private readonly billing: Billing
	private readonly table: RecordTable<Entitlement>
	private pendingRefresh: Promise<void> | null = null
	/** Counts the calls of `applyChange`. A reply requested at an earlier revision is stale. */
	private revision = 0

	constructor({ billing, keyValueStorage }: Pick<Services, 'billing' | 'keyValueStorage'>) {
		const table = new RecordTable(keyValueStorage, 'entitlement', entitlementSchema)
		super({ entitlement: table.readRecord(SINGLE_RECORD_ID), isChecking: false })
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

	/** Returns true if the cached entitlement is active but outside the offline grace period. */
	needsConfirmation(): boolean {
		return this.getSnapshot().entitlement?.active === true && !this.isEntitled()
	}

	/** Applies the store's approvals, renewals and refunds. Returns the unsubscriber. */
	listenForChanges(): () => void {
		return this.billing.addEntitlementListener(entitlement => this.applyChange(entitlement))
	}

	/** Asks the store. A failure or timeout leaves the entitlement and its `checkedAt` unchanged. */
	refreshEntitlement(): Promise<void> {
		this.pendingRefresh ??= this.checkEntitlement().finally(() => (this.pendingRefresh = null))
		return this.pendingRefresh
	}

	/** Waits for the check in progress. Starts one if the entitlement is unknown or unconfirmed. */
	async waitUntilChecked(): Promise<void> {
		const needsCheck = this.getSnapshot().entitlement === null || this.needsConfirmation()
		await (needsCheck ? this.refreshEntitlement() : this.pendingRefresh)
	}

	/** Has no timeout, because the store's sign-in prompt waits for the user. Rejects on failure. */
	async restoreEntitlement(): Promise<'completed' | 'cancelled'> {
		const requestRevision = this.revision
		const reply = await this.billing.restore()
		if (reply === null) return 'cancelled'
		if (requestRevision === this.revision) this.applyChange(reply)
		return 'completed'
	}

	/** Saves the result of a purchase, restore or listener event, and invalidates earlier requests. */
	applyChange(entitlement: StoreEntitlement): void {
		this.revision += 1
		this.saveEntitlement(entitlement)
	}

	private async checkEntitlement(): Promise<void> {
		const requestRevision = this.revision
		this.updateSnapshot({ isChecking: true })
		const request = awaitWithTimeout(this.billing.getEntitlement(), BILLING_TIMEOUT_MS)
		const reply = await request.catch(() => null)
		if (reply && requestRevision === this.revision) this.saveEntitlement(reply)
		this.updateSnapshot({ isChecking: false })
	}

	private saveEntitlement(reply: StoreEntitlement): void {
		const entitlement = { ...reply, checkedAt: new Date().toISOString() }
		this.updateSnapshot({ entitlement })
		try {
			this.table.writeRecord(SINGLE_RECORD_ID, entitlement)
		} catch {
			// The record is only a cache, so a full disk must not make a purchase fail.
		}
	}
}
