import { answerSheet, getButton, pickReference, startDrawing } from '../drawingActions'
import type { ScreenState } from '../support/screenStates'

function reachTab(name: string): ScreenState['reach'] {
	return async ({ page }) => {
		await getButton(page, 'New drawing').tap()
		await page.getByRole('radio', { name }).tap()
	}
}

const reachRecents: ScreenState['reach'] = async fixtures => {
	await startDrawing(fixtures)
	await getButton(fixtures.page, 'Close drawing').tap()
	await getButton(fixtures.page, 'New drawing').tap()
	await answerSheet(fixtures.page, 'Replace it')
}

export const screenStates: ScreenState[] = [
	{ name: 'files', reach: reachTab('Files') },
	{ name: 'camera', reach: reachTab('Camera') },
	{ name: 'built-in', reach: reachTab('Built-in') },
	{ name: 'gallery', reach: reachRecents },
	{
		name: 'remove',
		async reach(fixtures) {
			await reachRecents(fixtures)
			await getButton(fixtures.page, 'Remove photo').tap()
			await fixtures.page.getByRole('dialog').waitFor()
		}
	},
	{
		name: 'importing',
		async reach(fixtures) {
			await fixtures.page.evaluate(() => {
				window.fakeServices.imageNormalizer.normalizeImage = () => new Promise(() => {})
			})
			await pickReference(fixtures)
		}
	},
	{
		name: 'import-failed',
		isTransient: true,
		async reach(fixtures) {
			await pickReference(fixtures, {
				name: 'notes.jpg',
				mimeType: 'image/jpeg',
				buffer: Buffer.from('Shopping list')
			})
			await fixtures.page.getByRole('alert').waitFor()
		}
	}
]
