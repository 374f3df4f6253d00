import type { Locator, Page } from '@playwright/test'

import {
	getButton,
	OVERLAY_CENTER,
	readOpenDrawing,
	saveDraftAndClose,
	startDrawing,
	lockOverlay,
	waitForOverlay
} from './drawingActions'
import {
	getHeading,
	getPaywallTitle,
	NOT_SUBSCRIBED,
	restartOffline,
	UNRESPONSIVE_STORE
} from './paywallActions'
import type { AppDriver } from './support/AppDriver'
import { expect, test } from './support/fixtures'

type GuardedEntry = {
	name: string
	/** Runs as a subscriber, and leaves the entry on screen. */
	revealEntry?: (drivers: { app: AppDriver; page: Page }) => Promise<void>
	getEntry: (page: Page) => Locator
	getTarget: (page: Page) => Locator
}

const GUARDED_ENTRIES: GuardedEntry[] = [
	{
		name: 'New drawing',
		getEntry: page => getButton(page, 'New drawing'),
		getTarget: page => getHeading(page, 'Choose a reference')
	},
	{
		name: 'Scan artwork',
		getEntry: page => page.getByRole('button', { name: 'Scan artwork' }),
		getTarget: page => getButton(page, 'Take photo')
	},
	{
		name: 'a draft',
		async revealEntry({ app, page }) {
			await startDrawing({ app, page })
			await saveDraftAndClose(page)
		},
		getEntry: page => page.getByTestId('draft-row').getByRole('button').first(),
		getTarget: page => getButton(page, 'Aligned')
	},
	{
		name: 'Continue drawing',
		async revealEntry({ app, page }) {
			await startDrawing({ app, page })
			await app.restart()
		},
		getEntry: page => page.getByRole('button', { name: 'Continue drawing' }),
		getTarget: page => getButton(page, 'Aligned')
	},
	{
		name: 'Key Points',
		revealEntry: startDrawing,
		getEntry: page => getButton(page, 'Key Points'),
		getTarget: page => page.getByText('0 points')
	}
]

for (const { name, revealEntry, getEntry, getTarget } of GUARDED_ENTRIES) {
	test(`${name} opens the Paywall, then its target after a purchase`, async ({ app, page }) => {
		await app.open()
		await revealEntry?.({ app, page })
		await app.updateSettings(NOT_SUBSCRIBED)

		await getEntry(page).tap()
		await getButton(page, 'Subscribe').tap()

		await expect(getTarget(page)).toBeVisible()
	})
}

test('Back from the target of a purchase returns to Home', async ({ app, page }) => {
	await app.open(NOT_SUBSCRIBED)
	await getButton(page, 'New drawing').tap()
	await getButton(page, 'Subscribe').tap()

	await getButton(page, 'Back').tap()

	await expect(getButton(page, 'New drawing')).toBeVisible()
})

test('dismissing the Paywall leaves the open drawing intact', async ({
	app,
	page,
	storage,
	touch
}) => {
	await app.open()
	await startDrawing({ app, page })
	await touch.drag(OVERLAY_CENTER, { x: OVERLAY_CENTER.x + 40, y: OVERLAY_CENTER.y + 30 })
	await lockOverlay(page)
	await expect.poll(async () => (await readOpenDrawing(storage)).overlay.locked).toBe(true)
	const { overlay } = await readOpenDrawing(storage)
	await app.updateSettings(NOT_SUBSCRIBED)
	await getButton(page, 'Key Points').tap()
	await getPaywallTitle(page).waitFor()

	await getButton(page, 'Close').tap()

	await waitForOverlay(page)
	await expect(getButton(page, 'Unlock')).toBeVisible()
	expect((await readOpenDrawing(storage)).overlay).toEqual(overlay)
})

test('after 71 h offline, a subscriber does not wait for the store', async ({
	app,
	page,
	storage
}) => {
	await app.open()
	await restartOffline({ app, storage }, 71)
	await app.updateSettings(UNRESPONSIVE_STORE)

	await getButton(page, 'New drawing').tap()

	await expect(getHeading(page, 'Choose a reference')).toBeVisible()
})

test('a slow check shows a notice, then opens the target', async ({ app, page, storage }) => {
	await app.open()
	await restartOffline({ app, storage }, 73)
	await app.updateSettings({ billingOutcome: 'slow', billingDelayMs: 6000 })

	await getButton(page, 'New drawing').tap()

	await expect(page.getByText('Checking your subscription')).toBeVisible()
	await expect(getHeading(page, 'Choose a reference')).toBeVisible()
})
