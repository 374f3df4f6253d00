import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { dismissToast, showToast } from '../components/toast/showToast'
import { useStores } from '../store/StoresContext'
import { EntitlementGuard } from './EntitlementGuard'
import { useAppNavigation } from './routes'

/**
 * Returns a function that runs `action` for a subscriber. Anyone else gets the Paywall, and
 * `action` runs when they return from it with an entitlement.
 */
export function useEntitlementGuard(): (action: () => void) => Promise<void> {
	const { entitlement } = useStores()
	const navigation = useAppNavigation()
	const [guard] = useState(
		() =>
			new EntitlementGuard(entitlement, {
				openPaywall: () => navigation.navigate('Paywall'),
				showNotice: showToast,
				dismissNotice: dismissToast
			})
	)

	useFocusEffect(
		useCallback(() => {
			guard.handleFocus()
			return () => guard.handleBlur()
		}, [guard])
	)

	return async action => {
		// The second tap of a double tap can arrive while the next screen opens.
		if (navigation.isFocused()) await guard.runWhenEntitled(action)
	}
}
