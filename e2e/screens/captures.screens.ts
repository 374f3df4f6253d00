import {
	FAILED_VIDEO,
	getCaptureRows,
	getToast,
	openFirstPreview,
	openQueue,
	openSeededQueue,
	seedCaptures,
	selectDirectory
} from '../captureActions'
import { getButton, startDrawing } from '../drawingActions'
import type { ScreenState } from '../support/screenStates'

const LONG_DIRECTORY_NAME = 'Life drawing class, spring term, process videos and studies'

export const screenStates: ScreenState[] = [
	{ name: 'empty', reach: ({ page }) => openQueue(page) },
	{
		name: 'saving-and-failed',
		settings: { driveState: 'stalled' },
		async reach(drivers) {
			const cloud = { destination: 'content://cloud', destinationName: 'Sketches' }
			await openSeededQueue(drivers, [
				FAILED_VIDEO,
				{},
				{ ...FAILED_VIDEO, ...cloud, error: 'timeout', durationMs: 48_000, byteCount: 96e6 }
			])
			await getButton(drivers.page, 'Retry').first().tap()
			await drivers.page.getByText('Saving…').waitFor()
		}
	},
	{
		name: 'pending',
		settings: { driveState: 'stalled' },
		async reach(drivers) {
			await openSeededQueue(drivers, [{ destinationName: LONG_DIRECTORY_NAME }, {}, FAILED_VIDEO])
			await getButton(drivers.page, 'Retry all').tap()
			await drivers.page.getByText('Saving…').waitFor()
		}
	},
	{
		name: 'stalled',
		settings: { driveState: 'stalled' },
		async reach(drivers) {
			await openSeededQueue(drivers)
			await getButton(drivers.page, 'Retry').tap()
			await drivers.page.getByText('isn’t responding').waitFor()
			await drivers.page.getByRole('alert').waitFor({ state: 'hidden' })
		}
	},
	{
		name: 'access-lost',
		settings: { directoryAccessExpires: true },
		reach: drivers =>
			openSeededQueue(drivers, [
				{},
				{ destination: 'photos', destinationName: 'Photos', error: 'permissionDenied' }
			])
	},
	{
		name: 'damaged-data',
		async reach(drivers) {
			const { app, page, storage } = drivers
			await seedCaptures(drivers, [FAILED_VIDEO, {}])
			await storage.writeRawRecords({ 'capture/seed0': '{' })
			await storage.deleteFile('captures/seed1.jpg')
			await app.restart()
			await openQueue(page)
		}
	},
	{
		name: 'destination-sheet',
		async reach(drivers) {
			await openSeededQueue(drivers, [{}, {}])
			await getButton(drivers.page, 'Change save location').tap()
			await drivers.page.getByRole('dialog').waitFor()
		}
	},
	{
		name: 'delete-sheet',
		async reach(drivers) {
			await openSeededQueue(drivers)
			await getCaptureRows(drivers.page).getByRole('button', { name: 'Delete' }).tap()
			await drivers.page.getByRole('dialog').waitFor()
		}
	},
	{
		name: 'preview-photo',
		async reach(drivers) {
			await openSeededQueue(drivers)
			await openFirstPreview(drivers.page)
		}
	},
	{
		name: 'preview-video',
		async reach(drivers) {
			await openSeededQueue(drivers, [FAILED_VIDEO])
			await openFirstPreview(drivers.page)
		}
	},
	{
		name: 'preview-damaged',
		async reach(drivers) {
			await openSeededQueue(drivers, [FAILED_VIDEO])
			await drivers.storage.writeFile('captures/seed0.webm', Uint8Array.of(1, 2, 3))
			await openFirstPreview(drivers.page)
			await drivers.page.getByText('Can’t show this capture').waitFor()
		}
	},
	{
		name: 'failure-toast',
		settings: { driveState: 'disconnected' },
		isTransient: true,
		async reach({ app, page }) {
			await selectDirectory(page)
			await getButton(page, 'Back').tap()
			await startDrawing({ app, page })
			await getButton(page, 'Take photo').tap()
			await getToast(page, 'Photo not saved yet').waitFor()
		}
	}
]
