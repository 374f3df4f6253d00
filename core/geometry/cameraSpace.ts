import type { Point } from './point'
import { getLongEdge, type Size } from './size'

/** The 9:16 camera view in camera units, which do not depend on the screen. */
export const CAMERA_SIZE: Size = { width: 720, height: 1280 }

export const CAMERA_CENTER: Point = { x: CAMERA_SIZE.width / 2, y: CAMERA_SIZE.height / 2 }

/** The main camera of most phones. */
export const DEFAULT_FOCAL_LENGTH_35MM = 26

/** The long edge, in mm, of a 4:3 sensor with the diagonal of 35 mm film. */
const EQUIVALENT_SENSOR_LONG_EDGE_MM = 34.62

/** Phones crop the sensor's short edge for 16:9, so the long edge of `imageSize` sets the scale. */
export function getFocalLengthPx(imageSize: Size, focalLength35mm: number): number {
	return (getLongEdge(imageSize) * focalLength35mm) / EQUIVALENT_SENSOR_LONG_EDGE_MM
}
