import { openURL } from 'expo-linking'

import { openSubscriptionPage } from './openSubscriptionPage'

jest.mock('expo-linking', () => ({ openURL: jest.fn() }))

test('the link opens the subscription page of the App Store', async () => {
	await openSubscriptionPage(jest.fn())

	expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions')
})

test('a link that the system rejects is reported', async () => {
	const showNotice = jest.fn()
	openURL.mockRejectedValueOnce(new Error('Unable to open URL'))

	await openSubscriptionPage(showNotice)

	expect(showNotice.mock.lastCall[0].title).toBe('Couldn’t open the store')
})
