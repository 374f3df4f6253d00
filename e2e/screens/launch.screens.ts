import { NEW_INSTALL_SETTINGS } from '../../dev/FakeSettingsStore'
import type { ScreenState } from '../support/screenStates'

export const screenStates: ScreenState[] = [
	{
		name: 'new-install',
		settings: NEW_INSTALL_SETTINGS,
		reach: ({ page }) => page.getByRole('button').first().waitFor()
	}
]
