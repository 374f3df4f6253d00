import type { ImageRenderer } from '../../core/imaging/imageRenderer'
import { deviceImageRenderer } from '../../core/services/device/deviceImageRenderer'
import type { FakeSettingsStore } from '../FakeSettingsStore'
import { cpuImageRenderer } from '../imageRenderer.fake'

/**
 * Renders on the CPU unless `usesDeviceRenderer` is set. In a browser each GPU surface leaks a
 * WebGL context, and the 17th context destroys the oldest one, which can be a visible canvas.
 */
export function createBrowserImageRenderer(settings: FakeSettingsStore): ImageRenderer {
	return {
		renderImage(size, draw) {
			const { usesDeviceRenderer } = settings.getSnapshot()
			const renderer = usesDeviceRenderer ? deviceImageRenderer : cpuImageRenderer
			return renderer.renderImage(size, draw)
		}
	}
}
