import { createLine, fitLine, getPointAt, intersectLines, type Line } from '../../geometry/line'
import { getDistance, interpolatePoints, type Point } from '../../geometry/point'
import { mapQuad, type Quad } from '../../geometry/quad'
import type { RgbaImage } from '../rgbaImage'
import { getByteIndex } from '../surfaceColor'

/** Profiles across each half of a side: enough to outvote a finger or a line of print. */
const PROFILE_COUNT = 14
/** In 8-bit levels. Responses saturate, so that dark print cannot outvote a faint paper edge. */
const HALF_RESPONSE_CONTRAST = 12

/** Returns the contrast across `line`, in 8-bit levels, at each offset within `radiusPx`. */
function sampleEdgeProfile(image: RgbaImage, line: Line, position: number, radiusPx: number) {
	const { data } = image
	const byteIndices: number[] = []
	for (let offset = -radiusPx - 1; offset <= radiusPx + 1; offset++) {
		byteIndices.push(getByteIndex(image, getPointAt(line, position, offset)))
	}
	return byteIndices.slice(2).map((next, index) => {
		const previous = byteIndices[index]
		const red = data[next] - data[previous]
		const green = data[next + 1] - data[previous + 1]
		const blue = data[next + 2] - data[previous + 2]
		return Math.sqrt((red * red + green * green + blue * blue) / 3)
	})
}

/** Returns the index into each profile of the straight path with the highest total response. */
function findStrongestPath(profiles: readonly number[][]): number[] {
	const profileLength = profiles[0].length
	let best = { total: 0, startIndex: profileLength >> 1, slope: 0 }
	for (let startIndex = 1; startIndex < profileLength - 1; startIndex++) {
		for (let endIndex = 1; endIndex < profileLength - 1; endIndex++) {
			const slope = (endIndex - startIndex) / (PROFILE_COUNT - 1)
			let total = 0
			for (let row = 0; row < PROFILE_COUNT; row++) {
				total += profiles[row][Math.round(startIndex + slope * row)]
			}
			if (total > best.total) best = { total, startIndex, slope }
		}
	}
	return profiles.map((_, row) => Math.round(best.startIndex + best.slope * row))
}

/** Returns the centroid of `profile` around `index`, as a fractional index. */
function interpolatePeak(profile: readonly number[], index: number): number {
	const total = profile[index - 1] + profile[index] + profile[index + 1]
	return total === 0 ? index : index + (profile[index + 1] - profile[index - 1]) / total
}

/** Fits a line to the strongest edge within `radiusPx` of the segment from `start` to `end`. */
function refineSegment(image: RgbaImage, start: Point, end: Point, radiusPx: number): Line {
	const line = createLine(start, end)
	const spacing = getDistance(start, end) / PROFILE_COUNT
	const positions = Array.from({ length: PROFILE_COUNT }, (_, row) => (row + 0.5) * spacing)
	const profiles = positions.map(position => sampleEdgeProfile(image, line, position, radiusPx))
	const path = findStrongestPath(
		profiles.map(profile => profile.map(contrast => contrast / (contrast + HALF_RESPONSE_CONTRAST)))
	)
	return fitLine(
		path.map((index, row) =>
			getPointAt(line, positions[row], interpolatePeak(profiles[row], index) - radiusPx)
		)
	)
}

/**
 * Moves each corner of `quad` to the intersection of the edges within `radiusPx` of its two sides.
 * Only the nearer half of each side is fitted, because the sides of a curled sheet bend.
 */
export function refineCorners(image: RgbaImage, quad: Quad, radiusPx: number): Quad {
	return mapQuad(quad, (corner, index) => {
		const [incoming, outgoing] = [quad[(index + 3) % 4], quad[(index + 1) % 4]].map(neighbor =>
			refineSegment(image, corner, interpolatePoints(corner, neighbor, 0.5), radiusPx)
		)
		return intersectLines(incoming, outgoing)
	})
}
