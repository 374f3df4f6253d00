import { useEffect } from 'react'

import { useAppNavigation } from '../../core/navigation/routes'
import { useStores } from '../../core/store/StoresContext'

/** Deletes a saved scan when its last screen closes, because Home offers only an unsaved one. */
export function useSavedScanCleanup(): void {
	const store = useStores().scan
	const navigation = useAppNavigation()
	useEffect(() => {
		return () => {
			const isOnHome = navigation.getState().routes.length === 1
			if (isOnHome && store.getSnapshot().record?.outputUri) store.deleteRecord()
		}
	}, [navigation, store])
}
