import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { subtractPoints } from '../../../core/geometry/point'
import type { TouchHandlers } from '../../../core/hooks/useTouchGesture'
import type { Guides, Placement } from '../../../core/storage/schemas/drawing'
import { listGuideHandles, moveGuideHandle } from '../geometry/guideGeometry'
import { findTouchedIndex } from '../geometry/hitTest'
import { followFingers } from '../geometry/placement'
import { offsetProjectedPoint } from '../geometry/projection'
import { toCameraPoint } from '../geometry/viewport'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from './LiveValues'

/** Drags, pinches and rotates the reference, or drags the guide handle under the first finger. */
export function usePlacementTouches(hasGuideHandles: boolean): TouchHandlers {
	const { drawing } = useDrawingSession()
	const { overlay, guides, viewport, screenMatrix } = useLiveValues()
	const handleIndex = useSharedValue(-1)
	const commitPlacement = (placement: Placement) => drawing.updatePlacement(placement)
	const commitGuides = (changes: Guides) => drawing.updateGuides(changes)

	return {
		onStart: point => {
			'worklet'
			const handles = hasGuideHandles ? listGuideHandles(guides.get()) : []
			handleIndex.set(findTouchedIndex(handles, screenMatrix.get(), point))
		},
		onMove: (previous, current) => {
			'worklet'
			const index = handleIndex.get()
			const handle = index < 0 ? undefined : listGuideHandles(guides.get()).at(index)
			if (handle) {
				const position = offsetProjectedPoint(
					screenMatrix.get(),
					handle,
					subtractPoints(current[0], previous[0])
				)
				guides.set(moveGuideHandle(guides.get(), index, position))
				return
			}
			const changes = followFingers(
				overlay.get(),
				previous.map(point => toCameraPoint(viewport.get(), point)),
				current.map(point => toCameraPoint(viewport.get(), point))
			)
			overlay.set({ ...overlay.get(), ...changes })
		},
		onEnd: () => {
			'worklet'
			if (handleIndex.get() < 0) scheduleOnRN(commitPlacement, overlay.get())
			else scheduleOnRN(commitGuides, guides.get())
		}
	}
}
