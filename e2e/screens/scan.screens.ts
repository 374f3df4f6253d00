import type { Page } from '@playwright/test'

import { getButton } from '../drawingActions'
import {
	chooseMenuItem,
	continueScan,
	dragCorner,
	getCornerHandle,
	getScanPreview,
	getSignatureBox,
	openScanCapture,
	photographArtwork,
	readScanRecord,
	saveScan,
	scanArtwork,
	selectFrame,
	stallPhotoLibrary,
	toggleSignature,
	waitForPreviews
} from '../scanActions'
import { drawSignature } from '../signatureActions'
import { expect } from '../support/fixtures'
import type { ScreenState } from '../support/screenStates'

/** A phone held at an angle above the sheet. */
const HANDHELD = {
	sheetPose: { offsetX: 0, offsetY: 110, rotationDeg: -2, pitchDeg: 18, scale: 1.45 }
}

async function openCameraMessage(page: Page, buttonName: string): Promise<void> {
	await openScanCapture(page)
	await getButton(page, buttonName).waitFor()
}

async function openScanFinish(page: Page): Promise<void> {
	await scanArtwork(page)
	await waitForPreviews(page)
}

const captureStates: ScreenState[] = [
	{
		name: 'capture-found',
		settings: HANDHELD,
		async reach({ page }) {
			await openScanCapture(page)
			await page.getByText('Artwork found').waitFor()
		}
	},
	{
		name: 'capture-searching',
		settings: { scene: 'noSheet' },
		async reach({ page }) {
			await openScanCapture(page)
			await page.getByRole('switch', { name: 'Torch' }).tap()
		}
	},
	{
		name: 'capture-permission-request',
		settings: { cameraPermission: 'undetermined' },
		reach: ({ page }) => openCameraMessage(page, 'Continue')
	},
	{
		name: 'capture-permission-denied',
		settings: { cameraPermission: 'blocked' },
		reach: ({ page }) => openCameraMessage(page, 'Open settings')
	},
	{
		name: 'capture-camera-failed',
		settings: { cameraFailsToStart: true },
		reach: ({ page }) => openCameraMessage(page, 'Try again')
	},
	{
		name: 'capture-replace',
		async reach({ page }) {
			await photographArtwork(page)
			await getButton(page, 'Back').tap()
			await getButton(page, 'Take photo').tap()
			await getButton(page, 'Replace it').waitFor()
		}
	}
]

const cornerStates: ScreenState[] = [
	{ name: 'corners-found', settings: HANDHELD, reach: ({ page }) => photographArtwork(page) },
	{
		name: 'corners-not-found',
		settings: { scene: 'lowContrast' },
		reach: ({ page }) => photographArtwork(page)
	},
	{
		name: 'corners-magnifier',
		isTransient: true,
		settings: HANDHELD,
		async reach({ page, touch }) {
			await photographArtwork(page)
			await touch.pressFinger(0, getCornerHandle(page, 'Bottom right'))
		}
	},
	{
		name: 'corners-crossed',
		settings: HANDHELD,
		async reach({ page, touch }) {
			await photographArtwork(page)
			await dragCorner(page, touch, 'Top left', { x: 0.95, y: 0.5 })
		}
	},
	{
		name: 'corners-discard',
		async reach({ page }) {
			await photographArtwork(page)
			await chooseMenuItem(page, 'Discard scan')
			await getButton(page, 'Discard').waitFor()
		}
	}
]

const finishStates: ScreenState[] = [
	{ name: 'finish-unframed', reach: ({ page }) => openScanFinish(page) },
	{
		name: 'finish-signed',
		settings: HANDHELD,
		async reach({ page, touch }) {
			await scanArtwork(page)
			await selectFrame(page, 'Oak')
			await toggleSignature(page)
			await drawSignature({ page, touch })
			await getSignatureBox(page).waitFor()
			await waitForPreviews(page)
			await touch.pinch(getScanPreview(page), { rotationDeg: -8 })
		}
	},
	{
		name: 'finish-menu',
		async reach({ page }) {
			await openScanFinish(page)
			await getButton(page, 'Scan options').tap()
			await getButton(page, 'Finish later').waitFor()
		}
	},
	{
		name: 'finish-preview-failed',
		async reach({ page }) {
			await openScanFinish(page)
			await page.evaluate(() => {
				window.fakeServices.fileStorage.readBytes = () => Promise.reject(new Error('Read failed'))
			})
			await page.getByRole('radio', { name: 'Even light' }).tap()
			await getButton(page, 'Try again').waitFor()
		}
	},
	{
		name: 'finish-saving',
		async reach({ page, storage }) {
			await openScanFinish(page)
			await stallPhotoLibrary(page)
			await getButton(page, 'Save to Photos').tap()
			await expect.poll(() => storage.listFiles('scans/Underdraw')).toHaveLength(1)
		}
	},
	{
		name: 'finish-saved',
		async reach({ page, storage }) {
			await openScanFinish(page)
			await saveScan(page, storage)
			await page.getByRole('alert').waitFor({ state: 'hidden' })
		}
	},
	{
		name: 'finish-permission-refused',
		settings: { photoLibraryPermission: 'blocked' },
		isTransient: true,
		async reach({ page }) {
			await openScanFinish(page)
			await getButton(page, 'Save to Photos').tap()
			await getButton(page, 'Open settings').waitFor()
		}
	},
	{
		name: 'photo-missing',
		async reach({ app, page, storage }) {
			await photographArtwork(page)
			await storage.deleteFile((await readScanRecord(storage)).rawUri)
			await app.restart()
			await continueScan(page)
			await getButton(page, 'Scan again').waitFor()
		}
	}
]

export const screenStates = [...captureStates, ...cornerStates, ...finishStates]
