import type { View } from 'react-native'
import { captureRef, releaseCapture, type CaptureOptions } from 'react-native-view-shot'

import { waitForRender } from '../../../core/async/delay'
import { awaitWithTimeout } from '../../../core/async/timeout'
import type { FileStorage } from '../../../core/services/fileStorage'
import { Store } from '../../../core/store/Store'
import type { CaptureContent, CaptureView } from './exportScan'

/** Without `useRenderInContext`, iOS returns a blank image for a large view. */
const CAPTURE_OPTIONS: CaptureOptions = { format: 'jpg', quality: 0.95, useRenderInContext: true }
/** Ends an export whose images never report that they are displayed. */
const DISPLAY_TIMEOUT_MS = 30_000

export type CaptureRequest = CaptureContent & {
	onDisplayed: (view: View) => void
	onError: (error: Error) => void
}

/** Captures a composition with view-shot. `ExportStage` shows the pending `request`. */
export class ViewCapture extends Store<{ request: CaptureRequest | null }> {
	constructor(private readonly fileStorage: FileStorage) {
		super({ request: null })
	}

	readonly captureView: CaptureView = async content => {
		try {
			const displayedView = new Promise<View>((onDisplayed, onError) =>
				this.updateSnapshot({ request: { ...content, onDisplayed, onError } })
			)
			const view = await awaitWithTimeout(displayedView, DISPLAY_TIMEOUT_MS)
			await waitForRender()
			const uri = await captureRef(view, CAPTURE_OPTIONS)
			return await this.fileStorage.readBytes(uri).finally(() => releaseCapture(uri))
		} finally {
			this.updateSnapshot({ request: null })
		}
	}
}
