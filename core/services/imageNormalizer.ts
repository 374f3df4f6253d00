import type { Size } from '../geometry/size'

export type NormalizeOptions = {
	maxLongEdge: number
	/** `png` keeps transparency. */
	format: 'jpg' | 'png'
}

/** A temporary file with upright pixels and no metadata. */
export type NormalizedImage = Size & { uri: string }

export interface ImageNormalizer {
	/**
	 * Decodes `source`, a file URI or a bundled asset's module ID, with the platform's decoders and
	 * encodes it again in a form that Skia reads. It never enlarges. Rejects with `ServiceError`
	 * and the code `imageUndecodable` or `storageFull`.
	 */
	normalizeImage(source: string | number, options: NormalizeOptions): Promise<NormalizedImage>
}
