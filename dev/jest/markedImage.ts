import type { Size } from '../../core/geometry/size'
import { decodeImage, encodeImage } from '../../core/imaging/imageCodec'
import { readRgbaPixels, resizeImage } from '../../core/imaging/imagePixels'
import { encodeAscii } from '../../core/imaging/import/BinaryFile'
import { cpuImageRenderer } from '../imageRenderer.fake'
import { renderRects } from './testImages'

const QUADRANTS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const
type Quadrant = (typeof QUADRANTS)[number]

/** Returns a file with one white quadrant. The rest is transparent in a PNG and black in a JPEG. */
export function encodeMarkedImage(
	size: Size,
	format: 'jpg' | 'png',
	quadrant: Quadrant = 'topLeft'
): Uint8Array {
	const index = QUADRANTS.indexOf(quadrant)
	const width = size.width / 2
	const height = size.height / 2
	const rect = { x: (index % 2) * width, y: Math.floor(index / 2) * height, width, height }
	return encodeImage(renderRects(size, 'transparent', [{ ...rect, color: 'white' }]), format)
}

export function findMarkedQuadrant(bytes: Uint8Array): Quadrant | undefined {
	const sample = resizeImage(cpuImageRenderer, decodeImage(bytes), { width: 2, height: 2 })
	const { data } = readRgbaPixels(sample)
	return QUADRANTS.find((_, index) => data[index * 4] > 127)
}

/** Inserts an APP1 segment, which holds EXIF or XMP metadata, before the frame header of `jpeg`. */
export function insertJpegMetadata(jpeg: Uint8Array, payload: number[]): Uint8Array {
	const length = payload.length + 2
	const header = [0xff, 0xe1, length >> 8, length & 0xff]
	return Uint8Array.from([...jpeg.slice(0, 2), ...header, ...payload, ...jpeg.slice(2)])
}

export function insertExifOrientation(jpeg: Uint8Array, orientation: number): Uint8Array {
	const header = [...encodeAscii('Exif\0\0MM\0*'), 0, 0, 0, 8]
	const orientationEntry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0]
	const directory = [0, 1, ...orientationEntry, 0, 0, 0, 0]
	return insertJpegMetadata(jpeg, [...header, ...directory])
}
