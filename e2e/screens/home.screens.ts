import {
	answerSheet,
	chooseBuiltin,
	getButton,
	readDrafts,
	saveDraftAndClose,
	waitForOverlay
} from '../drawingActions'
import type { ScreenState } from '../support/screenStates'

const LONG_NAME = 'Study for the large charcoal still life by the kitchen window, second attempt'

/** Leaves Home with a draft, a long-named one, a broken one and an open drawing. */
const reachDrafts: ScreenState['reach'] = async ({ app, page, storage }) => {
	await chooseBuiltin(page, 'Pears')
	await answerSheet(page, 'Got it')
	await saveDraftAndClose(page)
	await chooseBuiltin(page, 'Hummingbird')
	await waitForOverlay(page)

	const [draft] = await readDrafts(storage)
	const longNamed = { ...draft, id: 'long', name: LONG_NAME, updatedAt: '2027-01-06T11:05:00Z' }
	const broken = {
		...longNamed,
		id: 'broken',
		name: 'Coffee cup',
		overlay: { ...draft.overlay, referenceId: 'absent' }
	}
	await storage.writeRawRecords({
		'draft/long': JSON.stringify({ version: 1, data: longNamed }),
		'draft/broken': JSON.stringify({ version: 1, data: broken })
	})
	await app.restart()
}

function reachSheet(title: RegExp, ...buttonNames: string[]): ScreenState['reach'] {
	return async fixtures => {
		const { page } = fixtures
		await reachDrafts(fixtures)
		for (const name of buttonNames) await getButton(page, name).tap()
		await page.getByRole('dialog', { name: title }).waitFor()
	}
}

export const screenStates: ScreenState[] = [
	{ name: 'drafts', reach: reachDrafts },
	{ name: 'draft-menu', reach: reachSheet(/Study/, `Options for ${LONG_NAME}`) },
	{ name: 'rename', reach: reachSheet(/Rename/, `Options for ${LONG_NAME}`, 'Rename') },
	{ name: 'delete', reach: reachSheet(/Delete/, `Options for ${LONG_NAME}`, 'Delete') },
	{ name: 'discard', reach: reachSheet(/Leave/, 'New drawing') }
]
