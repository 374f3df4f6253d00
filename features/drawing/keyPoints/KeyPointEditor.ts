import type { ShowNotice } from '../../../core/components/toast/notice'
import type { Point } from '../../../core/geometry/point'
import { drawingText } from '../../../core/i18n/drawingText'
import { createId } from '../../../core/storage/createId'
import type { KeyPoint } from '../../../core/storage/schemas/drawing'
import { Store } from '../../../core/store/Store'
import type { DrawingDocument } from '../session/DrawingDocument'

const MAX_UNDO_COUNT = 50

type Snapshot = {
	selectedId: string | null
	/** The key points before each edit, oldest first. */
	undoStack: KeyPoint[][]
}

/** Edits the key points of `drawing`. Positions are in reference coordinates. */
export class KeyPointEditor extends Store<Snapshot> {
	constructor(
		private readonly drawing: DrawingDocument,
		private readonly showNotice: ShowNotice
	) {
		super({ selectedId: null, undoStack: [] })
	}

	addPoint({ x, y }: Point): void {
		if (x < 0 || x > 1 || y < 0 || y > 1) {
			return this.showNotice({ kind: 'info', title: drawingText.keyPoints.outside })
		}
		const point = { id: createId(), draftId: this.drawing.getSnapshot().id, x, y }
		this.applyEdit([...this.getPoints(), point], point.id)
	}

	selectPoint(id: string): void {
		this.updateSnapshot({ selectedId: id })
	}

	clearSelection(): void {
		this.updateSnapshot({ selectedId: null })
	}

	movePoint(id: string, { x, y }: Point): void {
		this.applyEdit(
			this.getPoints().map(point => (point.id === id ? { ...point, x, y } : point)),
			id
		)
	}

	deleteSelectedPoint(): void {
		const { selectedId } = this.getSnapshot()
		if (selectedId === null) return
		this.applyEdit(
			this.getPoints().filter(point => point.id !== selectedId),
			null
		)
	}

	undoEdit(): void {
		const { undoStack } = this.getSnapshot()
		const previousPoints = undoStack.at(-1)
		if (!previousPoints) return
		this.updateSnapshot({ selectedId: null, undoStack: undoStack.slice(0, -1) })
		this.drawing.setKeyPoints(previousPoints)
	}

	private getPoints(): KeyPoint[] {
		return this.drawing.getSnapshot().keyPoints
	}

	private applyEdit(points: KeyPoint[], selectedId: string | null): void {
		const undoStack = [...this.getSnapshot().undoStack, this.getPoints()].slice(-MAX_UNDO_COUNT)
		this.updateSnapshot({ selectedId, undoStack })
		this.drawing.setKeyPoints(points)
	}
}
