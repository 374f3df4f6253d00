import {
	CAMERA_SIZE,
	DEFAULT_FOCAL_LENGTH_35MM,
	getFocalLengthPx
} from '../../core/geometry/cameraSpace'
import {
	composeMatrices,
	createRotation,
	createScale,
	createTranslation,
	type Matrix3
} from '../../core/geometry/matrix'
import { createRectQuad, projectQuad, type Quad } from '../../core/geometry/quad'
import { toRadians } from '../../core/geometry/scalar'
import type { Size } from '../../core/geometry/size'
import type { SheetPose } from '../FakeSettingsStore'

// Desk coordinates have their origin on the optical axis. At a pitch of 0, one desk unit is one
// unit of the 720x1280 camera view.

/** The whole 3:4 sensor, of which the drawing view is a centered crop. */
export const SENSOR_SIZE: Size = { width: 960, height: 1280 }
/** A4, in desk units. */
export const SHEET_SIZE: Size = { width: 470, height: 470 * Math.SQRT2 }

const FOCAL_LENGTH = getFocalLengthPx(CAMERA_SIZE, DEFAULT_FOCAL_LENGTH_35MM)
/** Keeps the sheet between the top controls and the tool panel of the drawing screen. */
const SHEET_REST_CENTER = { x: -14, y: -150 }
const SHEET_REST_ROTATION_DEG = -1.5

/** Maps the sheet, with its origin at its top left corner, to the desk. */
export function getSheetToDeskMatrix(pose: SheetPose): Matrix3 {
	const { scale = 1 } = pose
	return composeMatrices([
		createTranslation(-SHEET_SIZE.width / 2, -SHEET_SIZE.height / 2),
		createScale(scale, scale),
		createRotation(SHEET_REST_ROTATION_DEG + pose.rotationDeg),
		createTranslation(SHEET_REST_CENTER.x + pose.offsetX, SHEET_REST_CENTER.y + pose.offsetY)
	])
}

/** Maps the desk to an image of `size` pixels. A positive `pitchDeg` makes the top recede. */
export function getDeskToImageMatrix(pitchDeg: number, size: Size): Matrix3 {
	const pitch = toRadians(pitchDeg)
	const pixelsPerUnit = size.height / SENSOR_SIZE.height
	return composeMatrices([
		[1, 0, 0, 0, Math.cos(pitch), 0, 0, -Math.sin(pitch) / FOCAL_LENGTH, 1],
		createScale(pixelsPerUnit, pixelsPerUnit),
		createTranslation(size.width / 2, size.height / 2)
	])
}

/** Returns the sheet's corners in an image of `size` pixels; by default, in camera coordinates. */
export function getSheetCorners(pose: SheetPose, size = CAMERA_SIZE): Quad {
	const sheetToImage = composeMatrices([
		getSheetToDeskMatrix(pose),
		getDeskToImageMatrix(pose.pitchDeg, size)
	])
	const corners = projectQuad(sheetToImage, createRectQuad({ x: 0, y: 0, ...SHEET_SIZE }))
	if (!corners) throw new RangeError(`The sheet is behind the camera at ${JSON.stringify(pose)}`)
	return corners
}

export function getRotatedSize(size: Size, rotationDeg: number): Size {
	return rotationDeg % 180 === 0 ? size : { width: size.height, height: size.width }
}
