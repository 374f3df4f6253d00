import { StyleSheet, View } from 'react-native'

import { IconButton } from '../../../core/components/IconButton'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { CENTERED_COLUMN } from '../../../core/theme/layout'
import { AlignmentControl } from '../alignment/AlignmentControl'
import { useDrawingSession } from '../session/DrawingSessionContext'

/** The controls that float above the tool panel: the alignment, and the panel's toggle. */
export function FloatingActions() {
	const { drawing, view, alignment } = useDrawingSession()
	const { locked } = useSnapshot(drawing).overlay
	const { isPanelExpanded } = useSnapshot(view)
	return (
		<View style={styles.row}>
			<AlignmentControl
				kind={locked ? 'realign' : 'fitToPage'}
				fill="panel"
				onPress={() => (locked ? alignment.realignOverlay() : alignment.fitToPage())}
			/>
			<IconButton
				icon={isPanelExpanded ? 'chevron-down' : 'chevron-up'}
				fill="panel"
				label={isPanelExpanded ? drawingText.panel.hide : drawingText.panel.show}
				aria-expanded={isPanelExpanded}
				onPress={() => view.updateState({ isPanelExpanded: !isPanelExpanded })}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	row: {
		...CENTERED_COLUMN,
		paddingHorizontal: 12,
		paddingBottom: 8,
		flexDirection: 'row',
		justifyContent: 'space-between',
		pointerEvents: 'box-none'
	}
})
