import type { Point } from '../../geometry/point'
import type { Quad } from '../../geometry/quad'
import { toRadians } from '../../geometry/scalar'
import type { Size } from '../../geometry/size'
import { getAngleSine, getPosition, intersectLines } from './line'
import { getMeanSupport, type SupportedLine } from './lineSupport'

const MIN_CORNER_SINE = Math.sin(toRadians(45))
const MAX_CORNER_OUTSET = 0.08
const MIN_SIDE_LENGTH = 0.12
const MIN_SIDE_SUPPORT = 0.2

export type Side = {
	readonly line: SupportedLine
	readonly start: number
	readonly end: number
	readonly support: number
}
export type QuadCandidate = { readonly quad: Quad; readonly sides: readonly Side[] }

type Corner = { point: Point; position: number }

export function findQuadCandidates(lines: readonly SupportedLine[], size: Size): QuadCandidate[] {
	const scale = Math.sqrt(size.width * size.height)
	const margin = MAX_CORNER_OUTSET * scale
	const corners = lines.map(line =>
		lines.map((other): Corner | null => {
			if (Math.abs(getAngleSine(line, other)) < MIN_CORNER_SINE) return null
			const point = intersectLines(line, other)
			if (
				point.x < -margin ||
				point.y < -margin ||
				point.x > size.width + margin ||
				point.y > size.height + margin
			)
				return null
			return { point, position: getPosition(line, point) }
		})
	)
	function getSide(previous: number, current: number, next: number) {
		const start = corners[current][previous]
		const end = corners[current][next]
		if (!start || !end || Math.abs(end.position - start.position) < MIN_SIDE_LENGTH * scale)
			return null
		const support = getMeanSupport(lines[current], start.position, end.position)
		return support < MIN_SIDE_SUPPORT
			? null
			: {
					line: lines[current],
					start: start.position,
					end: end.position,
					support,
					corner: start.point
				}
	}
	const candidates: QuadCandidate[] = []
	const n = lines.length
	for (let a = 0; a < n; a++)
		for (let b = a + 1; b < n; b++) {
			if (!corners[a][b]) continue
			for (let d = b + 1; d < n; d++) {
				const s0 = getSide(d, a, b)
				if (!s0) continue
				for (let c = a + 1; c < n; c++) {
					const s1 = getSide(a, b, c)
					const s2 = s1 && getSide(b, c, d)
					const s3 = s2 && getSide(c, d, a)
					if (s1 && s2 && s3)
						candidates.push({
							quad: [s0.corner, s1.corner, s2.corner, s3.corner],
							sides: [s0, s1, s2, s3]
						})
				}
			}
		}
	return candidates
}
