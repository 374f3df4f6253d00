import type { ShowNotice } from '../components/toast/notice'
import { paywallText } from '../i18n/paywallText'
import { BILLING_TIMEOUT_MS, type EntitlementStore } from '../store/EntitlementStore'

/** A shorter wait is not noticeable, so a notice would only flicker. */
const NOTICE_DELAY_MS = 300

type Effects = {
	openPaywall: () => void
	showNotice: ShowNotice
	dismissNotice: (title: string) => void
}

/** Guards one screen's entries to the features that need a subscription. */
export class EntitlementGuard {
	private latestRequestId = 0
	private noticeTimer?: ReturnType<typeof setTimeout>
	private actionAfterPaywall: (() => void) | null = null

	constructor(
		private readonly entitlement: EntitlementStore,
		private readonly effects: Effects
	) {}

	/** Of the calls that wait for the store at the same time, only the latest takes effect. */
	async runWhenEntitled(action: () => void): Promise<void> {
		const requestId = ++this.latestRequestId
		if (!this.entitlement.isEntitled()) await this.waitForStore()
		if (requestId !== this.latestRequestId) return

		if (this.entitlement.isEntitled()) {
			action()
		} else {
			this.actionAfterPaywall = action
			this.effects.openPaywall()
		}
	}

	/** Continues to the user's target if they return from the Paywall with an entitlement. */
	handleFocus(): void {
		const action = this.actionAfterPaywall
		this.actionAfterPaywall = null
		if (this.entitlement.isEntitled()) action?.()
	}

	/** Cancels a call that still waits for the store. */
	handleBlur(): void {
		this.latestRequestId += 1
		this.cancelNotice()
	}

	private async waitForStore(): Promise<void> {
		this.noticeTimer ??= setTimeout(() => {
			const title = paywallText.checking
			this.effects.showNotice({ kind: 'info', title, durationMs: BILLING_TIMEOUT_MS })
		}, NOTICE_DELAY_MS)
		await this.entitlement.waitUntilChecked()
		this.cancelNotice()
	}

	private cancelNotice(): void {
		if (this.noticeTimer === undefined) return
		clearTimeout(this.noticeTimer)
		this.noticeTimer = undefined
		this.effects.dismissNotice(paywallText.checking)
	}
}
