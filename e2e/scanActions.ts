import type { Locator, Page } from '@playwright/test'

import type { Point } from '../core/geometry/point'
import type { Scan } from '../core/storage/schemas/scan'
import type { RgbaImage } from '../core/vision/rgbaImage'
import { answerSheet, getButton } from './drawingActions'
import { expect } from './support/fixtures'
import { decodePixels } from './support/pixels'
import type { StorageDriver } from './support/StorageDriver'
import { getBounds, getCenter, type TouchDriver } from './support/TouchDriver'

export const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'] as const

type CornerName = (typeof CORNER_NAMES)[number]

export function getCornerHandle(page: Page, name: CornerName): Locator {
	return page.getByRole('img', { name: `${name} corner` })
}

export function getSignatureBox(page: Page): Locator {
	return page.getByRole('img', { name: /^Your signature,/ })
}

export function getScanPreview(page: Page): Locator {
	return page.getByRole('img', { name: 'Your finished artwork' })
}

export async function openScanCapture(page: Page): Promise<void> {
	await page.getByRole('button', { name: 'Scan artwork' }).tap()
}

export async function continueScan(page: Page): Promise<void> {
	await page.getByRole('button', { name: 'Continue scan' }).tap()
}

/** Goes from Home to Corner Adjust with a photo of the camera's scene. */
export async function photographArtwork(page: Page): Promise<void> {
	await openScanCapture(page)
	await getButton(page, 'Take photo').tap()
	await getCornerHandle(page, 'Top left').waitFor()
}

export async function applyCorners(page: Page): Promise<void> {
	await getButton(page, 'Apply').tap()
	await getScanPreview(page).waitFor()
}

/** Goes from Home to Scan Finish with the detected corners. */
export async function scanArtwork(page: Page): Promise<void> {
	await photographArtwork(page)
	await applyCorners(page)
}

export async function chooseMenuItem(page: Page, name: string): Promise<void> {
	await getButton(page, 'Scan options').tap()
	await answerSheet(page, name)
}

export async function selectFrame(page: Page, name: string): Promise<void> {
	await page.getByRole('radio', { name: `${name}, ` }).tap()
}

/** Waits until Scan Finish has rendered its preview and every frame thumbnail. */
export async function waitForPreviews(page: Page): Promise<void> {
	const lastTile = page.getByRole('radiogroup', { name: 'Frame' }).getByRole('radio').last()
	await lastTile.locator('img[src^="data:"]').first().waitFor({ timeout: 0 })
	await page.getByRole('progressbar').waitFor({ state: 'hidden', timeout: 0 })
}

export async function toggleSignature(page: Page): Promise<void> {
	await page.getByRole('switch', { name: 'Signature' }).tap()
}

/** Converts a point that is normalized over the photo of Corner Adjust to the viewport. */
export async function getPhotoPoint(page: Page, point: Point): Promise<Point> {
	const photo = await getBounds(page.getByTestId('scan-photo'))
	return { x: photo.x + point.x * photo.width, y: photo.y + point.y * photo.height }
}

export async function dragCorner(
	page: Page,
	touch: TouchDriver,
	name: CornerName,
	normalizedTarget: Point
): Promise<void> {
	await touch.drag(getCornerHandle(page, name), await getPhotoPoint(page, normalizedTarget))
}

/** Returns the centers of the four handles, normalized over the photo. */
export async function readHandlePositions(page: Page): Promise<Point[]> {
	const photo = await getBounds(page.getByTestId('scan-photo'))
	const centers = await Promise.all(
		CORNER_NAMES.map(name => getCenter(getCornerHandle(page, name)))
	)
	return centers.map(({ x, y }) => ({
		x: (x - photo.x) / photo.width,
		y: (y - photo.y) / photo.height
	}))
}

/** Matches normalized points that are within 0.005 of `points` on both axes. */
export function matchPoints(points: readonly Point[]) {
	return points.map(({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) }))
}

/** Makes every later write to the photo library wait forever. */
export function stallPhotoLibrary(page: Page): Promise<void> {
	return page.evaluate(() => {
		window.fakeServices.photoLibrary.saveFile = () => new Promise(() => {})
	})
}

export async function readScanRecord(storage: StorageDriver): Promise<Scan> {
	const [scan] = await storage.readRecords<Scan>('scan')
	return scan
}

/** Taps Save and returns the pixels of the photo library's file at `index`. */
export async function saveScan(page: Page, storage: StorageDriver, index = 0): Promise<RgbaImage> {
	await getButton(page, 'Save to Photos').tap()
	// The test's own timeout bounds the export, which renders on the CPU here.
	await getButton(page, 'Done').waitFor({ timeout: 0 })
	return decodePixels((await storage.waitForSavedFile('photoLibrary', index)).bytes)
}
