import { toDegrees } from '../../../core/geometry/scalar'
import type { Acceleration, TiltSensor } from '../../../core/services/tiltSensor'
import { Store } from '../../../core/store/Store'

/** The weight of a new sample in the low-pass filter that isolates gravity. */
const SAMPLE_WEIGHT = 0.3

/** In g. Chosen above the acceleration expected from a tap on a supported phone. */
const KNOCK_THRESHOLD = 0.25

/** Both are 0 when the phone lies flat. Pitch raises its top edge, and roll its left edge. */
export type Tilt = { pitchDeg: number; rollDeg: number }

function roundToTenth(value: number): number {
	return Math.round(value * 10) / 10
}

function computeTilt({ x, y, z }: Acceleration): Tilt {
	return {
		pitchDeg: roundToTenth(toDegrees(Math.atan2(y, z))),
		rollDeg: roundToTenth(toDegrees(Math.atan2(-x, Math.hypot(y, z))))
	}
}

/** The phone's smoothed tilt; null until the sensor has reported, and always null without one. */
export class TiltMonitor extends Store<{ tilt: Tilt | null }> {
	private gravity: Acceleration | null = null

	constructor(private readonly sensor: TiltSensor) {
		super({ tilt: null })
	}

	/** Returns the function that stops the monitoring. */
	startMonitoring(onKnock: () => void): () => void {
		return this.sensor.subscribe(sample => {
			const { x, y, z } = this.gravity ?? sample
			if (Math.hypot(sample.x - x, sample.y - y, sample.z - z) > KNOCK_THRESHOLD) onKnock()
			this.gravity = {
				x: x + (sample.x - x) * SAMPLE_WEIGHT,
				y: y + (sample.y - y) * SAMPLE_WEIGHT,
				z: z + (sample.z - z) * SAMPLE_WEIGHT
			}
			this.publishTilt(computeTilt(this.gravity))
		})
	}

	private publishTilt(tilt: Tilt): void {
		const previous = this.getSnapshot().tilt
		if (previous?.pitchDeg !== tilt.pitchDeg || previous.rollDeg !== tilt.rollDeg)
			this.updateSnapshot({ tilt })
	}
}
