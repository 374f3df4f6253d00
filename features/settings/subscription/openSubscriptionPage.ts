import { openURL } from 'expo-linking'

import type { ShowNotice } from '../../../core/components/toast/notice'
import { purchaseNotices } from '../../../core/i18n/paywallText'

/** Only the App Store sells the subscription. */
const SUBSCRIPTION_PAGE_URL = 'https://apps.apple.com/account/subscriptions'

export async function openSubscriptionPage(showNotice: ShowNotice): Promise<void> {
	try {
		await openURL(SUBSCRIPTION_PAGE_URL)
	} catch {
		showNotice(purchaseNotices.pageNotOpened)
	}
}
