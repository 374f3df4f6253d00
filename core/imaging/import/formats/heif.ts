import { HEIF } from 'image-size/types/heif'

import { encodeAscii, includesSequence, type BinaryFile } from '../BinaryFile'
import { ImportError } from '../importError'
import type { ImageFormat } from './imageFormat'

/** The suffixes of the URNs that mark an auxiliary image as alpha, in HEIC and in AVIF. */
const ALPHA_URN_SUFFIXES = ['hevc:2015:auxid:1', 'auxiliary:alpha'].map(encodeAscii)
const SIZE_UNTIL_END_OF_FILE = 0
const SIZE_IN_64_BIT_FIELD = 1
/** These bound the reads of a corrupt file. Valid files have about 4 boxes and a 10 KB `meta`. */
const MAX_BOX_COUNT = 256
const MAX_META_BYTE_COUNT = 4_000_000

type Box = { offset: number; byteCount: number }

function readBoxByteCount(file: BinaryFile, offset: number): number {
	const size = file.readView(offset, 4).getUint32(0)
	if (size === SIZE_UNTIL_END_OF_FILE) return file.byteCount - offset
	if (size === SIZE_IN_64_BIT_FIELD) return Number(file.readView(offset + 8, 8).getBigUint64(0))
	return size
}

function findBox(file: BinaryFile, type: string): Box {
	let offset = 0
	for (let index = 0; index < MAX_BOX_COUNT; index++) {
		const byteCount = readBoxByteCount(file, offset)
		if (file.readAscii(offset + 4, 4) === type) return { offset, byteCount }
		offset += byteCount
	}
	throw new ImportError('unsupported', `The first ${MAX_BOX_COUNT} boxes have no type=${type}`)
}

/** HEIC and AVIF. The `meta` box can precede or follow the pixel data. */
export const heifFormat: ImageFormat = {
	matchesSignature: HEIF.validate,
	inspectFile(file) {
		const dataBox = findBox(file, 'mdat')
		file.requireByteCount(dataBox.offset + dataBox.byteCount)

		const metaBox = findBox(file, 'meta')
		const meta = file.readBytes(metaBox.offset, Math.min(metaBox.byteCount, MAX_META_BYTE_COUNT))
		// The box also lists tiles and thumbnails, which are smaller than the primary image.
		const firstImage = HEIF.calculate(meta)
		const images = firstImage.images ?? [firstImage]
		return {
			width: Math.max(...images.map(image => image.width)),
			height: Math.max(...images.map(image => image.height)),
			mayHaveAlpha: ALPHA_URN_SUFFIXES.some(suffix => includesSequence(meta, suffix))
		}
	}
}
