import { IDENTITY_MATRIX, projectPoint, type Matrix3 } from '../../geometry/matrix'
import type { Point } from '../../geometry/point'
import { isInMask } from './cellMask'
import type { GrayImage } from './grayImage'
import type { Constraint } from './homographyFit'
import {
	addScaledVector,
	computeDotProduct,
	normalizeVector,
	removeComponent
} from './linearAlgebra'
import { removeIllumination, samplePatch, type PatchSamples } from './patchSampling'
import { computeCentroid, groupByTile, selectEvenly } from './pointSets'
import type { SheetView } from './sheetView'
import { projectStrokePoint } from './strokePoint'

const PATCH_SPACING_PX = 20
const MIN_PATCH_POINT_COUNT = 4
/** Bounds the time on a dense drawing. */
const MAX_PATCH_COUNT = 150
/** Smoothing makes this many neighboring samples share their noise. */
const CORRELATED_SAMPLE_COUNT = 6
/** The error of bilinear interpolation. */
const MIN_DEVIATION_PX = 0.05
/** The linear model of a shift holds only within about a stroke's width. */
const MAX_SHIFT_PX = 4

/** A piece of the anchor that contains a stroke. */
export type Patch = {
	readonly center: Point
	/** The samples as a unit vector. */
	readonly template: readonly number[]
	/** How the samples change under a shift across, and a shift along, the dominant stroke. */
	readonly derivatives: readonly number[][]
}

type PatchMatch = {
	/** The normalized cross-correlation, from -1 to 1. */
	readonly correlation: number
	readonly constraints: readonly Constraint[]
}

/** Differentiates along the eigenvectors of the structure tensor, whose errors are independent. */
function computeDerivatives(
	{ gradientsX, gradientsY }: PatchSamples,
	template: readonly number[]
): number[][] {
	const energyDifference =
		computeDotProduct(gradientsX, gradientsX) - computeDotProduct(gradientsY, gradientsY)
	const acrossRad = Math.atan2(2 * computeDotProduct(gradientsX, gradientsY), energyDifference) / 2
	return [acrossRad, acrossRad + Math.PI / 2].map(angleRad => {
		const derivative = gradientsX.slice().fill(0)
		addScaledVector(derivative, gradientsX, Math.cos(angleRad))
		addScaledVector(derivative, gradientsY, Math.sin(angleRad))
		// A change of lighting or contrast must not register as a shift.
		removeIllumination(derivative)
		removeComponent(derivative, template)
		return derivative
	})
}

export function createPatches(gray: GrayImage, strokes: readonly Point[]): Patch[] {
	const tiles = groupByTile(strokes, PATCH_SPACING_PX).filter(
		points => points.length >= MIN_PATCH_POINT_COUNT
	)
	return selectEvenly(tiles, MAX_PATCH_COUNT).flatMap(points => {
		const center = computeCentroid(points)
		const samples = samplePatch(gray, center, IDENTITY_MATRIX)
		if (!samples) return []
		const template = normalizeVector(samples.values)
		return { center, template, derivatives: computeDerivatives(samples, template) }
	})
}

/**
 * Takes one Newton step towards the peak of the cross-correlation. The curvature comes from the
 * gradients of both frames, so neither blur in one frame nor noise shortens the step.
 */
function estimateShift(
	derivative: readonly number[],
	current: PatchSamples,
	noiseVariance: number
) {
	const curvatureX = computeDotProduct(derivative, current.gradientsX)
	const curvatureY = computeDotProduct(derivative, current.gradientsY)
	const curvature = Math.hypot(curvatureX, curvatureY)
	const slope = computeDotProduct(derivative, current.values)
	if (Math.abs(slope) >= MAX_SHIFT_PX * curvature) return null
	const variance = (noiseVariance * computeDotProduct(derivative, derivative)) / curvature ** 2
	return {
		normal: { x: curvatureX / curvature, y: curvatureY / curvature },
		distancePx: -slope / curvature,
		deviationPx: Math.sqrt(variance + MIN_DEVIATION_PX ** 2)
	}
}

/** Compares `patch` with its image under `homography`. Returns null if `view` hides that image. */
export function matchPatch(patch: Patch, view: SheetView, homography: Matrix3): PatchMatch | null {
	const { center, template } = patch
	const mappedCenter = projectPoint(homography, center)
	if (!mappedCenter || !isInMask(view.mask, mappedCenter)) return null
	const current = samplePatch(view.gray, center, homography)
	if (!current) return null

	const energy = computeDotProduct(current.values, current.values)
	const correlation = computeDotProduct(template, current.values) / Math.sqrt(energy)
	const residualEnergy = energy * (1 - correlation ** 2)
	const noiseVariance = (CORRELATED_SAMPLE_COUNT * residualEnergy) / current.values.length
	const constraints = patch.derivatives.flatMap(derivative => {
		const shift = estimateShift(derivative, current, noiseVariance)
		if (!shift) return []
		const { normal, distancePx, deviationPx } = shift
		const shifted = {
			x: center.x + distancePx * normal.x,
			y: center.y + distancePx * normal.y,
			normal
		}
		const target = projectStrokePoint(homography, shifted)
		return target ? { source: center, target, normal: target.normal, deviationPx } : []
	})
	return { correlation, constraints }
}
