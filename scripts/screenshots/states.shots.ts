import path from 'node:path'

import { test } from '../../e2e/support/fixtures'
import { loadScreenStates, waitForStablePage } from '../../e2e/support/screenStates'
import type { ScreenshotOptions } from './variants'

const optionsJson = process.env.SCREENSHOT_OPTIONS
if (!optionsJson) throw new Error('SCREENSHOT_OPTIONS is not set. Use `npm run screenshots`.')
const { outputDirectory, variants, deviceScaleFactor }: ScreenshotOptions = JSON.parse(optionsJson)

test.use({ deviceScaleFactor })

for (const state of loadScreenStates()) {
	// A state is reached once for each group of variants.
	const variantGroups = state.isTransient ? variants.map(variant => [variant]) : [variants]
	for (const group of variantGroups) {
		const title = state.isTransient ? `${state.name} ${group[0].name}` : state.name
		test(title, async ({ app, page, pageErrors, storage, touch }) => {
			if (state.isTransient) await page.setViewportSize(group[0].viewport)
			await app.open({ hasSafeAreaInsets: true, ...state.settings })
			await state.reach({ app, page, pageErrors, storage, touch })
			for (const { name, viewport, colorScheme } of group) {
				await page.setViewportSize(viewport)
				await page.emulateMedia({ colorScheme })
				await waitForStablePage(page)
				await page.screenshot({ path: path.join(outputDirectory, `${state.name}.${name}.png`) })
			}
		})
	}
}
