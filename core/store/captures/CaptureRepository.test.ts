import { createFakeServices } from '../../../dev/createFakeServices'
import { createCapturePath, getThumbnailPath } from './capturePaths'
import { CaptureRepository } from './CaptureRepository'
import { PHOTOS_DESTINATION } from './destination'

const BYTES = Uint8Array.of(1, 2, 3)
const CREATED_AT = '2027-01-06T18:20:05.000Z'
const DRIVE = { destination: 'content://drive', destinationName: 'Drive' }

/** Stores the file of a video, but not its record. */
function storeVideoFile() {
	const services = createFakeServices()
	const repository = new CaptureRepository(services)
	const path = createCapturePath(CREATED_AT, 'mov')
	services.fileStorage.writeBytes(path, BYTES)
	return { ...services, repository, capture: repository.describeFile(path, DRIVE) }
}

test.each(['pending', 'saving'])('a capture that was %s loads as interrupted', status => {
	const { repository, capture } = storeVideoFile()
	repository.tryWriteRecord({ ...capture, status })

	const { captures } = repository.loadCaptures(PHOTOS_DESTINATION)

	expect(captures).toEqual([{ ...capture, status: 'failed', error: 'interrupted' }])
})

test('a failed capture keeps its cause', () => {
	const { repository, capture } = storeVideoFile()
	repository.tryWriteRecord({ ...capture, status: 'failed', error: 'storageFull' })

	const { captures } = repository.loadCaptures(PHOTOS_DESTINATION)

	expect(captures).toMatchObject([{ error: 'storageFull' }])
})

test('a file without a record is queued with the kind and time in its name', () => {
	const { repository } = storeVideoFile()

	const { captures } = repository.loadCaptures(PHOTOS_DESTINATION)

	expect(captures).toMatchObject([{ kind: 'video', createdAt: CREATED_AT, status: 'failed' }])
})

test('recorded captures load although no directory can be listed', () => {
	jest.spyOn(console, 'warn').mockImplementation(() => {})
	const { repository, fileStorage, capture } = storeVideoFile()
	repository.tryWriteRecord(capture)
	jest.spyOn(fileStorage, 'listFiles').mockImplementation(() => {
		throw new Error('Input/output error')
	})

	const { captures } = repository.loadCaptures(PHOTOS_DESTINATION)

	expect(captures).toMatchObject([{ id: capture.id, error: 'interrupted' }])
})

test('a record without a file loads as fileMissing', () => {
	const { repository, fileStorage, capture } = storeVideoFile()
	repository.tryWriteRecord(capture)
	fileStorage.deleteFile(capture.localUri)

	const { captures } = repository.loadCaptures(PHOTOS_DESTINATION)

	expect(captures).toMatchObject([{ error: 'fileMissing' }])
})

test('a file that has reappeared is no longer reported as missing', () => {
	const { repository, capture } = storeVideoFile()
	repository.tryWriteRecord({ ...capture, status: 'failed', error: 'fileMissing' })

	const { captures } = repository.loadCaptures(PHOTOS_DESTINATION)

	expect(captures).toMatchObject([{ error: 'interrupted' }])
})

test('an unreadable record is reported and kept as it is', () => {
	const { repository, keyValueStorage } = storeVideoFile()
	keyValueStorage.set('capture/a', '{"version":')

	const { unreadableIds } = repository.loadCaptures(PHOTOS_DESTINATION)

	expect(unreadableIds).toEqual(['a'])
	expect(keyValueStorage.getString('capture/a')).toBe('{"version":')
})

test('a saved capture whose deletion failed is deleted at launch instead of queued', () => {
	const { repository, fileStorage, capture } = storeVideoFile()
	jest.spyOn(fileStorage, 'deleteFile').mockImplementationOnce(() => {
		throw new Error('The file is busy')
	})
	repository.deleteSavedCapture(capture)

	const { captures } = repository.loadCaptures(PHOTOS_DESTINATION)

	expect(captures).toEqual([])
	expect(fileStorage.listStoredFiles()).toEqual([])
})

test('a thumbnail that no capture uses is deleted at launch', () => {
	const { repository, fileStorage, capture } = storeVideoFile()
	fileStorage.writeBytes(getThumbnailPath('deleted'), BYTES)

	repository.loadCaptures(PHOTOS_DESTINATION)

	expect(fileStorage.listStoredFiles()).toEqual([capture.localUri])
})
