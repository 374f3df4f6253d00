import { NEW_INSTALL_SETTINGS } from '../../dev/FakeSettingsStore'
import type { ScreenState } from '../support/screenStates'

export const screenStates: ScreenState[] = [
	{
		name: 'new-install',
		settings: NEW_INSTALL_SETTINGS,
		reach: ({ page }) => page.getByRole('button').first().waitFor()
	},
	{
		name: 'render-error',
		async reach({ page, pageErrors }) {
			pageErrors.allowError(/Simulated render error/)
			await page.evaluate(() => {
				window.fakeServices.camera.startPreview = () => {
					throw new Error('Simulated render error')
				}
			})
			await page.getByRole('button', { name: 'Scan artwork' }).tap()
			await page.getByText('Something went wrong').waitFor()
		}
	}
]
