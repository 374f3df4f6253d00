import type { Page } from '@playwright/test'

import { NEW_INSTALL_SETTINGS } from '../../dev/FakeSettingsStore'
import { selectDirectory } from '../captureActions'
import { getButton } from '../drawingActions'
import type { ScreenState } from '../support/screenStates'

async function showLastCard(page: Page): Promise<void> {
	await getButton(page, 'Settings').tap()
	await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded()
}

async function openAbout(page: Page): Promise<void> {
	await getButton(page, 'Settings').tap()
	await page.getByRole('button', { name: 'About' }).tap()
	await page.getByRole('heading', { name: 'Credits' }).waitFor()
}

export const screenStates: ScreenState[] = [
	{ name: 'new-install', settings: NEW_INSTALL_SETTINGS, reach: ({ page }) => showLastCard(page) },
	{
		name: 'directory',
		settings: { microphonePermission: 'blocked' },
		reach: ({ page }) => selectDirectory(page)
	},
	{
		name: 'directory-access-expired',
		settings: {
			directoryAccessExpires: true,
			directoryName: 'Life drawing class, spring term, process videos and studies'
		},
		async reach({ app, page }) {
			await selectDirectory(page)
			await app.restart()
			await getButton(page, 'Settings').tap()
			await getButton(page, 'Choose again').waitFor()
		}
	},
	{
		name: 'permissions-off',
		settings: {
			cameraPermission: 'blocked',
			microphonePermission: 'denied',
			photoLibraryPermission: 'blocked'
		},
		reach: ({ page }) => showLastCard(page)
	},
	{ name: 'about', reach: ({ page }) => openAbout(page) },
	{
		name: 'about-credits',
		async reach({ page }) {
			await openAbout(page)
			await page.getByText('Pictogrammers').scrollIntoViewIfNeeded()
		}
	}
]
