import { Directory } from 'expo-file-system'
import { Platform } from 'react-native'

import { directoryText } from '../../i18n/directoryText'
import type { FolderSink } from '../folderSink'
import { getStoredFile, requireFile } from './localFiles'
import { convertNativeError, hasNativeCode } from './nativeError'

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']
/** Android's storage provider has `volume:path` document IDs. Other providers' IDs are opaque. */
const STORAGE_DOCUMENT_PATTERN =
	/^content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/%]+)%3A([^/]*)/

function getAndroidDisplayName(uri: string): string {
	const match = STORAGE_DOCUMENT_PATTERN.exec(uri)
	if (!match) return directoryText.unnamed

	const [, volume, encodedPath] = match
	const name = decodeURIComponent(encodedPath).split('/').pop()
	if (name) return name
	return volume === 'primary' ? directoryText.deviceStorage : directoryText.externalDrive
}

export function createDeviceFolderSink(): FolderSink {
	// Android persists a grant. On iOS it ends with the process.
	const pickedUris = new Set<string>()

	return {
		async pickDirectory() {
			try {
				const { uri, name } = await Directory.pickDirectoryAsync()
				pickedUris.add(uri)
				return { uri, displayName: Platform.OS === 'android' ? getAndroidDisplayName(uri) : name }
			} catch (error) {
				if (hasNativeCode(error, CANCELLATION_CODES)) return null
				throw convertNativeError(error, 'unknown')
			}
		},

		hasAccess: directoryUri => Platform.OS === 'android' || pickedUris.has(directoryUri),

		async write(path, directoryUri) {
			try {
				// The target is the directory: overwriting a file target on Android deletes its document
				// and then writes to the deleted URI.
				await requireFile(getStoredFile(path)).copy(new Directory(directoryUri), {
					overwrite: true
				})
			} catch (error) {
				throw convertNativeError(error, 'destinationUnavailable')
			}
		}
	}
}
