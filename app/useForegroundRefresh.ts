import { useEffect } from 'react'
import { AppState } from 'react-native'

import type { Stores } from '../core/store/stores'

/** Reads the state that can change outside the app, at launch and on each return to it. */
export function useForegroundRefresh({ permissions, entitlement }: Stores): void {
	useEffect(() => entitlement.listenForChanges(), [entitlement])

	useEffect(() => {
		function refreshStores() {
			void permissions.refreshStatuses()
			// The store sends the listener no event when a subscription expires.
			void entitlement.refreshEntitlement()
		}

		refreshStores()
		const subscription = AppState.addEventListener('change', state => {
			if (state === 'active') refreshStores()
		})
		return () => subscription.remove()
	}, [permissions, entitlement])
}
