import type { FileStorage } from '../../core/services/fileStorage'
import { toDraft, type Draft } from '../../core/storage/schemas/drawing'
import type { Reference } from '../../core/storage/schemas/reference'
import type { Stores } from '../../core/store/stores'
import { createDrawing } from '../../features/drawing/session/initialDrawing'

const SAMPLE_DATE = '2027-01-06T11:05:00.000Z'

export function createSampleReference(id = 'pears'): Reference {
	return {
		id,
		source: 'gallery',
		localUri: `references/${id}.jpg`,
		width: 600,
		height: 800,
		createdAt: SAMPLE_DATE,
		name: 'Pears',
		thumbnailUri: `references/${id}-thumbnail.jpg`,
		lastUsedAt: SAMPLE_DATE
	}
}

export function createSampleDraft(id: string, reference = createSampleReference()): Draft {
	const anchor = {
		anchorPhotoUri: `anchors/${id}.jpg`,
		anchorMatchesPreview: true,
		tiltPitch: 0,
		tiltRoll: 0
	}
	return { ...toDraft(createDrawing(reference), anchor), id, updatedAt: SAMPLE_DATE }
}

/** Stores a draft and its reference, with a one-byte file at each of their paths. */
export function storeSampleDraft(
	fileStorage: FileStorage,
	stores: Stores,
	id: string
): { draft: Draft; reference: Reference } {
	const reference = createSampleReference()
	const draft = createSampleDraft(id, reference)
	for (const path of [reference.localUri, reference.thumbnailUri, draft.anchorPhotoUri]) {
		fileStorage.writeBytes(path, Uint8Array.of(1))
	}
	stores.references.saveReference(reference)
	stores.drawings.saveDraft(draft)
	return { draft, reference }
}
