import fc from 'fast-check'

import { FakeFileStorage } from '../../../dev/fileStorage.fake'
import { encodeMarkedImage, insertJpegMetadata } from '../../../dev/jest/markedImage'
import { encodeAscii } from './BinaryFile'
import { ImportError } from './importError'
import { inspectImage } from './inspectImage'

const SIZE = { width: 40, height: 30 }
const PIXELS = new Array(200).fill(7)

const encodeUint32 = value => [24, 16, 8, 0].map(shift => (value >> shift) & 0xff)
const encodeUint32LE = value => encodeUint32(value).reverse()
const joinBytes = (...parts) =>
	parts.flatMap(part => (typeof part === 'string' ? encodeAscii(part) : [...part]))

function encodeBox(type, ...parts) {
	const content = joinBytes(...parts)
	return joinBytes(encodeUint32(content.length + 8), type, content)
}

function encodePng({ width, height }, colorType, chunkType = 'gAMA') {
	const encodeChunk = (type, data) => joinBytes(encodeUint32(data.length), type, data, [0, 0, 0, 0])
	const header = joinBytes(encodeUint32(width), encodeUint32(height), [8, colorType, 0, 0, 0])
	const chunks = [
		encodeChunk('IHDR', header),
		encodeChunk(chunkType, [0]),
		encodeChunk('IDAT', PIXELS)
	]
	return joinBytes('\x89PNG\r\n\x1a\n', ...chunks, '\0\0\0\0IEND\xaeB`\x82')
}

/** Lists a tile before the primary image, and puts `meta` after the pixel data. */
function encodeHeif(auxiliaryUrn) {
	const encodeExtents = (width, height) =>
		encodeBox('ispe', ...[0, width, height].map(encodeUint32))
	const properties = [encodeExtents(8, 8), encodeExtents(40, 30), encodeBox('auxC', auxiliaryUrn)]
	const meta = encodeBox(
		'meta',
		encodeUint32(0),
		encodeBox('iprp', encodeBox('ipco', ...properties))
	)
	return joinBytes(encodeBox('ftyp', 'heic'), encodeBox('mdat', PIXELS), meta)
}

function encodeWebp(flags) {
	const payload = joinBytes(
		'WEBPVP8X',
		...[10, flags].map(encodeUint32LE),
		[39, 0, 0, 29, 0, 0],
		PIXELS
	)
	return joinBytes('RIFF', encodeUint32LE(payload.length), payload)
}

function encodeTiff() {
	const encodeEntry = ([tag, value]) => [(tag << 16) | 4, 1, value].flatMap(encodeUint32)
	const entries = Object.entries({ 256: 40, 257: 30, 273: 58, 279: PIXELS.length }).map(encodeEntry)
	return joinBytes('MM\0*', encodeUint32(8), [0, entries.length], ...entries, PIXELS)
}

const JPEG = encodeMarkedImage(SIZE, 'jpg')
const BMP = joinBytes('BM', ...[230, 0, 30, 40, 40, 30].map(encodeUint32LE), [1, 0, 24, 0], PIXELS)
const SAMPLES = [
	['a JPEG', JPEG, false],
	['an RGB PNG', encodePng(SIZE, 2), false],
	['an RGBA PNG', encodePng(SIZE, 6), true],
	['a palette PNG with tRNS', encodePng(SIZE, 3, 'tRNS'), true],
	['a HEIC with a gain map', encodeHeif('urn:com:apple:photo:2020:aux:hdrgainmap'), false],
	['a HEIC with alpha', encodeHeif('urn:mpeg:hevc:2015:auxid:1'), true],
	['an opaque WebP', encodeWebp(0), false],
	['a WebP with alpha', encodeWebp(0x10), true],
	['a GIF', joinBytes('GIF89a', [40, 0, 30, 0], PIXELS, '\0;'), true],
	['a BMP', BMP, false],
	['a TIFF', encodeTiff(), false]
]

/** Returns the header, or the code of the `ImportError`. */
function inspectBytes(bytes, fileStorage = new FakeFileStorage()) {
	try {
		return inspectImage(fileStorage, fileStorage.createTemporaryFile(new Uint8Array(bytes)))
	} catch (error) {
		if (error instanceof ImportError) return error.code
		throw error
	}
}

describe.each(SAMPLES)('%s', (_name, bytes, mayHaveAlpha) => {
	test('has its size and transparency', () => {
		expect(inspectBytes(bytes)).toEqual({ ...SIZE, mayHaveAlpha })
	})

	test('is truncated without its last byte', () => {
		expect(inspectBytes(bytes.slice(0, -1))).toBe('truncated')
	})

	test('throws nothing but ImportError with a corrupt byte', () => {
		const property = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
			const corruptBytes = Uint8Array.from(bytes).fill(value, index, index + 1)

			expect(() => inspectBytes(corruptBytes)).not.toThrow()
		})

		fc.assert(property, { seed: 1, numRuns: 200 })
	})
})

test('a JPEG with megabytes after its end marker passes, in small reads', () => {
	const motionPhoto = new Uint8Array(3_000_000)
	motionPhoto.set(JPEG)
	const fileStorage = new FakeFileStorage()
	const readByteRange = jest.spyOn(fileStorage, 'readByteRange')

	expect(inspectBytes(motionPhoto, fileStorage)).toMatchObject(SIZE)
	expect(Math.max(...readByteRange.mock.calls.map(call => call[2]))).toBeLessThan(300_000)
})

test('a JPEG end marker that spans two search chunks is found', () => {
	const paddedJpeg = new Uint8Array(JPEG.length + 256 * 1024 - 1)
	paddedJpeg.set(JPEG)

	expect(inspectBytes(paddedJpeg)).toMatchObject(SIZE)
})

test('a JPEG with large metadata before its frame header passes', () => {
	const metadata = new Array(65_000).fill(0xff)

	expect(
		inspectBytes(insertJpegMetadata(insertJpegMetadata(JPEG, metadata), metadata))
	).toMatchObject(SIZE)
})

test('the end marker of an EXIF thumbnail does not hide a truncation', () => {
	const jpegWithThumbnail = insertJpegMetadata(JPEG, [...JPEG])

	expect(inspectBytes(jpegWithThumbnail.slice(0, -10))).toBe('truncated')
})

test('exactly 250 megapixels pass', () => {
	expect(inspectBytes(encodePng({ width: 25_000, height: 10_000 }, 2))).toMatchObject({
		width: 25_000
	})
})

test('more than 250 megapixels are rejected', () => {
	expect(inspectBytes(encodePng({ width: 25_001, height: 10_000 }, 2))).toBe('tooManyPixels')
})
