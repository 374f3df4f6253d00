import { getDistance } from '../../../core/geometry/point'
import { countClockwiseTurns, getSignedArea, type Quad } from '../../../core/geometry/quad'

type QuadDefect = 'selfIntersecting' | 'concave' | 'collapsed'

/** As a fraction of the photo. Below it, two corners coincide or three lie on one line. */
const MIN_CORNER_HEIGHT = 0.025

/** Returns the distance of the corner at `index` from the diagonal between its neighbors. */
function getCornerHeight(quad: Quad, index: number): number {
	const previous = quad[(index + 3) % 4]
	const next = quad[(index + 1) % 4]
	const diagonal = getDistance(previous, next)
	const triangleArea = Math.abs(getSignedArea([previous, quad[index], next, next]))
	return diagonal === 0 ? 0 : (2 * triangleArea) / diagonal
}

/** Returns why the normalized `quad` cannot be rectified, or null if it can. */
export function findQuadDefect(quad: Quad): QuadDefect | null {
	if (quad.some((_, index) => getCornerHeight(quad, index) < MIN_CORNER_HEIGHT)) return 'collapsed'
	const turnCount = countClockwiseTurns(quad)
	if (turnCount === 2) return 'selfIntersecting'
	return turnCount % 2 === 1 ? 'concave' : null
}
