import type { Point } from './point'
import { toRadians } from './scalar'

/** A row-major 3x3 matrix that maps column vectors (x, y, 1). Skia uses the same layout. */
export type Matrix3 = [number, number, number, number, number, number, number, number, number]

export const IDENTITY_MATRIX: Matrix3 = [1, 0, 0, 0, 1, 0, 0, 0, 1]

/** A point whose homogeneous w is below this value lies at or beyond the plane's horizon. */
export const MIN_PROJECTION_W = 0.01

/** Returns the product `left` x `right`, which applies `right` first. */
export function multiplyMatrices(left: Matrix3, right: Matrix3): Matrix3 {
	'worklet'
	const [a, b, c, d, e, f, g, h, i] = left
	return [
		a * right[0] + b * right[3] + c * right[6],
		a * right[1] + b * right[4] + c * right[7],
		a * right[2] + b * right[5] + c * right[8],
		d * right[0] + e * right[3] + f * right[6],
		d * right[1] + e * right[4] + f * right[7],
		d * right[2] + e * right[5] + f * right[8],
		g * right[0] + h * right[3] + i * right[6],
		g * right[1] + h * right[4] + i * right[7],
		g * right[2] + h * right[5] + i * right[8]
	]
}

/** Returns the matrix that applies `steps` in array order. */
export function composeMatrices(steps: readonly Matrix3[]): Matrix3 {
	'worklet'
	let result = IDENTITY_MATRIX
	for (const step of steps) result = multiplyMatrices(step, result)
	return result
}

/** Returns null if `matrix` is singular. */
export function invertMatrix(matrix: Matrix3): Matrix3 | null {
	'worklet'
	const [a, b, c, d, e, f, g, h, i] = matrix
	const scale = 1 / (a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g))
	if (!Number.isFinite(scale)) return null
	return [
		(e * i - f * h) * scale,
		(c * h - b * i) * scale,
		(b * f - c * e) * scale,
		(f * g - d * i) * scale,
		(a * i - c * g) * scale,
		(c * d - a * f) * scale,
		(d * h - e * g) * scale,
		(b * g - a * h) * scale,
		(a * e - b * d) * scale
	]
}

export function createTranslation(offsetX: number, offsetY: number): Matrix3 {
	'worklet'
	return [1, 0, offsetX, 0, 1, offsetY, 0, 0, 1]
}

export function createScale(scaleX: number, scaleY: number): Matrix3 {
	'worklet'
	return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1]
}

/** A positive `angleDeg` rotates clockwise, because y increases downwards. */
export function createRotation(angleDeg: number): Matrix3 {
	'worklet'
	const cosine = Math.cos(toRadians(angleDeg))
	const sine = Math.sin(toRadians(angleDeg))
	return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1]
}

export function getProjectionW(matrix: Matrix3, point: Point): number {
	'worklet'
	return matrix[6] * point.x + matrix[7] * point.y + matrix[8]
}

/** Maps `point` through `matrix`. Returns null if its w is below `MIN_PROJECTION_W`. */
export function projectPoint(matrix: Matrix3, point: Point): Point | null {
	'worklet'
	const w = getProjectionW(matrix, point)
	if (w < MIN_PROJECTION_W) return null
	return {
		x: (matrix[0] * point.x + matrix[1] * point.y + matrix[2]) / w,
		y: (matrix[3] * point.x + matrix[4] * point.y + matrix[5]) / w
	}
}
