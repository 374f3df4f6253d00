import { Accelerometer } from 'expo-sensors'
import { Platform } from 'react-native'

import type { TiltSensor } from '../tiltSensor'

/** Android 12 and later deliver about 5 readings a second, whatever the interval. */
const UPDATE_INTERVAL_MS = 100

export const deviceTiltSensor: TiltSensor = {
	isAvailable: () => Accelerometer.isAvailableAsync(),

	subscribe(listener) {
		// iOS reports the direction of gravity; Android reports the opposite vector.
		const sign = Platform.OS === 'ios' ? -1 : 1
		Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS)
		const subscription = Accelerometer.addListener(({ x, y, z }) =>
			listener({ x: sign * x, y: sign * y, z: sign * z })
		)
		return () => subscription.remove()
	}
}
