import type { Locator, Page } from '@playwright/test'

import type { Capture } from '../core/storage/schemas/capture'
import { getButton } from './drawingActions'
import type { AppFixtures } from './support/fixtures'

export type CaptureDrivers = Pick<AppFixtures, 'app' | 'storage'> & { page: Page }

const HOUR_MS = 60 * 60 * 1000

export const FAILED_VIDEO: Partial<Capture> = {
	kind: 'video',
	hasAudio: true,
	durationMs: 134_000,
	byteCount: 268e6
}

export function getCaptureRows(page: Page): Locator {
	return page.getByTestId('capture-row')
}

export function getToast(page: Page, text: string): Locator {
	return page.getByRole('alert').filter({ hasText: text })
}

/** From Home. */
export async function openQueue(page: Page): Promise<void> {
	await page.getByRole('button', { name: 'Capture Queue' }).tap()
	await page.getByRole('heading', { name: 'Capture Queue' }).waitFor()
}

/** From Home, opens Settings and makes the fake picker's directory the save location. */
export async function selectDirectory(page: Page): Promise<void> {
	await getButton(page, 'Settings').tap()
	await page.getByRole('radio', { name: 'Folder' }).tap()
	await getButton(page, 'Change').waitFor()
}

export async function openFirstPreview(page: Page): Promise<void> {
	await getCaptureRows(page).getByRole('button').first().tap()
	await page.getByRole('heading', { name: 'Capture Queue' }).waitFor({ state: 'hidden' })
}

function createCapture(overrides: Partial<Capture>, index: number): Capture {
	const id = `seed${index}`
	const isVideo = overrides.kind === 'video'
	return {
		id,
		kind: 'photo',
		localUri: `captures/${id}.${isVideo ? 'webm' : 'jpg'}`,
		destination: 'content://directories/USB%20drive',
		destinationName: 'USB drive',
		hasAudio: false,
		status: 'failed',
		error: 'destinationUnavailable',
		createdAt: new Date(Date.now() - index * 20 * HOUR_MS).toISOString(),
		byteCount: 820e3,
		durationMs: null,
		thumbnailUri: isVideo ? `capture-thumbnails/${id}.jpg` : null,
		...overrides
	}
}

/** Runs in the page. Gives each of `captures` its files, from the fake camera. */
async function writeCaptureFiles(captures: Capture[]): Promise<void> {
	const { camera, fileStorage } = window.fakeServices
	const stopPreview = camera.startPreview()
	const photo = await fileStorage.readBytes((await camera.captureFrame(1920)).uri)
	for (const { kind, localUri, thumbnailUri } of captures) {
		if (kind === 'photo') {
			fileStorage.writeBytes(localUri, photo)
		} else {
			const recording = camera.recordVideo({ withAudio: false, maxDurationSeconds: 0 })
			fileStorage.moveTemporaryFile((await recording).uri, localUri)
		}
		if (thumbnailUri) fileStorage.writeBytes(thumbnailUri, photo)
	}
	stopPreview()
}

/**
 * Stores one capture for each of `overrides`, newest first, with the IDs `seed0`, `seed1` and so
 * on. By default it is a photo that failed on the drive. The app reads them after a restart.
 */
export async function seedCaptures(
	{ page, storage }: CaptureDrivers,
	overrides: Partial<Capture>[]
): Promise<void> {
	const captures = overrides.map(createCapture)
	await page.evaluate(writeCaptureFiles, captures)
	await storage.writeRawRecords(
		Object.fromEntries(
			captures.map(data => [`capture/${data.id}`, JSON.stringify({ version: 1, data })])
		)
	)
}

export async function openSeededQueue(
	drivers: CaptureDrivers,
	overrides: Partial<Capture>[] = [{}]
): Promise<void> {
	await seedCaptures(drivers, overrides)
	await drivers.app.restart()
	await openQueue(drivers.page)
}
