import type { Anchor } from '../../../core/storage/schemas/drawing'
import { Store } from '../../../core/store/Store'
import { computeTiltGuidance } from '../resume/tiltGuidance'
import type { DrawingDocument } from '../session/DrawingDocument'
import type { Tilt, TiltMonitor } from './TiltMonitor'

/** Catches a gentle lift, and a knock that falls between two sensor samples. */
const MAX_TILT_DRIFT_DEG = 2

/** Reports whether the phone has moved since the drawing's anchor was taken. */
export class MovementMonitor extends Store<{ hasMoved: boolean }> {
	private anchor: Anchor | null = null
	private baselineTilt: Tilt | null = null

	constructor(
		private readonly drawing: DrawingDocument,
		private readonly tiltMonitor: TiltMonitor
	) {
		super({ hasMoved: false })
		tiltMonitor.subscribe(() => this.checkTiltDrift())
		drawing.subscribe(() => {
			if (drawing.getSnapshot().anchor !== this.anchor) this.acceptPosition()
		})
	}

	reportMovement(): void {
		if (this.anchor && !this.getSnapshot().hasMoved) this.updateSnapshot({ hasMoved: true })
	}

	/** Treats the phone's current position as the one in which the overlay is aligned. */
	acceptPosition(): void {
		this.anchor = this.drawing.getSnapshot().anchor
		this.baselineTilt = this.tiltMonitor.getSnapshot().tilt
		this.updateSnapshot({ hasMoved: false })
	}

	private checkTiltDrift(): void {
		const { tilt } = this.tiltMonitor.getSnapshot()
		if (!tilt || !this.baselineTilt) return
		if (computeTiltGuidance(tilt, this.baselineTilt).errorDeg > MAX_TILT_DRIFT_DEG)
			this.reportMovement()
	}
}
