import type { ImageRenderer } from '../imaging/imageRenderer'
import type { Billing } from './billing'
import type { Camera } from './camera'
import type { FileStorage } from './fileStorage'
import type { FolderSink } from './folderSink'
import type { ImageNormalizer } from './imageNormalizer'
import type { ImagePicker } from './imagePicker'
import type { KeyValueStorage } from './keyValueStorage'
import type { Permissions } from './permissions'
import type { PhotoLibrary } from './photoLibrary'
import type { ShareSheet } from './shareSheet'
import type { TiltSensor } from './tiltSensor'

/** The device capabilities that an entry point passes to `App`. */
export type Services = {
	billing: Billing
	camera: Camera
	fileStorage: FileStorage
	folderSink: FolderSink
	imageNormalizer: ImageNormalizer
	imagePicker: ImagePicker
	imageRenderer: ImageRenderer
	keyValueStorage: KeyValueStorage
	permissions: Permissions
	photoLibrary: PhotoLibrary
	shareSheet: ShareSheet
	tiltSensor: TiltSensor
}
