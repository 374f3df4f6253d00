import type { Page } from '@playwright/test'

import { answerSheet } from './drawingActions'
import { getCenter, type TouchDriver } from './support/TouchDriver'

type Drivers = { page: Page; touch: TouchDriver }

const POINT_COUNT = 24

/** Draws a wave 240 pt wide on the open pad. It is mirror-symmetric, so its main axis is level. */
export async function drawStroke({ page, touch }: Drivers): Promise<void> {
	const pad = page.getByRole('img', { name: 'Signature pad' })
	// A trial tap waits until the sheet has stopped moving.
	await pad.tap({ trial: true })
	const center = await getCenter(pad)
	const getPoint = (index: number) => ({
		x: center.x + 240 * (index / POINT_COUNT - 0.5),
		y: center.y + 18 * Math.cos((6 * Math.PI * index) / POINT_COUNT)
	})
	await touch.pressFinger(0, getPoint(0))
	for (let index = 1; index <= POINT_COUNT; index++)
		await touch.moveFingers({ 0: getPoint(index) }, 1)
	await touch.liftFinger(0)
}

/** Draws on the open pad and saves the signature. */
export async function drawSignature(drivers: Drivers): Promise<void> {
	await drawStroke(drivers)
	await answerSheet(drivers.page, 'Save signature')
}
