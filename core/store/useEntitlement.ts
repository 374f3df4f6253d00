import { useStores } from './StoresContext'
import { useSnapshot } from './useSnapshot'

/** Returns the entitlement snapshot, with its time-dependent state evaluated at each render. */
export function useEntitlement() {
	const store = useStores().entitlement
	return {
		...useSnapshot(store),
		isEntitled: store.isEntitled(),
		needsConfirmation: store.needsConfirmation()
	}
}
