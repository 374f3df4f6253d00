import type { Page } from '@playwright/test'

import {
	answerSheet,
	chooseBuiltin,
	dragSlider,
	getButton,
	lockOverlay,
	OVERLAY_CENTER,
	resumeFirstDraft,
	saveDraftAndClose,
	selectTool,
	waitForOverlay
} from '../drawingActions'
import type { ScreenState } from '../support/screenStates'

const BLANK_SHEET = { scene: 'blankSheet' } as const

type Reach = ScreenState['reach']

async function openDrawing(page: Page) {
	await chooseBuiltin(page, 'Pears')
	await answerSheet(page, 'Got it')
	await waitForOverlay(page)
}

function reachFromDrawing(reach: Reach): Reach {
	return async fixtures => {
		await openDrawing(fixtures.page)
		await reach(fixtures)
	}
}

function reachFromLocked(reach: Reach): Reach {
	return reachFromDrawing(async fixtures => {
		await lockOverlay(fixtures.page)
		await reach(fixtures)
	})
}

function reachFromResume(reach: Reach): Reach {
	return reachFromDrawing(async fixtures => {
		await saveDraftAndClose(fixtures.page)
		await resumeFirstDraft(fixtures.page)
		await reach(fixtures)
	})
}

function reachCameraMessage(title: string): Reach {
	return async ({ page }) => {
		await chooseBuiltin(page, 'Pears')
		await page.getByText(title).waitFor()
	}
}

export const screenStates: ScreenState[] = [
	{
		name: 'camera-request',
		settings: { cameraPermission: 'undetermined' },
		reach: reachCameraMessage('Let’s use your camera')
	},
	{
		name: 'camera-denied',
		settings: { cameraPermission: 'denied' },
		reach: reachCameraMessage('Camera access is off')
	},
	{
		name: 'camera-blocked',
		settings: { cameraPermission: 'blocked' },
		reach: reachCameraMessage('Camera access is off')
	},
	{
		name: 'camera-failed',
		settings: { cameraFailsToStart: true },
		reach: reachCameraMessage('The camera didn’t start')
	},
	{ name: 'support-tip', reach: reachCameraMessage('Set up your phone') },
	{
		name: 'adjust',
		settings: BLANK_SHEET,
		reach: reachFromDrawing(fixtures => dragSlider(fixtures, 'Brightness', 0.62))
	},
	{
		name: 'position',
		settings: BLANK_SHEET,
		reach: reachFromDrawing(async fixtures => {
			await selectTool(fixtures.page, 'Position')
			await dragSlider(fixtures, 'Page angle', 0.4)
		})
	},
	{
		name: 'values',
		settings: BLANK_SHEET,
		reach: reachFromDrawing(async fixtures => {
			await selectTool(fixtures.page, 'Values')
			await fixtures.page.getByRole('radio', { name: '3' }).tap()
			await dragSlider(fixtures, 'Simplify', 0.3)
			await waitForOverlay(fixtures.page)
		})
	},
	{
		name: 'lines',
		settings: BLANK_SHEET,
		reach: reachFromDrawing(async ({ page }) => {
			await selectTool(page, 'Lines')
			await page.getByRole('switch', { name: 'Line art' }).tap()
			await waitForOverlay(page)
		})
	},
	{
		name: 'guides',
		settings: BLANK_SHEET,
		reach: reachFromDrawing(async ({ page }) => {
			await selectTool(page, 'Guides')
			for (const name of ['Grid', 'Horizon', '1-point'])
				await page.getByRole('switch', { name }).tap()
		})
	},
	{
		name: 'key-points',
		settings: BLANK_SHEET,
		reach: reachFromDrawing(async ({ page, touch }) => {
			await getButton(page, 'Key Points').tap()
			await getButton(page, 'Done').waitFor()
			await touch.tap({ x: 150, y: 240 })
			await touch.tap({ x: 110, y: 360 })
			await touch.tap({ x: 260, y: 350 })
		})
	},
	{
		name: 'fitted',
		settings: {
			...BLANK_SHEET,
			sheetPose: { offsetX: 0, offsetY: 0, rotationDeg: 4, pitchDeg: 25 }
		},
		reach: reachFromDrawing(async ({ page }) => {
			await getButton(page, 'Fit to page').tap()
			await getButton(page, 'Undo alignment').waitFor()
		})
	},
	{
		name: 'fit-declined',
		settings: { scene: 'noSheet' },
		isTransient: true,
		reach: reachFromDrawing(async ({ page }) => {
			await getButton(page, 'Fit to page').tap()
			await page.getByText('Couldn’t find the page').waitFor()
		})
	},
	{ name: 'locked', reach: reachFromDrawing(({ page }) => lockOverlay(page)) },
	{
		name: 'zoom',
		reach: reachFromLocked(async ({ page, touch }) => {
			await page.getByRole('switch', { name: 'Zoom' }).tap()
			await touch.pinch(OVERLAY_CENTER, { scale: 2.2 })
		})
	},
	{
		name: 'recording',
		reach: reachFromLocked(async ({ page }) => {
			await getButton(page, 'Record').tap()
			await page.getByText(/Recording \d/).waitFor()
		})
	},
	{ name: 'knocked', reach: reachFromLocked(({ app }) => app.knockPhone()) },
	{
		name: 'exit-prompt',
		reach: reachFromLocked(async ({ page }) => {
			await getButton(page, 'Close drawing').tap()
			await page.getByRole('dialog').waitFor()
		})
	},
	{
		name: 'resume',
		reach: reachFromResume(async ({ app, page }) => {
			await app.updateSettings({ tilt: { pitchDeg: 4, rollDeg: 0 } })
			await page.getByText('4° to go').waitFor()
		})
	},
	{
		name: 'fine-tune',
		reach: reachFromResume(async ({ page }) => {
			for (const name of ['Aligned', 'Nudge right', 'Nudge up', 'Rotate right'])
				await getButton(page, name).tap()
		})
	},
	{
		name: 'resume-without-tilt',
		settings: { tilt: null },
		reach: reachFromResume(({ page }) => getButton(page, 'Aligned').tap())
	},
	{
		name: 'damaged-reference',
		reach: reachFromDrawing(async ({ page, storage }) => {
			await getButton(page, 'Close drawing').tap()
			const [{ localUri }] = await storage.readRecords<{ localUri: string }>('reference')
			await storage.writeFile(localUri, Uint8Array.of(0))
			await page.getByRole('button', { name: 'Continue drawing' }).tap()
			await page.getByText('This reference can’t be opened').waitFor()
		})
	}
]
