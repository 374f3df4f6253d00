import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { Banner } from '../../core/components/Banner'
import { paywallText } from '../../core/i18n/paywallText'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'

function AnnouncedBanner({ text }: { text: string }) {
	useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text])
	return <Banner icon="clock-outline" text={text} />
}

/** Explains a purchase or restore whose result is still to come. */
export function RequestBanner() {
	const { purchase, restore, isApprovalPending } = useSnapshot(useStores().purchases)
	if (purchase === 'timedOut' || restore === 'timedOut') {
		return <AnnouncedBanner text={paywallText.timedOut} />
	}
	return isApprovalPending && <AnnouncedBanner text={paywallText.approvalPending} />
}
