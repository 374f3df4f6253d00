import { useEffect, useState } from 'react'

import { useServices } from '../../core/services/ServicesContext'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { PaywallModel } from './PaywallModel'
import { PurchaseForm } from './PurchaseForm'
import { LoadingPanel, ProblemPanel } from './StatusPanels'

/** The plans, or the reason that there are none. */
export function OfferSection() {
	const { billing } = useServices()
	const { entitlement, purchases } = useStores()
	// A purchase outlives the Paywall, which must show that purchase's plan when it reopens.
	const [model] = useState(
		() => new PaywallModel(billing, entitlement, purchases.getSnapshot().lastPlanId)
	)
	const { offer } = useSnapshot(model)

	useEffect(() => {
		void model.loadOffer()
	}, [model])

	if (offer.status === 'loading') return <LoadingPanel />
	if (offer.status !== 'ready') {
		return <ProblemPanel problem={offer.status} onRetry={() => model.retryLoad()} />
	}
	return (
		<PurchaseForm
			plans={offer.plans}
			selectedPlan={offer.selectedPlan}
			onSelectPlan={plan => model.selectPlan(plan)}
		/>
	)
}
