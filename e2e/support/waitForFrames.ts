import type { Page } from '@playwright/test'

/** Waits for `frameCount` animation frames. Two cover a state change and the drawing of it. */
export function waitForFrames(page: Page, frameCount = 2): Promise<void> {
	return page.evaluate(async count => {
		for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame)
	}, frameCount)
}
