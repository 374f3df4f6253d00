import { SignaturePadModel } from '../core/components/signature/SignaturePadModel'
import { openStores } from '../core/store/stores'
import { createFakeServices, restartFakeServices } from '../dev/createFakeServices'
import { runUntilSettled } from '../dev/jest/drawingFixture'
import { createDrawingSession } from '../features/drawing/session/DrawingSession'
import { importPickedReference } from '../features/reference/importReference'

/** Returns a list that gains, after each write, the services of a launch that follows a kill. */
function recordKillPoints(services) {
	const launches = []
	for (const map of [services.disk.records, services.disk.files]) {
		for (const methodName of ['set', 'delete']) {
			jest.spyOn(map, methodName).mockImplementation((...parameters) => {
				const result = Map.prototype[methodName].apply(map, parameters)
				launches.push(restartFakeServices(services))
				return result
			})
		}
	}
	return launches
}

/** Creates, replaces and deletes a reference, a draft, the open drawing and a signature. */
async function runWorkflow(services) {
	const stores = openStores(services)
	const picked = await services.imagePicker.pickImage('gallery')
	const reference = await importPickedReference({ services, ...stores }, 'gallery', picked)

	const environment = { services, stores, showNotice: jest.fn(), openQueue: jest.fn() }
	const session = createDrawingSession(environment, {
		kind: 'reference',
		referenceId: reference.id
	})
	services.camera.startPreview()
	const endSession = session.startSession()
	await session.lockOverlay()
	await session.recovery.savePoint()
	await session.recovery.savePoint()
	await session.exit.closeDrawing()
	endSession()

	const pad = new SignaturePadModel(services, stores.signature, jest.fn())
	pad.startStroke({ x: 10, y: 10 })
	pad.saveSignature()
	pad.saveSignature()

	stores.references.removeFromRecents(reference)
	stores.drawings.deleteDraft(session.drawing.getSnapshot().id)
}

function listDanglingLinks(services) {
	const { drawings, references, signature } = openStores(services)
	const paths = [drawings, references, signature].flatMap(store => store.listUsedFiles())
	return [
		...paths.filter(path => !services.fileStorage.hasFile(path)),
		...drawings.listUsedReferenceIds().filter(id => !references.findUsableReference(id))
	]
}

test('after a kill between any two writes, no record refers to missing data', async () => {
	jest.useFakeTimers()
	const services = createFakeServices()
	const launches = recordKillPoints(services)

	await runUntilSettled(runWorkflow(services))

	expect(launches.length).toBeGreaterThan(30)
	expect(launches.flatMap(listDanglingLinks)).toEqual([])
})
