import type { FileStorage } from '../../services/fileStorage'
import { ImportError } from './importError'

/** Bounds the JavaScript memory that a search uses, whatever the size of the file. */
const SEARCH_CHUNK_BYTE_COUNT = 256 * 1024

export function encodeAscii(text: string): number[] {
	return Array.from(text, character => character.charCodeAt(0))
}

export function includesSequence(bytes: Uint8Array, sequence: number[]): boolean {
	let start = bytes.indexOf(sequence[0])
	while (start !== -1) {
		if (sequence.every((byte, index) => bytes[start + index] === byte)) return true
		start = bytes.indexOf(sequence[0], start + 1)
	}
	return false
}

/** Random access to a file. A read beyond its end throws `ImportError('truncated')`. */
export class BinaryFile {
	readonly byteCount: number

	constructor(
		private readonly fileStorage: FileStorage,
		private readonly uri: string
	) {
		this.byteCount = fileStorage.getByteCount(uri)
	}

	readBytes(offset: number, length: number): Uint8Array {
		this.requireByteCount(offset + length)
		return this.fileStorage.readByteRange(this.uri, offset, length)
	}

	readView(offset: number, length: number): DataView {
		const bytes = this.readBytes(offset, length)
		return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
	}

	readAscii(offset: number, length: number): string {
		return String.fromCharCode(...this.readBytes(offset, length))
	}

	requireByteCount(minByteCount: number): void {
		if (this.byteCount < minByteCount) {
			throw new ImportError('truncated', `Expected ${minByteCount} bytes, found ${this.byteCount}`)
		}
	}

	/** Requires `marker` anywhere after `offset`. The search starts at the end, its usual position. */
	requireEndMarker(marker: number[], offset: number): void {
		for (let end = this.byteCount; end > offset; end -= SEARCH_CHUNK_BYTE_COUNT) {
			// Chunks overlap, because the marker can span a boundary.
			const start = Math.max(offset, end - SEARCH_CHUNK_BYTE_COUNT - marker.length)
			if (includesSequence(this.readBytes(start, end - start), marker)) return
		}
		throw new ImportError('truncated', `No end marker follows offset=${offset}`)
	}
}
