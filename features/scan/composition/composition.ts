import type { Rect } from '../../../core/geometry/size'
import type { Scan } from '../../../core/storage/schemas/scan'
import { FRAMES, type Frame } from '../frames/frameCatalog'
import type { FrameLayout } from '../frames/frameLayout'

export type SignatureImage = { uri: string; aspectRatio: number }

/** The images of a finished scan, from back to front. */
export type Composition = {
	layout: FrameLayout
	frameUri: string | null
	artworkUri: string
	signature: SignatureImage | null
}

export function findFrame({ frameId }: Pick<Scan, 'frameId'>): Frame | null {
	return FRAMES.find(frame => frame.id === frameId) ?? null
}

/** Returns the artwork's rectangle when the whole of `layout` is `width` wide. */
export function scaleArtworkRect({ size, artworkRect }: FrameLayout, width: number): Rect {
	const scale = width / size.width
	return {
		x: artworkRect.x * scale,
		y: artworkRect.y * scale,
		width: artworkRect.width * scale,
		height: artworkRect.height * scale
	}
}
