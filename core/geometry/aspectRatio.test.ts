import { createRandomGenerator } from '../vision/randomGenerator'
import { computeMedian } from '../vision/statistics'
import { estimateAspectRatio } from './aspectRatio'
import { getFocalLengthPx } from './cameraSpace'
import { getDistance } from './point'
import { createRectQuad, mapQuad } from './quad'
import { toRadians } from './scalar'

const PHOTO_SIZE = { width: 3000, height: 4000 }
const A4_SHEET_MM = createRectQuad({ x: -105, y: -148.5, width: 210, height: 297 })
const A4_RATIO = 210 / 297
const CAMERA_DISTANCE_MM = 330
const CORNER_NOISE_PX = 6

function projectSheet(pitchDeg, focalLength35mm) {
	const focalLengthPx = getFocalLengthPx(PHOTO_SIZE, focalLength35mm)
	return mapQuad(A4_SHEET_MM, ({ x, y }) => {
		const scale = focalLengthPx / (CAMERA_DISTANCE_MM - y * Math.sin(toRadians(pitchDeg)))
		return {
			x: PHOTO_SIZE.width / 2 + x * scale,
			y: PHOTO_SIZE.height / 2 + y * Math.cos(toRadians(pitchDeg)) * scale
		}
	})
}

/** Simulates 1,000 photos at 30° pitch, with 23-28 mm lenses and Gaussian corner noise. */
function measureMedianError(estimateRatio) {
	const getRandom = createRandomGenerator(1)
	const getNoise = () =>
		CORNER_NOISE_PX *
		Math.sqrt(-2 * Math.log(1 - getRandom())) *
		Math.cos(2 * Math.PI * getRandom())
	const errors = Array.from({ length: 1000 }, () => {
		const corners = projectSheet(30, 23 + 5 * getRandom())
		const noisyCorners = mapQuad(corners, ({ x, y }) => ({ x: x + getNoise(), y: y + getNoise() }))
		return Math.abs(estimateRatio(noisyCorners) / A4_RATIO - 1)
	})
	return computeMedian(errors)
}

function averageSideLengths([first, second, third, fourth]) {
	const widthSum = getDistance(first, second) + getDistance(fourth, third)
	return widthSum / (getDistance(first, fourth) + getDistance(second, third))
}

test.each([0, 30, 55])('a known focal length gives the exact ratio at %d° pitch', pitchDeg => {
	const ratio = estimateAspectRatio(projectSheet(pitchDeg, 15), PHOTO_SIZE, 15)

	expect(ratio).toBeCloseTo(A4_RATIO, 6)
})

test('an unknown focal length defaults to 26 mm', () => {
	const ratio = estimateAspectRatio(projectSheet(30, 26), PHOTO_SIZE, null)

	expect(ratio).toBeCloseTo(A4_RATIO, 6)
})

test('shifting the corner order inverts the ratio', () => {
	const [first, ...others] = projectSheet(30, 26)

	const ratio = estimateAspectRatio([...others, first], PHOTO_SIZE, 26)

	expect(ratio).toBeCloseTo(1 / A4_RATIO, 6)
})

test('the simulated median error without a focal length is below 2%', () => {
	const error = measureMedianError(corners => estimateAspectRatio(corners, PHOTO_SIZE, null))

	expect(error).toBeLessThan(0.02)
})

test('averaging side lengths is more than 5% off in the same simulation', () => {
	expect(measureMedianError(averageSideLengths)).toBeGreaterThan(0.05)
})

test('collapsed corners throw a RangeError', () => {
	const corners = createRectQuad({ x: 10, y: 10, width: 100, height: 0 })

	expect(() => estimateAspectRatio(corners, PHOTO_SIZE, null)).toThrow(RangeError)
})
