/**
 * The cross-section of a moulding: cubic Bezier control values of its surface normal, from the
 * outer edge to the inner edge. -1 faces away from the artwork, 0 the viewer and 1 the artwork.
 */
type Profile = readonly [number, number, number, number]

export const PROFILES = {
	flat: [-0.05, 0, 0, 0.05],
	cushion: [-0.6, -0.05, 0.05, 0.6],
	round: [-0.92, -0.3, 0.3, 0.92],
	slope: [0.22, 0.26, 0.28, 0.32],
	bevel: [0.68, 0.68, 0.68, 0.68],
	cove: [0.85, 0.55, 0.15, -0.3],
	ogee: [-0.35, 0.9, 0.95, -0.3]
} satisfies Record<string, Profile>

export type Ornament = 'plain' | 'beads' | 'rope' | 'ripple' | 'leaves' | 'bamboo'

export type Finish = {
	material: 'wood' | 'metal' | 'paint'
	color: string
	/** The color of wood grain, or of the patina in the recesses of metal and paint. */
	darkColor: string
	/** From 0 (matte) to 1 (polished). */
	gloss: number
}

/** Lengths are in frame units, which `getFrameUnit` derives from the artwork's size. */
type BandShape = {
	width: number
	/** Height above the next band inwards, which sets the length of the shadow on that band. */
	elevation?: number
}

export type MouldingBand = BandShape & {
	kind: 'moulding'
	profile: keyof typeof PROFILES
	finish: Finish
	ornament?: Ornament
}

export type MatBand = BandShape & {
	kind: 'mat'
	texture: 'paper' | 'linen'
	color: string
	/** Additional width of the bottom side. */
	bottomWeight?: number
}

/** One of the concentric rectangular rings that make up a frame. */
export type Band = MouldingBand | MatBand

export function getBottomWidth(band: Band): number {
	return band.kind === 'mat' ? band.width + (band.bottomWeight ?? 0) : band.width
}
