import { useEffect } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clampToUnitSquare, type Point } from '../../../core/geometry/point'
import { mapQuad, type Quad } from '../../../core/geometry/quad'
import type { Rect } from '../../../core/geometry/size'
import { useTouchGesture } from '../../../core/hooks/useTouchGesture'
import { findTouchedCorner } from './cornerLayout'

export type CornerDrag = { cornerIndex: number; finger: Point }

export function moveCorner(corners: Quad, cornerIndex: number, point: Point): Quad {
	'worklet'
	return mapQuad(corners, (corner, index) =>
		index === cornerIndex ? clampToUnitSquare(point) : corner
	)
}

/**
 * Moves a corner on the UI thread, and calls `onChange` when the finger lifts. If `onChange`
 * returns false, the corners return to `storedCorners`.
 */
export function useCornerDrag(
	storedCorners: Quad,
	photoRect: Rect,
	onChange: (corners: Quad) => boolean
) {
	const corners = useSharedValue(storedCorners)
	const drag = useSharedValue<CornerDrag | null>(null)

	useEffect(() => corners.set(storedCorners), [corners, storedCorners])

	function commitCorners(movedCorners: Quad) {
		if (!onChange(movedCorners)) corners.set(storedCorners)
	}

	const gesture = useTouchGesture({
		onStart(finger) {
			'worklet'
			const cornerIndex = findTouchedCorner(corners.get(), photoRect, finger)
			drag.set(cornerIndex === null ? null : { cornerIndex, finger })
		},
		onMove([previous], [finger]) {
			'worklet'
			const cornerIndex = drag.get()?.cornerIndex
			if (cornerIndex === undefined) return
			// The corner keeps its offset from the finger, so it does not jump when it is taken.
			const corner = corners.get()[cornerIndex]
			const x = corner.x + (finger.x - previous.x) / photoRect.width
			const y = corner.y + (finger.y - previous.y) / photoRect.height
			corners.set(moveCorner(corners.get(), cornerIndex, { x, y }))
			drag.set({ cornerIndex, finger })
		},
		onEnd() {
			'worklet'
			if (drag.get()) scheduleOnRN(commitCorners, corners.get())
			drag.set(null)
		}
	})

	return { gesture, corners, drag }
}
