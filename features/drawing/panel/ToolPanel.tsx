import BottomSheet from '@gorhom/bottom-sheet'
import { useEffect, useMemo, useRef } from 'react'

import { SheetBackground } from '../../../core/components/SheetBackground'
import { SheetHandle } from '../../../core/components/SheetHandle'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { SHORT_SPRING } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { ActionRow } from './ActionRow'
import { ToolTabs } from './ToolTabs'
import { usePanelLayout } from './usePanelLayout'

const COLLAPSED_INDEX = 0
const EXPANDED_INDEX = 1

/** The collapsible sheet of tools, above the action row that is always visible. */
export function ToolPanel() {
	const { colors } = useAppTheme()
	const { view } = useDrawingSession()
	const { isPanelExpanded } = useSnapshot(view)
	const { actionRowHeight, collapsedSheetHeight, expandedSheetHeight } = usePanelLayout()
	const snapPoints = useMemo(
		() => [collapsedSheetHeight, expandedSheetHeight],
		[collapsedSheetHeight, expandedSheetHeight]
	)
	const index = isPanelExpanded ? EXPANDED_INDEX : COLLAPSED_INDEX
	const sheetRef = useRef<BottomSheet>(null)

	useEffect(() => sheetRef.current?.snapToIndex(index), [index])

	return (
		<>
			{/* The sheet is absolutely positioned; this margin keeps the floating controls above it. */}
			<ActionRow marginTop={snapPoints[index]} />
			<BottomSheet
				ref={sheetRef}
				index={index}
				snapPoints={snapPoints}
				bottomInset={actionRowHeight}
				onChange={nextIndex => view.updateState({ isPanelExpanded: nextIndex === EXPANDED_INDEX })}
				animateOnMount={false}
				animationConfigs={SHORT_SPRING}
				enableDynamicSizing={false}
				enableOverDrag={false}
				// The sheet's pan gesture would interrupt the sliders.
				enableContentPanningGesture={false}
				// By default the sheet is one accessibility element, which hides its controls.
				accessible={false}
				accessibilityRole="none"
				accessibilityLabel={null}
				handleComponent={SheetHandle}
				backgroundComponent={SheetBackground}
				backgroundStyle={{ backgroundColor: colors.panel }}
			>
				<ToolTabs />
			</BottomSheet>
		</>
	)
}
