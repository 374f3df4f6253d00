import {
	createAmphora,
	createApple,
	createBottle,
	createBowl,
	createEgg,
	createJug,
	createLemon,
	createPear,
	createPlasterCast,
	createPumpkin,
	createTeacup,
	createTeapot
} from './models'
import { createMaterial } from './raytracer/material'
import { createPlane, instantiateModel, type Surface } from './raytracer/scene'
import {
	createCube,
	createCylinder,
	createDodecahedron,
	createSphere,
	createTorus
} from './raytracer/shapes'
import { createVector } from './raytracer/vector'

const WALL_DISTANCE = 2.4

function createBackdrop(tableColor = '#B4B2AE', wallColor = '#696A6F'): Surface[] {
	return [
		createPlane(createVector(0, 1, 0), 0, createMaterial(tableColor)),
		createPlane(createVector(0, 0, 1), -WALL_DISTANCE, createMaterial(wallColor))
	]
}

/** The picture spans x from -2 to 2. The table is at y = 0. */
export const SCENE_FACTORIES: Record<string, () => Surface[]> = {
	sphere: () => [
		...createBackdrop(),
		...instantiateModel(createPlasterCast(createSphere(1.05)), { position: [-0.35, 1.05, 0.3] })
	],
	solids: () => [
		...createBackdrop(),
		...instantiateModel(createPlasterCast(createCube(0.58)), {
			position: [-0.85, 0.58, 0.1],
			turnDeg: -48
		}),
		...instantiateModel(createPlasterCast(createCylinder(0.72, 0, 2.5)), {
			position: [0.55, 0, -0.5]
		}),
		...instantiateModel(createPlasterCast(createSphere(0.5)), { position: [0.6, 0.5, 1.35] })
	],
	cylinder: () => [
		...createBackdrop(),
		...instantiateModel(createPlasterCast(createCylinder(0.62, 0.62, 2.15)), {
			position: [0.45, 0, -0.1]
		}),
		...instantiateModel(createPlasterCast(createTorus(0.62, 0.25)), {
			position: [-0.52, 0.75, 0.62],
			tiltDeg: 54,
			turnDeg: 37
		})
	],
	dodecahedron: () => [
		...createBackdrop(),
		...instantiateModel(createPlasterCast(createDodecahedron(1)), {
			position: [-0.25, 1, 0.2],
			turnDeg: 8
		})
	],
	amphora: () => [
		...createBackdrop(),
		...instantiateModel(createAmphora(), { position: [-0.15, 0, 0.8], turnDeg: -12 })
	],
	pears: () => [
		...createBackdrop('#CDBFA6', '#75685C'),
		...instantiateModel(createPear('#B5BC48'), {
			position: [-0.7, 0, 0],
			scale: 1.12,
			turnDeg: 140
		}),
		...instantiateModel(createPear('#DDBE48'), {
			position: [0.55, 0.02, 1],
			scale: 0.95,
			tiltDeg: -7
		})
	],
	jug: () => [
		...createBackdrop('#C9C2B4', '#6C87B0'),
		...instantiateModel(createJug(), { position: [0.05, 0, -0.1], turnDeg: -12 }),
		...instantiateModel(createLemon(), { position: [-1, 0.385, 0.95], tiltDeg: 86, turnDeg: 28 }),
		...instantiateModel(createLemon(), {
			position: [0.35, 0.385, 1.55],
			tiltDeg: -86,
			turnDeg: -18
		})
	],
	teapot: () => [
		...createBackdrop('#CFB28C', '#C0AC98'),
		...instantiateModel(createTeapot(), { position: [0.05, 0, -0.5], scale: 1.1, turnDeg: 10 }),
		...instantiateModel(createTeacup(), { position: [-0.7, 0, 1.4], turnDeg: -15 })
	],
	eggs: () => [
		...createBackdrop('#D2CABB', '#887F76'),
		...instantiateModel(createBowl(), { position: [0.05, 0, -0.4], scale: 1.15 }),
		...instantiateModel(createEgg('#F3EBDD'), {
			position: [-0.62, 1.02, -0.25],
			scale: 1.15,
			tiltDeg: 50,
			turnDeg: 20
		}),
		...instantiateModel(createEgg('#D9A273'), {
			position: [0.08, 1.1, -0.85],
			scale: 1.15,
			tiltDeg: -25
		}),
		...instantiateModel(createEgg('#F3EBDD'), {
			position: [0.5, 1.02, 0],
			scale: 1.15,
			tiltDeg: -62,
			turnDeg: 25
		}),
		...instantiateModel(createEgg('#D9A273'), {
			position: [-0.9, 0.42, 1.25],
			scale: 1.15,
			tiltDeg: 90,
			turnDeg: -25
		}),
		...instantiateModel(createEgg('#F3EBDD'), {
			position: [0.45, 0.42, 1.7],
			scale: 1.15,
			tiltDeg: -90,
			turnDeg: -20
		})
	],
	bottle: () => [
		...createBackdrop('#B99A76', '#D0C3A8'),
		...instantiateModel(createBottle(), { position: [-0.05, 0, 0.05], scale: 0.94 }),
		...instantiateModel(createApple('#A9BE45'), {
			position: [-1, 0, 0.85],
			scale: 0.9,
			turnDeg: 150
		}),
		...instantiateModel(createApple('#BE2C26'), {
			position: [0.65, 0.01, 1.25],
			tiltDeg: -6,
			turnDeg: -50
		})
	],
	pumpkins: () => [
		...createBackdrop('#B3A590', '#647B76'),
		...instantiateModel(createPumpkin('#E67E26'), { position: [0.25, 0, -0.3], scale: 1.15 }),
		...instantiateModel(createPumpkin('#EFE4C8'), {
			position: [-0.95, 0, 1.4],
			scale: 0.5,
			turnDeg: 160
		})
	]
}
