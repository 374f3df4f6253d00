import sharp from 'sharp'

import { computeHomography } from '../core/geometry/homography'
import { fitLine } from '../core/geometry/line'
import type { Point } from '../core/geometry/point'
import { createRectQuad, projectQuad, scaleQuad, UNIT_QUAD, type Quad } from '../core/geometry/quad'
import { toDegrees } from '../core/geometry/scalar'
import type { Size } from '../core/geometry/size'
import type { RgbaImage } from '../core/vision/rgbaImage'
import { createImageFile } from './support/pixels'

type ColorTest = (red: number, green: number, blue: number) => boolean

const MARK_EDGE = 0.04

/** Colored squares at known points of a page, normalized to 0-1 over that page. */
export const PAGE_MARKS = [
	{ color: [220, 40, 40], center: { x: 0.2, y: 0.15 } },
	{ color: [40, 170, 60], center: { x: 0.8, y: 0.25 } },
	{ color: [230, 150, 20], center: { x: 0.5, y: 0.5 } },
	{ color: [160, 40, 170], center: { x: 0.3, y: 0.85 } }
]

/** Returns a photo of `size` in which the page with `PAGE_MARKS` has the normalized `corners`. */
export function createPagePhoto(size: Size, corners: Quad, deskColor: string) {
	const pageToPhoto = computeHomography(UNIT_QUAD, scaleQuad(corners, size.width, size.height))
	function drawQuad(quad: Quad, color: string): string {
		const points = pageToPhoto && projectQuad(pageToPhoto, quad)
		if (!points) throw new RangeError(`corners is degenerate: ${JSON.stringify(corners)}`)
		return `<polygon fill="${color}" points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" />`
	}
	const marks = PAGE_MARKS.map(({ color, center }) => {
		const origin = { x: center.x - MARK_EDGE / 2, y: center.y - MARK_EDGE / 2 }
		const square = createRectQuad({ ...origin, width: MARK_EDGE, height: MARK_EDGE })
		return drawQuad(square, `rgb(${color.join()})`)
	})
	const desk = `<rect width="100%" height="100%" fill="${deskColor}" />`
	return createImageFile(size, desk + drawQuad(UNIT_QUAD, '#e8e2d2') + marks.join(''))
}

export function matchColor([red, green, blue]: number[], tolerance = 40): ColorTest {
	return (...color) => Math.hypot(color[0] - red, color[1] - green, color[2] - blue) <= tolerance
}

export function findPixels({ data, width }: RgbaImage, matches: ColorTest): Point[] {
	const points: Point[] = []
	for (let index = 0; index < data.length / 4; index++) {
		if (matches(data[4 * index], data[4 * index + 1], data[4 * index + 2])) {
			points.push({ x: index % width, y: Math.floor(index / width) })
		}
	}
	return points
}

function averageOver(points: Point[], getValue: (point: Point) => number): number {
	return points.reduce((sum, point) => sum + getValue(point), 0) / points.length
}

/** Returns the center of each of `PAGE_MARKS`, normalized over `image`. */
export function locatePageMarks(image: RgbaImage): Point[] {
	return PAGE_MARKS.map(({ color }) => {
		const points = findPixels(image, matchColor(color))
		return {
			x: averageOver(points, ({ x }) => x / image.width),
			y: averageOver(points, ({ y }) => y / image.height)
		}
	})
}

/** Returns the clockwise angle of the principal axis of `points`. */
export function measureAxisAngleDeg(points: Point[]): number {
	const { direction } = fitLine(points)
	return toDegrees(Math.atan(direction.y / direction.x))
}

/** Returns the largest channel difference, 0-255, between 24x24 px copies of the images. */
export async function measureCoarseDifference(first: RgbaImage, second: RgbaImage) {
	const [firstValues, secondValues] = await Promise.all(
		[first, second].map(({ data, width, height }) =>
			sharp(data, { raw: { width, height, channels: 4 } })
				.resize(24, 24, { fit: 'fill' })
				.toBuffer()
		)
	)
	return Math.max(...firstValues.map((value, index) => Math.abs(value - secondValues[index])))
}
