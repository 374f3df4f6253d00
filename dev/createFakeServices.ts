import type { Services } from '../core/services/services'
import { FakeBilling } from './billing.fake'
import { FakeCamera } from './camera.fake'
import { FakeSettingsStore, type FakeSettings } from './FakeSettingsStore'
import { FakeFileStorage, type UriFactory } from './fileStorage.fake'
import { FakeFolderSink } from './folderSink.fake'
import { FakeImageNormalizer } from './imageNormalizer.fake'
import { FakeImagePicker } from './imagePicker.fake'
import { cpuImageRenderer } from './imageRenderer.fake'
import { FakeKeyValueStorage } from './keyValueStorage.fake'
import type { MediaBackend } from './mediaBackend'
import { FakePermissions } from './permissions.fake'
import { FakePhotoLibrary } from './photoLibrary.fake'
import { SavedFileLog } from './SavedFileLog'
import { FakeShareSheet } from './shareSheet.fake'
import { createSkiaMediaBackend } from './skiaMediaBackend'
import { FakeTiltSensor } from './tiltSensor.fake'

/** The data of the simulated phone that outlives a launch of the app. */
export type FakeDisk = {
	records: Map<string, string>
	files: Map<string, Uint8Array>
	savedFileLog: SavedFileLog
}

/** `Services` with each fake's own type, plus `settings`, which controls all of them. */
export type FakeServices = ReturnType<typeof assembleFakeServices>

export function assembleFakeServices(
	settings: FakeSettingsStore,
	disk: FakeDisk,
	media: MediaBackend,
	createUri?: UriFactory
) {
	const fileStorage = new FakeFileStorage(settings, disk.files, createUri)
	const permissions = new FakePermissions(settings)
	const services = {
		billing: new FakeBilling(settings),
		camera: new FakeCamera(settings, fileStorage, media),
		fileStorage,
		folderSink: new FakeFolderSink(settings, fileStorage, disk.savedFileLog),
		imageNormalizer: new FakeImageNormalizer(fileStorage, media),
		imagePicker: new FakeImagePicker(settings, fileStorage, permissions, media),
		imageRenderer: cpuImageRenderer,
		keyValueStorage: new FakeKeyValueStorage(settings, disk.records),
		permissions,
		photoLibrary: new FakePhotoLibrary(settings, fileStorage, disk.savedFileLog),
		shareSheet: new FakeShareSheet(fileStorage, disk.savedFileLog),
		tiltSensor: new FakeTiltSensor(settings)
	} satisfies Services
	return { ...services, settings, disk }
}

/** Returns in-memory services for Jest: by default subscribed, with every permission granted. */
export function createFakeServices(overrides: Partial<FakeSettings> = {}): FakeServices {
	const settings = new FakeSettingsStore(overrides)
	const disk = { records: new Map(), files: new Map(), savedFileLog: new SavedFileLog() }
	return assembleFakeServices(settings, disk, createSkiaMediaBackend(settings))
}

/**
 * Returns the services of the launch that follows a kill. They hold a copy of the settings and
 * data of `previous`, so work that is still pending on `previous` cannot reach them.
 */
export function restartFakeServices(previous: FakeServices): FakeServices {
	const settings = new FakeSettingsStore(previous.settings.getSnapshot())
	const { savedFiles } = previous.disk.savedFileLog.getSnapshot()
	const disk = {
		records: new Map(previous.disk.records),
		files: new Map(previous.disk.files),
		savedFileLog: new SavedFileLog(new Map(savedFiles.entries()))
	}
	return assembleFakeServices(settings, disk, createSkiaMediaBackend(settings))
}
