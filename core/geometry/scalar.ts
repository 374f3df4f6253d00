export function clampValue(value: number, minimum: number, maximum: number): number {
	'worklet'
	return Math.min(Math.max(value, minimum), maximum)
}

export function toRadians(angleDeg: number): number {
	'worklet'
	return (angleDeg * Math.PI) / 180
}

export function toDegrees(angleRad: number): number {
	'worklet'
	return (angleRad * 180) / Math.PI
}

/** Returns the angle in [-180, 180) that is equivalent to `angleDeg`. */
export function normalizeAngle(angleDeg: number): number {
	'worklet'
	return angleDeg - 360 * Math.floor((angleDeg + 180) / 360)
}
