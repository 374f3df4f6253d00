import { YEARLY_ENTITLEMENT } from '../dev/FakeSettingsStore'
import { getButton } from './drawingActions'
import {
	getHeading,
	getPaywallTitle,
	NOT_SUBSCRIBED,
	openPaywall,
	restartOffline
} from './paywallActions'
import { expect, test } from './support/fixtures'

test('acceptance 12: without an entitlement, New drawing shows both plans', async ({
	app,
	page
}) => {
	await app.open({ ...NOT_SUBSCRIBED, monthlyPrice: '5,49 €', yearlyPrice: '32,99 €' })

	await getButton(page, 'New drawing').tap()

	await expect(page.getByRole('radio', { name: 'Monthly' })).toContainText('5,49 €')
	await expect(page.getByRole('radio', { name: 'Yearly' })).toContainText('32,99 €')
})

test('a user who is not eligible sees no trial', async ({ app, page }) => {
	await app.open({ ...NOT_SUBSCRIBED, trialEligible: false })

	await openPaywall(page)

	await expect(page.getByText('$29.99 per year, starting today')).toBeVisible()
	await expect(page.getByText('days free')).toBeHidden()
})

test('on a small phone, no text scrolls under Close', async ({ app, page }) => {
	await app.open({ ...NOT_SUBSCRIBED, hasSafeAreaInsets: true })
	await page.setViewportSize({ width: 320, height: 568 })
	await openPaywall(page)
	await getButton(page, 'Subscribe').waitFor()
	const expectedImage = await getButton(page, 'Close').screenshot()

	await getButton(page, 'Terms').evaluate(link => link.scrollIntoView())

	expect(await getButton(page, 'Close').screenshot()).toEqual(expectedImage)
})

test('a double tap on Subscribe starts one purchase', async ({ app, page }) => {
	await app.open(NOT_SUBSCRIBED)
	await openPaywall(page)
	await getButton(page, 'Subscribe').waitFor()
	await app.updateSettings({ billingOutcome: 'slow' })

	await getButton(page, 'Subscribe').dblclick()

	await getHeading(page, 'Choose a reference').waitFor()
	expect(await page.evaluate(() => window.fakeServices.billing.purchaseCallCount)).toBe(1)
})

test('a cancelled purchase shows a toast and keeps the Paywall open', async ({ app, page }) => {
	await app.open({ ...NOT_SUBSCRIBED, billingOutcome: 'cancel' })
	await openPaywall(page)

	await getButton(page, 'Subscribe').tap()

	await expect(page.getByText('Purchase cancelled')).toBeVisible()
	await expect(getButton(page, 'Subscribe')).toBeEnabled()
})

test('a purchase that outlasts the timeout still opens the target', async ({ app, page }) => {
	await app.open(NOT_SUBSCRIBED)
	await openPaywall(page)
	await getButton(page, 'Subscribe').waitFor()
	await app.updateSettings({ billingOutcome: 'slow', billingDelayMs: 20_000 })

	await getButton(page, 'Subscribe').tap()

	await expect(page.getByText('The store hasn’t answered yet')).toBeVisible()
	await expect(getHeading(page, 'Choose a reference')).toBeVisible()
})

test('a reopened Paywall shows the plan that awaits approval', async ({ app, page }) => {
	await app.open({ ...NOT_SUBSCRIBED, billingOutcome: 'pending' })
	await openPaywall(page)
	await page.getByRole('radio', { name: 'Monthly' }).tap()
	await getButton(page, 'Subscribe').tap()
	await page.getByText('waiting for approval').waitFor()

	await getButton(page, 'Close').tap()
	await openPaywall(page)

	await expect(page.getByRole('radio', { name: 'Monthly' })).toBeChecked()
})

test('an approval that arrives under the Terms opens the target after Back', async ({
	app,
	page
}) => {
	await app.open({ ...NOT_SUBSCRIBED, billingOutcome: 'pending' })
	await openPaywall(page)
	await getButton(page, 'Subscribe').tap()
	await page.getByText('waiting for approval').waitFor()
	await getButton(page, 'Terms').tap()
	await getHeading(page, 'Terms of Use').waitFor()

	await app.updateSettings({ storeEntitlement: YEARLY_ENTITLEMENT })
	await getButton(page, 'Back').tap()

	await expect(getHeading(page, 'Choose a reference')).toBeVisible()
})

for (const buttonName of ['Try again', 'Restore purchases']) {
	test(`after 73 h offline, ${buttonName} returns access`, async ({ app, page, storage }) => {
		await app.open()
		await restartOffline({ app, storage }, 73)
		await openPaywall(page)
		await app.updateSettings({ billingOutcome: 'succeed' })

		await getButton(page, buttonName).tap()

		await expect(getHeading(page, 'Choose a reference')).toBeVisible()
	})
}

test('a return to the foreground notices an expired subscription', async ({ app, page }) => {
	await app.open()
	// The fake calls no listener for a change that happens while it is unreachable.
	await app.updateSettings({ ...NOT_SUBSCRIBED, billingOutcome: 'unreachable' })
	await app.updateSettings({ billingOutcome: 'succeed' })

	await app.moveToBackground()
	await app.moveToForeground()
	await getButton(page, 'New drawing').tap()

	await expect(getPaywallTitle(page)).toBeVisible()
})

test('Settings shows the plan that was bought through See plans', async ({ app, page }) => {
	await app.open(NOT_SUBSCRIBED)
	await getButton(page, 'Settings').tap()
	await getButton(page, 'See plans').tap()

	await page.getByRole('radio', { name: 'Monthly' }).tap()
	await getButton(page, 'Subscribe').tap()

	await expect(page.getByText('Monthly · Free trial')).toBeVisible()
	await expect(page.getByRole('button', { name: 'Manage' })).toBeVisible()
})

test('Restore in Settings finds an existing subscription', async ({ app, page }) => {
	await app.open({ billingOutcome: 'unreachable' })
	await getButton(page, 'Settings').tap()
	await app.updateSettings({ billingOutcome: 'succeed' })

	await getButton(page, 'Restore purchases').tap()

	await expect(page.getByText('Yearly · Active')).toBeVisible()
})
