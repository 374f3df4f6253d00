import type { ComponentType } from 'react'
import { StyleSheet, View } from 'react-native'

import type { IconName } from '../../../core/components/Icon'
import { ToolButton } from '../../../core/components/ToolButton'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { CENTERED_COLUMN, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'
import type { ToolId } from '../session/ViewStateModel'
import { AdjustTool } from './AdjustTool'
import { GuidesTool } from './GuidesTool'
import { LinesTool } from './LinesTool'
import { PositionTool } from './PositionTool'
import { usePanelLayout } from './usePanelLayout'
import { ValuesTool } from './ValuesTool'

const TOOLS: { id: ToolId; icon: IconName; Controls: ComponentType }[] = [
	{ id: 'adjust', icon: 'tune-variant', Controls: AdjustTool },
	{ id: 'position', icon: 'arrow-all', Controls: PositionTool },
	{ id: 'values', icon: 'circle-half-full', Controls: ValuesTool },
	{ id: 'lines', icon: 'draw', Controls: LinesTool },
	{ id: 'guides', icon: 'grid', Controls: GuidesTool }
]

/** The controls of the selected tool above the row of tools. */
export function ToolTabs() {
	const { colors } = useAppTheme()
	const { view } = useDrawingSession()
	const { tool, isPanelExpanded } = useSnapshot(view)
	const { controlsHeight, tabsHeight } = usePanelLayout()
	return (
		<View
			accessibilityElementsHidden={!isPanelExpanded}
			importantForAccessibility={isPanelExpanded ? 'auto' : 'no-hide-descendants'}
			style={CENTERED_COLUMN}
		>
			<View style={[styles.controls, { height: controlsHeight }]}>
				{TOOLS.map(({ id, Controls }) => id === tool && <Controls key={id} />)}
			</View>
			<View
				role="tablist"
				style={[styles.tabs, { height: tabsHeight, borderColor: colors.border }]}
			>
				{TOOLS.map(({ id, icon }) => (
					<ToolButton
						key={id}
						role="tab"
						aria-selected={id === tool}
						icon={icon}
						label={drawingText.tools[id]}
						color={id === tool ? 'accentText' : 'textMuted'}
						fill={id === tool ? 'accentMuted' : undefined}
						onPress={() => view.updateState({ tool: id })}
						style={styles.tab}
					/>
				))}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	controls: { paddingHorizontal: SCREEN_MARGIN, justifyContent: 'space-around' },
	tabs: {
		paddingHorizontal: SCREEN_MARGIN,
		borderBottomWidth: StyleSheet.hairlineWidth,
		flexDirection: 'row'
	},
	tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, maxHeight: 52 }
})
