import type { Locator, Page } from '@playwright/test'

import type { Draft, OpenDrawing } from '../core/storage/schemas/drawing'
import type { AppDriver } from './support/AppDriver'
import { expect } from './support/fixtures'
import { createImageFile } from './support/pixels'
import type { StorageDriver } from './support/StorageDriver'
import { getBounds, type TouchDriver } from './support/TouchDriver'

/** Where a new drawing's reference is centered on the 390x844 test screen. */
export const OVERLAY_CENTER = { x: 195, y: 310 }

type PickedFile = Parameters<AppDriver['pickFile']>[1]

export function getButton(page: Page, name: string): Locator {
	return page.getByRole('button', { name, exact: true })
}

export async function waitForOverlay(page: Page): Promise<void> {
	const overlay = page.getByRole('img', { name: 'Reference over the camera' })
	await expect(overlay).toHaveAttribute('aria-busy', 'false')
}

/** Taps a button of the open sheet, and waits until that sheet has closed. */
export async function answerSheet(page: Page, buttonName: string): Promise<void> {
	const button = page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true })
	await button.tap()
	await button.waitFor({ state: 'detached' })
}

/** From Home, picks `file` or a synthetic photo from the gallery. */
export async function pickReference(
	{ app, page }: { app: AppDriver; page: Page },
	file?: PickedFile
): Promise<void> {
	await getButton(page, 'New drawing').tap()
	await app.pickFile(getButton(page, 'Choose a photo'), file ?? (await createImageFile()))
}

/** From Home, chooses the built-in reference called `name`. */
export async function chooseBuiltin(page: Page, name: string): Promise<void> {
	await getButton(page, 'New drawing').tap()
	await page.getByRole('radio', { name: 'Built-in' }).tap()
	await page.getByRole('button', { name }).tap()
}

/** From Home, opens the install's first drawing and dismisses the first-use tip. */
export async function startDrawing(
	drivers: { app: AppDriver; page: Page },
	file?: PickedFile
): Promise<void> {
	await pickReference(drivers, file)
	await answerSheet(drivers.page, 'Got it')
	await waitForOverlay(drivers.page)
}

/** Waits until the frame that Realign compares with has been sampled. */
export async function waitForAnchor(page: Page): Promise<void> {
	await expect(getButton(page, 'Realign')).toBeEnabled()
}

export async function lockOverlay(page: Page): Promise<void> {
	await getButton(page, 'Lock').tap()
	await waitForAnchor(page)
}

/** Locks the overlay, saves a recovery point and returns to Home. */
export async function saveDraftAndClose(page: Page): Promise<void> {
	await lockOverlay(page)
	await getButton(page, 'Save point').tap()
	await page.getByText('Recovery point saved').waitFor()
	await getButton(page, 'Close drawing').tap()
	await page.getByRole('heading', { name: 'Drafts' }).waitFor()
}

export async function resumeFirstDraft(page: Page): Promise<void> {
	await page.getByTestId('draft-row').getByRole('button').first().tap()
	await waitForOverlay(page)
}

export async function selectTool(page: Page, name: string): Promise<void> {
	await page.getByRole('tab', { name }).tap()
}

/** Drags the thumb of the slider named `name` to `fraction` (0-1) of its track. */
export async function dragSlider(
	{ page, touch }: { page: Page; touch: TouchDriver },
	name: string,
	fraction: number
): Promise<void> {
	const thumbRadius = 12
	const track = await getBounds(page.getByRole('slider', { name }).locator('> *').nth(1))
	const y = track.y + track.height / 2
	const endX = track.x + thumbRadius + fraction * (track.width - 2 * thumbRadius)
	await touch.drag({ x: track.x + track.width / 2, y }, { x: endX, y })
}

export async function readOpenDrawing(storage: StorageDriver): Promise<OpenDrawing> {
	return (await storage.readRecords<OpenDrawing>('openDrawing'))[0]
}

export function readDrafts(storage: StorageDriver): Promise<Draft[]> {
	return storage.readRecords<Draft>('draft')
}
