import type { Uniforms } from '@shopify/react-native-skia'

import { projectPoint, type Matrix3 } from '../../../core/geometry/matrix'
import type { Point } from '../../../core/geometry/point'
import type { Size } from '../../../core/geometry/size'
import { createOverlayUniforms } from '../../../core/imaging/overlay/overlayShader'
import type { Guides, ViewSettings } from '../../../core/storage/schemas/drawing'
import { listGuideSegments } from '../geometry/guideGeometry'
import { projectSegment } from '../geometry/projection'

/** A crosshair's arms span these distances from its center, which leaves the landmark visible. */
const ARM_RADII = [3.5, 10]
const ARM_DIRECTIONS = [
	{ x: 1, y: 0 },
	{ x: -1, y: 0 },
	{ x: 0, y: 1 },
	{ x: 0, y: -1 }
]

/** `lineArt` describes the source image, which lags behind `settings` while it is rendered. */
export function createSceneUniforms(settings: ViewSettings, lineArt: boolean): Uniforms {
	'worklet'
	return createOverlayUniforms({ ...settings, lineArt })
}

/** Returns pairs of end points. Lines are projected before they are stroked, for a constant width. */
export function listGuideLines(matrix: Matrix3, guides: Guides, referenceSize: Size): Point[] {
	'worklet'
	return listGuideSegments(guides, referenceSize).flatMap(segment =>
		projectSegment(matrix, segment)
	)
}

/** Returns pairs of end points: four arms for each key point. */
export function listCrosshairLines(matrix: Matrix3, keyPoints: readonly Point[]): Point[] {
	'worklet'
	return keyPoints.flatMap(keyPoint => {
		const center = projectPoint(matrix, keyPoint)
		if (!center) return []
		return ARM_DIRECTIONS.flatMap(({ x, y }) =>
			ARM_RADII.map(radius => ({ x: center.x + x * radius, y: center.y + y * radius }))
		)
	})
}
