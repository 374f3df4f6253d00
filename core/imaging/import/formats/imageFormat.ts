import type { Size } from '../../../geometry/size'
import type { BinaryFile } from '../BinaryFile'

/** The size is that of the stored pixels, before any orientation tag is applied. */
export type ImageHeader = Size & { mayHaveAlpha: boolean }

export type ImageFormat = {
	/** `prefix` is the start of the file. */
	matchesSignature(prefix: Uint8Array): boolean
	/** Throws `ImportError('truncated')` if the file ends before its image data does. */
	inspectFile(file: BinaryFile, prefix: Uint8Array): ImageHeader
}
