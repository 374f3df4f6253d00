import { StyleSheet } from 'react-native'

import { Chip } from '../../../core/components/Chip'
import { drawingText } from '../../../core/i18n/drawingText'
import { DRAWING_RANGES } from '../../../core/storage/schemas/drawing'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { togglePerspective } from '../geometry/guideGeometry'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from '../stage/LiveValues'
import { ControlRow } from './ControlRow'
import { LabeledSlider } from './LabeledSlider'

const VANISHING_POINT_COUNTS = [1, 2] as const

export function GuidesTool() {
	const { drawing } = useDrawingSession()
	const { guides } = useSnapshot(drawing)
	const live = useLiveValues()
	const text = drawingText.guides
	return (
		<>
			<ControlRow style={styles.toggles}>
				<Chip
					role="switch"
					label={text.grid}
					selected={guides.gridOn}
					onPress={() => drawing.updateGuides({ gridOn: !guides.gridOn })}
					style={styles.toggle}
				/>
				<Chip
					role="switch"
					label={text.horizon}
					selected={guides.horizonOn}
					onPress={() => drawing.updateGuides({ horizonOn: !guides.horizonOn })}
					style={styles.toggle}
				/>
				{VANISHING_POINT_COUNTS.map(pointCount => (
					<Chip
						key={pointCount}
						role="switch"
						label={text.perspective(pointCount)}
						aria-label={text.perspectiveLabel(pointCount)}
						selected={guides.perspectiveOn && guides.vanishingPoints.length === pointCount}
						onPress={() => drawing.updateGuides(togglePerspective(guides, pointCount))}
						style={styles.toggle}
					/>
				))}
			</ControlRow>
			<LabeledSlider
				label={text.cells}
				value={guides.gridCells}
				range={DRAWING_RANGES.gridCells}
				onPreview={gridCells => live.guides.set({ ...guides, gridCells, gridOn: true })}
				onCommit={gridCells => drawing.updateGuides({ gridCells, gridOn: true })}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	toggles: { gap: 4 },
	toggle: { flexGrow: 1, flexShrink: 1 }
})
