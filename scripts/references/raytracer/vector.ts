/** A position or direction (y is up, z points at the camera), or a linear RGB color. */
export type Vector = { readonly x: number; readonly y: number; readonly z: number }

export function createVector(x: number, y: number, z: number): Vector {
	return { x, y, z }
}

/** Returns `base + offset * factor`. */
export function addScaledVector(base: Vector, offset: Vector, factor: number): Vector {
	return createVector(
		base.x + offset.x * factor,
		base.y + offset.y * factor,
		base.z + offset.z * factor
	)
}

export function subtractVectors(first: Vector, second: Vector): Vector {
	return addScaledVector(first, second, -1)
}

export function multiplyVectors(first: Vector, second: Vector): Vector {
	return createVector(first.x * second.x, first.y * second.y, first.z * second.z)
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
	return createVector(x * factor, y * factor, z * factor)
}

export function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
	return addScaledVector(start, subtractVectors(end, start), fraction)
}

export function getDotProduct(first: Vector, second: Vector): number {
	return first.x * second.x + first.y * second.y + first.z * second.z
}

function getCrossProduct(first: Vector, second: Vector): Vector {
	return createVector(
		first.y * second.z - first.z * second.y,
		first.z * second.x - first.x * second.z,
		first.x * second.y - first.y * second.x
	)
}

/** Several times faster than `Math.hypot`. */
export function getLength(x: number, y: number, z = 0): number {
	return Math.sqrt(x * x + y * y + z * z)
}

export function normalizeVector(vector: Vector): Vector {
	return scaleVector(vector, 1 / getLength(vector.x, vector.y, vector.z))
}

/** Returns the unit axes perpendicular to the unit vector `forward`, with `right` level. */
export function getViewAxes(forward: Vector): { right: Vector; up: Vector } {
	const right = normalizeVector(getCrossProduct(forward, createVector(0, 1, 0)))
	return { right, up: getCrossProduct(right, forward) }
}
