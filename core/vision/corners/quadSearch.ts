import type { Quad } from '../../geometry/quad'
import type { Size } from '../../geometry/size'
import type { Corner } from './cornerGraph'
import { computeFramingPrior, computeRectanglePrior } from './quadPrior'

/** Returns true if x + y falls before `corner` and rises after it: once in each convex quad. */
function isTopLeftCorner({ incoming, outgoing }: Corner): boolean {
	const before = incoming.line.direction
	const after = outgoing.line.direction
	return before.x + before.y < 0 && after.x + after.y >= 0
}

/**
 * Calls `visitQuad` for each cycle of four sides whose top left corner is `first`, with the
 * geometric mean of the side scores, in which three clear sides cannot make up for a missing one.
 */
function visitQuadsFrom(
	first: Corner,
	visitQuad: (quad: Quad, outlineScore: number) => void
): void {
	for (const top of first.sides.values()) {
		for (const right of top.end.sides.values()) {
			const bottom = right.end.sides.get(first.incoming.line)
			const left = bottom?.end.sides.get(first.outgoing.line)
			if (!bottom || !left) continue
			const outlineScore = (top.score * right.score * bottom.score * left.score) ** (1 / 4)
			visitQuad([first.point, top.end.point, right.end.point, bottom.end.point], outlineScore)
		}
	}
}

/** Returns the highest-scoring quad of the corner graph, or null if none exceeds `minScore`. */
export function findBestQuad(
	corners: readonly Corner[],
	size: Size,
	minScore: number
): Quad | null {
	let bestQuad: Quad | null = null
	let bestScore = minScore

	// Each prior is at most 1, so most quads are rejected before the costlier terms.
	function considerQuad(quad: Quad, outlineScore: number) {
		if (outlineScore <= bestScore) return
		const framedScore = outlineScore * computeFramingPrior(quad, size)
		if (framedScore <= bestScore) return
		const score = framedScore * computeRectanglePrior(quad, size)
		if (score <= bestScore) return
		bestQuad = quad
		bestScore = score
	}

	for (const corner of corners.filter(isTopLeftCorner)) visitQuadsFrom(corner, considerQuad)
	return bestQuad
}
