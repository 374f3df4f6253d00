import { AppState, type AppStateStatus } from 'react-native'

/** iOS stops the camera as soon as the app is inactive, and refuses GPU work in the background. */
export function isSuspended(state: AppStateStatus): boolean {
	return state === 'inactive' || state === 'background'
}

export function waitUntilForeground(): Promise<void> {
	if (!isSuspended(AppState.currentState)) return Promise.resolve()
	return new Promise(resolve => {
		const subscription = AppState.addEventListener('change', state => {
			if (isSuspended(state)) return
			subscription.remove()
			resolve()
		})
	})
}
