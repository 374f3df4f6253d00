import { WEBP } from 'image-size/types/webp'

import type { BinaryFile } from '../BinaryFile'
import type { ImageFormat } from './imageFormat'

const RIFF_HEADER_BYTE_COUNT = 8
const FIRST_CHUNK_OFFSET = 12
const EXTENDED_FLAGS_OFFSET = 20
const LOSSLESS_FLAGS_OFFSET = 24
const ALPHA_FLAG = 0x10

function hasAlphaFlag(file: BinaryFile, prefix: Uint8Array): boolean {
	switch (file.readAscii(FIRST_CHUNK_OFFSET, 4)) {
		case 'VP8X':
			return (prefix[EXTENDED_FLAGS_OFFSET] & ALPHA_FLAG) !== 0
		case 'VP8L':
			return (prefix[LOSSLESS_FLAGS_OFFSET] & ALPHA_FLAG) !== 0
		default:
			return false
	}
}

export const webpFormat: ImageFormat = {
	matchesSignature: WEBP.validate,
	inspectFile(file, prefix) {
		const payloadByteCount = file.readView(0, RIFF_HEADER_BYTE_COUNT).getUint32(4, true)
		file.requireByteCount(RIFF_HEADER_BYTE_COUNT + payloadByteCount)
		return { ...WEBP.calculate(prefix), mayHaveAlpha: hasAlphaFlag(file, prefix) }
	}
}
