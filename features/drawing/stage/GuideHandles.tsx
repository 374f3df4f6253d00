import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { Icon } from '../../../core/components/Icon'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { RADIUS, SOFT_SHADOW } from '../../../core/theme/layout'
import { DARK_THEME } from '../../../core/theme/theme'
import { isVanishingPointHandle, listGuideHandles } from '../geometry/guideGeometry'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from './LiveValues'
import { ProjectedMarker } from './ProjectedMarker'

export function GuideHandles() {
	const { guides } = useSnapshot(useDrawingSession().drawing)
	const liveGuides = useLiveValues().guides
	const handles = useDerivedValue(() => listGuideHandles(liveGuides.get()))

	return listGuideHandles(guides).map((_, index) => {
		const isVanishingPoint = isVanishingPointHandle(guides, index)
		const label = isVanishingPoint
			? drawingText.guides.vanishingPoint(index + 1)
			: drawingText.guides.horizonHandle
		return (
			<ProjectedMarker key={label} points={handles} index={index} label={label}>
				<View style={styles.handle}>
					<Icon name={isVanishingPoint ? 'arrow-all' : 'arrow-up-down'} size={16} />
				</View>
			</ProjectedMarker>
		)
	})
}

const styles = StyleSheet.create({
	handle: {
		width: 28,
		height: 28,
		borderRadius: RADIUS.round,
		borderWidth: 2,
		borderColor: DARK_THEME.colors.onAccent,
		backgroundColor: DARK_THEME.colors.accent,
		boxShadow: SOFT_SHADOW,
		alignItems: 'center',
		justifyContent: 'center'
	}
})
