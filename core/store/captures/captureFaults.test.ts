import fc from 'fast-check'

import { createFakeServices, restartFakeServices } from '../../../dev/createFakeServices'
import { DRIVE_STATES } from '../../../dev/FakeSettingsStore'
import { openStores } from '../stores'
import { PHOTOS_DESTINATION } from './destination'

const SEQUENCE_COUNT = 1000
const SEED = 20270110
/** Enough for a few queued copies to finish. */
const SETTLE_MICROTASK_COUNT = 50
/** Room for nothing, for a file but not for a record, and for everything. */
const FREE_BYTE_COUNTS = [0, 10, 32e9]
const WRITE_METHODS = {
	keyValueStorage: ['set', 'remove'],
	fileStorage: ['writeBytes', 'moveTemporaryFile', 'deleteFile']
}

async function runMicrotasks(count) {
	for (let index = 0; index < count; index++) await Promise.resolve()
}

/** The app across launches. The content of each capture is one unique byte, its serial number. */
class Simulation {
	/** The serial numbers of the captures that were taken and not deleted. */
	expectedSerials = new Set()
	nextSerial = 0
	/** The number of storage writes that precede the scheduled kill. */
	remainingWriteCount = Infinity
	/** The services of the next launch, with the storage as it was at the kill. */
	servicesAfterKill = null

	constructor(fakeSettings) {
		this.launchApp(createFakeServices(fakeSettings))
	}

	launchApp(services) {
		this.services = services
		this.servicesAfterKill = null
		this.stores = openStores(services)
		for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
			methodNames.forEach(methodName => this.interceptWrite(services[serviceName], methodName))
		}
		expect(this.listCaptures().filter(capture => capture.status !== 'failed')).toEqual([])
	}

	interceptWrite(service, methodName) {
		const { services } = this
		const write = service[methodName].bind(service)
		service[methodName] = (...parameters) => {
			if (services === this.services && this.remainingWriteCount-- === 0) this.killApp()
			return write(...parameters)
		}
	}

	killApp() {
		this.servicesAfterKill ??= restartFakeServices(this.services)
	}

	scheduleKill(writeCount) {
		this.remainingWriteCount = writeCount
	}

	listCaptures() {
		return this.stores.captures.getSnapshot().captures
	}

	selectCapture(index) {
		return this.listCaptures()[index % this.listCaptures().length]
	}

	readSerial(capture) {
		return this.services.disk.files.get(capture.localUri)?.[0]
	}

	takeCapture(kind) {
		const { captures } = this.stores
		const bytes = Uint8Array.of(this.nextSerial++)
		try {
			if (kind === 'photo') {
				captures.addPhoto(bytes)
			} else {
				const uri = this.services.fileStorage.createTemporaryFile(bytes)
				const thumbnailUri = this.services.fileStorage.createTemporaryFile(bytes)
				captures.addVideo({ uri, extension: 'mov', hasAudio: true, durationMs: 1, thumbnailUri })
			}
			if (!this.servicesAfterKill) this.expectedSerials.add(bytes[0])
		} catch (error) {
			expect(error.code).toBe('storageFull')
		}
	}

	async changeDestination(type, directoryName) {
		this.services.settings.updateSettings({ directoryName })
		const { uri } = await this.services.folderSink.pickDirectory()
		if (this.services.fileStorage.getFreeByteCount() !== FREE_BYTE_COUNTS.at(-1)) return
		const captureDestination = { type, folderUri: uri, folderName: directoryName }
		this.stores.settings.updateSettings({ captureDestination })
	}

	updatePhone(changes) {
		this.services.settings.updateSettings(changes)
	}

	retryCapture(index, tapCount, destination) {
		const capture = this.selectCapture(index)
		for (let tap = 0; capture && tap < tapCount; tap++) {
			this.stores.captures.retryCapture(capture.id, destination)
		}
	}

	deleteCapture(index) {
		const capture = this.selectCapture(index)
		if (!capture) return
		const serial = this.readSerial(capture)
		if (this.stores.captures.deleteCapture(capture.id)) this.expectedSerials.delete(serial)
	}

	expireTimeouts() {
		jest.runOnlyPendingTimers()
	}

	async runStep({ action: [methodName, ...parameters], microtaskCount }) {
		await this[methodName](...parameters)
		await runMicrotasks(microtaskCount)
		if (this.servicesAfterKill) this.launchApp(this.servicesAfterKill)
	}

	expectNoLostCapture() {
		const { savedFiles } = this.services.disk.savedFileLog.getSnapshot()
		const foundSerials = new Set([
			...savedFiles.map(file => file.bytes[0]),
			...this.listCaptures().map(capture => this.readSerial(capture))
		])
		expect([...this.expectedSerials].filter(serial => !foundSerials.has(serial))).toEqual([])
	}

	expectNoDuplicateInDirectory() {
		const copies = this.services.folderSink
			.listSavedFiles()
			.map(file => `${file.directoryUri} ${file.bytes[0]}`)
		expect(new Set(copies).size).toBe(copies.length)
	}
}

function createAction(weight, methodName, ...parameters) {
	return { weight, arbitrary: fc.tuple(fc.constant(methodName), ...parameters) }
}

const stepArbitrary = fc.record({
	action: fc.oneof(
		createAction(6, 'takeCapture', fc.constantFrom('photo', 'video')),
		createAction(3, 'changeDestination', fc.constant('folder'), fc.constantFrom('Drive', 'Cloud')),
		createAction(1, 'changeDestination', fc.constant('photos'), fc.constant('Drive')),
		createAction(4, 'updatePhone', fc.record({ driveState: fc.constantFrom(...DRIVE_STATES) })),
		createAction(
			1,
			'updatePhone',
			fc.record({ freeByteCount: fc.constantFrom(...FREE_BYTE_COUNTS) })
		),
		createAction(
			4,
			'retryCapture',
			fc.nat(20),
			fc.constantFrom(1, 2),
			fc.constantFrom(undefined, PHOTOS_DESTINATION)
		),
		createAction(2, 'deleteCapture', fc.nat(20)),
		createAction(2, 'expireTimeouts'),
		createAction(1, 'killApp'),
		createAction(2, 'scheduleKill', fc.nat(10))
	),
	// A small count starts the next action in the middle of a copy.
	microtaskCount: fc.oneof(fc.nat(12), fc.constant(SETTLE_MICROTASK_COUNT))
})

test('no sequence of faults loses a capture, leaves one saving or copies one twice', async () => {
	jest.useFakeTimers()
	const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' })

	const property = fc.asyncProperty(
		fc.boolean(),
		stepsArbitrary,
		async (directoryAccessExpires, steps) => {
			const simulation = new Simulation({ directoryAccessExpires })
			for (const step of steps) {
				await simulation.runStep(step)
				simulation.expectNoLostCapture()
				simulation.expectNoDuplicateInDirectory()
			}
			jest.clearAllTimers()
		}
	)

	await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED })
})
