import { createRectQuad } from '../../../core/geometry/quad'
import type { FakeSettings } from '../../../dev/FakeSettingsStore'
import { createScanFixture } from '../../../dev/jest/scanFixtures'
import { getSheetCorners, SENSOR_SIZE } from '../../../dev/scene/sceneGeometry'
import { OutlineTracker, smoothOutline } from './OutlineTracker'

/** Covers one detection and the following pause. */
const SAMPLE_DURATION_MS = 220

const createOutline = (x: number) => createRectQuad({ x, y: 0.2, width: 0.5, height: 0.5 })

/** Resolves after the first sample. */
async function startTracker(settings?: Partial<FakeSettings>) {
	const { services } = createScanFixture(settings)
	const tracker = new OutlineTracker(services)
	tracker.startTracking()
	await jest.advanceTimersByTimeAsync(1.5 * SAMPLE_DURATION_MS)
	return { services, tracker }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test('a small movement of the outline is damped', () => {
	expect(smoothOutline(createOutline(0.2), createOutline(0.22))[0].x).toBeCloseTo(0.21, 5)
})

test('a large movement of the outline is followed at once', () => {
	expect(smoothOutline(createOutline(0.2), createOutline(0.4))).toEqual(createOutline(0.4))
})

test('the outline lies on the sheet', async () => {
	const { services, tracker } = await startTracker()

	const expectedCorners = getSheetCorners(services.settings.getSnapshot().sheetPose, SENSOR_SIZE)
	expect(tracker.getSnapshot().outline).toEqual(
		expectedCorners.map(({ x, y }) => ({
			x: expect.closeTo(x / SENSOR_SIZE.width, 2),
			y: expect.closeTo(y / SENSOR_SIZE.height, 2)
		}))
	)
})

test.each([
	[1, true],
	[3, false]
])('after %i samples without a sheet, hasOutline is %s', async (sampleCount, hasOutline) => {
	const { services, tracker } = await startTracker()

	services.settings.updateSettings({ scene: 'noSheet' })
	await jest.advanceTimersByTimeAsync(sampleCount * SAMPLE_DURATION_MS)

	expect(tracker.getSnapshot().outline !== null).toBe(hasOutline)
})

test('a frame of unknown rotation gives no outline', async () => {
	const { tracker } = await startTracker({ snapshotFails: true })

	expect(tracker.getSnapshot().outline).toBeNull()
})

test('tracking continues after a failed sample', async () => {
	const { services, tracker } = await startTracker({ freeByteCount: 0 })

	services.settings.updateSettings({ freeByteCount: 1e9 })
	await jest.advanceTimersByTimeAsync(SAMPLE_DURATION_MS)

	expect(tracker.getSnapshot().outline).not.toBeNull()
})

test('a sample leaves no temporary file', async () => {
	const { services } = await startTracker()

	expect(services.fileStorage.listTemporaryFiles()).toEqual([])
})
