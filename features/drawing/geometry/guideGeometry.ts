import type { Point } from '../../../core/geometry/point'
import { clampValue } from '../../../core/geometry/scalar'
import type { Size } from '../../../core/geometry/size'
import type { Guides } from '../../../core/storage/schemas/drawing'
import type { Segment } from './projection'

// Every length in this file is in reference coordinates.
const HORIZON_OVERHANG = 1
const HORIZON_HANDLE_X = 0.32
const INITIAL_VANISHING_XS = { 1: [0.5], 2: [0.12, 0.88] }
const RAYS_PER_SIDE = 5
const ROUNDING_TOLERANCE = 1e-9

function createSegment(startX: number, startY: number, endX: number, endY: number): Segment {
	'worklet'
	return [
		{ x: startX, y: startY },
		{ x: endX, y: endY }
	]
}

/** The cells are square, so the last row is cut short unless the aspect ratio divides evenly. */
function listGridSegments(columnCount: number, referenceSize: Size): Segment[] {
	'worklet'
	const rowHeight = referenceSize.width / columnCount / referenceSize.height
	const segments = [createSegment(0, 1, 1, 1)]
	for (let column = 0; column <= columnCount; column++) {
		segments.push(createSegment(column / columnCount, 0, column / columnCount, 1))
	}
	for (let y = 0; y < 1 - ROUNDING_TOLERANCE; y += rowHeight)
		segments.push(createSegment(0, y, 1, y))
	return segments
}

/** The rays end on the far sides of the reference, so they cover it from any vanishing point. */
function listPerspectiveSegments({ x, y }: Point): Segment[] {
	'worklet'
	const segments: Segment[] = []
	for (let index = 0; index <= RAYS_PER_SIDE; index++) {
		const position = index / RAYS_PER_SIDE
		if (y > 0) segments.push(createSegment(x, y, position, 0))
		if (y < 1) segments.push(createSegment(x, y, position, 1))
		if (x > 0) segments.push(createSegment(x, y, 0, position))
		if (x < 1) segments.push(createSegment(x, y, 1, position))
	}
	return segments
}

export function listGuideSegments(guides: Guides, referenceSize: Size): Segment[] {
	'worklet'
	const horizon = createSegment(
		-HORIZON_OVERHANG,
		guides.horizonY,
		1 + HORIZON_OVERHANG,
		guides.horizonY
	)
	return [
		...(guides.gridOn ? listGridSegments(guides.gridCells, referenceSize) : []),
		...(guides.horizonOn ? [horizon] : []),
		...(guides.perspectiveOn
			? guides.vanishingPoints.flatMap(point => listPerspectiveSegments(point))
			: [])
	]
}

/** Returns the draggable points: the vanishing points, then the horizon's handle. */
export function listGuideHandles(guides: Guides): Point[] {
	'worklet'
	return [
		...(guides.perspectiveOn ? guides.vanishingPoints : []),
		...(guides.horizonOn ? [{ x: HORIZON_HANDLE_X, y: guides.horizonY }] : [])
	]
}

export function isVanishingPointHandle(guides: Guides, handleIndex: number): boolean {
	'worklet'
	return guides.perspectiveOn && handleIndex < guides.vanishingPoints.length
}

export function moveGuideHandle(guides: Guides, handleIndex: number, position: Point): Guides {
	'worklet'
	if (!isVanishingPointHandle(guides, handleIndex))
		return { ...guides, horizonY: clampValue(position.y, 0, 1) }
	const vanishingPoints = guides.vanishingPoints.map((point, index) =>
		index === handleIndex ? position : point
	)
	return { ...guides, vanishingPoints }
}

/** Toggles the perspective guide if it has `pointCount` points; otherwise puts new ones on the horizon. */
export function togglePerspective(guides: Guides, pointCount: 1 | 2): Guides {
	if (guides.vanishingPoints.length === pointCount)
		return { ...guides, perspectiveOn: !guides.perspectiveOn }
	const vanishingPoints = INITIAL_VANISHING_XS[pointCount].map(x => ({ x, y: guides.horizonY }))
	return { ...guides, perspectiveOn: true, vanishingPoints }
}
