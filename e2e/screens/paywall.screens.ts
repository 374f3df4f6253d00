import type { FakeSettings } from '../../dev/FakeSettingsStore'
import { getButton } from '../drawingActions'
import { NOT_SUBSCRIBED, openPaywall, restartOffline, UNRESPONSIVE_STORE } from '../paywallActions'
import type { ScreenState } from '../support/screenStates'

type StateSetup = Pick<ScreenState, 'settings' | 'reach'>

/** The Paywall of an app that was launched with `settings`. */
function createOpenedState(settings: Partial<FakeSettings>, expectedText: string): StateSetup {
	return {
		settings: { ...NOT_SUBSCRIBED, ...settings },
		async reach({ page }) {
			await openPaywall(page)
			await page.getByText(expectedText).waitFor()
		}
	}
}

/** The state after a tap on `buttonName`. `changes` apply once the plans have loaded. */
function createTappedState(
	buttonName: string,
	expectedText: string,
	changes: Partial<FakeSettings> = {}
): StateSetup {
	return {
		settings: NOT_SUBSCRIBED,
		async reach({ app, page }) {
			await openPaywall(page)
			await getButton(page, 'Subscribe').waitFor()
			await app.updateSettings(changes)
			await getButton(page, buttonName).tap()
			await page.getByText(expectedText).or(page.getByLabel(expectedText)).waitFor()
		}
	}
}

function createCardState(settings: Partial<FakeSettings>, expectedText: string): StateSetup {
	return {
		settings,
		async reach({ page }) {
			await getButton(page, 'Settings').tap()
			await page.getByText(expectedText).waitFor()
		}
	}
}

const LONG_PRICES = { monthlyPrice: 'Rp 249.000,00', yearlyPrice: 'Rp 1.499.000,00' }
const MONTHLY_TRIAL = { active: true, plan: 'monthly', trial: true } as const

export const screenStates: ScreenState[] = [
	{ name: 'trial', ...createOpenedState({}, '7 days free') },
	{ name: 'no-trial', ...createOpenedState({ trialEligible: false }, 'starting today') },
	{ name: 'long-prices', ...createOpenedState(LONG_PRICES, '7 days free') },
	{ name: 'unreachable', ...createOpenedState({ billingOutcome: 'unreachable' }, 'Can’t reach') },
	{ name: 'unavailable', ...createOpenedState({ billingOutcome: 'unavailable' }, 'Go back') },
	{
		name: 'loading',
		settings: NOT_SUBSCRIBED,
		isTransient: true,
		async reach({ app, page }) {
			await app.updateSettings(UNRESPONSIVE_STORE)
			await openPaywall(page)
		}
	},
	{
		name: 'checking',
		isTransient: true,
		async reach({ app, page, storage }) {
			await restartOffline({ app, storage }, 73)
			await app.updateSettings(UNRESPONSIVE_STORE)
			await getButton(page, 'New drawing').tap()
			await page.getByText('Checking your subscription').waitFor()
		}
	},
	{
		name: 'unconfirmed',
		async reach({ app, page, storage }) {
			await restartOffline({ app, storage }, 73)
			await openPaywall(page)
		}
	},
	{
		name: 'purchasing',
		isTransient: true,
		...createTappedState('Subscribe', 'Loading', UNRESPONSIVE_STORE)
	},
	{
		name: 'restoring',
		isTransient: true,
		...createTappedState('Restore purchases', 'Loading', UNRESPONSIVE_STORE)
	},
	{ name: 'timed-out', ...createTappedState('Subscribe', 'answered yet', UNRESPONSIVE_STORE) },
	{ name: 'pending', ...createTappedState('Subscribe', 'approval', { billingOutcome: 'pending' }) },
	{
		name: 'refused',
		isTransient: true,
		...createTappedState('Subscribe', 'declined', { billingOutcome: 'refuse' })
	},
	{
		name: 'nothing-to-restore',
		isTransient: true,
		...createTappedState('Restore purchases', 'Nothing to restore')
	},
	{ name: 'terms', ...createTappedState('Terms', 'Payment and renewal') },
	{ name: 'privacy', ...createTappedState('Privacy', 'Your choices') },
	{ name: 'card-active', ...createCardState({}, 'Yearly · Active') },
	{ name: 'card-trial', ...createCardState({ storeEntitlement: MONTHLY_TRIAL }, 'Free trial') },
	{ name: 'card-inactive', ...createCardState(NOT_SUBSCRIBED, 'Not subscribed') },
	{
		name: 'card-unconfirmed',
		async reach({ app, page, storage }) {
			await restartOffline({ app, storage }, 73)
			await getButton(page, 'Settings').tap()
			await page.getByText('Unconfirmed').waitFor()
		}
	}
]
