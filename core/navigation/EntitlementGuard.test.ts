import { YEARLY_ENTITLEMENT } from '../../dev/FakeSettingsStore'
import {
	createBillingFixture,
	createCachedFixture,
	createSlowSettings,
	createUnsubscribedFixture,
	HOUR_MS
} from '../../dev/jest/billingFixtures'
import { EntitlementGuard } from './EntitlementGuard'

jest.useFakeTimers()

function createGuard({ entitlement }) {
	const visibleNotices = new Set()
	const openPaywall = jest.fn(() => guard.handleBlur())
	const guard = new EntitlementGuard(entitlement, {
		openPaywall,
		showNotice: notice => visibleNotices.add(notice.title),
		dismissNotice: title => visibleNotices.delete(title)
	})
	return { guard, entitlement, openPaywall, visibleNotices, action: jest.fn() }
}

/** A subscriber's first launch, whose check takes `delayMs`. */
function createGuardDuringCheck(delayMs) {
	const fixture = createBillingFixture(createSlowSettings(delayMs))
	fixture.entitlement.refreshEntitlement()
	return createGuard(fixture)
}

test('a valid cache runs the action without waiting for the store', async () => {
	const { guard, entitlement, action } = createGuard(
		await createCachedFixture(createSlowSettings(5000))
	)
	entitlement.refreshEntitlement()

	guard.runWhenEntitled(action)

	expect(action).toHaveBeenCalledTimes(1)
})

test('an outdated cache is confirmed with the store', async () => {
	const { guard, action } = createGuard(await createCachedFixture())
	jest.advanceTimersByTime(73 * HOUR_MS)

	await guard.runWhenEntitled(action)

	expect(action).toHaveBeenCalledTimes(1)
})

test('a subscriber with no cache waits for the launch check instead of seeing the Paywall', async () => {
	const { guard, openPaywall, action } = createGuardDuringCheck(5000)

	guard.runWhenEntitled(action)
	await jest.advanceTimersByTimeAsync(5000)

	expect(action).toHaveBeenCalledTimes(1)
	expect(openPaywall).not.toHaveBeenCalled()
})

test('a subscriber with no cache is checked again after a failed launch check', async () => {
	const fixture = createBillingFixture({ billingOutcome: 'unreachable' })
	await fixture.entitlement.refreshEntitlement()
	fixture.settings.updateSettings({ billingOutcome: 'succeed' })
	const { guard, action } = createGuard(fixture)

	await guard.runWhenEntitled(action)

	expect(action).toHaveBeenCalledTimes(1)
})

test.each([
	[299, []],
	[300, ['Checking your subscription…']],
	[5000, []]
])('%i ms into a 5 s check, the notices are %j', async (elapsedMs, expectedTitles) => {
	const { guard, visibleNotices, action } = createGuardDuringCheck(5000)

	guard.runWhenEntitled(action)
	await jest.advanceTimersByTimeAsync(elapsedMs)

	expect([...visibleNotices]).toEqual(expectedTitles)
})

test('the Paywall opens when the check times out', async () => {
	const { guard, openPaywall, action } = createGuardDuringCheck(60_000)

	guard.runWhenEntitled(action)
	await jest.advanceTimersByTimeAsync(15_000)

	expect(openPaywall).toHaveBeenCalledTimes(1)
})

test('leaving the screen during the check cancels the action', async () => {
	const { guard, action } = createGuardDuringCheck(5000)
	guard.runWhenEntitled(action)

	guard.handleBlur()
	await jest.advanceTimersByTimeAsync(5000)
	guard.handleFocus()

	expect(action).not.toHaveBeenCalled()
})

test('after a double tap and a purchase, the action runs once', async () => {
	const { guard, entitlement, action } = createGuard(createUnsubscribedFixture())
	await Promise.all([guard.runWhenEntitled(action), guard.runWhenEntitled(action)])

	entitlement.applyChange(YEARLY_ENTITLEMENT)
	guard.handleFocus()

	expect(action).toHaveBeenCalledTimes(1)
})

test('dismissing the Paywall discards the action', async () => {
	const { guard, entitlement, action } = createGuard(createUnsubscribedFixture())
	await guard.runWhenEntitled(action)
	guard.handleFocus()

	entitlement.applyChange(YEARLY_ENTITLEMENT)
	guard.handleFocus()

	expect(action).not.toHaveBeenCalled()
})
