import {
	composeMatrices,
	createRotation,
	createTranslation,
	type Matrix3
} from '../../geometry/matrix'
import { computeCentroid, groupByTile, selectEvenly, selectWithinRadius } from './pointSets'
import { projectStrokePoint, type StrokePoint } from './strokePoint'

/** Within this distance, any change of perspective is nearly a rigid motion. */
const SEED_RADIUS_PX = 56
/** The spacing of the neighborhoods, which overlap slightly. */
const TILE_PX = 96
/** Enough that some neighborhoods stay visible beside a hand. */
const MAX_SEED_COUNT = 12
/** About 30 px of line; less matches anywhere. */
const MIN_TILE_POINT_COUNT = 16
const MAX_VOTER_COUNT = 32
/** Bounds the time on a dense drawing. */
const MAX_TARGET_COUNT = 3000
/** The farthest that a stroke can be from where the initial estimate puts it. */
const MAX_DISPLACEMENT_PX = 160
const BIN_PX = 5
const AXIS_BIN_COUNT = (2 * MAX_DISPLACEMENT_PX) / BIN_PX
/** Half a step moves the rim of a neighborhood by half a bin. The first entry wins a tie. */
const ROTATIONS_DEG = [0, -5, 5, -10, 10]
/** A voter pairs with the targets in its own and both adjacent bins: within about 13 degrees. */
const DIRECTION_BIN_COUNT = 20

/** A homography that is plausible for `points`, a neighborhood of anchor strokes. */
export type Seed = { readonly homography: Matrix3; readonly points: readonly StrokePoint[] }

/** Returns about twice the number of `points` that cross their dominant direction. */
function measureDirectionSpread(points: readonly StrokePoint[]): number {
	let cosineSum = 0
	let sineSum = 0
	for (const { normal } of points) {
		cosineSum += normal.x * normal.x - normal.y * normal.y
		sineSum += 2 * normal.x * normal.y
	}
	return points.length - Math.hypot(cosineSum, sineSum)
}

function getDirectionBin({ normal }: StrokePoint): number {
	const halfTurns = Math.atan2(normal.y, normal.x) / Math.PI + 1
	return Math.floor(halfTurns * DIRECTION_BIN_COUNT) % DIRECTION_BIN_COUNT
}

/** Returns, for each direction bin, the `points` in that bin and in both adjacent bins. */
function groupByDirection(points: readonly StrokePoint[]): StrokePoint[][] {
	const bins = Array.from({ length: DIRECTION_BIN_COUNT }, (): StrokePoint[] => [])
	for (const point of points) bins[getDirectionBin(point)].push(point)
	const getBin = (index: number) => bins[(index + DIRECTION_BIN_COUNT) % DIRECTION_BIN_COUNT]
	return bins.map((bin, index) => bin.concat(getBin(index - 1), getBin(index + 1)))
}

/** A Hough transform: each voter supports the translations onto targets of its own direction. */
function findBestTranslation(
	voters: readonly StrokePoint[],
	targetsByDirection: readonly StrokePoint[][]
) {
	const voteCounts = new Uint8Array(AXIS_BIN_COUNT ** 2)
	const lastVoterIndices = new Int8Array(AXIS_BIN_COUNT ** 2).fill(-1)
	let best = { voteCount: 0, offsetX: 0, offsetY: 0 }
	voters.forEach((voter, voterIndex) => {
		const targets = targetsByDirection[getDirectionBin(voter)]
		for (let index = 0; index < targets.length; index++) {
			const offsetX = targets[index].x - voter.x
			const offsetY = targets[index].y - voter.y
			if (offsetX * offsetX + offsetY * offsetY >= MAX_DISPLACEMENT_PX * MAX_DISPLACEMENT_PX)
				continue
			const row = Math.floor((offsetY + MAX_DISPLACEMENT_PX) / BIN_PX)
			const binIndex = row * AXIS_BIN_COUNT + Math.floor((offsetX + MAX_DISPLACEMENT_PX) / BIN_PX)
			if (lastVoterIndices[binIndex] === voterIndex) continue
			lastVoterIndices[binIndex] = voterIndex
			const voteCount = ++voteCounts[binIndex]
			if (voteCount > best.voteCount) best = { voteCount, offsetX, offsetY }
		}
	})
	return best
}

function searchTile(
	points: readonly StrokePoint[],
	targets: readonly StrokePoint[],
	initial: Matrix3
) {
	const voters = selectEvenly(points, MAX_VOTER_COUNT)
	const projectVoters = (matrix: Matrix3) =>
		voters.flatMap(voter => projectStrokePoint(matrix, voter) ?? [])
	const pivot = computeCentroid(projectVoters(initial))
	const nearbyTargets = selectWithinRadius(targets, pivot, MAX_DISPLACEMENT_PX + SEED_RADIUS_PX)
	const targetsByDirection = groupByDirection(nearbyTargets)
	const candidates = ROTATIONS_DEG.map(rotationDeg => {
		const rotated = composeMatrices([
			initial,
			createTranslation(-pivot.x, -pivot.y),
			createRotation(rotationDeg),
			createTranslation(pivot.x, pivot.y)
		])
		const { voteCount, offsetX, offsetY } = findBestTranslation(
			projectVoters(rotated),
			targetsByDirection
		)
		return {
			voteCount,
			points,
			homography: composeMatrices([rotated, createTranslation(offsetX, offsetY)])
		}
	})
	return candidates.reduce((best, next) => (next.voteCount > best.voteCount ? next : best))
}

/** Searches the current strokes for the most distinctive tiles of the anchor's strokes. */
export function findSeeds(
	anchorStrokes: readonly StrokePoint[],
	currentStrokes: readonly StrokePoint[],
	initial: Matrix3
): Seed[] {
	// Stroke points are 2 px apart, so every second one still reaches every bin.
	const targets = selectEvenly(
		currentStrokes,
		Math.min(Math.ceil(currentStrokes.length / 2), MAX_TARGET_COUNT)
	)
	return groupByTile(anchorStrokes, TILE_PX)
		.filter(points => points.length >= MIN_TILE_POINT_COUNT)
		.map(computeCentroid)
		.map(center => selectWithinRadius(anchorStrokes, center, SEED_RADIUS_PX))
		.map(points => ({ points, spread: measureDirectionSpread(points) }))
		.sort((first, second) => second.spread - first.spread)
		.slice(0, MAX_SEED_COUNT)
		.map(({ points }) => searchTile(points, targets, initial))
		.sort((first, second) => second.voteCount - first.voteCount)
}
