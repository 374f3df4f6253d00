import { PNG } from 'image-size/types/png'

import { encodeAscii, type BinaryFile } from '../BinaryFile'
import type { ImageFormat } from './imageFormat'

const FIRST_CHUNK_OFFSET = 8
const COLOR_TYPE_OFFSET = 25
const COLOR_TYPE_ALPHA_FLAG = 4
/** The length, type and checksum fields. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12
/** The type of the final chunk and its constant checksum. */
const END_CHUNK = [...encodeAscii('IEND'), 0xae, 0x42, 0x60, 0x82]
/** Bounds the reads of a corrupt file. Valid files have a few chunks before their pixel data. */
const MAX_HEADER_CHUNK_COUNT = 256

function hasTransparencyChunk(file: BinaryFile): boolean {
	let offset = FIRST_CHUNK_OFFSET
	for (let index = 0; index < MAX_HEADER_CHUNK_COUNT; index++) {
		const type = file.readAscii(offset + 4, 4)
		if (type === 'tRNS') return true
		if (type === 'IDAT') return false
		offset += file.readView(offset, 4).getUint32(0) + CHUNK_OVERHEAD_BYTE_COUNT
	}
	return false
}

export const pngFormat: ImageFormat = {
	matchesSignature: PNG.validate,
	inspectFile(file, prefix) {
		file.requireEndMarker(END_CHUNK, FIRST_CHUNK_OFFSET)

		const hasAlphaChannel = (prefix[COLOR_TYPE_OFFSET] & COLOR_TYPE_ALPHA_FLAG) !== 0
		return { ...PNG.calculate(prefix), mayHaveAlpha: hasAlphaChannel || hasTransparencyChunk(file) }
	}
}
