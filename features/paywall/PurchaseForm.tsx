import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { showToast } from '../../core/components/toast/showToast'
import { paywallText } from '../../core/i18n/paywallText'
import type { Plan } from '../../core/services/billing'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { PlanSelector } from './PlanSelector'

function PriceSummary({ plan }: { plan: Plan }) {
	const price = `${plan.displayPrice} ${paywallText.periods[plan.id]}`
	if (plan.trialDayCount === null) {
		return <AppText centered>{paywallText.priceWithoutTrial(price)}</AppText>
	}
	return (
		<AppText centered>
			<AppText variant="label" color="accentText">
				{paywallText.trial(plan.trialDayCount)}
			</AppText>
			{paywallText.priceAfterTrial(price)}
		</AppText>
	)
}

type Props = { plans: Plan[]; selectedPlan: Plan; onSelectPlan: (plan: Plan) => void }

export function PurchaseForm({ plans, selectedPlan, onSelectPlan }: Props) {
	const { purchases } = useStores()
	const { purchase } = useSnapshot(purchases)
	return (
		<View style={styles.form}>
			<PlanSelector
				plans={plans}
				selectedPlan={selectedPlan}
				disabled={purchase !== 'idle'}
				onSelectPlan={onSelectPlan}
			/>
			<PriceSummary plan={selectedPlan} />
			<Button
				label={paywallText.subscribe}
				busy={purchase === 'busy'}
				disabled={!purchases.canStartRequest('purchase')}
				onPress={() => purchases.purchasePlan(selectedPlan.id, showToast)}
			/>
			<AppText variant="caption" color="textMuted" centered>
				{paywallText.renewalTerms}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	form: { gap: 8 }
})
