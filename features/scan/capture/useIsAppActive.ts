import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { isSuspended } from '../../../core/async/foreground'

function subscribeToAppState(listener: () => void): () => void {
	const subscription = AppState.addEventListener('change', listener)
	return () => subscription.remove()
}

export function useIsAppActive(): boolean {
	return useSyncExternalStore(subscribeToAppState, () => !isSuspended(AppState.currentState))
}
