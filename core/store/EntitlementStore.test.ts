import { NO_ENTITLEMENT, YEARLY_ENTITLEMENT } from '../../dev/FakeSettingsStore'
import {
	createBillingFixture,
	createCachedFixture,
	createSlowSettings,
	createUnsubscribedFixture,
	HOUR_MS
} from '../../dev/jest/billingFixtures'
import { EntitlementStore } from './EntitlementStore'

jest.useFakeTimers()

test('a cached entitlement is valid at the next launch, before any check', async () => {
	const fixture = await createCachedFixture()

	expect(new EntitlementStore(fixture).isEntitled()).toBe(true)
})

test.each([
	['exactly 72 h', true, 72 * HOUR_MS],
	['72 h and 1 ms', false, 72 * HOUR_MS + 1]
])('after %s with an unreachable store, isEntitled is %s', async (_name, expected, elapsedMs) => {
	const { entitlement } = await createCachedFixture({ billingOutcome: 'unreachable' })
	jest.advanceTimersByTime(elapsedMs)

	await entitlement.refreshEntitlement()

	expect(entitlement.isEntitled()).toBe(expected)
})

test('a checkedAt in the future grants no access', async () => {
	const { entitlement } = await createCachedFixture()

	jest.setSystemTime(Date.now() - 1)

	expect(entitlement.isEntitled()).toBe(false)
})

test('a successful check restarts the offline grace period', async () => {
	const { entitlement } = await createCachedFixture()
	jest.advanceTimersByTime(73 * HOUR_MS)

	await entitlement.refreshEntitlement()

	expect(entitlement.isEntitled()).toBe(true)
})

test('an expiry that the store reports ends access without a grace period', async () => {
	const { entitlement } = await createCachedFixture({ storeEntitlement: NO_ENTITLEMENT })

	await entitlement.refreshEntitlement()

	expect(entitlement.isEntitled()).toBe(false)
})

test.each([
	[14_999, true],
	[15_001, false]
])('after a first check that takes %i ms, isEntitled is %s', async (delayMs, expected) => {
	const { entitlement } = createBillingFixture(createSlowSettings(delayMs))

	entitlement.refreshEntitlement()
	await jest.advanceTimersByTimeAsync(delayMs)

	expect(entitlement.isEntitled()).toBe(expected)
})

test('overlapping refreshes send one request', async () => {
	const { billing, entitlement } = createBillingFixture()
	const getEntitlement = jest.spyOn(billing, 'getEntitlement')

	await Promise.all([entitlement.refreshEntitlement(), entitlement.refreshEntitlement()])

	expect(getEntitlement).toHaveBeenCalledTimes(1)
})

test('a refund event ends access', async () => {
	const { settings, entitlement } = await createCachedFixture()
	entitlement.listenForChanges()

	settings.updateSettings({ storeEntitlement: NO_ENTITLEMENT })

	expect(entitlement.isEntitled()).toBe(false)
})

test.each(['refreshEntitlement', 'restoreEntitlement'])(
	'%s discards a reply that was requested before a listener event',
	async method => {
		const { settings, entitlement } = createUnsubscribedFixture(createSlowSettings(5000))
		entitlement.listenForChanges()
		entitlement[method]()

		settings.updateSettings({ storeEntitlement: YEARLY_ENTITLEMENT })
		await jest.advanceTimersByTimeAsync(5000)

		expect(entitlement.isEntitled()).toBe(true)
	}
)

test('an entitlement that cannot be written still grants access', () => {
	const { keyValueStorage, entitlement } = createUnsubscribedFixture()
	keyValueStorage.failWrites = true

	entitlement.applyChange(YEARLY_ENTITLEMENT)

	expect(entitlement.isEntitled()).toBe(true)
})
