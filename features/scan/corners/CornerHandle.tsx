import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import type { Point } from '../../../core/geometry/point'
import type { Quad } from '../../../core/geometry/quad'
import type { Rect } from '../../../core/geometry/size'
import { scanText } from '../../../core/i18n/scanText'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { createActionProps, createMoveActions } from '../accessibilityActions'
import { toStagePoint } from './cornerLayout'
import type { CornerDrag } from './useCornerDrag'

const HALO_SIZE = 52
const RING_SIZE = 30
/** The distance of one accessibility action, as a fraction of the photo. */
const MOVE_STEP = 0.01

type Props = {
	index: number
	storedCorner: Point
	corners: SharedValue<Quad>
	drag: SharedValue<CornerDrag | null>
	photoRect: Rect
	color: string
	/** Called by accessibility actions only. The editor handles touches. */
	onMove: (corner: Point) => void
}

export function CornerHandle(props: Props) {
	const { index, storedCorner, corners, drag, photoRect, color, onMove } = props
	const { colors } = useAppTheme()
	const positionStyle = useAnimatedStyle(() => {
		const { x, y } = toStagePoint(corners.get()[index], photoRect)
		return { transform: [{ translateX: x }, { translateY: y }] }
	})
	const draggedStyle = useAnimatedStyle(() => ({
		opacity: drag.get()?.cornerIndex === index ? 1 : 0
	}))

	return (
		<Animated.View
			role="img"
			aria-label={`${scanText.corners.names[index]}, ${scanText.position(storedCorner.x, storedCorner.y)}`}
			{...createActionProps(createMoveActions(storedCorner, MOVE_STEP, onMove))}
			style={[styles.handle, positionStyle]}
		>
			<Animated.View style={[styles.layer, draggedStyle]}>
				<View style={[styles.halo, { backgroundColor: colors.accentText }]} />
				<View style={[styles.ring, { backgroundColor: color, borderColor: color }]} />
			</Animated.View>
			<View style={[styles.ring, { borderColor: colors.onAccent }]}>
				<View style={[styles.innerRing, { borderColor: color }]} />
			</View>
		</Animated.View>
	)
}

const styles = StyleSheet.create({
	handle: {
		position: 'absolute',
		left: -HALO_SIZE / 2,
		top: -HALO_SIZE / 2,
		width: HALO_SIZE,
		height: HALO_SIZE,
		alignItems: 'center',
		justifyContent: 'center'
	},
	layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
	halo: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.round, opacity: 0.35 },
	ring: { width: RING_SIZE, height: RING_SIZE, borderRadius: RADIUS.round, borderWidth: 3 },
	innerRing: { flex: 1, borderRadius: RADIUS.round, borderWidth: 2 }
})
