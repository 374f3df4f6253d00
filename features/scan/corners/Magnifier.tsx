import { StyleSheet, View } from 'react-native'
import Animated, {
	useAnimatedStyle,
	useDerivedValue,
	type SharedValue
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { mapQuad, type Quad } from '../../../core/geometry/quad'
import type { Size } from '../../../core/geometry/size'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { getMagnifierCenter, MAGNIFIER_RADIUS, toStagePoint } from './cornerLayout'
import { QuadOverlay } from './QuadOverlay'
import { RotatedPhoto, type Photo } from './RotatedPhoto'
import type { CornerDrag } from './useCornerDrag'

const ZOOM_FACTOR = 3
const LENS_SIZE = { width: 2 * MAGNIFIER_RADIUS, height: 2 * MAGNIFIER_RADIUS }
const CROSSHAIR_PATH = `M${MAGNIFIER_RADIUS} ${MAGNIFIER_RADIUS}m-14 0h28m-14-14v28`

type Props = {
	photo: Photo
	photoSize: Size
	stageSize: Size
	corners: SharedValue<Quad>
	drag: SharedValue<CornerDrag | null>
	color: string
}

/** An enlarged view of the dragged corner. It stays mounted, so its photo is already decoded. */
export function Magnifier({ photo, photoSize, stageSize, corners, drag, color }: Props) {
	const { colors } = useAppTheme()
	const width = photoSize.width * ZOOM_FACTOR
	const height = photoSize.height * ZOOM_FACTOR

	const zoomedRect = useDerivedValue(() => {
		const { x, y } = corners.get()[drag.get()?.cornerIndex ?? 0]
		return { x: MAGNIFIER_RADIUS - x * width, y: MAGNIFIER_RADIUS - y * height, width, height }
	})
	const zoomedQuad = useDerivedValue(() =>
		mapQuad(corners.get(), corner => toStagePoint(corner, zoomedRect.get()))
	)
	const photoStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: zoomedRect.get().x }, { translateY: zoomedRect.get().y }]
	}))
	const positionStyle = useAnimatedStyle(() => {
		const finger = drag.get()?.finger
		const { x, y } = getMagnifierCenter(finger ?? { x: 0, y: 0 }, stageSize)
		return { opacity: finger ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] }
	})

	return (
		<Animated.View
			testID="magnifier"
			aria-hidden
			style={[styles.magnifier, { boxShadow: `0 4px 16px ${colors.scrim}` }, positionStyle]}
		>
			<View style={[styles.lens, { backgroundColor: colors.background }]}>
				<Animated.View style={[styles.layer, photoStyle]}>
					<RotatedPhoto photo={photo} size={{ width, height }} />
				</Animated.View>
				<QuadOverlay quad={zoomedQuad} size={LENS_SIZE} color={color} />
				<Svg {...LENS_SIZE} style={styles.layer}>
					<Path d={CROSSHAIR_PATH} stroke={colors.onAccent} strokeWidth={4} strokeLinecap="round" />
					<Path d={CROSSHAIR_PATH} stroke={color} strokeWidth={1.5} strokeLinecap="round" />
				</Svg>
			</View>
			<View style={[styles.rim, { borderColor: color, borderWidth: 5 }]} />
			<View style={[styles.rim, { borderColor: colors.onAccent, borderWidth: 3 }]} />
		</Animated.View>
	)
}

const styles = StyleSheet.create({
	magnifier: {
		...LENS_SIZE,
		position: 'absolute',
		left: -MAGNIFIER_RADIUS,
		top: -MAGNIFIER_RADIUS,
		borderRadius: MAGNIFIER_RADIUS,
		pointerEvents: 'none'
	},
	lens: { flex: 1, borderRadius: MAGNIFIER_RADIUS, overflow: 'hidden' },
	layer: { position: 'absolute' },
	rim: { ...StyleSheet.absoluteFill, borderRadius: MAGNIFIER_RADIUS }
})
