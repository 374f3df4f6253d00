import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

import { useStores } from '../store/StoresContext'
import { useAppNavigation } from './routes'

/**
 * Returns a function that runs `action` for a subscriber. Anyone else gets the Paywall, and
 * `action` runs when they return from it with an entitlement.
 */
export function useEntitlementGuard(): (action: () => void) => Promise<void> {
	const { entitlement } = useStores()
	const navigation = useAppNavigation()
	const pendingAction = useRef<(() => void) | null>(null)

	const runPendingAction = useCallback(() => {
		const action = pendingAction.current
		pendingAction.current = null
		if (entitlement.isEntitled()) action?.()
	}, [entitlement])

	useFocusEffect(runPendingAction)

	return async action => {
		pendingAction.current = action
		if (!entitlement.isEntitled()) await entitlement.waitUntilChecked()
		if (!navigation.isFocused()) pendingAction.current = null
		else if (entitlement.isEntitled()) runPendingAction()
		else navigation.navigate('Paywall')
	}
}
