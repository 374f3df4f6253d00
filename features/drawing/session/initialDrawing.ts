import type { DrawingSource } from '../../../core/navigation/routes'
import { createId } from '../../../core/storage/createId'
import { toOpenDrawing, type OpenDrawing } from '../../../core/storage/schemas/drawing'
import type { Reference } from '../../../core/storage/schemas/reference'
import type { Stores } from '../../../core/store/stores'
import { DEFAULT_PLACEMENT } from '../geometry/placement'

export function createDrawing(reference: Reference): OpenDrawing {
	return {
		id: createId(),
		name: reference.name,
		overlay: {
			referenceId: reference.id,
			locked: false,
			...DEFAULT_PLACEMENT,
			opacity: 0.6,
			brightness: 0,
			valueMode: 'original',
			simplify: 0,
			lineArt: false,
			lineThreshold: 128,
			lineColor: 'blue'
		},
		guides: {
			gridOn: false,
			gridCells: 4,
			horizonOn: false,
			horizonY: 0.5,
			perspectiveOn: false,
			vanishingPoints: [{ x: 0.5, y: 0.5 }]
		},
		keyPoints: [],
		anchor: null,
		updatedAt: new Date().toISOString()
	}
}

/** Returns the drawing that `source` names, or null if its record does not exist. */
export function findInitialDrawing(
	{ drawings, references }: Stores,
	source: DrawingSource
): OpenDrawing | null {
	switch (source.kind) {
		case 'reference': {
			const reference = references.findUsableReference(source.referenceId)
			return reference ? createDrawing(reference) : null
		}
		case 'draft': {
			const draft = drawings.findDraft(source.draftId)
			return draft ? toOpenDrawing(draft) : null
		}
		case 'openDrawing':
			return drawings.getSnapshot().openDrawing
	}
}
