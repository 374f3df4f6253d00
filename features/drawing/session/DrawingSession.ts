import type { ShowNotice } from '../../../core/components/toast/notice'
import type { Size } from '../../../core/geometry/size'
import type { DrawingSource } from '../../../core/navigation/routes'
import type { Services } from '../../../core/services/services'
import type { OpenDrawing } from '../../../core/storage/schemas/drawing'
import type { Reference } from '../../../core/storage/schemas/reference'
import type { Stores } from '../../../core/store/stores'
import { AlignmentModel } from '../alignment/AlignmentModel'
import { KeyPointEditor } from '../keyPoints/KeyPointEditor'
import { PhotoModel } from '../photo/PhotoModel'
import { RecorderModel } from '../recording/RecorderModel'
import { AnchorCamera } from '../recovery/AnchorCamera'
import { MovementMonitor } from '../recovery/MovementMonitor'
import { RecoveryModel } from '../recovery/RecoveryModel'
import { TiltMonitor } from '../recovery/TiltMonitor'
import { ResumeModel } from '../resume/ResumeModel'
import { DrawingDocument } from './DrawingDocument'
import { ExitModel } from './ExitModel'
import { findInitialDrawing } from './initialDrawing'
import { OverlayImageModel } from './OverlayImageModel'
import { ViewStateModel } from './ViewStateModel'

type Environment = {
	services: Services
	stores: Stores
	showNotice: ShowNotice
	openQueue: () => void
}

/** The models of one visit to the drawing screen, and the actions that span several of them. */
export class DrawingSession {
	readonly referenceSize: Size
	readonly drawing: DrawingDocument
	readonly view = new ViewStateModel()
	readonly overlayImage: OverlayImageModel
	readonly keyPoints: KeyPointEditor
	readonly tilt: TiltMonitor
	readonly movement: MovementMonitor
	readonly recovery: RecoveryModel
	readonly resume: ResumeModel
	readonly alignment: AlignmentModel
	readonly photo: PhotoModel
	readonly recorder: RecorderModel
	readonly exit: ExitModel
	private readonly anchorCamera: AnchorCamera
	private isActive = false

	constructor(
		environment: Environment,
		initial: OpenDrawing,
		reference: Reference,
		isResuming: boolean
	) {
		const { services, stores } = environment
		// Only a capture's result is still of interest after the screen has closed.
		const showNotice: ShowNotice = notice => {
			if (this.isActive) environment.showNotice(notice)
		}
		const { drawings } = stores
		const referenceSize = { width: reference.width, height: reference.height }
		const unlocked = { ...initial, overlay: { ...initial.overlay, locked: false } }
		const drawing = new DrawingDocument(unlocked, drawings, showNotice)
		const tilt = new TiltMonitor(services.tiltSensor)
		const movement = new MovementMonitor(drawing, tilt)
		const anchorCamera = new AnchorCamera(services, drawings, tilt)
		const overlayImage = new OverlayImageModel({ services, reference, drawing, showNotice })
		const openQueue = async () => {
			// On iOS, unmounting the camera discards a recording that has not finished.
			await this.recorder.stopRecording('left')
			environment.openQueue()
		}

		this.referenceSize = referenceSize
		this.drawing = drawing
		this.tilt = tilt
		this.anchorCamera = anchorCamera
		this.overlayImage = overlayImage
		this.keyPoints = new KeyPointEditor(drawing, showNotice)
		this.movement = movement
		this.recovery = new RecoveryModel({ drawing, drawings, anchorCamera, movement, showNotice })
		this.resume = new ResumeModel(drawing, isResuming)
		this.alignment = new AlignmentModel({
			services,
			drawing,
			anchorCamera,
			referenceSize,
			showNotice
		})
		this.photo = new PhotoModel({
			...environment,
			openQueue,
			drawing,
			view: this.view,
			overlayImage,
			referenceSize
		})
		this.recorder = new RecorderModel({ ...environment, openQueue })
		this.exit = new ExitModel({
			drawing,
			drawings,
			recovery: this.recovery,
			recorder: this.recorder
		})
	}

	/** Starts the session's side effects. Returns the function that ends them. */
	startSession(): () => void {
		this.isActive = true
		const stopRendering = this.overlayImage.startRendering()
		const stopMonitoringTilt = this.tilt.startMonitoring(() => this.movement.reportMovement())
		const endAnchorSession = this.anchorCamera.startSession()
		// Resume writes nothing until it is finished, so that leaving it early changes nothing.
		if (this.resume.getSnapshot().step === 'finished') this.drawing.startAutosave()

		return () => {
			this.isActive = false
			this.drawing.stopAutosave()
			stopRendering()
			stopMonitoringTilt()
			endAnchorSession()
		}
	}

	async lockOverlay(): Promise<void> {
		this.view.updateState({ isPanelExpanded: false })
		this.drawing.setLocked(true)
		await this.recovery.renewAnchor()
	}

	unlockOverlay(): void {
		this.view.updateState({ isPanelExpanded: true, isZooming: false })
		this.drawing.setLocked(false)
	}

	async runAutoAlign(): Promise<void> {
		const isAligned = await this.alignment.alignToSaved(this.resume.saved)
		if (isAligned) this.resume.resetOffset()
	}

	async finishResume(): Promise<void> {
		this.resume.setStep('finished')
		this.drawing.startAutosave()
		await this.lockOverlay()
	}

	setEditingKeyPoints(isEditingKeyPoints: boolean): void {
		this.keyPoints.clearSelection()
		this.view.updateState({ isEditingKeyPoints, isZooming: false })
	}
}

/** Returns null if the drawing or its reference no longer exists. */
export function createDrawingSession(
	environment: Environment,
	source: DrawingSource
): DrawingSession | null {
	const drawing = findInitialDrawing(environment.stores, source)
	const reference =
		drawing && environment.stores.references.findUsableReference(drawing.overlay.referenceId)
	return reference
		? new DrawingSession(environment, drawing, reference, source.kind !== 'reference')
		: null
}
