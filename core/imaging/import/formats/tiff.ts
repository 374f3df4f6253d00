import { encodeAscii, includesSequence, type BinaryFile } from '../BinaryFile'
import type { ImageFormat } from './imageFormat'

const SIGNATURES = ['II*\0', 'MM\0*'].map(encodeAscii)
const TAGS = {
	width: 256,
	height: 257,
	stripOffsets: 273,
	stripByteCounts: 279,
	tileOffsets: 324,
	tileByteCounts: 325,
	extraSamples: 338
}
const ENTRY_BYTE_COUNT = 12
const ENTRY_VALUE_OFFSET = 8
const MAX_INLINE_BYTE_COUNT = 4
const SHORT_TYPE = 3

/** Returns the last of the 16-bit or 32-bit values of the directory entry at `entryOffset`. */
function readLastValue(file: BinaryFile, entryOffset: number, littleEndian: boolean): number {
	const entry = file.readView(entryOffset, ENTRY_BYTE_COUNT)
	const isShort = entry.getUint16(2, littleEndian) === SHORT_TYPE
	const valueByteCount = isShort ? 2 : 4
	const arrayByteCount = entry.getUint32(4, littleEndian) * valueByteCount
	const arrayOffset =
		arrayByteCount <= MAX_INLINE_BYTE_COUNT
			? entryOffset + ENTRY_VALUE_OFFSET
			: entry.getUint32(ENTRY_VALUE_OFFSET, littleEndian)

	const value = file.readView(arrayOffset + arrayByteCount - valueByteCount, valueByteCount)
	return isShort ? value.getUint16(0, littleEndian) : value.getUint32(0, littleEndian)
}

/** Maps each of `TAGS` in the first directory, which is often at the file's end, to its last value. */
function readDirectory(file: BinaryFile): Map<number, number> {
	const littleEndian = file.readAscii(0, 2) === 'II'
	const countOffset = file.readView(4, 4).getUint32(0, littleEndian)
	const entryCount = file.readView(countOffset, 2).getUint16(0, littleEndian)
	const entriesOffset = countOffset + 2
	const entries = file.readView(entriesOffset, entryCount * ENTRY_BYTE_COUNT)

	const values = new Map<number, number>()
	for (let offset = 0; offset < entries.byteLength; offset += ENTRY_BYTE_COUNT) {
		const tag = entries.getUint16(offset, littleEndian)
		if (Object.values(TAGS).includes(tag)) {
			values.set(tag, readLastValue(file, entriesOffset + offset, littleEndian))
		}
	}
	return values
}

export const tiffFormat: ImageFormat = {
	matchesSignature: prefix =>
		SIGNATURES.some(signature => includesSequence(prefix.subarray(0, 4), signature)),
	inspectFile(file) {
		const values = readDirectory(file)
		const getValue = (tag: number) => values.get(tag) ?? 0
		file.requireByteCount(getValue(TAGS.stripOffsets) + getValue(TAGS.stripByteCounts))
		file.requireByteCount(getValue(TAGS.tileOffsets) + getValue(TAGS.tileByteCounts))
		return {
			width: getValue(TAGS.width),
			height: getValue(TAGS.height),
			mayHaveAlpha: values.has(TAGS.extraSamples)
		}
	}
}
