import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Button } from '../../../core/components/Button'
import { showToast } from '../../../core/components/toast/showToast'
import { commonText } from '../../../core/i18n/commonText'
import { paywallText, purchaseNotices } from '../../../core/i18n/paywallText'
import { useAppNavigation } from '../../../core/navigation/routes'
import { useStores } from '../../../core/store/StoresContext'
import { useEntitlement } from '../../../core/store/useEntitlement'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { CARD_ICON_GAP, CARD_ICON_SIZE, SettingsCard } from '../SettingsCard'
import { openSubscriptionPage } from './openSubscriptionPage'

const text = paywallText.card

function PlanStatus() {
	const { entitlement, isChecking, needsConfirmation } = useEntitlement()
	if (!entitlement && isChecking) return text.checking
	if (!entitlement?.active || entitlement.plan === 'none') return text.inactive

	const confirmedStatus = entitlement.trial ? text.trial : text.active
	return (
		<>
			{`${paywallText.planNames[entitlement.plan]} · `}
			<AppText variant="captionStrong" color={needsConfirmation ? 'warning' : 'success'}>
				{needsConfirmation ? text.unconfirmed : confirmedStatus}
			</AppText>
		</>
	)
}

function PlanAction() {
	const navigation = useAppNavigation()
	const { entitlement } = useStores()
	const { isEntitled, isChecking, needsConfirmation } = useEntitlement()

	async function retryCheck() {
		await entitlement.refreshEntitlement()
		if (entitlement.needsConfirmation()) showToast(purchaseNotices.unreachable)
	}

	if (isEntitled) {
		return (
			<Button
				variant="link"
				label={text.manage}
				aria-label={text.manageLabel}
				onPress={() => openSubscriptionPage(showToast)}
			/>
		)
	}
	if (needsConfirmation) {
		return (
			<Button variant="link" label={commonText.tryAgain} busy={isChecking} onPress={retryCheck} />
		)
	}
	return (
		<Button variant="link" label={text.seePlans} onPress={() => navigation.navigate('Paywall')} />
	)
}

function RestoreRow() {
	const { colors } = useAppTheme()
	const { purchases } = useStores()
	const { restore } = useSnapshot(purchases)
	return (
		<View style={[styles.restoreRow, { borderColor: colors.border }]}>
			{restore === 'timedOut' ? (
				<AppText
					variant="caption"
					color="textMuted"
					accessibilityLiveRegion="polite"
					style={styles.note}
				>
					{paywallText.timedOut}
				</AppText>
			) : (
				<Button
					variant="link"
					label={paywallText.restore}
					busy={restore === 'busy'}
					disabled={!purchases.canStartRequest('restore')}
					onPress={() => purchases.restorePurchases(showToast)}
				/>
			)}
		</View>
	)
}

export function SubscriptionCard() {
	return (
		<SettingsCard
			icon="check-decagram-outline"
			title={text.title}
			hint={<PlanStatus />}
			accessory={<PlanAction />}
		>
			<RestoreRow />
		</SettingsCard>
	)
}

const styles = StyleSheet.create({
	restoreRow: {
		marginLeft: CARD_ICON_SIZE + CARD_ICON_GAP,
		marginBottom: -8,
		borderTopWidth: 1,
		alignItems: 'flex-start'
	},
	note: { paddingVertical: 8 }
})
