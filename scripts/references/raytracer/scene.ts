import { toRadians } from '../../../core/geometry/scalar'
import type { Material } from './material'
import type { Shape } from './shapes'
import {
	addScaledVector,
	createVector,
	getDotProduct,
	normalizeVector,
	subtractVectors,
	type Vector
} from './vector'

/** A surface in scene coordinates. */
export type Surface = Material & {
	/** Returns the distance along the unit vector `direction` to the surface, or Infinity. */
	intersectRay(origin: Vector, direction: Vector): number
	getNormal(point: Vector): Vector
}

export type Model = { shape: Shape; material: Material }[]

/** Applied in order: the scale, a counterclockwise tilt about z, a turn about y, the position. */
type Placement = {
	position: [number, number, number]
	scale?: number
	tiltDeg?: number
	turnDeg?: number
}

export type Hit = { surface: Surface; point: Vector; normal: Vector }

const HIT_DISTANCE = 0.0005
const NORMAL_STEP = 0.008
/** Secondary rays start this far above a surface, so that they do not hit it again. */
const SURFACE_OFFSET = 0.004

function createInverseTransform({ position, scale = 1, tiltDeg = 0, turnDeg = 0 }: Placement) {
	const center = createVector(...position)
	const turnCosine = Math.cos(toRadians(turnDeg))
	const turnSine = Math.sin(toRadians(turnDeg))
	const tiltCosine = Math.cos(toRadians(tiltDeg))
	const tiltSine = Math.sin(toRadians(tiltDeg))
	return (point: Vector): Vector => {
		const x = (point.x - center.x) / scale
		const y = (point.y - center.y) / scale
		const z = (point.z - center.z) / scale
		const turnedX = x * turnCosine - z * turnSine
		return {
			x: turnedX * tiltCosine + y * tiltSine,
			y: y * tiltCosine - turnedX * tiltSine,
			z: x * turnSine + z * turnCosine
		}
	}
}

function createSolid(shape: Shape, material: Material, placement: Placement): Surface {
	const { position, scale = 1 } = placement
	const center = createVector(...position)
	const boundingRadius = shape.extent * scale + SURFACE_OFFSET
	const toLocalPoint = createInverseTransform(placement)
	const getDistance = (x: number, y: number, z: number) =>
		shape.getDistance(toLocalPoint({ x, y, z })) * scale

	return {
		gloss: material.gloss,
		getAlbedo: point => material.getAlbedo(toLocalPoint(point)),
		// Sphere tracing, limited to the chord of the bounding sphere.
		intersectRay(origin, direction) {
			const toCenter = subtractVectors(center, origin)
			const middle = getDotProduct(toCenter, direction)
			const squaredHalfChord = boundingRadius ** 2 + middle ** 2 - getDotProduct(toCenter, toCenter)
			if (squaredHalfChord < 0) return Infinity
			const halfChord = Math.sqrt(squaredHalfChord)
			let length = Math.max(middle - halfChord, 0)
			while (length < middle + halfChord) {
				const distance = getDistance(
					origin.x + direction.x * length,
					origin.y + direction.y * length,
					origin.z + direction.z * length
				)
				if (distance < HIT_DISTANCE) return length + distance
				length += distance
			}
			return Infinity
		},
		getNormal: ({ x, y, z }) =>
			normalizeVector({
				x: getDistance(x + NORMAL_STEP, y, z) - getDistance(x - NORMAL_STEP, y, z),
				y: getDistance(x, y + NORMAL_STEP, z) - getDistance(x, y - NORMAL_STEP, z),
				z: getDistance(x, y, z + NORMAL_STEP) - getDistance(x, y, z - NORMAL_STEP)
			})
	}
}

export function instantiateModel(model: Model, placement: Placement): Surface[] {
	return model.map(({ shape, material }) => createSolid(shape, material, placement))
}

/** Returns the plane of the points whose dot product with `normal` is `offset`. */
export function createPlane(normal: Vector, offset: number, material: Material): Surface {
	return {
		gloss: material.gloss,
		getAlbedo: material.getAlbedo,
		intersectRay(origin, direction) {
			const approach = getDotProduct(direction, normal)
			return approach < 0 ? (offset - getDotProduct(origin, normal)) / approach : Infinity
		},
		getNormal: () => normal
	}
}

export function findNearestHit(scene: Surface[], origin: Vector, direction: Vector): Hit | null {
	let nearestSurface: Surface | null = null
	let nearestDistance = Infinity
	for (const surface of scene) {
		const distance = surface.intersectRay(origin, direction)
		if (distance < nearestDistance) {
			nearestSurface = surface
			nearestDistance = distance
		}
	}
	if (!nearestSurface) return null
	const point = addScaledVector(origin, direction, nearestDistance)
	const normal = nearestSurface.getNormal(point)
	return { surface: nearestSurface, point: addScaledVector(point, normal, SURFACE_OFFSET), normal }
}
