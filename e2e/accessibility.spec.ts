import { AxeBuilder } from '@axe-core/playwright'

import { expect, test } from './support/fixtures'
import { loadScreenStates, waitForStablePage } from './support/screenStates'

async function listSeriousViolations(page, colorScheme) {
	await page.emulateMedia({ colorScheme })
	await waitForStablePage(page)
	// Legacy mode skips the extra page that axe opens to merge the results of frames.
	const { violations } = await new AxeBuilder({ page })
		.options({ resultTypes: ['violations'] })
		.setLegacyMode()
		.analyze()
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))
}

for (const state of loadScreenStates()) {
	test(`${state.name} has no serious accessibility violation`, async ({
		app,
		page,
		pageErrors,
		storage,
		touch
	}) => {
		await app.open(state.settings)
		await state.reach({ app, page, pageErrors, storage, touch })

		expect(await listSeriousViolations(page, 'light')).toEqual([])
		expect(await listSeriousViolations(page, 'dark')).toEqual([])
	})
}
