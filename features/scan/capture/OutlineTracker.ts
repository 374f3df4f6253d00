import { waitForDuration } from '../../../core/async/delay'
import { getDistance, interpolatePoints } from '../../../core/geometry/point'
import { mapQuad, type Quad } from '../../../core/geometry/quad'
import { loadImage } from '../../../core/imaging/imageCodec'
import { detectSheet } from '../../../core/imaging/sheetDetection'
import type { Services } from '../../../core/services/services'
import { Store } from '../../../core/store/Store'

const FRAME_LONG_EDGE = 480
/** The pause between samples, which leaves the JavaScript thread to the shutter. */
const SAMPLE_PAUSE_MS = 200
/** The outline outlasts this many consecutive samples without a sheet, so it does not flicker. */
const MAX_MISS_COUNT = 2
/** A smaller movement, as a fraction of the frame, is hand tremor or detection noise. */
const MAX_JITTER_DISTANCE = 0.03
/** The weight of a new sample in the exponential average that damps jitter. */
const SAMPLE_WEIGHT = 0.5

/** Damps a small change of the outline, and follows a large one at once. */
export function smoothOutline(previous: Quad | null, detected: Quad): Quad {
	if (!previous) return detected
	const distances = detected.map((corner, index) => getDistance(previous[index], corner))
	if (Math.max(...distances) > MAX_JITTER_DISTANCE) return detected
	return mapQuad(previous, (corner, index) =>
		interpolatePoints(corner, detected[index], SAMPLE_WEIGHT)
	)
}

/** Follows the sheet in the camera preview. `outline` is normalized to 0-1 over the preview. */
export class OutlineTracker extends Store<{ outline: Quad | null }> {
	private controller: AbortController | null = null

	constructor(
		private readonly services: Pick<Services, 'camera' | 'fileStorage' | 'imageRenderer'>
	) {
		super({ outline: null })
	}

	startTracking(): void {
		if (this.controller) return
		this.controller = new AbortController()
		void this.sampleFrames(this.controller.signal)
	}

	/** Requests no further frame. The last outline remains until `clearOutline`. */
	stopTracking(): void {
		this.controller?.abort()
		this.controller = null
	}

	clearOutline(): void {
		if (this.getSnapshot().outline) this.updateSnapshot({ outline: null })
	}

	private async sampleFrames(signal: AbortSignal): Promise<void> {
		let missCount = 0
		// Tracking resumes just before a stored photo closes the camera, which would lose this frame.
		await waitForDuration(SAMPLE_PAUSE_MS)
		while (!signal.aborted) {
			// The outline is only an aid, so a failed sample counts as a frame without a sheet.
			const detected = await this.detectInNextFrame(signal).catch(() => null)
			if (signal.aborted) return
			missCount = detected ? 0 : missCount + 1
			if (detected) {
				this.updateSnapshot({ outline: smoothOutline(this.getSnapshot().outline, detected) })
			} else if (missCount > MAX_MISS_COUNT) {
				this.clearOutline()
			}
			await waitForDuration(SAMPLE_PAUSE_MS)
		}
	}

	private async detectInNextFrame(signal: AbortSignal): Promise<Quad | null> {
		const { camera, fileStorage, imageRenderer } = this.services
		const frame = await camera.captureFrame(FRAME_LONG_EDGE)
		try {
			if (signal.aborted || !frame.matchesPreview) return null
			const image = await loadImage(fileStorage, frame.uri)
			return await detectSheet(imageRenderer, image, 'live').finally(() => image.dispose())
		} finally {
			fileStorage.deleteTemporaryFile(frame.uri)
		}
	}
}
