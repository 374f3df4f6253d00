import { useSyncExternalStore } from 'react'

import type { Store } from './Store'

export function useSnapshot<Snapshot extends object>(store: Store<Snapshot>): Readonly<Snapshot> {
	return useSyncExternalStore(store.subscribe, store.getSnapshot)
}
