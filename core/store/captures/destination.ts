import { captureText } from '../../i18n/captureText'
import { directoryText } from '../../i18n/directoryText'
import type { FolderSink, PickedDirectory } from '../../services/folderSink'
import type { Capture } from '../../storage/schemas/capture'
import type { Settings } from '../../storage/schemas/settings'

export type Destination = Pick<Capture, 'destination' | 'destinationName'>

export const PHOTOS_DESTINATION: Destination = {
	destination: 'photos',
	destinationName: captureText.photos
}

export function isPhotoLibrary({ destination }: Destination): boolean {
	return destination === PHOTOS_DESTINATION.destination
}

export function toDestination({ uri, displayName }: PickedDirectory): Destination {
	return { destination: uri, destinationName: displayName }
}

export function hasDestinationAccess(target: Destination, folderSink: FolderSink): boolean {
	return isPhotoLibrary(target) || folderSink.hasAccess(target.destination)
}

/** Returns true if `settings` select a directory whose grant has expired. */
export function isAccessExpired(settings: Settings, folderSink: FolderSink): boolean {
	const { type, folderUri } = settings.captureDestination
	return type === 'folder' && folderUri !== null && !folderSink.hasAccess(folderUri)
}

/** Returns the destination of the next capture: the selected directory if it is accessible. */
export function resolveDestination(settings: Settings, folderSink: FolderSink): Destination {
	const { type, folderUri, folderName } = settings.captureDestination
	if (type === 'photos' || folderUri === null || isAccessExpired(settings, folderSink)) {
		return PHOTOS_DESTINATION
	}
	return toDestination({ uri: folderUri, displayName: folderName ?? directoryText.unnamed })
}
