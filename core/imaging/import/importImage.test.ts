import { createFakeServices } from '../../../dev/createFakeServices'
import { encodeMarkedImage } from '../../../dev/jest/markedImage'
import { ServiceError } from '../../services/serviceError'
import { encodeAscii } from './BinaryFile'
import { describeImportError } from './describeImportError'
import { importImage } from './importImage'

const JPEG = encodeMarkedImage({ width: 80, height: 60 }, 'jpg')
const PNG = encodeMarkedImage({ width: 80, height: 60 }, 'png')

let services

beforeEach(() => {
	services = createFakeServices()
})

function importBytes(bytes, options) {
	const uri = services.fileStorage.createTemporaryFile(Uint8Array.from(bytes), 'gif')
	return importImage(services, uri, { directory: 'references', ...options })
}

function listAllFiles() {
	return [...services.disk.files.keys()]
}

test('an import leaves only the stored file', async () => {
	const { path } = await importBytes(JPEG)

	expect(listAllFiles()).toEqual([path])
})

test.each([
	['jpg', JPEG],
	['png', PNG]
])('the content, not the extension, selects the %s format', async (extension, bytes) => {
	const { path } = await importBytes(bytes)

	expect(path).toMatch(new RegExp(`^references/\\w+\\.${extension}$`))
})

test('two imports of one image have different paths', async () => {
	const first = await importBytes(JPEG)
	const second = await importBytes(JPEG)

	expect(second.path).not.toBe(first.path)
})

test('maxLongEdge bounds the stored size', async () => {
	expect(await importBytes(JPEG, { maxLongEdge: 40 })).toMatchObject({ width: 40, height: 30 })
})

test('no stored edge exceeds 4096 px', async () => {
	const panorama = encodeMarkedImage({ width: 8192, height: 16 }, 'jpg')

	expect(await importBytes(panorama, { maxLongEdge: 8192 })).toMatchObject({ width: 4096 })
})

test.each([
	['is empty', []],
	['is incomplete', JPEG.slice(0, -10)],
	['isn’t a supported image', encodeAscii('%PDF-1.7')],
	['SVG', encodeAscii('<?xml version="1.0"?><svg></svg>')],
	['250 megapixels', encodeAscii('GIF89a\xff\xff\xff\xff\0\0\0;')]
])('a rejection says "%s" and leaves no file', async (expectedText, bytes) => {
	const message = await importBytes(bytes).catch(describeImportError)

	expect(message).toContain(expectedText)
	expect(listAllFiles()).toEqual([])
})

test('the message for an oversized file names the limit', async () => {
	jest.spyOn(services.fileStorage, 'getByteCount').mockReturnValue(100_000_001)

	expect(await importBytes(JPEG).catch(describeImportError)).toContain('100 MB')
})

test('a disk that fills after normalization is reported and leaves no file', async () => {
	jest.spyOn(services.fileStorage, 'moveTemporaryFile').mockImplementation(() => {
		throw new ServiceError('storageFull', 'Cannot create the directory')
	})

	expect(await importBytes(JPEG).catch(describeImportError)).toContain('storage is full')
	expect(listAllFiles()).toEqual([])
})

test('the message for a denied picker names the camera permission', () => {
	const error = new ServiceError('permissionDenied', 'The camera permission is not granted')

	expect(describeImportError(error)).toContain('camera access')
})
