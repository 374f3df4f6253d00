import { ZodError } from 'zod'

import { loadStoreBillingModule } from '../../../modules/store-billing'
import { yieldToEventLoop } from '../../async/delay'
import { StoreUnavailableError } from '../billing'
import { deviceBilling as billing } from './deviceBilling'

jest.mock('../../../modules/store-billing')

const MONTHLY = { id: 'app.underdraw.monthly', displayPrice: '4,99 €' }
const YEARLY = { id: 'app.underdraw.yearly', displayPrice: '29,99 €' }
const TRIAL_OFFER = { isEligible: true, isFreeTrial: true, periodUnit: 'week', periodValue: 1 }
const TRANSACTION = { productId: YEARLY.id, isFreeTrial: true, isUpgraded: false }
const ACTIVE = { active: true, plan: 'yearly', trial: true }
const INACTIVE = { active: false, plan: 'none', trial: false }

function mockStore(replies) {
	const store = { addListener: jest.fn(), syncTransactions: jest.fn() }
	for (const [name, reply] of Object.entries(replies)) store[name] = jest.fn(async () => reply)
	loadStoreBillingModule.mockReturnValue(store)
	return store
}

describe('on ios', () => {
	test('plans have the store prices, in a fixed order', async () => {
		mockStore({ getProducts: [YEARLY, MONTHLY] })

		expect(await billing.getPlans()).toEqual([
			{ id: 'monthly', displayPrice: '4,99 €', trialDayCount: null },
			{ id: 'yearly', displayPrice: '29,99 €', trialDayCount: null }
		])
	})

	test.each([
		['a free week', TRIAL_OFFER, 7],
		['an offer that the user already took', { ...TRIAL_OFFER, isEligible: false }, null],
		['a paid offer', { ...TRIAL_OFFER, isFreeTrial: false }, null]
	])('the trial length follows %s', async (_name, introductoryOffer, trialDayCount) => {
		mockStore({ getProducts: [{ ...YEARLY, introductoryOffer }] })

		expect(await billing.getPlans()).toMatchObject([{ trialDayCount }])
	})

	test('a store without products is unavailable', async () => {
		mockStore({ getProducts: [] })

		await expect(billing.getPlans()).rejects.toThrow(StoreUnavailableError)
	})

	test('a verified purchase returns its entitlement', async () => {
		const store = mockStore({ purchaseProduct: { status: 'verified', transaction: TRANSACTION } })

		expect(await billing.purchase('yearly')).toEqual({ status: 'purchased', entitlement: ACTIVE })
		expect(store.purchaseProduct).toHaveBeenCalledWith(YEARLY.id)
	})

	test.each([
		['userCancelled', 'cancelled'],
		['pending', 'pending'],
		['unverified', 'refused'],
		['purchaseError', 'refused'],
		['productNotFound', 'refused']
	])('the native purchase status %s is %s', async (nativeStatus, status) => {
		mockStore({ purchaseProduct: { status: nativeStatus } })

		expect(await billing.purchase('monthly')).toEqual({ status })
	})

	test.each([
		['no transaction', []],
		['an unknown product', [{ ...TRANSACTION, productId: 'app.underdraw.other' }]],
		['a replaced subscription', [{ ...TRANSACTION, isUpgraded: true }]]
	])('%s gives no entitlement', async (_name, transactions) => {
		mockStore({ getCurrentEntitlements: transactions })

		expect(await billing.getEntitlement()).toEqual(INACTIVE)
	})

	test('a malformed reply rejects instead of reading as inactive', async () => {
		mockStore({ getCurrentEntitlements: [{ productID: YEARLY.id }] })

		await expect(billing.getEntitlement()).rejects.toBeInstanceOf(ZodError)
	})

	test('restore returns the entitlement that the synchronization found', async () => {
		const store = mockStore({ getCurrentEntitlements: [] })
		store.syncTransactions.mockImplementation(async () => {
			store.getCurrentEntitlements.mockResolvedValue([TRANSACTION])
			return 'synced'
		})

		expect(await billing.restore()).toEqual(ACTIVE)
	})

	test('restore returns null if the sign-in prompt is dismissed', async () => {
		mockStore({ syncTransactions: 'userCancelled' })

		expect(await billing.restore()).toBeNull()
	})

	test('a transaction update reports the current entitlement', async () => {
		const store = mockStore({ getCurrentEntitlements: [TRANSACTION] })
		const report = new Promise(resolve => billing.addEntitlementListener(resolve))
		const [, emitUpdate] = store.addListener.mock.lastCall

		emitUpdate()

		expect(await report).toEqual(ACTIVE)
	})

	test('the report of an update is discarded if a purchase completes during its read', async () => {
		const store = mockStore({ purchaseProduct: { status: 'verified', transaction: TRANSACTION } })
		store.getCurrentEntitlements = () => billing.purchase('yearly').then(() => [])
		const listener = jest.fn()
		billing.addEntitlementListener(listener)
		const [, emitUpdate] = store.addListener.mock.lastCall

		emitUpdate()
		await yieldToEventLoop()

		expect(listener).not.toHaveBeenCalled()
	})
})

describe('on android', () => {
	beforeEach(() => loadStoreBillingModule.mockReturnValue(null))

	test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
		'%s reports the store as unavailable',
		async method => {
			await expect(billing[method]('yearly')).rejects.toThrow(StoreUnavailableError)
		}
	)

	test('a listener can be added and removed', () => {
		expect(billing.addEntitlementListener(jest.fn())).not.toThrow()
	})
})
