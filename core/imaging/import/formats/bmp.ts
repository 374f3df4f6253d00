import { BMP } from 'image-size/types/bmp'

import type { ImageFormat } from './imageFormat'

const HEADER_BYTE_COUNT = 30
const FILE_SIZE_OFFSET = 2
const BIT_DEPTH_OFFSET = 28
const ALPHA_BIT_DEPTH = 32

export const bmpFormat: ImageFormat = {
	matchesSignature: BMP.validate,
	inspectFile(file, prefix) {
		const header = file.readView(0, HEADER_BYTE_COUNT)
		file.requireByteCount(header.getUint32(FILE_SIZE_OFFSET, true))

		const bitDepth = header.getUint16(BIT_DEPTH_OFFSET, true)
		return { ...BMP.calculate(prefix), mayHaveAlpha: bitDepth === ALPHA_BIT_DEPTH }
	}
}
