import type { Page } from '@playwright/test'

import { getDistance, type Point } from '../core/geometry/point'
import { projectQuad, UNIT_QUAD, type Quad } from '../core/geometry/quad'
import { computeCentroid } from '../core/vision/alignment/pointSets'
import type { RgbaImage } from '../core/vision/rgbaImage'
import { createOverlayMatrix } from '../features/drawing/geometry/overlayMatrix'
import { readOpenDrawing } from './drawingActions'
import { findPixels } from './scanPixels'
import { capturePixels, createImageFile } from './support/pixels'
import type { StorageDriver } from './support/StorageDriver'

const REFERENCE_SIZE = { width: 600, height: 800 }

/** A white reference with one magenta disc off its center, which tests find in rendered pixels. */
export function createMarkerFile() {
	return createImageFile(REFERENCE_SIZE, '<circle cx="200" cy="300" r="24" fill="#f0f" />')
}

/** Returns the centroid of the marker's pixels, or null if it is not visible. */
export function findMarker(image: RgbaImage): Point | null {
	const pixels = findPixels(image, (red, green, blue) => red - green >= 80 && blue - green >= 80)
	const pixelCenters = pixels.map(({ x, y }) => ({ x: x + 0.5, y: y + 0.5 }))
	return pixelCenters.length > 0 ? computeCentroid(pixelCenters) : null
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
