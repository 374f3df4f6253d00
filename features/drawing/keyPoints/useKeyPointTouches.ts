import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import {
	clampToUnitSquare,
	getDistance,
	subtractPoints,
	type Point
} from '../../../core/geometry/point'
import type { TouchHandlers } from '../../../core/hooks/useTouchGesture'
import type { KeyPoint } from '../../../core/storage/schemas/drawing'
import { findTouchedIndex } from '../geometry/hitTest'
import { offsetProjectedPoint, unprojectPoint } from '../geometry/projection'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from '../stage/LiveValues'

/** A finger that stays within this many screen points of where it landed is tapping. */
const MAX_TAP_DISTANCE = 6

type Touch = { start: Point; target: KeyPoint | null; isDrag: boolean }

/** A tap adds or selects a key point; a drag moves one and is a single edit. */
export function useKeyPointTouches(): TouchHandlers {
	const editor = useDrawingSession().keyPoints
	const { keyPoints, screenMatrix } = useLiveValues()
	const touch = useSharedValue<Touch | null>(null)
	const addPoint = (position: Point) => editor.addPoint(position)
	const selectPoint = (point: KeyPoint) => editor.selectPoint(point.id)
	const movePoint = (point: KeyPoint) => editor.movePoint(point.id, point)

	return {
		onStart: start => {
			'worklet'
			const index = findTouchedIndex(keyPoints.get(), screenMatrix.get(), start)
			touch.set({ start, target: index < 0 ? null : keyPoints.get()[index], isDrag: false })
		},
		onMove: (_, current) => {
			'worklet'
			const state = touch.get()
			if (!state) return
			const { start, target } = state
			const isDrag =
				state.isDrag || current.length > 1 || getDistance(start, current[0]) > MAX_TAP_DISTANCE
			touch.set({ start, target, isDrag })
			if (!isDrag || !target) return

			const position = offsetProjectedPoint(
				screenMatrix.get(),
				target,
				subtractPoints(current[0], start)
			)
			const moved = { ...target, ...clampToUnitSquare(position) }
			keyPoints.set(keyPoints.get().map(point => (point.id === target.id ? moved : point)))
		},
		onEnd: wasCancelled => {
			'worklet'
			const state = touch.get()
			touch.set(null)
			if (!state) return
			const target = keyPoints.get().find(point => point.id === state.target?.id)
			if (target) {
				scheduleOnRN(state.isDrag ? movePoint : selectPoint, target)
			} else if (!state.isDrag && !wasCancelled) {
				scheduleOnRN(addPoint, unprojectPoint(screenMatrix.get(), state.start))
			}
		}
	}
}
