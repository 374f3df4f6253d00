import type { Notice } from '../../core/components/toast/notice'
import type { DrawingSource } from '../../core/navigation/routes'
import { openStores } from '../../core/store/stores'
import { createDrawingSession } from '../../features/drawing/session/DrawingSession'
import { createFakeServices } from '../createFakeServices'
import type { FakeSettings } from '../FakeSettingsStore'
import { createSampleReference } from './sampleRecords'

const TIMER_STEP_MS = 50

/** Advances the fake timers until `promise` settles, and settles as it does. */
export async function runUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
	let isSettled = false
	const result = promise.finally(() => (isSettled = true))
	while (!isSettled) await jest.advanceTimersByTimeAsync(TIMER_STEP_MS)
	return result
}

/** Starts the session of a new drawing, on fake services and fake timers. */
export function createDrawingFixture(settings: Partial<FakeSettings> = {}) {
	jest.useFakeTimers()
	jest.clearAllTimers()
	const services = createFakeServices(settings)
	const stores = openStores(services)
	const notices: Notice[] = []
	const environment = {
		services,
		stores,
		showNotice: (notice: Notice) => notices.push(notice),
		openQueue: jest.fn()
	}

	function openSession(source: DrawingSource) {
		const session = createDrawingSession(environment, source)
		if (!session) throw new Error(`No drawing for source=${JSON.stringify(source)}`)
		return { session, endSession: session.startSession() }
	}

	const reference = createSampleReference()
	services.fileStorage.writeBytes(reference.localUri, Uint8Array.of(1))
	stores.references.saveReference(reference)
	services.camera.startPreview()
	return {
		services,
		stores,
		notices,
		openQueue: environment.openQueue,
		openSession,
		...openSession({ kind: 'reference', referenceId: reference.id })
	}
}

/** As `createDrawingFixture`, after the overlay was locked and a recovery point was saved. */
export async function createDraftFixture(settings: Partial<FakeSettings> = {}) {
	const fixture = createDrawingFixture(settings)
	await runUntilSettled(fixture.session.lockOverlay())
	await runUntilSettled(fixture.session.recovery.savePoint())
	const getDraft = () => fixture.stores.drawings.getSnapshot().drafts[0]
	return { ...fixture, getDraft }
}
