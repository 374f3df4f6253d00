import type { Camera } from '../../camera'
import { CameraController } from './CameraController'
import { DeviceCameraPreview } from './DeviceCameraPreview'
import type { ImageServices } from './stillCapture'

export function createDeviceCamera(services: ImageServices): Camera {
	const controller = new CameraController(services)
	return {
		Preview: props => <DeviceCameraPreview {...props} controller={controller} />,
		captureFrame: maxLongEdge => controller.captureFrame(maxLongEdge),
		takePhoto: () => controller.takePhoto(),
		recordVideo: options => controller.recordVideo(options),
		stopRecording: () => controller.stopRecording()
	}
}
