import { countClockwiseTurns, getSignedArea, type Quad } from '../../geometry/quad'
import type { Size } from '../../geometry/size'
import { getMeanSupport } from './lineSupport'
import type { QuadCandidate, Side } from './quadCandidates'

const OVERSHOOT_GAP_PX = 3
const OVERSHOOT_LENGTH_PX = 16
const OVERSHOOT_WEIGHT = 0.5
const AREA_EXPONENT = 0.15
const MIN_AREA_FRACTION = 0.04
const MAX_SKEW = 0.25
const MIN_CONFIDENCE = 0.4

function measureOvershoot({ line, start, end }: Side): number {
	const low = Math.min(start, end) - OVERSHOOT_GAP_PX
	const high = Math.max(start, end) + OVERSHOOT_GAP_PX
	return (
		(getMeanSupport(line, low - OVERSHOOT_LENGTH_PX, low) +
			getMeanSupport(line, high, high + OVERSHOOT_LENGTH_PX)) /
		2
	)
}

export function measureSkew(quad: Quad, size: Size): number {
	const f = 0.65 * Math.hypot(size.width, size.height)
	const r = quad.map(p => [p.x - size.width / 2, p.y - size.height / 2, f])
	const cross = (a: number[], b: number[]) => [
		a[1] * b[2] - a[2] * b[1],
		a[2] * b[0] - a[0] * b[2],
		a[0] * b[1] - a[1] * b[0]
	]
	const u = cross(cross(r[0], r[1]), cross(r[3], r[2]))
	const v = cross(cross(r[0], r[3]), cross(r[1], r[2]))
	return Math.abs(u[0] * v[0] + u[1] * v[1] + u[2] * v[2]) / Math.hypot(...u) / Math.hypot(...v)
}

export function scoreQuad({ quad, sides }: QuadCandidate, size: Size) {
	const area = Math.abs(getSignedArea(quad)) / (size.width * size.height)
	const support = sides.reduce((product, side) => product * side.support, 1) ** 0.25
	const overshoot = sides.reduce((sum, side) => sum + measureOvershoot(side), 0) / 4
	const confidence = support - OVERSHOOT_WEIGHT * overshoot
	const skew = measureSkew(quad, size)
	const valid =
		area > MIN_AREA_FRACTION &&
		countClockwiseTurns(quad) % 4 === 0 &&
		skew < MAX_SKEW &&
		confidence > MIN_CONFIDENCE
	return {
		area,
		support,
		overshoot,
		confidence,
		skew,
		score: valid ? confidence * area ** AREA_EXPONENT : 0
	}
}

export function selectBestQuad(candidates: readonly QuadCandidate[], size: Size): Quad | null {
	let best: Quad | null = null
	let bestScore = 0
	for (const candidate of candidates) {
		const { score } = scoreQuad(candidate, size)
		if (score > bestScore) {
			bestScore = score
			best = candidate.quad
		}
	}
	return best
}
