import { Asset } from 'expo-media-library'

import type { Permissions } from '../permissions'
import type { PhotoLibrary } from '../photoLibrary'
import { ServiceError } from '../serviceError'
import { getStoredFile, requireFile } from './localFiles'
import { convertNativeError } from './nativeError'

export function createDevicePhotoLibrary(permissions: Permissions): PhotoLibrary {
	return {
		async saveFile(path) {
			try {
				const status = await permissions.getStatus('photoLibrary')
				if (status !== 'granted') {
					throw new ServiceError('permissionDenied', `The photoLibrary permission is ${status}`)
				}
				// An album, or reading the asset back, would need more than add-only access.
				await Asset.create(requireFile(getStoredFile(path)).uri)
			} catch (error) {
				throw convertNativeError(error, 'unknown')
			}
		}
	}
}
