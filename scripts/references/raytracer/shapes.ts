import { createCurve } from './curve'
import { createVector, getDotProduct, getLength, normalizeVector, type Vector } from './vector'

/** A signed distance function. The surface lies within `extent` of the origin. */
export type Shape = { extent: number; getDistance(point: Vector): number }

/** Edges are slightly rounded, as on a plaster cast. */
const BEVEL = 0.025

/** Returns the distance to the beveled intersection of two shapes (a smooth maximum). */
function intersectDistances(first: number, second: number): number {
	const overlap = Math.max(BEVEL - Math.abs(first - second), 0)
	return Math.max(first, second) + (overlap * overlap) / (4 * BEVEL)
}

export function createSphere(radius: number): Shape {
	return { extent: radius, getDistance: ({ x, y, z }) => getLength(x, y, z) - radius }
}

/** The base is at y = 0. A `topRadius` of 0 gives a cone. */
export function createCylinder(baseRadius: number, topRadius: number, height: number): Shape {
	const slope = (topRadius - baseRadius) / height
	return {
		extent: getLength(baseRadius, height),
		getDistance({ x, y, z }) {
			const sideDistance = (getLength(x, z) - baseRadius - slope * y) / getLength(1, slope)
			return intersectDistances(sideDistance, Math.abs(y - height / 2) - height / 2)
		}
	}
}

export function createTorus(ringRadius: number, tubeRadius: number): Shape {
	return {
		extent: ringRadius + tubeRadius,
		getDistance: ({ x, y, z }) => getLength(getLength(x, z) - ringRadius, y) - tubeRadius
	}
}

/** Each of `axes` is the normal of two opposite faces at `inradius` from the center. */
function createPolyhedron(inradius: number, axes: Vector[]): Shape {
	const normals = axes.map(normalizeVector)
	return {
		extent: inradius * Math.sqrt(3),
		getDistance: point =>
			normals.reduce(
				(distance, normal) =>
					intersectDistances(distance, Math.abs(getDotProduct(point, normal)) - inradius),
				-inradius
			)
	}
}

export function createCube(inradius: number): Shape {
	return createPolyhedron(inradius, [
		createVector(1, 0, 0),
		createVector(0, 1, 0),
		createVector(0, 0, 1)
	])
}

/** One face is horizontal. */
export function createDodecahedron(inradius: number): Shape {
	const sideAxes = [0, 1, 2, 3, 4].map(index => {
		const angleRad = (index * 2 * Math.PI) / 5
		return createVector(2 * Math.cos(angleRad), 1, 2 * Math.sin(angleRad))
	})
	return createPolyhedron(inradius, [createVector(0, 1, 0), ...sideAxes])
}

/** Revolves the SVG path `profile`, in (radius, height) coordinates, about the y axis. */
export function createLathe(profile: string, wallRadius = 0.025): Shape {
	const curve = createCurve(profile)
	return {
		extent: curve.extent + wallRadius,
		getDistance: ({ x, y, z }) => curve.getDistance(getLength(x, z), y) - wallRadius
	}
}

/** Sweeps a circle, whose radius depends on the height y, along the SVG path `centerLine`. */
export function createTube(centerLine: string, getRadius: (y: number) => number): Shape {
	const curve = createCurve(centerLine)
	return {
		extent: curve.extent + Math.max(getRadius(0), getRadius(curve.extent)),
		getDistance: ({ x, y, z }) => getLength(curve.getDistance(x, y), z) - getRadius(y)
	}
}

/** Joins `shapes` with a fillet of about `filletRadius` (a smooth minimum). */
export function joinShapes(filletRadius: number, shapes: Shape[]): Shape {
	return {
		extent: Math.max(...shapes.map(shape => shape.extent)),
		getDistance: point =>
			shapes.reduce((joined, shape) => {
				const distance = shape.getDistance(point)
				const overlap = Math.max(filletRadius - Math.abs(joined - distance), 0)
				return Math.min(joined, distance) - (overlap * overlap) / (4 * filletRadius)
			}, Infinity)
	}
}

/** Raises `ribCount` rounded ribs around the y axis, `depthRatio` of the local radius high. */
export function addRibs(shape: Shape, ribCount: number, depthRatio: number): Shape {
	// A displaced distance is not exact; shorter steps keep rays from passing the surface.
	const stepRatio = 0.7
	return {
		extent: shape.extent * (1 + depthRatio),
		getDistance(point) {
			const wave = Math.sin((Math.atan2(point.z, point.x) * ribCount) / 2)
			const ribHeight = getLength(wave, 0.1) * depthRatio * getLength(point.x, point.z)
			return (shape.getDistance(point) - ribHeight) * stepRatio
		}
	}
}
