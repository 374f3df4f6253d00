import { useCallback } from 'react'

import { useAppNavigation } from './routes'

/** Returns a function that closes the current screen. A double tap closes only one screen. */
export function useGoBack(): () => void {
	const navigation = useAppNavigation()
	return useCallback(() => {
		if (navigation.isFocused()) navigation.goBack()
	}, [navigation])
}
