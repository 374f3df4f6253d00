import { PixelRatio, Platform, type View } from 'react-native'
import { captureRef, releaseCapture, type CaptureOptions } from 'react-native-view-shot'

import { waitForRender } from '../../../core/async/delay'
import { awaitWithTimeout } from '../../../core/async/timeout'
import type { Size } from '../../../core/geometry/size'
import type { FileStorage } from '../../../core/services/fileStorage'
import { Store } from '../../../core/store/Store'
import type { CaptureContent, CaptureView } from './exportScan'

const JPEG_QUALITY = 0.95
/** Ends an export whose images never report that they are displayed. */
const DISPLAY_TIMEOUT_MS = 30_000

export type CaptureRequest = CaptureContent & {
	/** In points. */
	viewSize: Size
	onDisplayed: (view: View) => void
	onError: (error: Error) => void
}

function createCaptureOptions(viewSize: Size): CaptureOptions {
	const options = { format: 'jpg', quality: JPEG_QUALITY } as const
	// The default method on iOS returns a blank image for a large view. Its size is in points.
	return Platform.OS === 'ios' ? { ...options, ...viewSize, useRenderInContext: true } : options
}

/** Captures a composition with view-shot. `ExportStage` shows the pending `request`. */
export class ViewCapture extends Store<{ request: CaptureRequest | null }> {
	constructor(private readonly fileStorage: FileStorage) {
		super({ request: null })
	}

	readonly captureView: CaptureView = async content => {
		const { width, height } = content.composition.layout.size
		// view-shot draws a view at its layout size, so only this size gives full detail.
		const viewSize = { width: width / PixelRatio.get(), height: height / PixelRatio.get() }
		try {
			const displayedView = new Promise<View>((onDisplayed, onError) =>
				this.updateSnapshot({ request: { ...content, viewSize, onDisplayed, onError } })
			)
			const view = await awaitWithTimeout(displayedView, DISPLAY_TIMEOUT_MS)
			await waitForRender()
			const uri = await captureRef(view, createCaptureOptions(viewSize))
			return await this.fileStorage.readBytes(uri).finally(() => releaseCapture(uri))
		} finally {
			this.updateSnapshot({ request: null })
		}
	}
}
