import type { Locator } from '@playwright/test'

const DOUBLE_TAP_INTERVAL_MS = 300

/** Presses `button` and returns the label of every control that a second tap could then hit. */
export async function listSecondTapTargets(button: Locator): Promise<string[]> {
	await button.tap({ trial: true })
	return button.evaluate(async (element: HTMLElement, intervalMs) => {
		const { x, y, width, height } = element.getBoundingClientRect()
		const labels = new Set<string>()
		const endMs = performance.now() + intervalMs
		element.click()
		while (performance.now() < endMs) {
			const target = document.elementFromPoint(x + width / 2, y + height / 2)
			const label = target?.closest('[role="button"]')?.ariaLabel
			if (label) labels.add(label)
			await new Promise(requestAnimationFrame)
		}
		return [...labels]
	}, DOUBLE_TAP_INTERVAL_MS)
}
