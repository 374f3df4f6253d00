import type { DrawingStore } from '../../../core/store/DrawingStore'
import { Store } from '../../../core/store/Store'
import type { RecorderModel } from '../recording/RecorderModel'
import type { RecoveryModel } from '../recovery/RecoveryModel'
import type { DrawingDocument } from './DrawingDocument'

type Dependencies = {
	drawing: DrawingDocument
	drawings: DrawingStore
	recovery: RecoveryModel
	recorder: RecorderModel
}

type Snapshot = { prompt: 'savePoint' | 'confirmLeave' | null; isClosed: boolean }

/** Decides what to ask before the screen closes, and finishes the work that closing would lose. */
export class ExitModel extends Store<Snapshot> {
	constructor(private readonly dependencies: Dependencies) {
		super({ prompt: null, isClosed: false })
	}

	/** A back gesture always asks, because a drag from the screen's edge starts one by accident. */
	async requestExit(trigger: 'closeButton' | 'backGesture'): Promise<void> {
		const { drawing, recovery } = this.dependencies
		if (drawing.getSnapshot().overlay.locked && !recovery.hasRecentPoint()) {
			this.updateSnapshot({ prompt: 'savePoint' })
		} else if (trigger === 'backGesture') {
			this.updateSnapshot({ prompt: 'confirmLeave' })
		} else {
			await this.closeDrawing()
		}
	}

	dismissPrompt(): void {
		this.updateSnapshot({ prompt: null })
	}

	/** Stays on the screen if the recovery point cannot be saved. */
	async savePointAndClose(): Promise<void> {
		this.dismissPrompt()
		if (await this.dependencies.recovery.savePoint()) await this.closeDrawing()
	}

	async closeDrawing(): Promise<void> {
		const { drawings, recorder } = this.dependencies
		this.dismissPrompt()
		// On iOS, unmounting the camera discards a recording that has not finished.
		await recorder.stopRecording('left')
		// A draft that holds the same placement makes "Continue drawing" redundant.
		if (!drawings.hasUnsavedPlacement() && drawings.getSnapshot().openDrawing)
			drawings.deleteOpenDrawing()
		this.updateSnapshot({ isClosed: true })
	}
}
