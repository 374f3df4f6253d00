import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SHEET_HANDLE_HEIGHT } from '../../../core/components/SheetHandle'
import { useIsShortWindow } from '../../../core/hooks/useIsShortWindow'

// With these sizes, in points, the expanded panel takes at most 40% of a phone's height.
const REGULAR = {
	controlsHeight: 100,
	tabsHeight: 60,
	actionsHeight: 94,
	shutterSize: 64,
	minBottomPadding: 12
}
const COMPACT = {
	controlsHeight: 88,
	tabsHeight: 44,
	actionsHeight: 66,
	shutterSize: 46,
	minBottomPadding: 4
}

export function usePanelLayout() {
	const insets = useSafeAreaInsets()
	const sizes = useIsShortWindow() ? COMPACT : REGULAR
	const bottomPadding = Math.max(insets.bottom, sizes.minBottomPadding)
	return {
		...sizes,
		bottomPadding,
		actionRowHeight: sizes.actionsHeight + bottomPadding,
		collapsedSheetHeight: SHEET_HANDLE_HEIGHT,
		expandedSheetHeight: SHEET_HANDLE_HEIGHT + sizes.controlsHeight + sizes.tabsHeight
	}
}
