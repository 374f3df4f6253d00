import { NO_ENTITLEMENT } from '../../dev/FakeSettingsStore'
import {
	createCachedFixture,
	createSlowSettings,
	createUnsubscribedFixture,
	HOUR_MS
} from '../../dev/jest/billingFixtures'
import { PaywallModel } from './PaywallModel'

jest.useFakeTimers()

async function openPaywall(fixture = createUnsubscribedFixture()) {
	const model = new PaywallModel(fixture.billing, fixture.entitlement, null)
	await Promise.all([model.loadOffer(), jest.runAllTimersAsync()])
	return { ...fixture, model }
}

async function openAfterGracePeriod() {
	const fixture = await createCachedFixture({ billingOutcome: 'unreachable' })
	jest.advanceTimersByTime(73 * HOUR_MS)
	return openPaywall(fixture)
}

test('the yearly plan is first and preselected', async () => {
	const { model } = await openPaywall()

	expect(model.getSnapshot().offer).toMatchObject({
		plans: [{ id: 'yearly' }, { id: 'monthly' }],
		selectedPlan: { id: 'yearly' }
	})
})

test('the monthly plan is preselected if the store lists no other', async () => {
	const fixture = createUnsubscribedFixture()
	const plan = { id: 'monthly', displayPrice: '4,99 €', trialDayCount: null }
	jest.spyOn(fixture.billing, 'getPlans').mockResolvedValue([plan])

	const { model } = await openPaywall(fixture)

	expect(model.getSnapshot().offer.selectedPlan).toEqual(plan)
})

test.each([
	['ready', createSlowSettings(14_999)],
	['unreachable', createSlowSettings(15_001)],
	['unreachable', { billingOutcome: 'unreachable' }],
	['unavailable', { billingOutcome: 'unavailable' }]
])('the offer is %s with %j', async (expectedStatus, settings) => {
	const { model } = await openPaywall(createUnsubscribedFixture(settings))

	expect(model.getSnapshot().offer.status).toBe(expectedStatus)
})

test('a retry loads the plans once the store is reachable', async () => {
	const fixture = createUnsubscribedFixture({ billingOutcome: 'unreachable' })
	const { settings, model } = await openPaywall(fixture)
	settings.updateSettings({ billingOutcome: 'succeed' })

	await model.retryLoad()

	expect(model.getSnapshot().offer.status).toBe('ready')
})

describe('after the offline grace period', () => {
	test('the subscription is shown as unconfirmed', async () => {
		const { model } = await openAfterGracePeriod()

		expect(model.getSnapshot().offer.status).toBe('unconfirmed')
	})

	test('a failed retry leaves it unconfirmed', async () => {
		const { model } = await openAfterGracePeriod()

		await model.retryLoad()

		expect(model.getSnapshot().offer.status).toBe('unconfirmed')
	})

	test('a successful retry grants access', async () => {
		const { settings, entitlement, model } = await openAfterGracePeriod()
		settings.updateSettings({ billingOutcome: 'succeed' })

		await model.retryLoad()

		expect(entitlement.isEntitled()).toBe(true)
	})

	test('a retry offers the plans if the subscription has expired', async () => {
		const { settings, model } = await openAfterGracePeriod()
		settings.updateSettings({ billingOutcome: 'succeed', storeEntitlement: NO_ENTITLEMENT })

		await model.retryLoad()

		expect(model.getSnapshot().offer.status).toBe('ready')
	})
})
