import { useState, useSyncExternalStore } from 'react'

import { useServices } from '../../../core/services/ServicesContext'
import { useDrawingSession } from '../session/DrawingSessionContext'

/** Reports which aids to alignment the saved drawing and this phone support. */
export function useResumeOptions() {
	const { fileStorage } = useServices()
	const { resume, tilt } = useDrawingSession()
	const { anchor } = resume.saved
	const hasTiltReading = useSyncExternalStore(
		tilt.subscribe,
		() => tilt.getSnapshot().tilt !== null
	)
	const [anchorUri] = useState(() =>
		anchor && fileStorage.hasFile(anchor.anchorPhotoUri)
			? fileStorage.getUri(anchor.anchorPhotoUri)
			: null
	)
	return {
		anchorUri,
		/** Only a photo in camera coordinates can be laid over the camera or registered. */
		isAnchorComparable: anchorUri !== null && anchor?.anchorMatchesPreview === true,
		canFineTune: hasTiltReading && resume.getSavedTilt() !== null
	}
}
