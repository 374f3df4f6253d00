import { normalizeAngle } from '../../../core/geometry/scalar'
import type { OpenDrawing } from '../../../core/storage/schemas/drawing'
import { Store } from '../../../core/store/Store'
import { createPageMatrix } from '../geometry/overlayMatrix'
import { offsetProjectedPoint } from '../geometry/projection'
import type { Tilt } from '../recovery/TiltMonitor'
import type { DrawingDocument } from '../session/DrawingDocument'

export const ROTATION_STEP_DEG = 0.1

/** ±10 px and ±3°, counted in steps so that no rounding error accumulates. */
const MAX_STEP_COUNTS = { x: 10, y: 10, rotation: 30 }
const NO_OFFSET = { x: 0, y: 0, rotation: 0 }

export type NudgeAxis = keyof typeof MAX_STEP_COUNTS
export type NudgeDirection = -1 | 1

/** `align` is the alignment by hand; `refine` offers Fine-Tune and Auto-align. */
type ResumeStep = 'align' | 'refine' | 'finished'

export class ResumeModel extends Store<{ step: ResumeStep; offset: Record<NudgeAxis, number> }> {
	/** The drawing as it was stored, before any alignment. */
	readonly saved: OpenDrawing

	constructor(
		private readonly drawing: DrawingDocument,
		isResuming: boolean
	) {
		super({ step: isResuming ? 'align' : 'finished', offset: NO_OFFSET })
		this.saved = drawing.getSnapshot()
	}

	getSavedTilt(): Tilt | null {
		const { anchor } = this.saved
		if (!anchor || anchor.tiltPitch === null || anchor.tiltRoll === null) return null
		return { pitchDeg: anchor.tiltPitch, rollDeg: anchor.tiltRoll }
	}

	setStep(step: ResumeStep): void {
		this.updateSnapshot({ step, offset: NO_OFFSET })
	}

	/** Makes the current placement the origin of Fine-Tune. */
	resetOffset(): void {
		this.updateSnapshot({ offset: NO_OFFSET })
	}

	canNudge(axis: NudgeAxis, direction: NudgeDirection): boolean {
		const { step, offset } = this.getSnapshot()
		return step === 'refine' && Math.abs(offset[axis] + direction) <= MAX_STEP_COUNTS[axis]
	}

	/** Moves the overlay by one step. `unitsPerPixel` is camera units per screen point at 1x zoom. */
	nudgeOverlay(axis: NudgeAxis, direction: NudgeDirection, unitsPerPixel: number): void {
		if (!this.canNudge(axis, direction)) return
		const { offset } = this.getSnapshot()
		const { overlay } = this.drawing.getSnapshot()
		const steps = { ...NO_OFFSET, [axis]: direction }
		const translation = { x: steps.x * unitsPerPixel, y: steps.y * unitsPerPixel }
		const { x, y } = offsetProjectedPoint(createPageMatrix(overlay), overlay, translation)
		const rotationDeg = normalizeAngle(overlay.rotationDeg + steps.rotation * ROTATION_STEP_DEG)

		this.drawing.updatePlacement({ x, y, rotationDeg })
		this.updateSnapshot({ offset: { ...offset, [axis]: offset[axis] + direction } })
	}
}
