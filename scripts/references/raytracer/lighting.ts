import { findNearestHit, type Hit, type Surface } from './scene'
import {
	addScaledVector,
	createVector,
	getDotProduct,
	getViewAxes,
	multiplyVectors,
	normalizeVector,
	scaleVector,
	subtractVectors,
	type Vector
} from './vector'

/** Two numbers from 0 to 1 that select a ray. */
export type Sample = readonly [number, number]

/** One lamp at the upper left, as in a drawing class. */
const LIGHT_DIRECTION = normalizeVector(createVector(-0.74, 0.68, 0.2))
const LIGHT_AXES = getViewAxes(LIGHT_DIRECTION)
const LIGHT_COLOR = createVector(1.8, 1.72, 1.6)
/** Sets the width of the penumbra. */
const LIGHT_RADIUS_RAD = 0.085
/** The beam fades with the distance from this point, which darkens the corners of the picture. */
const BEAM_CENTER = createVector(0.5, 0.8, -0.2)
const BEAM_RADIUS = 2.7
const AMBIENT_COLOR = createVector(0.055, 0.062, 0.078)

/** Returns true if the point of the lamp that `sample` selects is visible from `hit`. */
function isLit(scene: Surface[], { point, normal }: Hit, sample: Sample): boolean {
	const radius = LIGHT_RADIUS_RAD * Math.sqrt(sample[0])
	const angleRad = 2 * Math.PI * sample[1]
	const shifted = addScaledVector(LIGHT_DIRECTION, LIGHT_AXES.right, radius * Math.cos(angleRad))
	const direction = normalizeVector(
		addScaledVector(shifted, LIGHT_AXES.up, radius * Math.sin(angleRad))
	)
	if (getDotProduct(normal, direction) <= 0) return false
	return scene.every(surface => surface.intersectRay(point, direction) === Infinity)
}

/** Estimates the visible share of the lamp from two opposite points, whose errors cancel. */
export function sampleVisibility(scene: Surface[], hit: Hit, sample: Sample): number {
	const oppositeSample: Sample = [sample[0], sample[1] + 0.5]
	return (Number(isLit(scene, hit, sample)) + Number(isLit(scene, hit, oppositeSample))) / 2
}

/** Returns the light of the lamp at `hit`, without shadows. */
export function getDirectLight({ point, normal }: Hit): Vector {
	const offset = subtractVectors(point, BEAM_CENTER)
	const falloff = Math.exp(-getDotProduct(offset, offset) / (2 * BEAM_RADIUS ** 2))
	return scaleVector(LIGHT_COLOR, Math.max(getDotProduct(normal, LIGHT_DIRECTION), 0) * falloff)
}

/** Returns the Blinn-Phong highlight: a tight reflection of the lamp inside a broad sheen. */
export function getHighlight({ surface, normal }: Hit, viewDirection: Vector): number {
	const halfway = normalizeVector(subtractVectors(LIGHT_DIRECTION, viewDirection))
	const alignment = Math.max(getDotProduct(normal, halfway), 0)
	return surface.gloss * (1.1 * alignment ** (260 * surface.gloss) + 0.06 * alignment ** 14)
}

/** Estimates the reflected and ambient light at `hit` from one path of `bounceCount` rays. */
export function sampleIndirectLight(
	scene: Surface[],
	hit: Hit,
	sample: Sample,
	bounceCount: number
): Vector {
	if (bounceCount === 0) return AMBIENT_COLOR
	// The normal plus a uniform point of the unit sphere is a cosine-weighted direction.
	const height = 2 * sample[0] - 1
	const radius = Math.sqrt(1 - height ** 2)
	const angleRad = 2 * Math.PI * sample[1]
	const spherePoint = createVector(radius * Math.cos(angleRad), height, radius * Math.sin(angleRad))
	const direction = normalizeVector(addScaledVector(hit.normal, spherePoint, 0.999))

	const nextHit = findNearestHit(scene, hit.point, direction)
	if (!nextHit) return AMBIENT_COLOR
	// The lower digits of a sample are independent of the direction that it selected.
	const nextSample: Sample = [(sample[0] * 97) % 1, (sample[1] * 89) % 1]
	const indirectLight = sampleIndirectLight(scene, nextHit, nextSample, bounceCount - 1)
	const visibility = isLit(scene, nextHit, nextSample) ? 1 : 0
	const light = addScaledVector(indirectLight, getDirectLight(nextHit), visibility)
	return multiplyVectors(nextHit.surface.getAlbedo(nextHit.point), light)
}
