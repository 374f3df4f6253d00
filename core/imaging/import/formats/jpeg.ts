import { JPG } from 'image-size/types/jpg'

import type { BinaryFile } from '../BinaryFile'
import { ImportError } from '../importError'
import type { ImageFormat } from './imageFormat'

const MARKER_PREFIX = 0xff
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb]
const START_OF_SCAN_MARKER = 0xda
const END_OF_IMAGE = [MARKER_PREFIX, 0xd9]
/** Some encoders leave padding between segments, which decoders skip. */
const MAX_PADDING_BYTE_COUNT = 1024
/** More 64 KB segments than the largest import holds. Bounds the reads of a corrupt file. */
const MAX_SEGMENT_COUNT = 2048

type Segment = { marker: number; dataOffset: number; endOffset: number }

function readSegment(file: BinaryFile, offset: number): Segment {
	const bytes = file.readBytes(offset, Math.min(MAX_PADDING_BYTE_COUNT, file.byteCount - offset))
	const markerIndex = bytes.findIndex(
		(byte, index) => bytes[index - 1] === MARKER_PREFIX && byte !== MARKER_PREFIX && byte !== 0
	)
	if (markerIndex === -1) throw new ImportError('truncated', `No JPEG marker at offset=${offset}`)

	const lengthOffset = offset + markerIndex + 1
	const endOffset = lengthOffset + file.readView(lengthOffset, 2).getUint16(0)
	file.requireByteCount(endOffset)
	return { marker: bytes[markerIndex], dataOffset: lengthOffset + 2, endOffset }
}

/** Skips segments by their length, so the markers of an EXIF thumbnail are never matched. */
function findSegment(file: BinaryFile, markers: number[], startOffset: number): Segment {
	let offset = startOffset
	for (let index = 0; index < MAX_SEGMENT_COUNT; index++) {
		const segment = readSegment(file, offset)
		if (markers.includes(segment.marker)) return segment
		offset = segment.endOffset
	}
	throw new ImportError('unsupported', `The JPEG has more than ${MAX_SEGMENT_COUNT} segments`)
}

export const jpegFormat: ImageFormat = {
	matchesSignature: JPG.validate,
	inspectFile(file) {
		const frame = findSegment(file, START_OF_FRAME_MARKERS, 2)
		const scan = findSegment(file, [START_OF_SCAN_MARKER], frame.endOffset)
		// Scan data cannot contain the marker. A gain map or a motion photo's video can follow it.
		file.requireEndMarker(END_OF_IMAGE, scan.endOffset)

		const frameHeader = file.readView(frame.dataOffset, 5)
		return {
			width: frameHeader.getUint16(3),
			height: frameHeader.getUint16(1),
			mayHaveAlpha: false
		}
	}
}
