import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { projectPoint } from '../../../core/geometry/matrix'
import type { Point } from '../../../core/geometry/point'
import { MIN_TOUCH_SIZE } from '../../../core/theme/layout'
import { useLiveValues } from './LiveValues'

type Props = {
	/** A shared value of points in reference coordinates. */
	points: { get(): readonly Point[] }
	index: number
	label: string
	children: ReactNode
}

/** Centers `children`, at a constant size, on a point of the reference. The stage handles its touches. */
export function ProjectedMarker({ points, index, label, children }: Props) {
	const { screenMatrix } = useLiveValues()
	const positionStyle = useAnimatedStyle(() => {
		// The shared value is one frame behind the render that adds or removes a marker.
		const point = points.get().at(index)
		const position = point && projectPoint(screenMatrix.get(), point)
		return {
			opacity: position ? 1 : 0,
			transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }]
		}
	})
	return (
		<Animated.View accessible role="img" aria-label={label} style={[styles.marker, positionStyle]}>
			{children}
		</Animated.View>
	)
}

const styles = StyleSheet.create({
	marker: {
		position: 'absolute',
		top: -MIN_TOUCH_SIZE / 2,
		left: -MIN_TOUCH_SIZE / 2,
		width: MIN_TOUCH_SIZE,
		height: MIN_TOUCH_SIZE,
		alignItems: 'center',
		justifyContent: 'center',
		pointerEvents: 'none'
	}
})
