import { createContext, useEffect, useMemo, type ReactNode } from 'react'
import {
	useDerivedValue,
	useSharedValue,
	type DerivedValue,
	type SharedValue
} from 'react-native-reanimated'

import { multiplyMatrices, type Matrix3 } from '../../../core/geometry/matrix'
import type { Size } from '../../../core/geometry/size'
import { useRequiredContext } from '../../../core/hooks/useRequiredContext'
import type { Guides, KeyPoint, OverlayState } from '../../../core/storage/schemas/drawing'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { createOverlayMatrix } from '../geometry/overlayMatrix'
import { createViewportMatrix, getBaseViewport, type Viewport } from '../geometry/viewport'
import { useDrawingSession } from '../session/DrawingSessionContext'

/**
 * The UI thread's copy of the drawing. Gestures and sliders write it on every frame, without a
 * React render or a storage write, and commit to the document when they end.
 */
type LiveValues = {
	stageSize: Size
	overlay: SharedValue<OverlayState>
	guides: SharedValue<Guides>
	keyPoints: SharedValue<KeyPoint[]>
	viewport: SharedValue<Viewport>
	/** Maps reference coordinates to screen coordinates. */
	screenMatrix: DerivedValue<Matrix3>
}

const LiveValuesContext = createContext<LiveValues | null>(null)

/** Returns a shared value that is reset whenever `value` changes. */
function useSharedCopy<Value>(value: Value): SharedValue<Value> {
	const sharedValue = useSharedValue(value)
	useEffect(() => sharedValue.set(value), [sharedValue, value])
	return sharedValue
}

export function LiveValuesProvider({
	stageSize,
	children
}: {
	stageSize: Size
	children: ReactNode
}) {
	const { drawing, view, referenceSize } = useDrawingSession()
	const snapshot = useSnapshot(drawing)
	const overlay = useSharedCopy(snapshot.overlay)
	const guides = useSharedCopy(snapshot.guides)
	const keyPoints = useSharedCopy(snapshot.keyPoints)
	const viewport = useSharedCopy(useMemo(() => getBaseViewport(stageSize), [stageSize]))
	useEffect(() => view.updateState({ zoomFactor: 1 }), [view, stageSize])
	const screenMatrix = useDerivedValue(() =>
		multiplyMatrices(
			createViewportMatrix(viewport.get()),
			createOverlayMatrix(overlay.get(), referenceSize)
		)
	)
	const values = useMemo(
		() => ({ stageSize, overlay, guides, keyPoints, viewport, screenMatrix }),
		[stageSize, overlay, guides, keyPoints, viewport, screenMatrix]
	)
	return <LiveValuesContext value={values}>{children}</LiveValuesContext>
}

export function useLiveValues(): LiveValues {
	return useRequiredContext(LiveValuesContext, 'LiveValuesContext')
}
