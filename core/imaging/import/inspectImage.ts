import type { FileStorage } from '../../services/fileStorage'
import { BinaryFile, encodeAscii, includesSequence } from './BinaryFile'
import { bmpFormat } from './formats/bmp'
import { gifFormat } from './formats/gif'
import { heifFormat } from './formats/heif'
import type { ImageHeader } from './formats/imageFormat'
import { jpegFormat } from './formats/jpeg'
import { pngFormat } from './formats/png'
import { tiffFormat } from './formats/tiff'
import { webpFormat } from './formats/webp'
import { ImportError, MAX_IMPORT_MEGABYTES, MAX_IMPORT_MEGAPIXELS } from './importError'

const FORMATS = [jpegFormat, pngFormat, heifFormat, webpFormat, gifFormat, bmpFormat, tiffFormat]
/** Holds every signature, and the root element of an SVG after its prolog and comments. */
const PREFIX_BYTE_COUNT = 4096
const SVG_ROOT_TAG = encodeAscii('<svg')

function readHeader(file: BinaryFile): ImageHeader {
	const prefix = file.readBytes(0, Math.min(PREFIX_BYTE_COUNT, file.byteCount))
	try {
		const format = FORMATS.find(candidate => candidate.matchesSignature(prefix))
		if (format) return format.inspectFile(file, prefix)
	} catch (cause) {
		// image-size reports a malformed header with these built-in types.
		const isMalformed = cause instanceof TypeError || cause instanceof RangeError
		throw isMalformed ? new ImportError('unsupported', 'The header is malformed', { cause }) : cause
	}
	if (includesSequence(prefix, SVG_ROOT_TAG)) throw new ImportError('svg', 'The file is an SVG')
	throw new ImportError('unsupported', 'The file has no known image signature')
}

/**
 * Checks the file at `uri` by its content, reading only small ranges of it. Platform decoders do
 * not replace this check: they accept truncated files and run out of memory on oversized ones.
 */
export function inspectImage(fileStorage: FileStorage, uri: string): ImageHeader {
	const file = new BinaryFile(fileStorage, uri)
	if (file.byteCount === 0) throw new ImportError('empty', 'The file is empty')
	if (file.byteCount > MAX_IMPORT_MEGABYTES * 1e6) {
		throw new ImportError('tooManyBytes', `byteCount=${file.byteCount} exceeds the limit`)
	}

	const header = readHeader(file)
	if (header.width * header.height > MAX_IMPORT_MEGAPIXELS * 1e6) {
		throw new ImportError('tooManyPixels', `${header.width}x${header.height} px exceeds the limit`)
	}
	return header
}
