import type { Page } from '@playwright/test'

import { getDistance, type Point } from '../core/geometry/point'
import { projectQuad, UNIT_QUAD, type Quad } from '../core/geometry/quad'
import { createOverlayMatrix } from '../features/drawing/geometry/overlayMatrix'
import { readOpenDrawing } from './drawingActions'
import { capturePixels, createImageFile } from './support/pixels'
import type { RgbaImage } from '../core/vision/rgbaImage'
import type { StorageDriver } from './support/StorageDriver'

const REFERENCE_SIZE = { width: 600, height: 800 }

/** A white reference with one magenta disc off its center, which tests find in rendered pixels. */
export function createMarkerFile() {
	return createImageFile(REFERENCE_SIZE, '<circle cx="200" cy="300" r="24" fill="#f0f" />')
}

/** Returns the centroid of the marker's pixels, or null if it is not visible. */
export function findMarker({ data, width }: RgbaImage): Point | null {
	const sum = { x: 0, y: 0, pixelCount: 0 }
	for (let index = 0; index < data.length / 4; index++) {
		const [red, green, blue] = data.subarray(index * 4, index * 4 + 3)
		if (red - green < 80 || blue - green < 80) continue
		sum.x += (index % width) + 0.5
		sum.y += Math.floor(index / width) + 0.5
		sum.pixelCount += 1
	}
	return sum.pixelCount > 0 ? { x: sum.x / sum.pixelCount, y: sum.y / sum.pixelCount } : null
}

export async function findMarkerOnScreen(page: Page): Promise<Point | null> {
	return findMarker(await capturePixels(page))
}

/** Returns the marker's distance from `expected` in screen points; Infinity if it is not visible. */
export async function measureMarkerError(page: Page, expected: Point): Promise<number> {
	const marker = await findMarkerOnScreen(page)
	return marker ? getDistance(marker, expected) : Infinity
}

/** Returns the corners, in camera coordinates, of the stored placement of a 600x800 reference. */
export async function readOverlayCorners(storage: StorageDriver): Promise<Quad | null> {
	const { overlay } = await readOpenDrawing(storage)
	return projectQuad(createOverlayMatrix(overlay, REFERENCE_SIZE), UNIT_QUAD)
}
