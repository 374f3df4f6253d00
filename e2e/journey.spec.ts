import { NEW_INSTALL_SETTINGS } from '../dev/FakeSettingsStore'
import {
	answerSheet,
	getButton,
	resumeFirstDraft,
	saveDraftAndClose,
	waitForAnchor
} from './drawingActions'
import { saveScan, scanArtwork, selectFrame, toggleSignature, getSignatureBox } from './scanActions'
import { drawSignature } from './signatureActions'
import { expect, test } from './support/fixtures'
import { createImageFile } from './support/pixels'

test('a new user subscribes, traces, records, resumes, scans and signs, leaving no stray file', async ({
	app,
	page,
	storage,
	touch
}) => {
	test.slow()
	await app.open(NEW_INSTALL_SETTINGS)

	await test.step('subscribe', async () => {
		await getButton(page, 'New drawing').tap()
		await getButton(page, 'Subscribe').tap()
	})
	await test.step('trace and record', async () => {
		await app.pickFile(getButton(page, 'Choose a photo'), await createImageFile())
		await getButton(page, 'Continue').tap()
		await answerSheet(page, 'Got it')
		await getButton(page, 'Record').tap()
		await getButton(page, 'Stop recording').tap()
		await storage.waitForSavedFile('photoLibrary')
		await saveDraftAndClose(page)
	})
	await test.step('restart and resume', async () => {
		await app.restart()
		await resumeFirstDraft(page)
		await getButton(page, 'Aligned').tap()
		await getButton(page, 'Start drawing').tap()
		await waitForAnchor(page)
		await getButton(page, 'Close drawing').tap()
		await answerSheet(page, 'Save point and close')
	})
	await test.step('scan, frame and sign', async () => {
		await scanArtwork(page)
		await selectFrame(page, 'Oak')
		await toggleSignature(page)
		await drawSignature({ page, touch })
		await getSignatureBox(page).waitFor()
		await saveScan(page, storage, 1)
	})

	const recordText = Object.values(await storage.readRawRecords()).join()
	const unusedFiles = (await storage.listFiles()).filter(path => !recordText.includes(path))
	expect(await storage.listSavedFiles('photoLibrary')).toHaveLength(2)
	expect([...unusedFiles, ...(await storage.listTemporaryFiles())]).toEqual([])
})
