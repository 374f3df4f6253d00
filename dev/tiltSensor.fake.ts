import { toRadians } from '../core/geometry/scalar'
import type { Acceleration, TiltSensor } from '../core/services/tiltSensor'
import type { FakeSettingsStore } from './FakeSettingsStore'

const SAMPLE_INTERVAL_MS = 100
/** Added to each axis for one sample: a firm knock against the phone's support. */
const KNOCK_ACCELERATION_G = 0.6

type Listener = (acceleration: Acceleration) => void

export class FakeTiltSensor implements TiltSensor {
	private readonly listeners = new Set<Listener>()

	constructor(private readonly settings: FakeSettingsStore) {}

	async isAvailable(): Promise<boolean> {
		return this.settings.getSnapshot().tilt !== null
	}

	subscribe(listener: Listener): () => void {
		const timer = setInterval(() => this.sendSample(listener, 0), SAMPLE_INTERVAL_MS)
		this.listeners.add(listener)
		return () => {
			clearInterval(timer)
			this.listeners.delete(listener)
		}
	}

	emitKnock(): void {
		this.listeners.forEach(listener => this.sendSample(listener, KNOCK_ACCELERATION_G))
	}

	/** Inverts pitch = atan2(y, z) and roll = atan2(-x, hypot(y, z)). */
	private sendSample(listener: Listener, disturbanceG: number): void {
		const { tilt } = this.settings.getSnapshot()
		if (!tilt) return
		const pitch = toRadians(tilt.pitchDeg)
		const roll = toRadians(tilt.rollDeg)
		listener({
			x: disturbanceG - Math.sin(roll),
			y: disturbanceG + Math.cos(roll) * Math.sin(pitch),
			z: disturbanceG + Math.cos(roll) * Math.cos(pitch)
		})
	}
}
