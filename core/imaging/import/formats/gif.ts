import { GIF } from 'image-size/types/gif'

import type { ImageFormat } from './imageFormat'

/** The terminator of the last block, then the trailer byte. */
const TRAILER = [0x00, 0x3b]
/** Pixel data can contain the same two bytes, so only a little padding may follow the trailer. */
const TRAILER_SEARCH_BYTE_COUNT = 128

export const gifFormat: ImageFormat = {
	matchesSignature: GIF.validate,
	inspectFile(file, prefix) {
		file.requireEndMarker(TRAILER, Math.max(0, file.byteCount - TRAILER_SEARCH_BYTE_COUNT))
		return { ...GIF.calculate(prefix), mayHaveAlpha: true }
	}
}
