import {
	CAMERA_CENTER,
	CAMERA_SIZE,
	DEFAULT_FOCAL_LENGTH_35MM,
	getFocalLengthPx
} from '../../../core/geometry/cameraSpace'
import {
	composeMatrices,
	createRotation,
	createScale,
	createTranslation,
	IDENTITY_MATRIX,
	type Matrix3
} from '../../../core/geometry/matrix'
import { toRadians } from '../../../core/geometry/scalar'
import type { Size } from '../../../core/geometry/size'
import type { Placement } from '../../../core/storage/schemas/drawing'

/** At scale 1 the reference fits this box, in camera units. Stored scales depend on it. */
const UNIT_SCALE_BOX: Size = { width: 440, height: 560 }

const FOCAL_LENGTH = getFocalLengthPx(CAMERA_SIZE, DEFAULT_FOCAL_LENGTH_35MM)

/** Returns the size of the reference in the page plane at scale 1, in camera units. */
export function getUnitScaleSize({ width, height }: Size): Size {
	'worklet'
	const scale = Math.min(UNIT_SCALE_BOX.width / width, UNIT_SCALE_BOX.height / height)
	return { width: width * scale, height: height * scale }
}

/**
 * Maps the page plane to camera coordinates: a perspective tilt about the camera view's horizontal
 * axis, in which the top of the page recedes, followed by the measured homography.
 */
export function createPageMatrix({ pageAngleDeg, pageHomography }: Placement): Matrix3 {
	'worklet'
	const angle = toRadians(pageAngleDeg)
	return composeMatrices([
		createTranslation(-CAMERA_CENTER.x, -CAMERA_CENTER.y),
		[1, 0, 0, 0, Math.cos(angle), 0, 0, -Math.sin(angle) / FOCAL_LENGTH, 1],
		createTranslation(CAMERA_CENTER.x, CAMERA_CENTER.y),
		pageHomography ?? IDENTITY_MATRIX
	])
}

/**
 * Maps reference coordinates (0-1) to camera coordinates. Rendering, guides, key points, hit
 * testing, photos and alignment all use this one matrix.
 */
export function createOverlayMatrix(placement: Placement, referenceSize: Size): Matrix3 {
	'worklet'
	const { width, height } = getUnitScaleSize(referenceSize)
	return composeMatrices([
		createTranslation(-0.5, -0.5),
		createScale(placement.flipped ? -1 : 1, 1),
		createScale(width * placement.scale, height * placement.scale),
		createRotation(placement.rotationDeg),
		createTranslation(placement.x, placement.y),
		createPageMatrix(placement)
	])
}
