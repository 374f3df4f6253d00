import type { Locator, Page } from '@playwright/test'

import { NO_ENTITLEMENT, YEARLY_ENTITLEMENT } from '../dev/FakeSettingsStore'
import { getButton } from './drawingActions'
import type { AppFixtures } from './support/fixtures'

const HOUR_MS = 60 * 60 * 1000

export const NOT_SUBSCRIBED = { storeEntitlement: NO_ENTITLEMENT }
export const UNRESPONSIVE_STORE = { billingOutcome: 'slow', billingDelayMs: HOUR_MS } as const

export function getHeading(page: Page, name: string): Locator {
	return page.getByRole('heading', { name, exact: true })
}

export function getPaywallTitle(page: Page): Locator {
	return getHeading(page, 'Draw anything you see')
}

/** From Home, without an entitlement. */
export async function openPaywall(page: Page): Promise<void> {
	await getButton(page, 'New drawing').tap()
	await getPaywallTitle(page).waitFor()
}

/** Restarts with an unreachable store and a subscription that was confirmed `hourCount` hours ago. */
export async function restartOffline(
	{ app, storage }: Pick<AppFixtures, 'app' | 'storage'>,
	hourCount: number
): Promise<void> {
	const checkedAt = new Date(Date.now() - hourCount * HOUR_MS).toISOString()
	const record = { version: 1, data: { ...YEARLY_ENTITLEMENT, checkedAt } }
	await app.updateSettings({ billingOutcome: 'unreachable' })
	await storage.writeRawRecords({ 'entitlement/current': JSON.stringify(record) })
	await app.restart()
}
