import { act, fireEvent, render, screen } from '@testing-library/react-native'

import type { CameraPreviewProps } from '../../../core/services/camera'
import { createDeviceCamera } from '../../../core/services/device/camera/createDeviceCamera'
import { deviceFileStorage } from '../../../core/services/device/deviceFileStorage'
import { createDeviceImageNormalizer } from '../../../core/services/device/deviceImageNormalizer'
import { cpuImageRenderer } from '../../imageRenderer.fake'
import { BIND_DURATION_MS, CameraView } from './expoCamera.mock'

/** `act` defers commits until it ends, so time advances in steps shorter than any native delay. */
const TIME_STEP_MS = 50

export async function advanceTime(durationMs: number): Promise<void> {
	for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
		await act(async () => jest.advanceTimersByTime(TIME_STEP_MS))
	}
}

/** Renders the device camera over the mocks of its Expo modules. It is not ready yet. */
export function renderDeviceCamera(initialProps: Partial<CameraPreviewProps> = {}) {
	const camera = createDeviceCamera({
		fileStorage: deviceFileStorage,
		imageNormalizer: createDeviceImageNormalizer(deviceFileStorage),
		imageRenderer: cpuImageRenderer
	})
	const props: CameraPreviewProps = {
		purpose: 'drawing',
		torchOn: false,
		focusLocked: false,
		onReady: jest.fn(),
		onError: jest.fn(),
		...initialProps
	}
	render(<camera.Preview {...props} />)
	fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 90, height: 160 } } })

	const nativeView: CameraView = screen.UNSAFE_getByType(CameraView).instance
	const updateProps = (changes: Partial<CameraPreviewProps>) =>
		screen.rerender(<camera.Preview {...props} {...changes} />)
	return { camera, nativeView, updateProps }
}

export async function mountDeviceCamera(initialProps?: Partial<CameraPreviewProps>) {
	const result = renderDeviceCamera(initialProps)
	await advanceTime(BIND_DURATION_MS)
	return result
}
