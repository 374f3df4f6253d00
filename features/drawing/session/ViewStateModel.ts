import { Store } from '../../../core/store/Store'

export type ToolId = 'adjust' | 'position' | 'values' | 'lines' | 'guides'

type ViewState = {
	tool: ToolId
	isPanelExpanded: boolean
	isEditingKeyPoints: boolean
	/** In this mode, gestures magnify the view instead of editing the drawing. */
	isZooming: boolean
	/** The magnification at the end of the last zoom gesture. */
	zoomFactor: number
	isOverlayHidden: boolean
	/** Lays the saved anchor photo over the camera during Resume. */
	isAnchorShown: boolean
	torchOn: boolean
}

/** The state of the screen's controls, none of which is stored. */
export class ViewStateModel extends Store<ViewState> {
	constructor() {
		super({
			tool: 'adjust',
			isPanelExpanded: true,
			isEditingKeyPoints: false,
			isZooming: false,
			zoomFactor: 1,
			isOverlayHidden: false,
			isAnchorShown: false,
			torchOn: false
		})
	}

	updateState(changes: Partial<ViewState>): void {
		this.updateSnapshot(changes)
	}
}
