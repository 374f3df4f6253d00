import { estimateAspectRatio } from '../../core/geometry/aspectRatio'
import { getDistance, type Point } from '../../core/geometry/point'
import { getSignedArea, mapQuad, scaleQuad, type Quad } from '../../core/geometry/quad'
import { clampValue } from '../../core/geometry/scalar'
import { getContainRect, limitLongEdge, type Rect, type Size } from '../../core/geometry/size'
import { MAX_IMAGE_EDGE } from '../../core/imaging/imageRenderer'
import type { Scan } from '../../core/storage/schemas/scan'

type ScanGeometry = Pick<
	Scan,
	'corners' | 'quarterTurnCount' | 'rawSize' | 'focalLength35mm' | 'ratioPreset'
>

/** Long edge / short edge. */
const PRESET_RATIOS = { aSeries: Math.SQRT2, letter: 11 / 8.5, fourByFive: 5 / 4, square: 1 }
/** Bounds the estimate for a quad that is not the picture of a rectangle. */
const MAX_ASPECT_RATIO = 12

/** Returns the closed SVG path through the corners of `quad`. */
export function formatQuadPath(quad: Quad): string {
	'worklet'
	return `M${quad.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`
}

/** Fits `content` into the center of `container`, `margin` from its edges, in whole points. */
export function fitWithMargin(content: Size, container: Size, margin: number): Rect {
	const innerSize = {
		width: Math.max(container.width - 2 * margin, 1),
		height: Math.max(container.height - 2 * margin, 1)
	}
	const { x, y, width, height } = getContainRect(content, innerSize)
	return {
		x: Math.round(x + margin),
		y: Math.round(y + margin),
		width: Math.ceil(width),
		height: Math.ceil(height)
	}
}

function rotatePoint(point: Point, quarterTurnCount: number): Point {
	if (quarterTurnCount % 4 === 0) return point
	return rotatePoint({ x: 1 - point.y, y: point.x }, quarterTurnCount - 1)
}

function shiftCorners(quad: Quad, firstIndex: number): Quad {
	return mapQuad(quad, (_, index) => quad[(firstIndex + index) % 4])
}

/** Turns normalized `corners` clockwise with their photo. The top left corner stays the first. */
export function rotateCorners(corners: Quad, quarterTurnCount: number): Quad {
	const rotatedCorners = mapQuad(corners, corner => rotatePoint(corner, quarterTurnCount))
	return shiftCorners(rotatedCorners, 4 - quarterTurnCount)
}

export function rotateSize(size: Size, quarterTurnCount: number): Size {
	return quarterTurnCount % 2 === 0 ? size : { width: size.height, height: size.width }
}

/** Orders a convex quad clockwise from its top left, in case the user has swapped its corners. */
function orderCorners(quad: Quad): Quad {
	const clockwise = getSignedArea(quad) > 0 ? quad : mapQuad(quad, (_, index) => quad[3 - index])
	const uprightScores = clockwise.map((_, firstIndex) => {
		const [topLeft, topRight, bottomRight, bottomLeft] = shiftCorners(clockwise, firstIndex)
		const width = topRight.x + bottomRight.x - topLeft.x - bottomLeft.x
		const height = bottomLeft.y + bottomRight.y - topLeft.y - topRight.y
		return width + height
	})
	return shiftCorners(clockwise, uprightScores.indexOf(Math.max(...uprightScores)))
}

/** Returns the artwork's corners, from its top left, in the stored photo scaled to `photoSize`. */
export function getArtworkCorners(scan: ScanGeometry, photoSize: Size): Quad {
	const displayedCorners = orderCorners(rotateCorners(scan.corners, scan.quarterTurnCount))
	const corners = mapQuad(displayedCorners, point => rotatePoint(point, 4 - scan.quarterTurnCount))
	return scaleQuad(corners, photoSize.width, photoSize.height)
}

/** Returns width / height. A preset takes the orientation of the estimate. */
export function getArtworkAspectRatio(scan: ScanGeometry): number {
	const corners = getArtworkCorners(scan, scan.rawSize)
	const estimate = estimateAspectRatio(corners, scan.rawSize, scan.focalLength35mm)
	if (scan.ratioPreset === 'auto') {
		return clampValue(estimate, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO)
	}
	const ratio = PRESET_RATIOS[scan.ratioPreset]
	return estimate > 1 ? ratio : 1 / ratio
}

/** Returns the smallest size in pixels that shrinks no side of the artwork, up to the edge limit. */
export function getArtworkSize(scan: ScanGeometry): Size {
	const corners = getArtworkCorners(scan, scan.rawSize)
	const aspectRatio = getArtworkAspectRatio(scan)
	const [top, right, bottom, left] = corners.map((corner, index) =>
		getDistance(corner, corners[(index + 1) % 4])
	)
	const height = Math.max(left, right, top / aspectRatio, bottom / aspectRatio)
	return limitLongEdge({ width: height * aspectRatio, height }, MAX_IMAGE_EDGE)
}
