/**
 * An unfiltered accelerometer reading in g, with Android's signs: x points to the right of the
 * screen, y to its top, and z is +1 when the phone lies flat with its screen up.
 */
export type Acceleration = { x: number; y: number; z: number }

export interface TiltSensor {
	isAvailable(): Promise<boolean>
	/** Calls `listener` 5 to 20 times a second, or never without a sensor. Returns the unsubscriber. */
	subscribe(listener: (acceleration: Acceleration) => void): () => void
}
