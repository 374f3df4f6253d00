import { Accelerometer } from 'expo-sensors'

import { PLATFORMS, setPlatform } from '../../../dev/jest/native/platform'
import { deviceTiltSensor } from './deviceTiltSensor'

jest.mock('expo-sensors', () => ({
	Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() }
}))

/** A phone with its screen up and its top and right edges raised. */
const NATIVE_READINGS = {
	ios: { x: -0.1, y: -0.5, z: -0.86, timestamp: 1 },
	android: { x: 0.1, y: 0.5, z: 0.86, timestamp: 1 }
}

describe.each(PLATFORMS)('on %s', platform => {
	beforeEach(() => setPlatform(platform))

	test('a reading has the same signs on each platform', () => {
		const listener = jest.fn()
		deviceTiltSensor.subscribe(listener)
		const [emitReading] = Accelerometer.addListener.mock.lastCall

		emitReading(NATIVE_READINGS[platform])

		expect(listener).toHaveBeenCalledWith({ x: 0.1, y: 0.5, z: 0.86 })
	})

	test('unsubscribing removes the native listener', () => {
		const remove = jest.fn()
		Accelerometer.addListener.mockReturnValue({ remove })
		const unsubscribe = deviceTiltSensor.subscribe(jest.fn())

		unsubscribe()

		expect(remove).toHaveBeenCalled()
	})
})
