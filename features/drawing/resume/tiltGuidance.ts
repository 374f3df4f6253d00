import { normalizeAngle } from '../../../core/geometry/scalar'
import type { Tilt } from '../recovery/TiltMonitor'

const MATCH_TOLERANCE_DEG = 1

type Instruction = 'matched' | 'lowerTop' | 'raiseTop' | 'lowerLeft' | 'lowerRight'

type TiltGuidance = { error: Tilt; errorDeg: number; instruction: Instruction }

function chooseInstruction({ pitchDeg, rollDeg }: Tilt): Instruction {
	if (Math.abs(pitchDeg) >= Math.abs(rollDeg)) return pitchDeg > 0 ? 'lowerTop' : 'raiseTop'
	return rollDeg > 0 ? 'lowerLeft' : 'lowerRight'
}

/** Compares `current` with `saved`, and names the movement that removes the larger error. */
export function computeTiltGuidance(current: Tilt, saved: Tilt): TiltGuidance {
	const error = {
		pitchDeg: normalizeAngle(current.pitchDeg - saved.pitchDeg),
		rollDeg: current.rollDeg - saved.rollDeg
	}
	const errorDeg = Math.hypot(error.pitchDeg, error.rollDeg)
	return {
		error,
		errorDeg,
		instruction: errorDeg <= MATCH_TOLERANCE_DEG ? 'matched' : chooseInstruction(error)
	}
}
