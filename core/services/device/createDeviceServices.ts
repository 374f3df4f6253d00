import type { Services } from '../services'
import { createDeviceCamera } from './camera/createDeviceCamera'
import { deviceBilling } from './deviceBilling'
import { deviceFileStorage } from './deviceFileStorage'
import { createDeviceFolderSink } from './deviceFolderSink'
import { createDeviceImageNormalizer } from './deviceImageNormalizer'
import { deviceImagePicker } from './deviceImagePicker'
import { deviceImageRenderer } from './deviceImageRenderer'
import { createDeviceKeyValueStorage } from './deviceKeyValueStorage'
import { devicePermissions } from './devicePermissions'
import { createDevicePhotoLibrary } from './devicePhotoLibrary'
import { deviceShareSheet } from './deviceShareSheet'
import { deviceTiltSensor } from './deviceTiltSensor'
import { excludeDataFromBackups } from './excludeDataFromBackups'

export function createDeviceServices(): Services {
	const keyValueStorage = createDeviceKeyValueStorage()
	excludeDataFromBackups().catch(error => console.warn('Cannot exclude data from backups', error))

	const imageServices = {
		fileStorage: deviceFileStorage,
		imageNormalizer: createDeviceImageNormalizer(deviceFileStorage),
		imageRenderer: deviceImageRenderer
	}
	return {
		...imageServices,
		billing: deviceBilling,
		camera: createDeviceCamera(imageServices),
		folderSink: createDeviceFolderSink(),
		imagePicker: deviceImagePicker,
		keyValueStorage,
		permissions: devicePermissions,
		photoLibrary: createDevicePhotoLibrary(devicePermissions),
		shareSheet: deviceShareSheet,
		tiltSensor: deviceTiltSensor
	}
}
