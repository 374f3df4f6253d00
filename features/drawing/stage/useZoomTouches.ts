import { scheduleOnRN } from 'react-native-worklets'

import type { TouchHandlers } from '../../../core/hooks/useTouchGesture'
import { getBaseViewport, zoomViewport } from '../geometry/viewport'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from './LiveValues'

/** Magnifies and pans the camera and the overlay together. */
export function useZoomTouches(): TouchHandlers {
	const { view } = useDrawingSession()
	const { stageSize, viewport } = useLiveValues()
	const commitZoom = (zoomFactor: number) => view.updateState({ zoomFactor })

	return {
		onMove: (previous, current) => {
			'worklet'
			viewport.set(zoomViewport(viewport.get(), stageSize, previous, current))
		},
		onEnd: () => {
			'worklet'
			scheduleOnRN(commitZoom, viewport.get().scale / getBaseViewport(stageSize).scale)
		}
	}
}
