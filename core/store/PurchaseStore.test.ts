import { YEARLY_ENTITLEMENT } from '../../dev/FakeSettingsStore'
import { createSlowSettings, createUnsubscribedFixture } from '../../dev/jest/billingFixtures'
import { PurchaseStore } from './PurchaseStore'

jest.useFakeTimers()

const LATE_REPLY_MS = 60_000
const LATE_STORE = { ...createSlowSettings(LATE_REPLY_MS), storeEntitlement: YEARLY_ENTITLEMENT }

function openPurchases(overrides) {
	const fixture = createUnsubscribedFixture(overrides)
	const purchases = new PurchaseStore(fixture.billing, fixture.entitlement)
	const noticeTitles = []
	const showNotice = notice => noticeTitles.push(notice.title)
	const startRequest = kind =>
		kind === 'purchase'
			? purchases.purchasePlan('monthly', showNotice)
			: purchases.restorePurchases(showNotice)
	return { ...fixture, purchases, noticeTitles, startRequest }
}

test('a purchase grants the chosen plan', async () => {
	const { entitlement, startRequest } = openPurchases()

	await startRequest('purchase')

	expect(entitlement.getSnapshot().entitlement).toMatchObject({ active: true, plan: 'monthly' })
})

test('a double tap starts one purchase', async () => {
	const { billing, startRequest } = openPurchases()

	await Promise.all([startRequest('purchase'), startRequest('purchase')])

	expect(billing.purchaseCallCount).toBe(1)
})

test.each([
	['purchase', 'Your free trial has started', { trialEligible: true }],
	['purchase', 'You’re subscribed', { trialEligible: false }],
	['purchase', 'Purchase cancelled', { billingOutcome: 'cancel' }],
	['purchase', 'The store declined the purchase', { billingOutcome: 'refuse' }],
	['purchase', 'Can’t reach the store', { billingOutcome: 'unreachable' }],
	['restore', 'Subscription restored', { storeEntitlement: YEARLY_ENTITLEMENT }],
	['restore', 'Nothing to restore', {}],
	['restore', 'The store isn’t available', { billingOutcome: 'unavailable' }]
])('a %s reports "%s" with %j', async (kind, expectedTitle, settings) => {
	const { noticeTitles, startRequest } = openPurchases(settings)

	await startRequest(kind)

	expect(noticeTitles).toEqual([expectedTitle])
})

test.each(['cancel', 'refuse', 'pending', 'unreachable'])(
	'the purchase outcome "%s" leaves the entitlement unchanged',
	async billingOutcome => {
		const { entitlement, startRequest } = openPurchases({ billingOutcome })

		await startRequest('purchase')

		expect(entitlement.getSnapshot().entitlement).toBeNull()
	}
)

test('a dismissed sign-in prompt is reported as a cancelled restore', async () => {
	const { billing, noticeTitles, startRequest } = openPurchases()
	jest.spyOn(billing, 'restore').mockResolvedValue(null)

	await startRequest('restore')

	expect(noticeTitles).toEqual(['Restore cancelled'])
})

test('a pending purchase awaits approval', async () => {
	const { purchases, startRequest } = openPurchases({ billingOutcome: 'pending' })

	await startRequest('purchase')

	expect(purchases.getSnapshot().isApprovalPending).toBe(true)
})

test('an approval ends the pending state', async () => {
	const { entitlement, purchases, startRequest } = openPurchases({ billingOutcome: 'pending' })
	await startRequest('purchase')

	entitlement.applyChange(YEARLY_ENTITLEMENT)

	expect(purchases.getSnapshot().isApprovalPending).toBe(false)
})

test('a restore can start once a purchase has timed out', async () => {
	const { purchases, startRequest } = openPurchases(LATE_STORE)
	startRequest('purchase')
	expect(purchases.canStartRequest('restore')).toBe(false)

	await jest.advanceTimersByTimeAsync(15_000)

	expect(purchases.canStartRequest('restore')).toBe(true)
})

describe.each(['purchase', 'restore'])('a %s', kind => {
	test.each([
		['busy', 14_999],
		['timedOut', 15_000]
	])('is %s after %i ms without a reply', async (expectedStatus, elapsedMs) => {
		const { purchases, startRequest } = openPurchases(LATE_STORE)

		startRequest(kind)
		await jest.advanceTimersByTimeAsync(elapsedMs)

		expect(purchases.getSnapshot()[kind]).toBe(expectedStatus)
	})

	test('that is answered just before the timeout does not time out', async () => {
		const { purchases, startRequest } = openPurchases(createSlowSettings(14_999))

		startRequest(kind)
		await jest.advanceTimersByTimeAsync(15_000)

		expect(purchases.getSnapshot()[kind]).toBe('idle')
	})

	test('that has timed out cannot be started again', async () => {
		const { purchases, startRequest } = openPurchases(LATE_STORE)

		startRequest(kind)
		await jest.advanceTimersByTimeAsync(15_000)

		expect(purchases.canStartRequest(kind)).toBe(false)
	})

	test('that succeeds after the timeout grants access', async () => {
		const { entitlement, startRequest } = openPurchases(LATE_STORE)

		startRequest(kind)
		await jest.advanceTimersByTimeAsync(LATE_REPLY_MS)

		expect(entitlement.isEntitled()).toBe(true)
	})

	test('is not undone by the reply to an earlier check', async () => {
		const { settings, entitlement, startRequest } = openPurchases(createSlowSettings(5000))
		entitlement.refreshEntitlement()
		settings.updateSettings({ billingOutcome: 'succeed', storeEntitlement: YEARLY_ENTITLEMENT })

		await startRequest(kind)
		await jest.advanceTimersByTimeAsync(5000)

		expect(entitlement.isEntitled()).toBe(true)
	})
})
