// Profiles are SVG paths with y pointing up. Vessels and upright fruit stand on y = 0.
import { addTint, createMaterial } from './raytracer/material'
import type { Model } from './raytracer/scene'
import { addRibs, createLathe, createTube, joinShapes, type Shape } from './raytracer/shapes'

const STEM_MATERIAL = createMaterial('#5E4528')

export function createPlasterCast(shape: Shape): Model {
	return [{ shape, material: createMaterial('#E0DEDA') }]
}

export function createAmphora(): Model {
	const body = createLathe(
		'M0 .02H.4V.12C.2 .16 .18 .26 .26 .36C.5 .66 .74 1.1 .74 1.48C.74 1.84 .26 1.86 .24 2.12C.22 2.36 .28 2.5 .43 2.58V2.63'
	)
	const handles = [
		createTube('M.3 2.3C.6 2.5 .92 2.36 .8 2.04Q.74 1.88 .66 1.75', () => 0.055),
		createTube('M-.3 2.3C-.6 2.5 -.92 2.36 -.8 2.04Q-.74 1.88 -.66 1.75', () => 0.055)
	]
	return createPlasterCast(joinShapes(0.07, [body, ...handles]))
}

export function createPear(color: string): Model {
	const body = createLathe(
		'M0 .08C.1 .08 .14 .02 .26 .02C.56 .02 .72 .32 .7 .62C.68 .98 .42 1.1 .35 1.4C.3 1.62 .24 1.76 .1 1.76Q.04 1.76 0 1.73'
	)
	const skin = addTint(
		createMaterial(color, 0.16),
		'#C8642C',
		({ x, y, z }) => 0.5 + 0.3 * x + 0.6 * z - 0.45 * y
	)
	const stem = createTube('M0 1.72Q0 2 .17 2.16', y => 0.03 + 0.03 * Math.abs(y - 1.85))
	return [
		{ shape: body, material: skin },
		{ shape: stem, material: STEM_MATERIAL }
	]
}

export function createApple(color: string): Model {
	const body = createLathe(
		'M0 .08C.08 .08 .1 .02 .2 .02C.4 .02 .55 .34 .55 .58C.55 .82 .42 .96 .26 .96C.12 .96 .08 .86 0 .82'
	)
	const skin = addTint(
		createMaterial(color, 0.4),
		'#C9B548',
		({ x, z }) => 1.15 - 2.9 * Math.hypot(x, z)
	)
	const stem = createTube('M0 .82Q0 1.06 .1 1.18', () => 0.022)
	return [
		{ shape: body, material: skin },
		{ shape: stem, material: STEM_MATERIAL }
	]
}

/** Centered on the origin, with a radius of 0.385. */
export function createLemon(): Model {
	const shape = createLathe(
		'M0 -.52C.05 -.52 .06 -.47 .11 -.44C.28 -.35 .36 -.19 .36 0C.36 .2 .27 .35 .12 .44C.06 .48 .06 .55 0 .55'
	)
	return [{ shape, material: createMaterial('#F4CB2E', 0.22) }]
}

/** Centered on the origin, with a radius of 0.365. */
export function createEgg(color: string): Model {
	const shape = createLathe('M0 -.38C.2 -.38 .34 -.21 .34 0C.34 .24 .2 .54 0 .54')
	return [{ shape, material: createMaterial(color, 0.04) }]
}

export function createPumpkin(color: string): Model {
	const body = createLathe(
		'M0 .14C.2 .14 .3 .07 .5 .07C.86 .07 1.06 .42 1.06 .8C1.06 1.24 .8 1.5 .48 1.5C.26 1.5 .16 1.38 0 1.36'
	)
	const stem = createTube(
		'M0 1.36Q-.04 1.8 .24 1.96',
		y => 0.06 + 0.3 * Math.min((2 - y) ** 2, 0.5)
	)
	return [
		{ shape: addRibs(body, 11, 0.11), material: createMaterial(color, 0.14) },
		{ shape: addRibs(stem, 6, 0.16), material: createMaterial('#66633A') }
	]
}

export function createJug(): Model {
	const body = createLathe(
		'M0 .02H.46C.66 .24 .82 .56 .82 .92C.82 1.4 .4 1.56 .4 1.94C.4 2.12 .46 2.26 .54 2.36',
		0.03
	)
	const handle = createTube('M.47 2.02C.9 2.3 1.3 2 1.2 1.56C1.14 1.3 1 1.14 .86 1.02', () => 0.07)
	const glaze = addTint(createMaterial('#EFE9DC', 0.9), '#35589A', ({ x, y }) => {
		const isOnHandle = x > 0.87
		if (isOnHandle) return 0
		const distance = Math.abs(y - 0.72)
		return 100 * Math.max(0.1 - distance, 0.025 - Math.abs(distance - 0.19))
	})
	return [{ shape: joinShapes(0.08, [body, handle]), material: glaze }]
}

export function createTeapot(): Model {
	const body = createLathe('M0 .02H.5V.09C.78 .22 .92 .48 .92 .76C.92 1.08 .72 1.34 .46 1.42V1.47')
	const lid = createLathe('M.4 1.46C.34 1.58 .16 1.62 .05 1.64V1.7C.16 1.76 .12 1.88 0 1.88')
	const handle = createTube(
		'M.78 1.16C1.2 1.56 1.6 1.24 1.46 .84C1.38 .6 1.1 .44 .86 .44',
		() => 0.065
	)
	const spout = createTube('M-.8 .56C-1.36 .6 -1.1 1.2 -1.52 1.42', y =>
		Math.max(0.28 - 0.155 * y, 0.05)
	)
	const material = createMaterial('#3F8C93', 1)
	return [
		{ shape: joinShapes(0.08, [body, handle, spout]), material },
		{ shape: lid, material }
	]
}

export function createTeacup(): Model {
	const saucer = createLathe('M0 .02H.3Q.56 .03 .72 .14', 0.018)
	const cup = createLathe('M.2 .05V.1C.4 .18 .48 .4 .5 .64', 0.018)
	const handle = createTube('M.51 .53C.8 .66 .82 .3 .43 .26', () => 0.03)
	const porcelain = createMaterial('#F4F0E8', 0.9)
	return [
		{ shape: saucer, material: porcelain },
		{ shape: joinShapes(0.03, [cup, handle]), material: porcelain },
		{ shape: createLathe('M0 .5H.46'), material: createMaterial('#8A4618', 1) }
	]
}

export function createBowl(): Model {
	const shape = createLathe('M0 .12H.5V.03V.12C.96 .26 1.2 .62 1.26 1.04', 0.035)
	const material = addTint(createMaterial('#5C7FB0', 0.8), '#EFE9DC', ({ y }) => (y - 0.97) * 50)
	return [{ shape, material }]
}

export function createBottle(): Model {
	const glass = createLathe(
		'M0 .02H.36Q.44 .02 .44 .12V1.46C.44 1.82 .15 1.82 .14 2.14L.13 2.5H.155V2.6H.12'
	)
	return [
		{ shape: glass, material: createMaterial('#27482F', 1) },
		{ shape: createLathe('M.445 .48V1.22'), material: createMaterial('#EADFC4') },
		{ shape: createLathe('M.09 2.56V2.76H0'), material: createMaterial('#C39A66') }
	]
}
