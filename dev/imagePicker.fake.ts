import { DEFAULT_FOCAL_LENGTH_35MM } from '../core/geometry/cameraSpace'
import { scaleToLongEdge } from '../core/geometry/size'
import type { ImagePicker, PickedImage, PickerSource } from '../core/services/imagePicker'
import type { Permissions } from '../core/services/permissions'
import { ServiceError } from '../core/services/serviceError'
import type { FakeSettingsStore } from './FakeSettingsStore'
import type { FakeFileStorage } from './fileStorage.fake'
import type { ChosenFile, MediaBackend } from './mediaBackend'
import { SENSOR_SIZE } from './scene/sceneGeometry'

export class FakeImagePicker implements ImagePicker {
	/** If set, the next `pickImage` call returns this file. */
	nextFile: ChosenFile | null = null
	/** If set, the next `takePendingImage` call returns this file. */
	pendingFile: ChosenFile | null = null

	constructor(
		private readonly settings: FakeSettingsStore,
		private readonly fileStorage: FakeFileStorage,
		private readonly permissions: Permissions,
		private readonly media: MediaBackend
	) {}

	async pickImage(source: PickerSource): Promise<PickedImage | null> {
		if (source === 'camera' && (await this.permissions.requestAccess('camera')) !== 'granted') {
			throw new ServiceError('permissionDenied', 'source=camera requires the camera permission')
		}
		if (this.settings.getSnapshot().pickerCancels) return null
		const file = this.nextFile ?? (source === 'camera' ? this.takePhoto() : this.media.chooseFile())
		this.nextFile = null
		return this.copyToCache(await file)
	}

	async takePendingImage(): Promise<PickedImage | null> {
		const file = this.pendingFile
		this.pendingFile = null
		return this.copyToCache(file)
	}

	private async takePhoto(): Promise<ChosenFile> {
		const size = scaleToLongEdge(SENSOR_SIZE, this.settings.getSnapshot().photoLongEdge)
		const { bytes } = await this.media.encodeScene({ size, torchOn: false }, 0)
		return { bytes, focalLength35mm: DEFAULT_FOCAL_LENGTH_35MM }
	}

	private copyToCache(file: ChosenFile | null): PickedImage | null {
		if (!file) return null
		return {
			uri: this.fileStorage.createTemporaryFile(file.bytes),
			fileName: file.fileName ?? null,
			focalLength35mm: file.focalLength35mm ?? null
		}
	}
}
