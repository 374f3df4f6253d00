import { denoiseValues } from './denoise'
import {
	getDirectLight,
	getHighlight,
	sampleIndirectLight,
	sampleVisibility,
	type Sample
} from './lighting'
import { DISPLAY_GAMMA } from './material'
import { findNearestHit, type Surface } from './scene'
import {
	addScaledVector,
	createVector,
	getViewAxes,
	normalizeVector,
	subtractVectors,
	type Vector
} from './vector'

const CAMERA_POSITION = createVector(0, 4.1, 10)
const CAMERA_TARGET = createVector(0, 0.95, 0)
const CAMERA_AXES = getViewAxes(normalizeVector(subtractVectors(CAMERA_TARGET, CAMERA_POSITION)))
/** The width and height that the picture covers at the target, in scene units. */
const VIEW_SIZE = 4

const BOUNCE_COUNT = 2
/**
 * Filter steps of 1, 3, 9 average exactly one tile of samples, which cancels its pattern. Cast
 * shadows keep their edges; reflected light varies slowly and takes a larger tile.
 */
const SHADOW_TILE_SIZE_PX = 9
const SHADOW_FILTER_STEPS_PX = [1, 3, 1, 2, 3]
const INDIRECT_TILE_SIZE_PX = 27
const INDIRECT_FILTER_STEPS_PX = [1, 3, 9, 1, 2, 5]
const DITHER_MATRIX = [
	[0, 7, 3],
	[6, 5, 2],
	[4, 1, 8]
]
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

function getViewDirection(column: number, row: number, sizePx: number): Vector {
	const offsetX = ((column + 0.5) / sizePx - 0.5) * VIEW_SIZE
	const offsetY = (0.5 - (row + 0.5) / sizePx) * VIEW_SIZE
	const target = addScaledVector(
		addScaledVector(CAMERA_TARGET, CAMERA_AXES.right, offsetX),
		CAMERA_AXES.up,
		offsetY
	)
	return normalizeVector(subtractVectors(target, CAMERA_POSITION))
}

/** Spreads a golden-ratio lattice over a repeating tile, with distant samples in nearby pixels. */
function getPixelSample(column: number, row: number, tileSizePx: number): Sample {
	let rank = 0
	for (let cellSizePx = 1; cellSizePx < tileSizePx; cellSizePx *= 3) {
		const cellRow = Math.floor(row / cellSizePx) % 3
		rank = rank * 9 + DITHER_MATRIX[cellRow][Math.floor(column / cellSizePx) % 3]
	}
	return [(rank + 0.5) / tileSizePx ** 2, (rank * GOLDEN_RATIO) % 1]
}

function writeVector(buffer: Float32Array, index: number, { x, y, z }: Vector): void {
	buffer[index * 3] = x
	buffer[index * 3 + 1] = y
	buffer[index * 3 + 2] = z
}

/** Traces one path per pixel, and keeps the terms of the shading apart for denoising. */
function traceBuffers(scene: Surface[], sizePx: number) {
	const pixelCount = sizePx * sizePx
	const buffers = {
		sizePx,
		surfaceIndices: new Uint8Array(pixelCount),
		normals: new Float32Array(pixelCount * 3),
		albedo: new Float32Array(pixelCount * 3),
		directLight: new Float32Array(pixelCount * 3),
		indirectLight: new Float32Array(pixelCount * 3),
		highlight: new Float32Array(pixelCount),
		visibility: new Float32Array(pixelCount)
	}
	for (let index = 0; index < pixelCount; index++) {
		const column = index % sizePx
		const row = Math.floor(index / sizePx)
		const viewDirection = getViewDirection(column, row, sizePx)
		const hit = findNearestHit(scene, CAMERA_POSITION, viewDirection)
		if (!hit) continue
		const shadowSample = getPixelSample(column, row, SHADOW_TILE_SIZE_PX)
		const bounceSample = getPixelSample(column, row, INDIRECT_TILE_SIZE_PX)
		buffers.surfaceIndices[index] = scene.indexOf(hit.surface)
		writeVector(buffers.normals, index, hit.normal)
		writeVector(buffers.albedo, index, hit.surface.getAlbedo(hit.point))
		writeVector(buffers.directLight, index, getDirectLight(hit))
		writeVector(
			buffers.indirectLight,
			index,
			sampleIndirectLight(scene, hit, bounceSample, BOUNCE_COUNT)
		)
		buffers.highlight[index] = getHighlight(hit, viewDirection)
		buffers.visibility[index] = sampleVisibility(scene, hit, shadowSample)
	}
	return buffers
}

/** Compresses highlights instead of clipping them, then applies the display gamma. */
function toDisplayLevel(radiance: number): number {
	return 255 * (radiance / Math.cbrt(1 + radiance ** 3)) ** (1 / DISPLAY_GAMMA)
}

/** Returns a square image of `scene` as row-major RGB bytes. The result is deterministic. */
export function renderScene(scene: Surface[], sizePx: number): Uint8ClampedArray {
	const buffers = traceBuffers(scene, sizePx)
	const visibility = denoiseValues(buffers.visibility, buffers, SHADOW_FILTER_STEPS_PX)
	const indirectLight = denoiseValues(buffers.indirectLight, buffers, INDIRECT_FILTER_STEPS_PX)
	const levels = buffers.albedo.map((albedo, offset) => {
		const index = Math.floor(offset / 3)
		const direct = albedo * buffers.directLight[offset] + buffers.highlight[index]
		return toDisplayLevel(direct * visibility[index] + albedo * indirectLight[offset])
	})
	return new Uint8ClampedArray(levels)
}
