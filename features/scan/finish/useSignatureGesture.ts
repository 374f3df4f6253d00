import { useEffect } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Size } from '../../../core/geometry/size'
import { computeTouchDelta } from '../../../core/geometry/touchDelta'
import { useTouchGesture } from '../../../core/hooks/useTouchGesture'
import type { SignaturePlacement } from '../../../core/storage/schemas/scan'
import { applyDeltaToPlacement, constrainPlacement } from '../composition/signatureLayout'

type Options = {
	storedPlacement: SignaturePlacement
	/** Null while no signature is shown, which disables the gesture. */
	aspectRatio: number | null
	artworkSize: Size
	/** If it returns false, the signature returns to `storedPlacement`. */
	onChange: (placement: SignaturePlacement) => boolean
}

/** Drags, pinches and rotates the signature on the UI thread, and commits when the fingers lift. */
export function useSignatureGesture(options: Options) {
	const { storedPlacement, aspectRatio, artworkSize, onChange } = options
	const placement = useSharedValue(storedPlacement)

	useEffect(() => placement.set(storedPlacement), [placement, storedPlacement])

	function constrainToArtwork(candidate: SignaturePlacement): SignaturePlacement {
		'worklet'
		return constrainPlacement(candidate, aspectRatio ?? 1, artworkSize)
	}

	/** Rounds the angle, so that the picture has exactly the angle of the readout. */
	function commitPlacement(candidate: SignaturePlacement) {
		const next = constrainToArtwork({ ...candidate, angleDeg: Math.round(candidate.angleDeg) })
		placement.set(onChange(next) ? next : storedPlacement)
	}

	const gesture = useTouchGesture({
		onStart() {
			'worklet'
			placement.set(constrainToArtwork(placement.get()))
		},
		onMove(previous, current) {
			'worklet'
			const delta = computeTouchDelta(previous, current)
			placement.set(constrainToArtwork(applyDeltaToPlacement(placement.get(), delta, artworkSize)))
		},
		onEnd() {
			'worklet'
			scheduleOnRN(commitPlacement, placement.get())
		}
	}).enabled(aspectRatio !== null)

	return { gesture, placement, commitPlacement }
}
