import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'

import { HEADER_HEIGHT } from '../../theme/layout'

/** Shows toasts below the header, so that Back and Close stay reachable. */
export function ToastHost() {
	const insets = useSafeAreaInsets()
	return (
		<Toaster
			position="top-center"
			offset={insets.top + HEADER_HEIGHT + 4}
			visibleToasts={2}
			gap={8}
			// That overlay is modal for VoiceOver, and no screen is a native modal that needs it.
			fullWindowOverlay={false}
		/>
	)
}
