import { PLATFORMS, setPlatform } from '../../../../dev/jest/native/platform'
import { getCameraViewProps } from './cameraViewProps'

const CONTROLS = { torchOn: false, focusLocked: true }

describe.each(PLATFORMS)('on %s', platform => {
	beforeEach(() => setPlatform(platform))

	test('a scan uses picture mode', () => {
		expect(getCameraViewProps('scan', CONTROLS, null).mode).toBe('picture')
	})

	test('stabilization is off', () => {
		expect(getCameraViewProps('drawing', CONTROLS, null).videoStabilizationMode).toBe('off')
	})

	test('the focus lock applies only on iOS', () => {
		const { autofocus } = getCameraViewProps('drawing', CONTROLS, null)

		expect(autofocus).toBe({ ios: 'on', android: undefined }[platform])
	})
})

test('Android shows the whole 4:3 frame for a scan', () => {
	setPlatform('android')

	expect(getCameraViewProps('scan', CONTROLS, null).ratio).toBe('4:3')
})
