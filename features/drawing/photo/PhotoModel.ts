import type { ShowNotice } from '../../../core/components/toast/notice'
import type { Size } from '../../../core/geometry/size'
import { drawingText } from '../../../core/i18n/drawingText'
import { MAX_IMAGE_EDGE } from '../../../core/imaging/imageRenderer'
import type { CameraFrame } from '../../../core/services/camera'
import type { Services } from '../../../core/services/services'
import { createCaptureNotice } from '../../../core/store/captures/captureNotice'
import { Store } from '../../../core/store/Store'
import type { Stores } from '../../../core/store/stores'
import type { DrawingDocument } from '../session/DrawingDocument'
import type { OverlayImageModel } from '../session/OverlayImageModel'
import type { ViewStateModel } from '../session/ViewStateModel'
import { composePhoto } from './composePhoto'
import { describeCaptureError } from './describeCaptureError'

type Dependencies = {
	services: Pick<Services, 'camera' | 'fileStorage' | 'imageRenderer'>
	stores: Pick<Stores, 'captures'>
	drawing: DrawingDocument
	view: ViewStateModel
	overlayImage: OverlayImageModel
	referenceSize: Size
	showNotice: ShowNotice
	openQueue: () => void
}

/** Takes a photo of the camera view with the overlay as it is shown. */
export class PhotoModel extends Store<{ isTakingPhoto: boolean }> {
	constructor(private readonly dependencies: Dependencies) {
		super({ isTakingPhoto: false })
	}

	async takePhoto(): Promise<void> {
		const { services, stores, drawing, showNotice, openQueue } = this.dependencies
		if (this.getSnapshot().isTakingPhoto) return
		// Unlocked, this is also the answer to a user who expected a recovery point.
		const hints = drawing.getSnapshot().overlay.locked ? [] : [drawingText.photo.lockFirst]
		this.updateSnapshot({ isTakingPhoto: true })
		try {
			const frame = await services.camera.captureFrame(MAX_IMAGE_EDGE)
			if (!frame.matchesPreview) hints.unshift(drawingText.photo.withoutOverlay)
			const outcome = stores.captures.addPhoto(await this.renderPhoto(frame))
			// The next photo does not wait for a slow destination.
			this.updateSnapshot({ isTakingPhoto: false })
			const notice = createCaptureNotice(await outcome, openQueue)
			showNotice({ ...notice, detail: [notice.detail, ...hints].join(' ').trim() || undefined })
		} catch (error) {
			this.updateSnapshot({ isTakingPhoto: false })
			showNotice({
				kind: 'error',
				title: drawingText.photo.failed,
				detail: describeCaptureError(error)
			})
		}
	}

	private async renderPhoto(frame: CameraFrame): Promise<Uint8Array> {
		const { services, drawing, view, overlayImage, referenceSize } = this.dependencies
		const hasOverlay = frame.matchesPreview && !view.getSnapshot().isOverlayHidden
		try {
			const frameBytes = await services.fileStorage.readBytes(frame.uri)
			const source = hasOverlay ? overlayImage.getSnapshot().source : null
			return await composePhoto(services.imageRenderer, frameBytes, {
				drawing: drawing.getSnapshot(),
				referenceSize,
				source
			})
		} finally {
			services.fileStorage.deleteTemporaryFile(frame.uri)
		}
	}
}
