import { createSideLines, getOffset } from '../../geometry/line'
import { interpolatePoints, type Point } from '../../geometry/point'
import { getSignedArea, mapQuad, type Quad } from '../../geometry/quad'
import type { Boundary } from '../lines/boundaries'
import type { RgbaImage } from '../rgbaImage'
import { computeMedian } from '../statistics'
import { getBrightness, sampleMeanColor } from '../surfaceColor'

/** Excludes the boundaries that form the outline itself. */
const OUTLINE_CLEARANCE_PX = 4
/** Paper is at least this much brighter than a cutting mat or a wooden board. */
const MIN_PAPER_BRIGHTNESS_RATIO = 1.3
/** A picture fills more of its frame than this; an A4 sheet covers half of an A3 mat. */
const MAX_SHEET_AREA_RATIO = 0.7
/** How far outside the sheet the backing is sampled, as a fraction of the sheet's size. */
const MARGIN_FRACTION = 0.05
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9]

function samplePoints(start: Point, end: Point): Point[] {
	return SAMPLE_FRACTIONS.map(fraction => interpolatePoints(start, end, fraction))
}

function measureMedianBrightness(image: RgbaImage, points: readonly Point[]): number {
	return computeMedian(points.map(point => getBrightness(sampleMeanColor(image, [point]))))
}

export function selectBoundariesInside(quad: Quad, boundaries: readonly Boundary[]): Boundary[] {
	const sides = createSideLines(quad)
	return boundaries.filter(({ line }) =>
		sides.every(side => getOffset(side, line.origin) > OUTLINE_CLEARANCE_PX)
	)
}

/** Returns true if `inner` looks like paper that lies on `outer`, such as a mat or a board. */
export function isSheetOnBacking(image: RgbaImage, inner: Quad, outer: Quad): boolean {
	if (getSignedArea(inner) > MAX_SHEET_AREA_RATIO * getSignedArea(outer)) return false
	const diagonalPoints = [...samplePoints(inner[0], inner[2]), ...samplePoints(inner[1], inner[3])]
	const paperBrightness = measureMedianBrightness(image, diagonalPoints)
	const margin = mapQuad(inner, (corner, index) =>
		interpolatePoints(corner, inner[(index + 2) % 4], -MARGIN_FRACTION)
	)
	return margin.every((corner, index) => {
		const brightness = measureMedianBrightness(image, samplePoints(corner, margin[(index + 1) % 4]))
		return paperBrightness > MIN_PAPER_BRIGHTNESS_RATIO * brightness
	})
}
