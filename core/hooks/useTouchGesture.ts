import {
	Gesture,
	type GestureStateManager,
	type GestureTouchEvent,
	type ManualGesture
} from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'

import type { Point } from '../geometry/point'

/** Every handler runs on the UI thread and needs the `'worklet'` directive. */
export type TouchHandlers = {
	/** The first finger landed at `point`. */
	onStart?: (point: Point) => void
	/** `previous` and `current` list the same one or two fingers; see `computeTouchDelta`. */
	onMove?: (previous: Point[], current: Point[]) => void
	/** The last finger lifted, or the system cancelled the touches. */
	onEnd?: (wasCancelled: boolean) => void
}

type Finger = Point & { id: number }

/**
 * Tracks fingers by ID, in the coordinates of the detector's view. Pan, pinch and rotation
 * recognizers each have an activation threshold and a focal point that jumps when a finger lands or
 * lifts; comparing each finger with its own previous position has neither.
 */
export function useTouchGesture({ onStart, onMove, onEnd }: TouchHandlers): ManualGesture {
	const fingers = useSharedValue<Finger[]>([])

	function removeFingers(
		event: GestureTouchEvent,
		manager: GestureStateManager,
		wasCancelled: boolean
	) {
		'worklet'
		if (fingers.get().length === 0) return
		const remaining = fingers
			.get()
			.filter(finger => !event.changedTouches.some(touch => touch.id === finger.id))
		fingers.set(remaining)
		if (remaining.length > 0) return
		onEnd?.(wasCancelled)
		manager.end()
	}

	return Gesture.Manual()
		.onTouchesDown((event, manager) => {
			const landed = event.changedTouches.map(({ id, x, y }) => ({ id, x, y }))
			const isFirstTouch = fingers.get().length === 0
			fingers.set([...fingers.get(), ...landed])
			if (!isFirstTouch) return
			manager.begin()
			manager.activate()
			onStart?.(landed[0])
		})
		.onTouchesMove(event => {
			const previous = fingers.get()
			if (previous.length === 0) return
			const current = previous.map(finger => {
				const { id, x, y } = event.changedTouches.find(touch => touch.id === finger.id) ?? finger
				return { id, x, y }
			})
			fingers.set(current)
			onMove?.(previous.slice(0, 2), current.slice(0, 2))
		})
		.onTouchesUp((event, manager) => removeFingers(event, manager, false))
		.onTouchesCancelled((event, manager) => removeFingers(event, manager, true))
		.onFinalize(() => fingers.set([]))
}
