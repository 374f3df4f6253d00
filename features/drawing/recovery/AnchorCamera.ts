import { waitForDuration } from '../../../core/async/delay'
import { CAMERA_SIZE } from '../../../core/geometry/cameraSpace'
import type { Services } from '../../../core/services/services'
import { createId } from '../../../core/storage/createId'
import type { Anchor } from '../../../core/storage/schemas/drawing'
import type { DrawingStore } from '../../../core/store/DrawingStore'
import type { TiltMonitor } from './TiltMonitor'

/** The tap that asks for an anchor also shakes the phone's support. */
const SETTLE_DELAY_MS = 300

/** Captures anchors. Replaced photos stay on disk for Undo until the session ends. */
export class AnchorCamera {
	private readonly knownPaths: string[]
	private isSessionActive = false

	constructor(
		private readonly services: Pick<Services, 'camera' | 'fileStorage'>,
		private readonly drawings: DrawingStore,
		private readonly tiltMonitor: TiltMonitor
	) {
		this.knownPaths = drawings.listUsedFiles()
	}

	/** Returns the function that ends the session and deletes the photos that no record uses. */
	startSession(): () => void {
		this.isSessionActive = true
		return () => {
			this.isSessionActive = false
			this.drawings.deleteUnusedAnchors(this.knownPaths)
		}
	}

	async captureAnchor(): Promise<Anchor> {
		const { camera, fileStorage } = this.services
		await waitForDuration(SETTLE_DELAY_MS)
		const frame = await camera.captureFrame(CAMERA_SIZE.height)
		const path = `${this.drawings.fileDirectory}/${createId()}.jpg`
		try {
			if (!this.isSessionActive)
				throw new Error('The session ended before its anchor photo arrived')
			fileStorage.moveTemporaryFile(frame.uri, path)
		} finally {
			fileStorage.deleteTemporaryFile(frame.uri)
		}
		this.knownPaths.push(path)

		const { tilt } = this.tiltMonitor.getSnapshot()
		return {
			anchorPhotoUri: path,
			anchorMatchesPreview: frame.matchesPreview,
			tiltPitch: tilt?.pitchDeg ?? null,
			tiltRoll: tilt?.rollDeg ?? null
		}
	}
}
