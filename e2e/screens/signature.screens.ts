import type { Page } from '@playwright/test'

import { getButton } from '../drawingActions'
import { drawSignature, drawStroke } from '../signatureActions'
import type { ScreenState } from '../support/screenStates'

function openPad(page: Page) {
	return page.getByRole('button', { name: 'Draw or import' }).tap()
}

export const screenStates: ScreenState[] = [
	{
		name: 'pad',
		isTransient: true,
		async reach(fixtures) {
			await getButton(fixtures.page, 'Settings').tap()
			await openPad(fixtures.page)
			await drawStroke(fixtures)
		}
	},
	{
		name: 'replace',
		async reach(fixtures) {
			await getButton(fixtures.page, 'Settings').tap()
			await openPad(fixtures.page)
			await drawSignature(fixtures)
			await openPad(fixtures.page)
			await fixtures.page.getByText('Sign here').waitFor()
		}
	}
]
