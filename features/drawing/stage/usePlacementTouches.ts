import { useEffect } from 'react'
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

const NO_HANDLE = -1

/** Drags, pinches and rotates the reference, or drags the guide handle under a single finger. */
export function usePlacementTouches(isActive: boolean, hasGuideHandles: boolean): TouchHandlers {
	const { drawing, referenceSize } = useDrawingSession()
	const { overlay, guides, viewport, screenMatrix } = useLiveValues()
	const handleIndex = useSharedValue(NO_HANDLE)
	const commitPlacement = (placement: Placement) => drawing.updatePlacement(placement)
	const commitGuides = (changes: Guides) => drawing.updateGuides(changes)

	// A mode change during a gesture skips `onEnd`, so the uncommitted movement is discarded.
	useEffect(() => {
		if (isActive) return
		overlay.set(drawing.getSnapshot().overlay)
		guides.set(drawing.getSnapshot().guides)
	}, [isActive, drawing, overlay, guides])

	const releaseHandle = () => {
		'worklet'
		if (handleIndex.get() !== NO_HANDLE) scheduleOnRN(commitGuides, guides.get())
		handleIndex.set(NO_HANDLE)
	}

	return {
		onStart: point => {
			'worklet'
			const handles = hasGuideHandles ? listGuideHandles(guides.get()) : []
			handleIndex.set(findTouchedIndex(handles, screenMatrix.get(), point))
		},
		onMove: (previous, current) => {
			'worklet'
			if (current.length > 1) releaseHandle()
			const index = handleIndex.get()
			const handle = index === NO_HANDLE ? undefined : listGuideHandles(guides.get()).at(index)
			if (handle) {
				const offset = subtractPoints(current[0], previous[0])
				guides.set(
					moveGuideHandle(
						guides.get(),
						index,
						offsetProjectedPoint(screenMatrix.get(), handle, offset)
					)
				)
				return
			}
			const changes = followFingers(
				overlay.get(),
				referenceSize,
				previous.map(point => toCameraPoint(viewport.get(), point)),
				current.map(point => toCameraPoint(viewport.get(), point))
			)
			overlay.set({ ...overlay.get(), ...changes })
		},
		onEnd: () => {
			'worklet'
			releaseHandle()
			scheduleOnRN(commitPlacement, overlay.get())
		}
	}
}
